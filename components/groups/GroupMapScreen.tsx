import { type ReactNode, useState } from "react";
import { SyncNotices } from "@/components/account/SyncNotices";
import { LiveMembersLayer } from "@/components/chase/LiveMembersLayer";
import { LiveTrackLayer } from "@/components/chase/LiveTrackLayer";
import { SignalBadge } from "@/components/chase/SignalBadge";
import { MapScaffold } from "@/components/map/MapScaffold";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Fill, Row } from "@/components/ui/Stacks";
import { getSignalState } from "@/domain/chase/signal";
import type { LatLon } from "@/domain/geo/position";
import { getOutlineCorners } from "@/domain/groups/trackOutlines";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { ServerData } from "@/hooks/account/useAccountQuery";
import { useGroupTracks } from "@/hooks/account/useGroups";
import { useLiveMembers } from "@/hooks/chase/useLiveMembers";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useColors } from "@/hooks/useColors";
import { useSteadyBounds } from "@/hooks/useSteadyBounds";
import { chaseText } from "@/i18n/chase";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import type { ApiSchemas } from "@/services/api/client";
import { getErrorMessage } from "@/services/api/errors";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";
import type { LiveMember } from "@/store/chase/useGroupFeedStore";
import type { GroupScreenProps } from "./GroupGate";
import { GroupTracksLayer } from "./GroupTracksLayer";
import { PilotFilter } from "./PilotFilter";
import { openGroup } from "./routes";
import { SharedFlightRow } from "./SharedFlightRow";
import { getSharingPilots, type SharingPilot } from "./sharingPilots";

type SharedTrack = ApiSchemas["SharedTrack"];

const text = groupsText.flights;
const MAX_LISTED_FLIGHT_COUNT = 3;

function TrackSummary({
  pilotCount,
  source,
}: {
  pilotCount: number;
  source: ServerData<SharedTrack[]>;
}): ReactNode {
  if (source.error && !source.data) {
    return (
      <Notice
        action={{ label: commonText.retry, onPress: source.refetch }}
        body={getErrorMessage(source.error)}
        tone="warning"
      />
    );
  }
  const summary = source.data?.length
    ? text.summary(source.data.length, pilotCount)
    : text.emptyTitle;
  return (
    <AppText color="secondaryText" variant="caption">
      {source.data ? summary : commonText.loading}
    </AppText>
  );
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

function LiveCountBadge({ members }: { members: LiveMember[] }): ReactNode {
  const now = useServerNow(MILLIS_PER_MINUTE);
  const count = members.filter(({ t }) => getSignalState(getAgeMillis(t, now)) !== "lost").length;
  return count > 0 ? (
    <Badge icon="access-point" label={chaseText.live.count(count)} tone="success" />
  ) : null;
}

interface LiveGroupMapProps extends GroupScreenProps {
  corners: LatLon[];
  onSelectPilot: (pilotId: string | null) => void;
  pilotId: string | null;
  pilots: Map<string, SharingPilot>;
  source: ServerData<SharedTrack[]>;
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
      <Row>
        <Fill>
          <AppText role="heading" variant="heading">
            {selectedMember?.displayName ?? group.name}
          </AppText>
          <TrackSummary pilotCount={pilots.size} source={source} />
        </Fill>
        {selectedMember ? (
          <SignalBadge time={selectedMember.t} />
        ) : (
          <LiveCountBadge members={allMembers} />
        )}
      </Row>
      {options.length > 0 || pilotId ? (
        <PilotFilter onSelect={selectPilot} pilots={options} selectedPilotId={pilotId} />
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
  const allTracks = source.data ?? [];
  const tracks = allTracks.filter(({ flight }) => pilotId === null || flight.pilot.id === pilotId);
  return (
    <LiveGroupMap
      corners={getOutlineCorners(tracks.map(({ outline }) => outline))}
      group={group}
      onSelectPilot={setPilotId}
      pilotId={pilotId}
      pilots={getSharingPilots(allTracks, colors.series)}
      source={source}
      tracks={tracks}
    />
  );
}
