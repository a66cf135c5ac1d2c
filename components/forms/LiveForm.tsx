import { Formik, type FormikValues, setNestedObjectValues, useFormikContext } from "formik";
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

function ChangeReporter<Parsed>({
  onChange,
  schema,
}: Pick<LiveFormProps<unknown, Parsed>, "onChange" | "schema">): ReactNode {
  const { errors, setTouched, values } = useFormikContext();
  const reportedValues = useRef(values);
  const reportValues = useEffectEvent((changedValues: unknown) => {
    if (schema.isValidSync(changedValues)) {
      onChange(schema.cast(changedValues));
    }
  });
  useEffect(() => {
    if (values !== reportedValues.current) {
      reportedValues.current = values;
      reportValues(values);
    }
  }, [values]);
  // An invalid value is not applied, so its error shows at once rather than on blur.
  useEffect(() => {
    setTouched(setNestedObjectValues(errors, true), false);
  }, [errors, setTouched]);
  return null;
}

/** A form whose values take effect as they are typed. */
export function LiveForm<Values extends FormikValues, Parsed>({
  children,
  initialValues,
  onChange,
  onDone,
  schema,
}: LiveFormProps<Values, Parsed>): ReactNode {
  return (
    <Formik initialValues={initialValues} onSubmit={async () => onDone()} validationSchema={schema}>
      <>
        <ChangeReporter onChange={onChange} schema={schema} />
        {children}
      </>
    </Formik>
  );
}
