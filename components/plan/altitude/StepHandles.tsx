import type { ReactNode } from "react";
import { getStepEndMin, moveStep } from "@/domain/planning/stepEditing";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { formatDuration, formatNumber } from "@/i18n/formatter";
import { altitudeText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import type { AltitudeDisplay, ChartScales, ProfilePoint } from "./chartScales";
import { type ChartPoint, StepHandle } from "./StepHandle";

interface StepHandlesProps {
  display: AltitudeDisplay;
  draggedIndex: number | null;
  onDraggedIndexChange: (index: number | null) => void;
  profile: readonly ProfilePoint[];
  scales: ChartScales;
}

/** A handle for each step. It reads the current plan, whereas the chart renders a deferred one. */
export function StepHandles({
  display,
  draggedIndex,
  onDraggedIndexChange,
  profile,
  scales,
}: StepHandlesProps): ReactNode {
  const { plan } = usePlanResult();
  const { isPremium } = usePremium();
  const setAltitudeSteps = usePlanDraftStore((state) => state.setAltitudeSteps);
  if (!plan) {
    return null;
  }
  const { altitudeSteps: steps, durationMin, launch } = plan;
  const [, maxAltitudeM] = scales.y.domain();

  function changeStep(index: number, target: AltitudeStep): void {
    const minAltitudeM = Math.min(launch.elevationM, ...profile.map((point) => point.groundM));
    const movedSteps = moveStep(steps, index, target, { durationMin, minAltitudeM });
    const { altitudeM, fromMin } = movedSteps[index];
    if (altitudeM !== steps[index].altitudeM || fromMin !== steps[index].fromMin) {
      setAltitudeSteps(movedSteps, launch.elevationM);
    }
  }

  function dragStep(index: number, center: ChartPoint): void {
    changeStep(index, {
      altitudeM: display.roundAltitude(Math.min(maxAltitudeM, scales.y.invert(center.y))),
      fromMin: Math.round(2 * scales.x.invert(center.x) - getStepEndMin(steps, index, durationMin)),
    });
  }

  return steps.map(({ altitudeM, fromMin }, index) => (
    <StepHandle
      center={{
        x: scales.x((fromMin + getStepEndMin(steps, index, durationMin)) / 2),
        y: scales.y(altitudeM),
      }}
      isDragged={draggedIndex === index}
      // biome-ignore lint/suspicious/noArrayIndexKey: a drag changes every value of a step, but not its index.
      key={index}
      label={isPremium ? altitudeText.stepAltitude(index + 1) : altitudeText.altitude}
      onAdjust={(direction) =>
        changeStep(index, {
          altitudeM: display.roundAltitude(altitudeM + direction * display.incrementM),
          fromMin,
        })
      }
      onDrag={(center) => dragStep(index, center)}
      onDragEnd={() => onDraggedIndexChange(null)}
      onDragStart={() => onDraggedIndexChange(index)}
      value={Math.round(display.toFigure(altitudeM))}
      valueText={`${formatNumber(display.toFigure(altitudeM))} ${display.label}${index > 0 ? `, ${formatDuration(fromMin)}` : ""}`}
    />
  ));
}
