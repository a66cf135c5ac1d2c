import { type ReactNode, useState } from "react";
import { selectSpacedPositions } from "@/components/map/markerSpacing";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { TrackLine } from "@/components/plan/TrackLine";
import type { LatLon } from "@/domain/geo/position";
import type { LaunchSite } from "@/domain/planning/launchSite";
import { isInsideOutline } from "@/domain/solvers/reachableArea";
import { useColors } from "@/hooks/useColors";
import { useMapScale } from "@/hooks/useMapScale";
import { useLaunchArea, useReachableArea, useTargetSolution } from "@/hooks/usePlanSolvers";
import { planText } from "@/i18n/plan";
import { targetText } from "@/i18n/planTools";
import { useLaunchSiteStore } from "@/store/useLaunchSiteStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { AreaLayer } from "../AreaLayer";
import { applyToPlan } from "../applyToPlan";
import { LabelMarker } from "../LabelMarker";
import { PlanToolGate, type PlanToolProps } from "../PlanToolGate";
import { ToolMap } from "../ToolMap";
import { LaunchAreaSheet } from "./LaunchAreaSheet";
import { StepsSheet } from "./StepsSheet";
import type { TargetChoice, TargetMode } from "./TargetControls";
import { TargetMarker } from "./TargetMarker";

/** The width of a typical site name. */
const SITE_LABEL_SPACING_POINTS = 110;

/** The sheet lists every site, so the map names only those that have room. */
function SiteLabels({
  onSelect,
  sites,
}: {
  onSelect: (site: LaunchSite) => void;
  sites: readonly LaunchSite[];
}): ReactNode {
  const colors = useColors();
  return selectSpacedPositions(sites, SITE_LABEL_SPACING_POINTS * useMapScale()).map((site) => (
    <LabelMarker
      color={colors.success}
      key={site.id}
      label={site.name}
      onPress={() => onSelect(site)}
      position={site}
      text={site.name}
    />
  ));
}

function TargetTool({ choice, inputs, plan }: PlanToolProps & { choice: TargetChoice }): ReactNode {
  const colors = useColors();
  const { mode, onModeChange, onTargetChange, target } = choice;
  const savedSites = useLaunchSiteStore((state) => state.sites);
  const setLaunch = usePlanDraftStore((state) => state.setLaunch);
  const reachableArea = useReachableArea(plan, inputs);
  const { isCurrent, result: solution } = useTargetSolution(
    plan,
    inputs,
    mode === "steps" ? target : null
  );
  const launchOutline = useLaunchArea(plan, inputs, mode === "launch" ? target : null);
  const sites = launchOutline && savedSites.filter((site) => isInsideOutline(launchOutline, site));
  // The balloon already marks a site that is the launch point.
  const labeledSites = sites?.filter(
    ({ lat, lon }) => lat !== plan.launch.lat || lon !== plan.launch.lon
  );
  const outline = mode === "steps" ? reachableArea?.outline : launchOutline;

  function launchFrom(point: Parameters<typeof setLaunch>[0]): void {
    applyToPlan(planText.map.launchMoved, () => setLaunch(point));
    onModeChange("steps");
  }

  return (
    <ToolMap
      focusPoints={[...(outline ?? reachableArea?.outline ?? []), ...(target ? [target] : [])]}
      launch={plan.launch}
      onLongPress={launchFrom}
      onPress={onTargetChange}
      sheet={
        mode === "steps" ? (
          <StepsSheet
            choice={choice}
            inputs={inputs}
            isCurrent={isCurrent}
            plan={plan}
            solution={solution}
          />
        ) : (
          <LaunchAreaSheet choice={choice} onSitePress={launchFrom} plan={plan} sites={sites} />
        )
      }
      title={targetText.title}
    >
      {outline ? (
        <AreaLayer
          color={mode === "steps" ? colors.primary : colors.balloon}
          outline={outline}
          testID={mode === "steps" ? "reachable-area" : "launch-area"}
        />
      ) : null}
      {solution ? (
        <PredictionLayer
          hasTimeMarks={solution.isReachable}
          prediction={null}
          track={solution.flight.track}
        />
      ) : null}
      {target && solution && !solution.isReachable ? (
        <TrackLine
          color={colors.error}
          isDashed
          points={[solution.flight.landing, target]}
          width={2}
        />
      ) : null}
      {labeledSites ? <SiteLabels onSelect={launchFrom} sites={labeledSites} /> : null}
      {target ? <TargetMarker position={target} /> : null}
    </ToolMap>
  );
}

export function TargetScreen({ initialTarget }: { initialTarget: LatLon | null }): ReactNode {
  // The choice lives above the gate, which closes while winds load for a new launch point.
  const [mode, setMode] = useState<TargetMode>("steps");
  const [target, setTarget] = useState(initialTarget);
  const choice = { mode, onModeChange: setMode, onTargetChange: setTarget, target };
  return (
    <PlanToolGate
      description={targetText.description}
      icon="bullseye-arrow"
      renderTool={(props) => <TargetTool {...props} choice={choice} />}
      title={targetText.title}
    />
  );
}
