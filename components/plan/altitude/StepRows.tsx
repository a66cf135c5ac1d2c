import { useFormikContext } from "formik";
import { memo, type ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { addStep } from "@/domain/planning/stepEditing";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { formatTime } from "@/i18n/formatter";
import { altitudeText } from "@/i18n/plan";
import type { AltitudeDisplay } from "./chartScales";
import { createStepRow, getTimeUnit, type StepFormValues, type StepRow } from "./stepForm";

const FIELD_WEIGHTS = [3, 4];

interface StepInputsProps {
  altitudeDatum: string;
  altitudeUnit: string;
  index: number;
  onRemove?: (index: number) => void;
  startHint?: string;
  startUnit: string;
}

function StepInputs({
  altitudeDatum,
  altitudeUnit,
  index,
  onRemove,
  startHint,
  startUnit,
}: StepInputsProps): ReactNode {
  return (
    <FieldRow
      removal={
        onRemove && { label: altitudeText.removeStep(index + 1), onPress: () => onRemove(index) }
      }
      weights={FIELD_WEIGHTS}
    >
      <NumberField
        hint={startHint}
        label={altitudeText.stepStart(index + 1)}
        name={`steps.${index}.start`}
        readOnly={index === 0}
        unit={startUnit}
      />
      <NumberField
        aria-label={`${altitudeText.stepAltitude(index + 1)} ${altitudeDatum}, ${altitudeUnit}`}
        isSigned
        label={`${altitudeText.altitude} ${altitudeDatum}`}
        name={`steps.${index}.altitude`}
        unit={altitudeUnit}
      />
    </FieldRow>
  );
}

/** React Compiler does not memoize the items of a list, and each keystroke renders the list. */
const StepFields = memo(StepInputs);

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
  const removeRow = (removedIndex: number): void => {
    setFieldValue("steps", (currentRows: StepRow[]) => {
      const [first, ...others] = currentRows.filter((_, index) => index !== removedIndex);
      return [{ ...first, start: "0" }, ...others];
    });
  };
  return (
    <>
      {rows.map(({ rowId }, index) => (
        <StepFields
          altitudeDatum={display.datum}
          altitudeUnit={display.unit}
          index={index}
          key={rowId}
          onRemove={rows.length > 1 ? removeRow : undefined}
          startHint={describeStart(index)}
          startUnit={timeUnit.label}
        />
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
