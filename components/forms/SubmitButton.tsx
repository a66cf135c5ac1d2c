import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { formText } from "@/i18n/common";

/** Submits the enclosing form. It says so when a field, which may be out of view, has an error. */
export function SubmitButton({ isLarge, label }: { isLarge?: boolean; label: string }): ReactNode {
  const { isSubmitting, isValid, setSubmitting, submitCount, submitForm } = useFormikContext();

  /** The busy state is shown first. Validating and saving follow in a task of their own. */
  function handlePress(): void {
    setSubmitting(true);
    setTimeout(submitForm);
  }

  return (
    <>
      {submitCount > 0 && !isValid ? (
        <AppText color="error" isCentered variant="caption">
          {formText.fixFields}
        </AppText>
      ) : null}
      <Button isBusy={isSubmitting} isLarge={isLarge} label={label} onPress={handlePress} />
    </>
  );
}
