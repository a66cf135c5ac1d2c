import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { addStep } from "@/domain/planning/stepEditing";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { formatTime } from "@/i18n/formatter";
import { altitudeText } from "@/i18n/plan";
import type { AltitudeDisplay } from "./chartScales";
import { createStepRow, getTimeUnit, type StepFormValues } from "./stepForm";

const FIELD_WEIGHTS = [3, 4];

/** The `steps` of the enclosing form. `plan` holds its last valid values. */
export function StepRows({
  display,
  plan,
}: {
  display: AltitudeDisplay;
  plan: FlightPlan;
}): ReactNode {
  const { isValid, setFieldValue, values } = useFormikContext<StepFormValues>();
  const timeUnit = getTimeUnit(plan);
  const rows = values.steps;
  const extendedSteps = addStep(plan.altitudeSteps, plan.durationMin, display.unit);
  /** A gas pilot plans by day and night, so each start also shows its clock time. */
  const describeStart = (index: number): string | undefined => {
    const step = plan.altitudeSteps.at(index);
    return step && isValid && timeUnit.label === "h"
      ? formatTime(plan.launchTime + step.fromMin * MILLIS_PER_MINUTE, "weekdayTime", plan.timeZone)
      : undefined;
  };

  const replaceRows = (): void => {
    setFieldValue(
      "steps",
      extendedSteps?.map((step, index) => createStepRow(step, index, display, timeUnit))
    );
  };
  const removeRow = (rowId: number): void => {
    const [first, ...others] = rows.filter((row) => row.rowId !== rowId);
    setFieldValue("steps", [{ ...first, start: "0" }, ...others]);
  };
  return (
    <>
      {rows.map(({ rowId }, index) => (
        <FieldRow
          key={rowId}
          removal={
            rows.length > 1
              ? { label: altitudeText.removeStep(index + 1), onPress: () => removeRow(rowId) }
              : undefined
          }
          weights={FIELD_WEIGHTS}
        >
          <NumberField
            hint={describeStart(index)}
            label={altitudeText.stepStart(index + 1)}
            name={`steps.${index}.start`}
            readOnly={index === 0}
            unit={timeUnit.label}
          />
          <NumberField
            aria-label={`${altitudeText.stepAltitude(index + 1)} ${display.datum}, ${display.unit}`}
            isSigned
            label={`${altitudeText.altitude} ${display.datum}`}
            name={`steps.${index}.altitude`}
            unit={display.unit}
          />
        </FieldRow>
      ))}
      <Button
        icon="plus"
        isDisabled={!(isValid && extendedSteps)}
        label={altitudeText.addStep}
        onPress={replaceRows}
        variant="tonal"
      />
    </>
  );
}
