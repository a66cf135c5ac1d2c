import { FormikProvider, type FormikValues, setNestedObjectValues, useFormik } from "formik";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import type { Schema } from "yup";

interface LiveFormProps<Values, Parsed> {
  children: ReactNode;
  initialValues: Values;
  /** Receives every valid state of the form, cast by `schema`. */
  onChange: (parsed: Parsed) => void;
  /** Called when the form is submitted in a valid state. */
  onDone: () => void;
  schema: Schema<Parsed>;
}

/** A form whose values take effect as they are typed. */
export function LiveForm<Values extends FormikValues, Parsed>({
  children,
  initialValues,
  onChange,
  onDone,
  schema,
}: LiveFormProps<Values, Parsed>): ReactNode {
  const form = useFormik({
    initialValues,
    onSubmit: async () => onDone(),
    validationSchema: schema,
  });
  const { errors, setTouched, values } = form;
  const reportedValues = useRef(values);
  const reportValues = useEffectEvent((changedValues: Values) => {
    if (schema.isValidSync(changedValues)) {
      onChange(schema.cast(changedValues));
    }
  });
  useEffect(() => {
    if (values !== reportedValues.current) {
      reportedValues.current = values;
      // The keystroke renders before the work that `onChange` causes. The timer is not cleared on
      // unmount, so that closing the form keeps the last value.
      setTimeout(() => reportValues(values), 0);
    }
  }, [values]);
  // An invalid value is not applied, so its error shows at once rather than on blur.
  useEffect(() => {
    setTouched(setNestedObjectValues(errors, true), false);
  }, [errors, setTouched]);
  return <FormikProvider value={form}>{children}</FormikProvider>;
}
