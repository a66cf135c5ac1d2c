import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SyncNotices } from "@/components/account/SyncNotices";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { useGroupTracks } from "@/hooks/account/useGroups";
import { groupsText } from "@/i18n/groups";
import type { GroupScreenProps } from "./GroupGate";
import { openGroup } from "./routes";
import { SharedFlightRow } from "./SharedFlightRow";

const text = groupsText.flights;

export function GroupFlightsScreen({ group }: GroupScreenProps): ReactNode {
  const tracks = useGroupTracks(group.id);
  const hasFlights = Boolean(tracks.data?.length);
  return (
    <Screen
      actions={
        <IconButton
          icon="map-outline"
          label={groupsText.detail.map}
          onPress={() => openGroup(group.id, "map")}
        />
      }
      scroll={hasFlights ? "none" : "auto"}
      title={groupsText.detail.flights}
    >
      <Column style={hasFlights && styles.notices}>
        <SyncNotices source={tracks} />
      </Column>
      <ServerDataView source={tracks}>
        {(data) =>
          hasFlights ? (
            <RecyclingList
              data={data}
              ItemSeparatorComponent={Divider}
              keyExtractor={({ flight }) => `${flight.pilot.id}/${flight.id}`}
              renderItem={({ item }) => <SharedFlightRow track={item} />}
            />
          ) : (
            <EmptyState
              action={{ label: text.emptyAction, onPress: () => router.dismissTo("/logbook") }}
              body={text.emptyBody}
              icon="share-variant-outline"
              title={text.emptyTitle}
            />
          )
        }
      </ServerDataView>
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: Space.lg } });
