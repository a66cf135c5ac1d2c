import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import type { LatLon } from "@/domain/geo/position";
import { getPointsPerTrack } from "@/domain/groups/trackOutlines";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { useBatchedCount } from "@/hooks/useBatchedCount";
import { useMapComponents } from "@/hooks/useMapComponents";
import type { ApiSchemas } from "@/services/api/client";
import type { SharingPilot } from "./sharingPilots";

const MAX_BOLD_TRACK_COUNT = 30;
/** Mounting an event's tracks in one render would block the JavaScript thread. */
const MOUNT_BATCH_SIZE = 25;

interface TrackLineProps {
  color: string | undefined;
  outline: LatLon[];
  pointCount: number;
  width: number;
}

function TrackLine({ color, outline, pointCount, width }: TrackLineProps): ReactNode {
  const { Polyline } = useMapComponents();
  return (
    <Polyline
      coordinates={sampleTrack(outline, pointCount).map(convertToLatLng)}
      geodesic
      strokeColor={color}
      strokeWidth={width}
      testID="shared-track"
    />
  );
}

interface GroupTracksLayerProps {
  pilots: Map<string, SharingPilot>;
  tracks: ApiSchemas["SharedTrack"][];
}

export function GroupTracksLayer({ pilots, tracks }: GroupTracksLayerProps): ReactNode {
  const trackCount = tracks.length;
  const mountedCount = useBatchedCount(trackCount, MOUNT_BATCH_SIZE);
  return tracks
    .slice(0, mountedCount)
    .map(({ flight, outline }) => (
      <TrackLine
        color={pilots.get(flight.pilot.id)?.color}
        key={`${flight.pilot.id}/${flight.id}`}
        outline={outline}
        pointCount={getPointsPerTrack(trackCount)}
        width={trackCount > MAX_BOLD_TRACK_COUNT ? 1.5 : 4}
      />
    ));
}
