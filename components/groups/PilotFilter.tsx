import { memo, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { groupsText } from "@/i18n/groups";
import { PilotSearch } from "./PilotSearch";

const MIN_SEARCHABLE_COUNT = 6;
const CHIP_BATCH_SIZE = 4;

interface PilotChipProps {
  color: string | null;
  displayName: string;
  id: string | null;
  isSelected: boolean;
  onSelect: (pilotId: string | null) => void;
}

function Chip({ color, displayName, id, isSelected, onSelect }: PilotChipProps): ReactNode {
  const colors = useColors();
  const fill = {
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outline,
  };
  return (
    <Touchable
      aria-checked={isSelected}
      onPress={() => onSelect(id)}
      role="radio"
      style={[styles.chip, fill]}
    >
      {color ? <View style={[styles.swatch, { backgroundColor: color }]} /> : null}
      <AppText numberOfLines={1} variant="bodyStrong">
        {displayName}
      </AppText>
    </Touchable>
  );
}

const PilotChip = memo(Chip);

interface PilotFilterProps {
  onSelect: (pilotId: string | null) => void;
  pilots: { color: string | null; displayName: string; id: string }[];
  selectedPilotId: string | null;
}

/** A scrolling row of pilots that is also the legend of the track colours. */
export function PilotFilter({ onSelect, pilots, selectedPilotId }: PilotFilterProps): ReactNode {
  const options = [{ color: null, displayName: groupsText.flights.allPilots, id: null }, ...pilots];
  return (
    <Row gap="xs">
      {pilots.length >= MIN_SEARCHABLE_COUNT ? (
        <PilotSearch onSelect={onSelect} pilots={pilots} />
      ) : null}
      <View aria-label={groupsText.flights.pilotFilter} role="radiogroup" style={styles.row}>
        {/* FlashList would measure the chips within the render that also draws the map. */}
        <FlatList
          data={options}
          extraData={selectedPilotId}
          horizontal
          initialNumToRender={CHIP_BATCH_SIZE}
          keyExtractor={({ id }) => id ?? ""}
          maxToRenderPerBatch={CHIP_BATCH_SIZE}
          renderItem={({ item }) => (
            <PilotChip {...item} isSelected={item.id === selectedPilotId} onSelect={onSelect} />
          )}
          showsHorizontalScrollIndicator={false}
          windowSize={3}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: Space.sm,
    height: TouchTarget.standard,
    marginRight: Space.sm,
    paddingHorizontal: Space.lg,
  },
  row: { flex: 1, height: TouchTarget.standard },
  swatch: { borderRadius: Radius.pill, height: 4, width: 16 },
});
