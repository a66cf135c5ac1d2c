import type { ReactNode } from "react";
import { GroupTracksLayer } from "@/components/groups/GroupTracksLayer";
import { getSharingPilots } from "@/components/groups/sharingPilots";
import { useGroupTracks } from "@/hooks/account/useGroups";
import { useColors } from "@/hooks/useColors";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";

/** The other people on the home map. */
export function CrewLayers(): ReactNode {
  const colors = useColors();
  const groupId = useHomeGroupStore((state) => state.groupId);
  const tracks = useGroupTracks(groupId).data ?? [];
  return <GroupTracksLayer pilots={getSharingPilots(tracks, colors.series)} tracks={tracks} />;
}
