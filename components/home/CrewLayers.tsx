import type { ReactNode } from "react";
import { LiveMembersLayer } from "@/components/chase/LiveMembersLayer";
import { PartnerMarker } from "@/components/chase/PartnerMarker";
import { GroupTracksLayer } from "@/components/groups/GroupTracksLayer";
import { getSharingPilots } from "@/components/groups/sharingPilots";
import { useGroups, useGroupTracks } from "@/hooks/account/useGroups";
import { useCrew } from "@/hooks/chase/useCrew";
import { useLiveMembers } from "@/hooks/chase/useLiveMembers";
import { useColors } from "@/hooks/useColors";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";

function HomeGroupTracks({ groupId }: { groupId: string }): ReactNode {
  const colors = useColors();
  const tracks = useGroupTracks(groupId).data ?? [];
  return <GroupTracksLayer pilots={getSharingPilots(tracks, colors.series)} tracks={tracks} />;
}

function HomeGroupMembers({ groupId }: { groupId: string }): ReactNode {
  const members = useLiveMembers(groupId);
  const { link, partner } = useCrew();
  const partnerId = link?.state === "active" ? partner?.id : null;
  return <LiveMembersLayer members={members.filter(({ userId }) => userId !== partnerId)} />;
}

/** The phone still has the tracks of a group that the user has left or was removed from. */
function HomeGroupLayers({ groupId }: { groupId: string }): ReactNode {
  const isMember = useGroups().data?.some(({ id, state }) => id === groupId && state === "active");
  return isMember ? (
    <>
      <HomeGroupTracks groupId={groupId} />
      <HomeGroupMembers groupId={groupId} />
    </>
  ) : null;
}

/** The other people on the home map: the chase partner, and the group that the user has chosen to see. */
export function CrewLayers(): ReactNode {
  const groupId = useHomeGroupStore((state) => state.groupId);
  return (
    <>
      {groupId ? <HomeGroupLayers groupId={groupId} /> : null}
      <PartnerMarker />
    </>
  );
}
