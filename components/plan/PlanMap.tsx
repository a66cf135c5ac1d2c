import { type ReactNode, useState } from "react";
import { SharingChip } from "@/components/chase/SharingStatus";
import { MapScaffold } from "@/components/map/MapScaffold";
import { WindStatusChip } from "@/components/winds/WindStatusChip";
import type { LatLon } from "@/domain/geo/position";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { useScrubbedPoint } from "@/hooks/useScrubbedPoint";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { planText } from "@/i18n/plan";
import { showToast } from "@/store/useFeedbackStore";
import { useMapViewStore } from "@/store/useMapViewStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import type { EllipseKind } from "./EllipseLayer";
import { PlanSheet } from "./PlanSheet";
import { PredictionLayer } from "./PredictionLayer";
import { SpreadRow } from "./SpreadRow";
import { BalloonMarker } from "./TrackMarkers";

function ScrubbedBalloon({ track }: { track: readonly LatLon[] }): ReactNode {
  const point = useScrubbedPoint(track);
  const label = point === track[0] ? planText.launchPoint : planText.map.balloon;
  return <BalloonMarker label={label} position={point} testID="planned-balloon" />;
}

/** The home map of a pilot on the ground. `children` are further map layers. */
export function PlanMap({ children }: { children: ReactNode }): ReactNode {
  const { alerts } = useServices();
  const { bounds, isUpdating, outcome, plan, routeBounds, windStatus } = usePlanResult();
  const { isPremium } = usePremium();
  const isHidden = useMapViewStore((state) => state.hiddenLayerIds.includes("plan"));
  const launch = usePlanDraftStore((state) => state.draft.launch);
  const [framedEllipse, setFramedEllipse] = useState<EllipseKind>("nominal");
  const framedBounds = framedEllipse === "nominal" ? routeBounds : bounds;
  const [focusBounds, setFocusBounds] = useState(framedBounds);
  // The camera waits for the new track, so that it moves once for each edit.
  const isSettled = !isUpdating && windStatus.problem !== "loading";
  if (isSettled && JSON.stringify(framedBounds) !== JSON.stringify(focusBounds)) {
    setFocusBounds(framedBounds);
  }

  function moveLaunch(position: LatLon): void {
    const { draft, setLaunch, updateDraft } = usePlanDraftStore.getState();
    alerts.playHaptic("action");
    setLaunch(position);
    if (draft.launch) {
      showToast(planText.map.launchMoved, {
        label: commonText.undo,
        onPress: () => updateDraft(draft),
      });
    }
  }

  const prediction = isHidden ? null : outcome?.prediction;
  return (
    <MapScaffold
      focusBounds={focusBounds}
      layerIds={["plan"]}
      onLongPress={moveLaunch}
      sheet={
        <PlanSheet>
          {prediction && isPremium ? (
            <SpreadRow
              calibratedEllipse={prediction.calibrated.ellipse}
              framedEllipse={framedEllipse}
              onChange={setFramedEllipse}
            />
          ) : null}
        </PlanSheet>
      }
      status={
        <>
          {plan ? <WindStatusChip floating status={windStatus} /> : null}
          <SharingChip />
        </>
      }
    >
      {children}
      {prediction ? (
        <PredictionLayer
          framedEllipse={framedEllipse}
          prediction={isPremium ? prediction : null}
          track={prediction.track}
        />
      ) : null}
      {launch ? <ScrubbedBalloon track={prediction?.track ?? [launch]} /> : null}
    </MapScaffold>
  );
}
