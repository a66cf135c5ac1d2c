import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { getStepEndMin, moveStep } from "@/domain/planning/stepEditing";
import { getElapsedMin, sampleTrack } from "@/domain/planning/trackSampling";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { formatDuration, formatNumber } from "@/i18n/formatter";
import { altitudeText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import {
  type AltitudeDisplay,
  CHART_HEIGHT,
  createChartScales,
  getAltitudeRange,
  listTickAltitudes,
  type ProfilePoint,
} from "./chartScales";
import { ProfilePlot } from "./ProfilePlot";
import { ScrubberOverlay } from "./ScrubberOverlay";
import { type ChartPoint, StepHandle } from "./StepHandle";

const MAX_PLOT_POINT_COUNT = 181;

function listTrackProfile(track: readonly SimulatedPoint[]): ProfilePoint[] {
  return sampleTrack(track, MAX_PLOT_POINT_COUNT).map((point) => ({
    altM: point.altM,
    groundM: point.groundM,
    minute: getElapsedMin(track, point),
  }));
}

/** Stands in for the track while there is no wind to simulate with. */
function listStepProfile({ altitudeSteps, durationMin, launch }: FlightPlan): ProfilePoint[] {
  return altitudeSteps.flatMap(({ altitudeM, fromMin }, index) =>
    [fromMin, getStepEndMin(altitudeSteps, index, durationMin)].map((minute) => ({
      altM: altitudeM,
      groundM: launch.elevationM,
      minute,
    }))
  );
}

interface AltitudeChartProps {
  display: AltitudeDisplay;
  onDraggingChange: (isDragging: boolean) => void;
  plan: FlightPlan;
}

/** The altitude over the terrain, with a handle at the middle of each step. */
export function AltitudeChart({ display, onDraggingChange, plan }: AltitudeChartProps): ReactNode {
  const { alerts } = useServices();
  const { outcome } = usePlanResult();
  const { isPremium } = usePremium();
  const setAltitudeSteps = usePlanDraftStore((state) => state.setAltitudeSteps);
  const [width, setWidth] = useState(0);
  // The altitude range is held during a drag, so that the handle stays under the finger.
  const [drag, setDrag] = useState<{ altitudeRange: [number, number]; index: number } | null>(null);
  const { altitudeSteps: steps, durationMin, launch } = plan;
  const profile = outcome ? listTrackProfile(outcome.prediction.track) : listStepProfile(plan);
  const altitudeRange = drag?.altitudeRange ?? getAltitudeRange(plan, profile);
  const scales = createChartScales(durationMin, altitudeRange, width);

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
      altitudeM: display.roundAltitude(Math.min(altitudeRange[1], scales.y.invert(center.y))),
      fromMin: Math.round(2 * scales.x.invert(center.x) - getStepEndMin(steps, index, durationMin)),
    });
  }

  function setDraggedIndex(index: number | null): void {
    alerts.playHaptic("selection");
    setDrag(index === null ? null : { altitudeRange, index });
    onDraggingChange(index !== null);
  }

  const handles = steps.map(({ altitudeM, fromMin }, index) => (
    <StepHandle
      center={{
        x: scales.x((fromMin + getStepEndMin(steps, index, durationMin)) / 2),
        y: scales.y(altitudeM),
      }}
      isDragged={drag?.index === index}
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
      onDragEnd={() => setDraggedIndex(null)}
      onDragStart={() => setDraggedIndex(index)}
      value={Math.round(display.toFigure(altitudeM))}
      valueText={`${formatNumber(display.toFigure(altitudeM))} ${display.label}${index > 0 ? `, ${formatDuration(fromMin)}` : ""}`}
    />
  ));
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
      testID="altitude-chart"
    >
      {width > 0 ? (
        <>
          <ProfilePlot display={display} profile={profile} scales={scales} width={width} />
          {outcome ? (
            <ScrubberOverlay
              scales={scales}
              track={outcome.prediction.track}
              windAltitudesM={isPremium ? listTickAltitudes(scales, display) : [steps[0].altitudeM]}
              windField={outcome.request.windField}
            />
          ) : null}
          {handles}
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
