import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useMapRegions } from "@/hooks/useMapRegions";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { offlineText } from "@/i18n/offlineAreas";
import { clearTileCache, measureOfflineStorage, resetOfflineAreas } from "@/store/offlineAreas";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { useOfflineAreaStore } from "@/store/useOfflineAreaStore";
import { AreaCard } from "./AreaCard";
import { StoredWindsRow } from "./StoredWindsRow";

function OtherStorage(): ReactNode {
  const { files } = useServices();
  const cacheByteCount = useOfflineAreaStore((state) => state.cacheByteCount);
  const { cache } = offlineText;

  async function confirmClear(): Promise<void> {
    if (await requestConfirmation(cache.confirmClear)) {
      await clearTileCache(files).catch(() => showToast(offlineText.deleteFailed));
    }
  }

  return (
    <Section title={offlineText.alsoStored}>
      <ListGroup>
        <StoredWindsRow />
        <ListRow {...offlineText.overview} icon="earth" tone="success" />
        <ListRow
          actions={
            cacheByteCount > 0 && (
              <Button label={cache.clear} onPress={confirmClear} variant="text" />
            )
          }
          icon="history"
          subtitle={cache.subtitle(cacheByteCount)}
          title={cache.title}
        />
      </ListGroup>
    </Section>
  );
}

export function OfflineAreasScreen(): ReactNode {
  const { files } = useServices();
  const regions = useMapRegions();
  const areas = useOfflineAreaStore((state) => state.areas);
  const status = useOfflineAreaStore((state) => state.status);
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const measureStorage = useCallback(() => {
    measureOfflineStorage(files);
  }, [files]);
  useFocusEffect(measureStorage);

  async function confirmReset(): Promise<void> {
    if (await requestConfirmation(offlineText.confirmReset)) {
      await resetOfflineAreas(files).catch(() => showToast(offlineText.deleteFailed));
    }
  }

  if (status !== "ready") {
    return (
      <Screen title={offlineText.title}>
        {status === "loading" ? (
          <LoadingState />
        ) : (
          <EmptyState
            {...offlineText.loadFailed}
            action={{ label: commonText.retry, onPress: measureStorage }}
            icon="alert-outline"
          >
            <Button label={offlineText.reset} onPress={confirmReset} variant="text" />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          icon="download-outline"
          label={offlineText.newArea}
          onPress={() => router.push("/offline-areas/new")}
        />
      }
      title={offlineText.title}
    >
      {isConnected ? null : (
        <Notice body={offlineText.offline} icon="cloud-off-outline" tone="warning" />
      )}
      {areas.length === 0 ? <EmptyState {...offlineText.empty} icon="download-outline" /> : null}
      {areas.map((area) => (
        <AreaCard area={area} key={area.id} regions={regions} />
      ))}
      <OtherStorage />
    </Screen>
  );
}
