import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanOutcome } from "@/domain/planning/planOutcome";
import { getStepEndMin } from "@/domain/planning/stepEditing";
import { getElapsedMin, sampleTrack } from "@/domain/planning/trackSampling";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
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
import { StepHandles } from "./StepHandles";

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
  outcome: PlanOutcome | null;
  plan: FlightPlan;
}

/** The altitude over the terrain, with a handle at the middle of each step. */
export function AltitudeChart({
  display,
  onDraggingChange,
  outcome,
  plan,
}: AltitudeChartProps): ReactNode {
  const { alerts } = useServices();
  const { isPremium } = usePremium();
  const { handleLayout, width } = useLayoutSize();
  // The altitude range is held during a drag, so that the handle stays under the finger.
  const [drag, setDrag] = useState<{ altitudeRange: [number, number]; index: number } | null>(null);
  const { altitudeSteps: steps, durationMin } = plan;
  const profile = outcome ? listTrackProfile(outcome.prediction.track) : listStepProfile(plan);
  const altitudeRange = drag?.altitudeRange ?? getAltitudeRange(plan, profile);
  const scales = createChartScales(durationMin, altitudeRange, width);

  function setDraggedIndex(index: number | null): void {
    alerts.playHaptic("selection");
    setDrag(index === null ? null : { altitudeRange, index });
    onDraggingChange(index !== null);
  }

  return (
    <View onLayout={handleLayout} style={styles.chart} testID="altitude-chart">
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
          <StepHandles
            display={display}
            draggedIndex={drag?.index ?? null}
            onDraggedIndexChange={setDraggedIndex}
            profile={profile}
            scales={scales}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
