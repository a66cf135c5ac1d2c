import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import { findNearestRegion, findRegions } from "@/domain/maps/offlineArea";
import { useAreaListing } from "@/hooks/useAreaListing";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapRegions } from "@/hooks/useMapRegions";
import { useServices } from "@/hooks/useServices";
import { useStartBounds } from "@/hooks/useStartBounds";
import { describeAreaSize, offlineText } from "@/i18n/offlineAreas";
import { createOfflineArea } from "@/store/offlineAreas";
import { showToast } from "@/store/useFeedbackStore";
import { AreaEstimate } from "./AreaEstimate";
import { AreaFrame } from "./AreaFrame";

const MAX_NAME_LENGTH = 60;
/** About an hour's flight in any direction. */
const DEFAULT_RADIUS_M = 8000;
const text = offlineText.picker;

interface NewAreaScreenProps {
  proposedBounds: Bounds | null;
  proposedName: string;
}

export function NewAreaScreen({ proposedBounds, proposedName }: NewAreaScreenProps): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const regions = useMapRegions();
  const startBounds = useStartBounds(DEFAULT_RADIUS_M);
  const [focusBounds, setFocusBounds] = useState(proposedBounds);
  const [framedBounds, setFramedBounds] = useState<Bounds | null>(null);
  const [name, setName] = useState(proposedName.slice(0, MAX_NAME_LENGTH));
  const [isSaving, setIsSaving] = useState(false);
  // A build without a map can still download the proposed bounds, for the landing assessment.
  const bounds = services.map ? framedBounds : (focusBounds ?? startBounds);
  const { result, retry } = useAreaListing(bounds);
  const download =
    result.status === "ready" && result.hasRoom && result.listing.coveredFraction > 0
      ? result
      : null;
  const defaultName = (bounds && findRegions(regions, bounds)[0]?.name) ?? text.defaultName;

  async function startDownload(): Promise<void> {
    if (!download) {
      return;
    }
    setIsSaving(true);
    try {
      await createOfflineArea(services, { ...download, name: name.trim() || defaultName });
      router.dismissTo("/offline-areas");
    } catch {
      showToast(text.saveFailed);
      setIsSaving(false);
    }
  }

  return (
    <Screen isFullWidth scroll="none" title={text.title}>
      <AreaFrame focusBounds={focusBounds ?? startBounds} onChange={setFramedBounds} />
      <Column style={styles.panel}>
        <Column gap="xs">
          <AppText variant="heading">
            {bounds ? describeAreaSize(bounds, format) : text.hint}
          </AppText>
          <AreaEstimate
            nearestRegion={bounds ? findNearestRegion(regions, getBoundsCenter(bounds)) : undefined}
            onRetry={retry}
            onShowRegion={(region) => setFocusBounds(region.bounds)}
            result={result}
          />
        </Column>
        <TextBox
          label={text.name}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setName}
          placeholder={defaultName}
          value={name}
        />
        <Button
          icon="download-outline"
          isBusy={isSaving}
          isDisabled={!download}
          label={
            download
              ? text.downloadSize(download.listing.byteCount, download.listing.isByteCountExact)
              : text.download
          }
          onPress={startDownload}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { padding: Space.lg } });
