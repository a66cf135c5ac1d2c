import type { ReactNode } from "react";
import { FlownTrackLayer } from "@/components/fly/map/FlightTrackLayers";
import { splitAtGaps } from "@/domain/recording/trackGaps";
import { useLiveTrack } from "@/hooks/chase/useLiveMembers";

const MAX_DRAWN_POINT_COUNT = 500;

export function LiveTrackLayer({
  flightId,
  userId,
}: {
  flightId: string;
  userId: string;
}): ReactNode {
  const points = useLiveTrack(userId, flightId);
  return <FlownTrackLayer path={splitAtGaps(points ?? [], MAX_DRAWN_POINT_COUNT)} />;
}
