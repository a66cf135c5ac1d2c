import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import type { AltitudeUnit, SpeedUnit, UnitSystem } from "@/domain/units/units";
import { useFormatter } from "@/hooks/useFormatter";
import { settingsText } from "@/i18n/settings";
import { updatePreferences, usePreferencesStore } from "@/store/usePreferencesStore";

const UNIT_SYSTEMS: UnitSystem[] = ["metric", "imperial"];
const ALTITUDE_UNITS: AltitudeUnit[] = ["m", "ft"];
const SPEED_UNITS: SpeedUnit[] = ["kt", "km/h", "mph", "m/s"];

export function UnitChoices(): ReactNode {
  const selectedSystem = usePreferencesStore((state) => state.unitSystem);
  const { units } = useFormatter();
  return (
    <Column>
      <SegmentedControl
        label={settingsText.units}
        onChange={(unitSystem) => updatePreferences({ unitSystem })}
        options={UNIT_SYSTEMS.map((value) => ({ label: settingsText.unitSystems[value], value }))}
        value={selectedSystem}
      />
      <Column gap="xs">
        <AppText color="secondaryText" variant="captionStrong">
          {settingsText.altitudeUnit}
        </AppText>
        <SegmentedControl
          label={settingsText.altitudeUnit}
          onChange={(altitudeUnit) => updatePreferences({ altitudeUnit })}
          options={ALTITUDE_UNITS.map((value) => ({ label: value, value }))}
          value={units.altitude}
        />
      </Column>
      <Column gap="xs">
        <AppText color="secondaryText" variant="captionStrong">
          {settingsText.speedUnit}
        </AppText>
        <SegmentedControl
          label={settingsText.speedUnit}
          onChange={(speedUnit) => updatePreferences({ speedUnit })}
          options={SPEED_UNITS.map((value) => ({ label: value, value }))}
          value={units.speed}
        />
      </Column>
    </Column>
  );
}
