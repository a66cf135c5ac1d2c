import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { IntendedFieldLayer } from "@/components/landing/IntendedFieldLayer";
import { MapScaffold } from "@/components/map/MapScaffold";
import { EllipseLayer } from "@/components/plan/EllipseLayer";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useServices } from "@/hooks/useServices";
import { useSteadyBounds } from "@/hooks/useSteadyBounds";
import { chaseText } from "@/i18n/chase";
import type { ChaseLink } from "@/services/realtime/protocol";
import { getPilotView } from "@/store/chase/pilotView";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useLocationStore } from "@/store/useLocationStore";
import { DriverSheet } from "./DriverSheet";
import { LiveTrackLayer } from "./LiveTrackLayer";
import { PartnerMarker } from "./PartnerMarker";
import { PersonMarker } from "./PersonMarker";
import { SharingChip } from "./SharingStatus";

const OUTLINE_SEGMENT_COUNT = 8;

export function DriverMap({ link }: { link: ChaseLink }): ReactNode {
  const { lifecycle } = useServices();
  const chase = useChaseStore();
  const fix = useLocationStore((state) => state.fix);
  const view = getPilotView(chase, useServerNow(MILLIS_PER_MINUTE));
  const { destination, estimate, field, phase } = view;
  const flightId = phase === "waiting" ? null : chase.partnerPosition?.flightId;
  // A plan's calibrated ellipse is so wide that the track would be tiny inside it.
  const ellipse = phase === "flying" ? estimate?.calibratedEllipse : estimate?.nominalEllipse;
  const outline = ellipse ? getEllipseOutline(ellipse, OUTLINE_SEGMENT_COUNT) : [];
  const subjects = [chase.partnerPosition, destination?.position, estimate?.track[0], fix].filter(
    (point) => !!point
  );
  const focusBounds = useSteadyBounds([...subjects, ...outline]);

  useFocusEffect(useCallback(() => lifecycle.keepScreenAwake(), [lifecycle]));

  return (
    <MapScaffold
      focusBounds={focusBounds}
      isUserPositionHidden
      sheet={<DriverSheet link={link} view={view} />}
      status={<SharingChip />}
    >
      {estimate?.calibratedEllipse ? (
        <EllipseLayer ellipse={estimate.calibratedEllipse} kind="calibrated" />
      ) : null}
      {estimate?.nominalEllipse ? (
        <EllipseLayer ellipse={estimate.nominalEllipse} kind="nominal" />
      ) : null}
      {estimate ? (
        <PredictionLayer hasTimeMarks={false} prediction={null} track={estimate.track} />
      ) : null}
      {flightId ? <LiveTrackLayer flightId={flightId} userId={link.pilot.id} /> : null}
      {field ? <IntendedFieldLayer field={field} /> : null}
      {fix ? (
        <PersonMarker content="driver" label={chaseText.driver.ownPosition} position={fix} />
      ) : null}
      <PartnerMarker />
    </MapScaffold>
  );
}
