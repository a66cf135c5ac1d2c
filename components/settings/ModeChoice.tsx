import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import { usePremium } from "@/hooks/usePremium";
import { commonText } from "@/i18n/common";
import { settingsText } from "@/i18n/settings";
import { type UserMode, updatePreferences, usePreferencesStore } from "@/store/usePreferencesStore";

const MODES: { icon: IconName; mode: UserMode }[] = [
  { icon: "airballoon-outline", mode: "hotAir" },
  { icon: "gas-balloon", mode: "gas" },
  { icon: "car-outline", mode: "driver" },
];

export function ModeChoice(): ReactNode {
  const selectedMode = usePreferencesStore((state) => state.mode);
  const { isPremium, requirePremium } = usePremium();

  function selectMode(mode: UserMode): void {
    if (mode === "gas") {
      requirePremium("gas", () => updatePreferences({ mode }));
    } else {
      updatePreferences({ mode });
    }
  }

  return (
    <View aria-label={settingsText.modeTitle} role="radiogroup">
      <ListGroup>
        {MODES.map(({ icon, mode }) => {
          const { body, title } = settingsText.modes[mode];
          const isLocked = mode === "gas" && !isPremium;
          return (
            <ChoiceRow
              icon={icon}
              isSelected={mode === selectedMode}
              key={mode}
              onPress={() => selectMode(mode)}
              subtitle={isLocked ? `${commonText.premium} · ${body}` : body}
              title={title}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
