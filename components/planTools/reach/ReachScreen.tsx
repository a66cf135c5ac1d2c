import { router } from "expo-router";
import type { ReactNode } from "react";
import { selectSpacedPositions } from "@/components/map/markerSpacing";
import { TrackLine } from "@/components/plan/TrackLine";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { LatLon } from "@/domain/geo/position";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { type LevelLanding, measureReach } from "@/domain/solvers/reachableArea";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapScale } from "@/hooks/useMapScale";
import { useReachableArea } from "@/hooks/usePlanSolvers";
import { formatBearing, formatDuration } from "@/i18n/formatter";
import { reachText } from "@/i18n/planTools";
import { AreaLayer } from "../AreaLayer";
import { HeightLimitSliders } from "../HeightLimitSliders";
import { LabelMarker } from "../LabelMarker";
import { PlanToolGate, type PlanToolProps } from "../PlanToolGate";
import { SheetHeading } from "../SheetHeading";
import { ToolMap } from "../ToolMap";
import { ToolSheet } from "../ToolSheet";

/** In screen points: the width of the longest label. */
const MIN_LABEL_SPACING = 80;

function openTarget({ lat, lon }: LatLon): void {
  router.push({ params: { lat, lon }, pathname: "/plan/target" });
}

function HeightLabels({
  landings,
  plan,
}: {
  landings: readonly LevelLanding[];
  plan: FlightPlan;
}): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  // The highest and the lowest landing take priority over those between.
  const labeledLandings = selectSpacedPositions(
    [...landings.slice(-1), ...landings],
    MIN_LABEL_SPACING * useMapScale()
  );
  return labeledLandings.map((landing) => {
    const height = format.altitude(landing.altitudeM - plan.launch.elevationM).text;
    return (
      <LabelMarker
        color={colors.primary}
        key={landing.altitudeM}
        label={reachText.levelLanding(height)}
        onPress={() => openTarget(landing)}
        position={landing}
        text={height}
      />
    );
  });
}

function Reach({ inputs, plan }: PlanToolProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const area = useReachableArea(plan, inputs);
  const reach = area && measureReach(area, plan.launch);
  const directions = reach?.bearings
    ? `${formatBearing(reach.bearings.leftDeg)}–${formatBearing(reach.bearings.rightDeg)}`
    : reachText.anyDirection;

  const sheet = (
    <ToolSheet
      footer={<Button label={reachText.action} onPress={() => router.push("/plan/target")} />}
      header={
        <>
          <SheetHeading
            subtitle={reachText.hint}
            title={reachText.heading(formatDuration(plan.durationMin))}
          />
          <Row gap="xl" isWrapping>
            <Stat label={reachText.farthest} quantity={reach && format.distance(reach.farthestM)} />
            <Stat label={reachText.directions} quantity={reach && { value: directions }} />
          </Row>
        </>
      }
    >
      <HeightLimitSliders plan={plan} />
      <AppText color="secondaryText" variant="caption">
        {reachText.legend}
      </AppText>
    </ToolSheet>
  );

  return (
    <ToolMap
      focusPoints={area?.outline ?? []}
      launch={plan.launch}
      onPress={openTarget}
      sheet={sheet}
      title={reachText.title}
    >
      {area ? (
        <>
          <AreaLayer color={colors.primary} outline={area.outline} testID="reachable-area" />
          <TrackLine color={colors.primary} isDashed points={area.levelLandings} width={2} />
          <HeightLabels landings={area.levelLandings} plan={plan} />
        </>
      ) : null}
    </ToolMap>
  );
}

export function ReachScreen(): ReactNode {
  return (
    <PlanToolGate
      description={reachText.description}
      icon="vector-polygon"
      renderTool={(props) => <Reach {...props} />}
      title={reachText.title}
    />
  );
}
