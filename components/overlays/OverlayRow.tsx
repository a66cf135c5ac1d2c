import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { ListRow } from "@/components/ui/ListRow";
import { Space } from "@/constants/Layout";
import { useServices } from "@/hooks/useServices";
import { describeFeatures, overlayText } from "@/i18n/overlays";
import type { StoredOverlay } from "@/services/overlays/overlayFiles";
import { updateOverlay } from "@/store/overlays";
import { OverlayThumbnail } from "./OverlayThumbnail";
import { showSaveFailure } from "./showSaveFailure";

function getSubtitle({ features, isUnreadable, isVisible, source }: StoredOverlay): string {
  if (isUnreadable) {
    return overlayText.unreadable;
  }
  return [
    describeFeatures(features),
    source === "builtin" && overlayText.approximate,
    !isVisible && overlayText.hidden,
  ]
    .filter(Boolean)
    .join("\n");
}

export function OverlayRow({ overlay }: { overlay: StoredOverlay }): ReactNode {
  const services = useServices();
  return (
    <ListRow
      actions={
        <Switch
          accessibilityLabel={overlayText.useOverlay(overlay.name)}
          hitSlop={Space.md}
          onValueChange={(isVisible) =>
            updateOverlay(services, overlay.id, { isVisible }).catch(showSaveFailure)
          }
          style={styles.switch}
          value={overlay.isVisible}
        />
      }
      leading={<OverlayThumbnail overlay={overlay} />}
      onPress={() => router.push({ params: { id: overlay.id }, pathname: "/overlays/[id]" })}
      subtitle={getSubtitle(overlay)}
      title={overlay.name}
    />
  );
}

const styles = StyleSheet.create({ switch: { marginRight: Space.sm } });
