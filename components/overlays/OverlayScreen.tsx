import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { getNewOfflineAreaHref } from "@/components/offline/offlineAreaHref";
import { Badge } from "@/components/ui/Badge";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Screen } from "@/components/ui/Screen";
import { Column, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { getFeaturesBounds } from "@/domain/overlays/featureBounds";
import { getFeatureKind } from "@/domain/overlays/overlaySummary";
import { type LocatedFeature, locateFeatures } from "@/domain/overlays/visibleFeatures";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineCoverage } from "@/hooks/useOfflineCoverage";
import { useServices } from "@/hooks/useServices";
import { useOverlays } from "@/hooks/useZones";
import { describeFloor, overlayText } from "@/i18n/overlays";
import type { StoredOverlay } from "@/services/overlays/overlayFiles";
import { deleteOverlay } from "@/store/overlays";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { useOverlayStore } from "@/store/useOverlayStore";
import { FEATURE_ICONS } from "./featureIcons";
import { OverlayMap } from "./OverlayMap";
import { RenameOverlaySheet } from "./RenameOverlaySheet";
import { showSaveFailure } from "./showSaveFailure";
import { ZoneSheet } from "./ZoneSheet";

const text = overlayText.detail;

function FeatureRow({ item, onPress }: { item: LocatedFeature; onPress: () => void }): ReactNode {
  const format = useFormatter();
  const { properties } = item.feature;
  const kind = getFeatureKind(item.feature);
  const { subtitle, title } = overlayText.classes[kind];
  const rule =
    kind === "noOverflight" ? overlayText.zone.above(describeFloor(properties, format)) : subtitle;
  return (
    <ListRow
      {...FEATURE_ICONS[kind]}
      onPress={onPress}
      subtitle={`${title} · ${rule}`}
      title={properties.name || overlayText.unnamed}
    />
  );
}

function RowDivider(): ReactNode {
  return <Divider bold style={styles.divider} />;
}

/** Offers the detailed map around the zones while some of it is not on the phone. */
function DownloadRow({ overlay }: { overlay: StoredOverlay }): ReactNode {
  const bounds = overlay.isUnreadable ? null : getFeaturesBounds(overlay.features);
  const coverage = useOfflineCoverage(bounds);
  if (!(bounds && (coverage === "missing" || coverage === "partial"))) {
    return null;
  }
  return (
    <>
      <ListRow
        {...text.download}
        icon="download-outline"
        onPress={() => router.push(getNewOfflineAreaHref(bounds, overlay.name))}
      />
      <RowDivider />
    </>
  );
}

function OverlayDetail({ overlay }: { overlay: StoredOverlay }): ReactNode {
  const services = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const [selection, setSelection] = useState<LocatedFeature | null>(null);

  async function confirmDelete(): Promise<void> {
    if (await requestConfirmation(text.confirmDelete(overlay.name))) {
      await deleteOverlay(services, overlay.id).then(goBack, showSaveFailure);
    }
  }

  return (
    <Screen
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={text.rename}
            onPress={() => setIsRenaming(true)}
          />
          <IconButton icon="trash-can-outline" label={text.deleteOverlay} onPress={confirmDelete} />
        </>
      }
      scroll="none"
      title={overlay.name}
    >
      <Column style={styles.header}>
        {overlay.isUnreadable ? (
          <Notice body={overlayText.unreadable} tone="error" />
        ) : (
          <OverlayMap overlay={overlay} />
        )}
        <Row gap="sm" isWrapping>
          {overlay.source === "builtin" ? (
            <Badge icon="alert-outline" label={overlayText.approximate} tone="warning" />
          ) : null}
          {overlay.isVisible ? null : (
            <Badge icon="eye-off-outline" label={overlayText.hidden} tone="neutral" />
          )}
        </Row>
      </Column>
      <RecyclingList
        data={locateFeatures([overlay])}
        ItemSeparatorComponent={RowDivider}
        keyExtractor={({ featureIndex }) => String(featureIndex)}
        ListHeaderComponent={<DownloadRow overlay={overlay} />}
        renderItem={({ item }) => <FeatureRow item={item} onPress={() => setSelection(item)} />}
      />
      {isRenaming ? (
        <RenameOverlaySheet onClose={() => setIsRenaming(false)} overlay={overlay} />
      ) : null}
      {selection ? <ZoneSheet onClose={() => setSelection(null)} selection={selection} /> : null}
    </Screen>
  );
}

export function OverlayScreen({ id }: { id: string }): ReactNode {
  const overlay = useOverlays().find((candidate) => candidate.id === id);
  const isLoading = useOverlayStore((state) => state.status === "loading");
  if (overlay) {
    return <OverlayDetail overlay={overlay} />;
  }
  const action = { label: text.missing.action, onPress: () => router.dismissTo("/overlays") };
  return (
    <Screen title={overlayText.title}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState {...text.missing} action={action} icon="vector-polygon" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: Space.lg },
  header: { paddingBottom: Space.sm, paddingHorizontal: Space.lg },
});
