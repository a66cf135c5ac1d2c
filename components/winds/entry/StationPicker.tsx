import { type ReactNode, useState } from "react";
import { TextBox } from "@/components/forms/TextBox";
import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { windEntryText } from "@/i18n/windEntry";

const MAX_CHIP_COUNT = 8;
const text = windEntryText.import;

interface StationPickerProps {
  onChange: (station: string) => void;
  stations: readonly string[];
  value: string | null;
}

export function StationPicker({ onChange, stations, value }: StationPickerProps): ReactNode {
  const [search, setSearch] = useState("");
  const prefix = search.trim().toUpperCase();
  const matches = stations.filter((station) => station.startsWith(prefix));
  return (
    <>
      {stations.length > MAX_CHIP_COUNT ? (
        <TextBox
          autoCapitalize="characters"
          autoCorrect={false}
          error={matches.length === 0 ? text.noStation : undefined}
          label={text.findStation(stations.length)}
          onChangeText={setSearch}
          value={search}
        />
      ) : null}
      <ChoiceChips
        label={text.station}
        onChange={onChange}
        options={matches
          .slice(0, MAX_CHIP_COUNT)
          .map((station) => ({ label: station, value: station }))}
        value={value}
      />
    </>
  );
}
