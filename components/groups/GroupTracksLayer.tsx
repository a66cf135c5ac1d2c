import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { useMapComponents } from "@/hooks/useMapComponents";
import type { ApiSchemas } from "@/services/api/client";
import type { SharingPilot } from "./sharingPilots";

const MAX_BOLD_TRACK_COUNT = 30;

interface GroupTracksLayerProps {
  pilots: Map<string, SharingPilot>;
  tracks: ApiSchemas["SharedTrack"][];
}

export function GroupTracksLayer({ pilots, tracks }: GroupTracksLayerProps): ReactNode {
  const { Polyline } = useMapComponents();
  return tracks.map(({ flight, outline }) => (
    <Polyline
      coordinates={outline.map(convertToLatLng)}
      geodesic
      key={`${flight.pilot.id}/${flight.id}`}
      strokeColor={pilots.get(flight.pilot.id)?.color}
      strokeWidth={tracks.length > MAX_BOLD_TRACK_COUNT ? 2 : 4}
      testID="shared-track"
    />
  ));
}
