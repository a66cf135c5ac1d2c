import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Screen } from "@/components/ui/Screen";
import { Space } from "@/constants/Layout";
import type { PilotPlace } from "@/domain/assessment/pilotPlace";
import { placesText } from "@/i18n/places";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";
import { PLACE_APPEARANCE } from "./placeAppearance";
import { openNewPlace, openPlace } from "./placeNavigation";

const MIN_SEARCHABLE_COUNT = 8;

function PlaceRow({ place }: { place: PilotPlace }): ReactNode {
  const [firstNoteLine] = place.notes.split("\n");
  return (
    <View style={styles.item}>
      <ListGroup>
        <ListRow
          {...PLACE_APPEARANCE[place.kind]}
          onPress={() => openPlace(place.id)}
          subtitle={[placesText.kinds[place.kind], firstNoteLine].filter(Boolean).join(" · ")}
          title={place.name}
        />
      </ListGroup>
    </View>
  );
}

export function PlacesScreen(): ReactNode {
  const places = usePilotPlaceStore((state) => state.places);
  const [query, setQuery] = useState("");
  const addPlace = (): void => openNewPlace();
  if (places.length === 0) {
    return (
      <Screen title={placesText.title}>
        <EmptyState
          {...placesText.empty}
          action={{ label: placesText.add, onPress: addPlace }}
          icon="map-marker-star-outline"
        />
      </Screen>
    );
  }
  const searchText = query.trim().toLowerCase();
  const matches = places
    .filter(({ name, notes }) => `${name}\n${notes}`.toLowerCase().includes(searchText))
    .sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Screen
      footer={<Button icon="plus" label={placesText.add} onPress={addPlace} />}
      scroll="none"
      title={placesText.title}
    >
      {places.length >= MIN_SEARCHABLE_COUNT || query ? (
        <View style={styles.search}>
          <TextBox
            isLabelHidden
            label={placesText.search}
            onChangeText={setQuery}
            placeholder={placesText.search}
            value={query}
          />
        </View>
      ) : null}
      <RecyclingList
        contentContainerStyle={styles.list}
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <AppText color="secondaryText" isCentered>
            {placesText.noMatch}
          </AppText>
        }
        renderItem={({ item }) => <PlaceRow place={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: Space.sm },
  list: { paddingHorizontal: Space.lg, paddingTop: Space.xs },
  search: { paddingBottom: Space.md, paddingHorizontal: Space.lg },
});
