import { type ReactNode, useDeferredValue, useState } from "react";
import { SyncNotices } from "@/components/account/SyncNotices";
import { LiveMembersLayer } from "@/components/chase/LiveMembersLayer";
import { LiveTrackLayer } from "@/components/chase/LiveTrackLayer";
import { MapScaffold } from "@/components/map/MapScaffold";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import type { LatLon } from "@/domain/geo/position";
import { getOutlineCorners } from "@/domain/groups/trackOutlines";
import type { ServerData } from "@/hooks/account/useAccountQuery";
import { useGroupTracks } from "@/hooks/account/useGroups";
import { useLiveMembers } from "@/hooks/chase/useLiveMembers";
import { useColors } from "@/hooks/useColors";
import { useSteadyBounds } from "@/hooks/useSteadyBounds";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import type { ApiSchemas } from "@/services/api/client";
import { getErrorMessage } from "@/services/api/errors";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";
import type { LiveMember } from "@/store/chase/useGroupFeedStore";
import type { GroupScreenProps } from "./GroupGate";
import { GroupTracksHeader, LiveMemberHeader } from "./GroupMapHeader";
import { GroupTracksLayer } from "./GroupTracksLayer";
import { PilotFilter } from "./PilotFilter";
import { openGroup } from "./routes";
import { SharedFlightRow } from "./SharedFlightRow";
import { getSharingPilots, type SharingPilot } from "./sharingPilots";

type SharedTrack = ApiSchemas["SharedTrack"];

const text = groupsText.flights;
const MAX_LISTED_FLIGHT_COUNT = 3;

function describeTracks(tracks: SharedTrack[]): string {
  const pilotCount = new Set(tracks.map(({ flight }) => flight.pilot.id)).size;
  return tracks.length > 0 ? text.summary(tracks.length, pilotCount) : text.emptyTitle;
}

function GroupMapRows({
  groupId,
  pilotTracks,
}: {
  groupId: string;
  pilotTracks: SharedTrack[];
}): ReactNode {
  const isOnHomeMap = useHomeGroupStore((state) => state.groupId === groupId);
  return (
    <ListGroup>
      {pilotTracks.slice(0, MAX_LISTED_FLIGHT_COUNT).map((track) => (
        <SharedFlightRow key={track.flight.id} track={track} />
      ))}
      <ListRow
        icon="airballoon-outline"
        onPress={() => openGroup(groupId, "flights")}
        title={groupsText.detail.flights}
      />
      <SwitchRow
        icon="map-outline"
        onChange={(isShown) => useHomeGroupStore.setState({ groupId: isShown ? groupId : null })}
        title={text.showOnHomeMap}
        value={isOnHomeMap}
      />
    </ListGroup>
  );
}

interface LiveGroupMapProps extends GroupScreenProps {
  corners: LatLon[];
  onSelectPilot: (pilotId: string | null) => void;
  pilotId: string | null;
  pilots: Map<string, SharingPilot>;
  source: ServerData<SharedTrack[]>;
  summary: string;
  tracks: SharedTrack[];
}

/** Renders at every live update, so whatever follows from the shared tracks comes in as props. */
function LiveGroupMap({
  corners,
  group,
  onSelectPilot,
  pilotId,
  pilots,
  source,
  summary,
  tracks,
}: LiveGroupMapProps): ReactNode {
  const allMembers = useLiveMembers(group.id);
  const [clusterIds, setClusterIds] = useState<Set<string> | null>(null);
  const members = allMembers.filter(({ userId }) => pilotId === null || userId === pilotId);
  const selectedMember = pilotId ? members.at(0) : undefined;
  const liveOnlyPilots = allMembers.filter(
    ({ role, userId }) => role === "pilot" && !pilots.has(userId)
  );
  const options = [
    ...liveOnlyPilots.map(({ displayName, userId }) => ({ color: null, displayName, id: userId })),
    ...pilots.values(),
  ];
  const focusBounds = useSteadyBounds(
    clusterIds ? members.filter(({ userId }) => clusterIds.has(userId)) : [...corners, ...members]
  );

  function selectPilot(id: string | null): void {
    onSelectPilot(id);
    setClusterIds(null);
  }

  function selectMembers(cluster: LiveMember[]): void {
    if (cluster.length > 1) {
      setClusterIds(new Set(cluster.map(({ userId }) => userId)));
    } else {
      selectPilot(cluster[0].userId);
    }
  }

  const header = (
    <>
      {selectedMember ? (
        <LiveMemberHeader member={selectedMember} />
      ) : (
        <GroupTracksHeader
          members={members}
          name={pilots.get(pilotId ?? "")?.displayName ?? group.name}
          summary={summary}
        />
      )}
      {source.error && !source.data ? (
        <Notice
          action={{ label: commonText.retry, onPress: source.refetch }}
          body={getErrorMessage(source.error)}
          tone="warning"
        />
      ) : null}
      {options.length > 0 || pilotId ? (
        <DeferredMount>
          <PilotFilter onSelect={selectPilot} pilots={options} selectedPilotId={pilotId} />
        </DeferredMount>
      ) : null}
    </>
  );
  const sheet = (
    <MapSheet header={header}>
      <SyncNotices source={source} />
      <GroupMapRows groupId={group.id} pilotTracks={pilotId ? tracks : []} />
    </MapSheet>
  );
  return (
    <MapScaffold backLabel={groupsText.detail.map} focusBounds={focusBounds} sheet={sheet}>
      <GroupTracksLayer pilots={pilots} tracks={tracks} />
      {selectedMember?.flightId ? (
        <LiveTrackLayer flightId={selectedMember.flightId} userId={selectedMember.userId} />
      ) : null}
      <LiveMembersLayer members={members} onSelect={selectMembers} />
    </MapScaffold>
  );
}

export function GroupMapScreen({ group }: GroupScreenProps): ReactNode {
  const colors = useColors();
  const source = useGroupTracks(group.id);
  const [pilotId, setPilotId] = useState<string | null>(null);
  const loadedTracks = useDeferredValue(source.data);
  const allTracks = loadedTracks ?? [];
  const tracks = allTracks.filter(({ flight }) => pilotId === null || flight.pilot.id === pilotId);
  const loadingSummary = source.error ? "" : commonText.loading;
  return (
    <LiveGroupMap
      corners={getOutlineCorners(tracks.map(({ outline }) => outline))}
      group={group}
      onSelectPilot={setPilotId}
      pilotId={pilotId}
      pilots={getSharingPilots(allTracks, colors.series)}
      source={source}
      summary={loadedTracks ? describeTracks(tracks) : loadingSummary}
      tracks={tracks}
    />
  );
}
