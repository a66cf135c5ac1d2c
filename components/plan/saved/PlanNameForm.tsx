import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { object, string } from "yup";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { formText } from "@/i18n/common";
import { savedPlanText } from "@/i18n/savedPlans";

const MAX_NAME_LENGTH = 80;
const NAME_SCHEMA = object({ name: string().trim().required(formText.required) });

interface PlanNameFormProps {
  initialName: string;
  onSubmit: (name: string) => Promise<void>;
  submitLabel: string;
}

export function PlanNameForm({ initialName, onSubmit, submitLabel }: PlanNameFormProps): ReactNode {
  const form = useFormik({
    initialValues: { name: initialName },
    onSubmit: ({ name }) => onSubmit(name.trim()),
    validationSchema: NAME_SCHEMA,
  });
  return (
    <FormikProvider value={form}>
      <TextField
        label={savedPlanText.name}
        maxLength={MAX_NAME_LENGTH}
        name="name"
        onSubmitEditing={form.submitForm}
        selectTextOnFocus
      />
      <SubmitButton label={submitLabel} />
    </FormikProvider>
  );
}
