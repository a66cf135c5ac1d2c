import { type ReactNode, useState } from "react";
import { SyncNotices } from "@/components/account/SyncNotices";
import { MapScaffold } from "@/components/map/MapScaffold";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Stacks";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { useGroupTracks } from "@/hooks/account/useGroups";
import { useColors } from "@/hooks/useColors";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import { getErrorMessage } from "@/services/api/errors";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";
import type { GroupScreenProps } from "./GroupGate";
import { GroupTracksLayer } from "./GroupTracksLayer";
import { PilotFilter } from "./PilotFilter";
import { openGroup } from "./routes";
import { SharedFlightRow } from "./SharedFlightRow";
import { getSharingPilots } from "./sharingPilots";

const text = groupsText.flights;
const MAX_LISTED_FLIGHT_COUNT = 3;
const TRACK_MARGIN_M = 300;

export function GroupMapScreen({ group }: GroupScreenProps): ReactNode {
  const colors = useColors();
  const source = useGroupTracks(group.id);
  const isOnHomeMap = useHomeGroupStore((state) => state.groupId === group.id);
  const [pilotId, setPilotId] = useState<string | null>(null);
  const allTracks = source.data ?? [];
  const pilots = getSharingPilots(allTracks, colors.series);
  const selectedPilotId = pilotId && pilots.has(pilotId) ? pilotId : null;
  const tracks = selectedPilotId
    ? allTracks.filter(({ flight }) => flight.pilot.id === selectedPilotId)
    : allTracks;
  const focusBounds =
    tracks.length > 0
      ? expandBounds(getBounds(tracks.flatMap(({ outline }) => outline)), TRACK_MARGIN_M)
      : null;
  const summary =
    allTracks.length > 0 ? text.summary(allTracks.length, pilots.size) : text.emptyTitle;

  const header = (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {group.name}
        </AppText>
        {source.data || !source.error ? (
          <AppText color="secondaryText" variant="caption">
            {source.data ? summary : commonText.loading}
          </AppText>
        ) : null}
      </Column>
      {source.error && !source.data ? (
        <Notice
          action={{ label: commonText.retry, onPress: source.refetch }}
          body={getErrorMessage(source.error)}
          tone="warning"
        />
      ) : null}
      {pilots.size > 0 ? (
        <PilotFilter
          onSelect={setPilotId}
          pilots={[...pilots.values()]}
          selectedPilotId={selectedPilotId}
        />
      ) : null}
    </>
  );
  const sheet = (
    <MapSheet header={header}>
      <SyncNotices source={source} />
      <ListGroup>
        {(selectedPilotId ? tracks.slice(0, MAX_LISTED_FLIGHT_COUNT) : []).map((track) => (
          <SharedFlightRow key={track.flight.id} track={track} />
        ))}
        {allTracks.length > 0 ? (
          <ListRow
            icon="airballoon-outline"
            onPress={() => openGroup(group.id, "flights")}
            title={groupsText.detail.flights}
          />
        ) : null}
        <SwitchRow
          icon="map-outline"
          onChange={(isShown) => useHomeGroupStore.setState({ groupId: isShown ? group.id : null })}
          title={text.showOnHomeMap}
          value={isOnHomeMap}
        />
      </ListGroup>
    </MapSheet>
  );
  return (
    <MapScaffold backLabel={groupsText.detail.map} focusBounds={focusBounds} sheet={sheet}>
      <GroupTracksLayer pilots={pilots} tracks={tracks} />
    </MapScaffold>
  );
}
