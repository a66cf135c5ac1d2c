import { Formik, type FormikHelpers } from "formik";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { object } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { NumberField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Fill, Row } from "@/components/ui/Stacks";
import { supplyText } from "@/i18n/supplies";

interface FormValues {
  amount: string;
}

interface OtherAmountFormProps {
  /** Resolves to the reason when the amount is rejected. */
  onSubmit: (value: number) => Promise<string | undefined>;
  unit: string;
}

// The supply itself limits the amount; this maximum only bounds the text.
const SCHEMA = object({ amount: createNumberSchema({ max: 1_000_000, min: 0 }) });

export function OtherAmountForm({ onSubmit, unit }: OtherAmountFormProps): ReactNode {
  async function handleSubmit(
    values: FormValues,
    { setFieldError }: FormikHelpers<FormValues>
  ): Promise<void> {
    setFieldError("amount", await onSubmit(SCHEMA.cast(values).amount));
  }

  return (
    <Formik
      initialValues={{ amount: "" }}
      onSubmit={handleSubmit}
      validateOnBlur={false}
      validationSchema={SCHEMA}
    >
      {({ isSubmitting, submitForm }) => (
        <Row gap="sm" style={styles.row}>
          <Fill>
            <NumberField
              isLabelHidden
              label={supplyText.entry.other}
              name="amount"
              onSubmitEditing={submitForm}
              placeholder={supplyText.entry.otherHint}
              unit={unit}
            />
          </Fill>
          <Button
            accessibilityLabel={supplyText.entry.submitLabel}
            isDisabled={isSubmitting}
            label={supplyText.entry.submit}
            onPress={submitForm}
            variant="secondary"
          />
        </Row>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
