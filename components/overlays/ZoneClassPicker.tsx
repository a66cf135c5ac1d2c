import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import type { ZoneClass } from "@/domain/overlays/overlay";
import { overlayText } from "@/i18n/overlays";
import { FEATURE_ICONS } from "./featureIcons";

const ZONE_CLASSES: ZoneClass[] = ["noOverflight", "noLanding", "unrestricted"];

interface ZoneClassPickerProps {
  onChange: (zoneClass: ZoneClass) => void;
  value: ZoneClass;
}

export function ZoneClassPicker({ onChange, value }: ZoneClassPickerProps): ReactNode {
  return (
    <View aria-label={overlayText.zone.rule} role="radiogroup">
      <ListGroup>
        {ZONE_CLASSES.map((zoneClass) => (
          <ChoiceRow
            {...FEATURE_ICONS[zoneClass]}
            {...overlayText.classes[zoneClass]}
            isSelected={zoneClass === value}
            key={zoneClass}
            onPress={() => onChange(zoneClass)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
