import { array, type InferType, number, object } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { MAX_ALTITUDE_M } from "@/domain/balloon/atmosphere";
import { MAX_DURATION_MIN } from "@/domain/balloon/profileDefaults";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { formatInputNumber } from "@/i18n/formatter";
import { altitudeText } from "@/i18n/plan";
import type { AltitudeDisplay } from "./chartScales";

const MIN_DURATION_MIN = 5;
/** The shore of the Dead Sea. A flight can go below its launch point. */
export const MIN_ALTITUDE_M = -430;

export interface TimeUnit {
  label: "min" | "h";
  sizeMin: number;
}

export interface StepRow {
  altitude: string;
  /** Identifies the row while rows are added and removed. */
  rowId: number;
  start: string;
}

export interface StepFormValues {
  duration: string;
  steps: StepRow[];
}

/** Gas flights last days, so their times are typed in hours. */
export function getTimeUnit(plan: FlightPlan): TimeUnit {
  return plan.profile?.type === "gas" ? { label: "h", sizeMin: 60 } : { label: "min", sizeMin: 1 };
}

export function createStepRow(
  step: AltitudeStep,
  rowId: number,
  display: AltitudeDisplay,
  timeUnit: TimeUnit
): StepRow {
  return {
    altitude: formatInputNumber(display.toFigure(step.altitudeM), 0),
    rowId,
    start: formatInputNumber(step.fromMin / timeUnit.sizeMin, 2),
  };
}

export function createStepFormValues(plan: FlightPlan, display: AltitudeDisplay): StepFormValues {
  const timeUnit = getTimeUnit(plan);
  return {
    duration: formatInputNumber(plan.durationMin / timeUnit.sizeMin, 2),
    steps: plan.altitudeSteps.map((step, index) => createStepRow(step, index, display, timeUnit)),
  };
}

export function createStepSchema(plan: FlightPlan, display: AltitudeDisplay) {
  const { label, sizeMin } = getTimeUnit(plan);
  const maxDuration = MAX_DURATION_MIN[plan.profile?.type ?? "hotAir"] / sizeMin;
  const rowSchema = object({
    altitude: createNumberSchema({
      isCoarse: true,
      max: display.toFigure(MAX_ALTITUDE_M),
      min: display.toFigure(MIN_ALTITUDE_M),
      unit: display.label,
    }),
    rowId: number().required(),
    start: createNumberSchema({ max: maxDuration, min: 0, unit: label }),
  });
  return object({
    duration: createNumberSchema({
      max: maxDuration,
      min: MIN_DURATION_MIN / sizeMin,
      unit: label,
    }),
    steps: array(rowSchema)
      .required()
      .test("starts-in-order", (rows, { createError, parent }) => {
        for (const [index, { start }] of rows.entries()) {
          const path = `steps[${index}].start`;
          if (
            index > 0 &&
            Math.round(start * sizeMin) <= Math.round(rows[index - 1].start * sizeMin)
          ) {
            return createError({ message: altitudeText.outOfOrder, path });
          }
          if (index > 0 && parent.duration !== null && start >= parent.duration) {
            return createError({ message: altitudeText.afterLanding, path });
          }
        }
        return true;
      }),
  });
}

export type ParsedStepForm = InferType<ReturnType<typeof createStepSchema>>;
