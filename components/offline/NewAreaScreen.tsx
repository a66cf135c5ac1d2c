import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { TextBox } from "@/components/forms/TextBox";
import type { MapCanvasHandle } from "@/components/map/MapCanvas";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { MAX_CONTENT_WIDTH, Space } from "@/constants/Layout";
import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import type { MapRegion } from "@/domain/maps/mapRegion";
import { findNearestRegion, findRegions } from "@/domain/maps/offlineArea";
import type { Viewport } from "@/domain/maps/viewport";
import { useAreaListing } from "@/hooks/useAreaListing";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapRegions } from "@/hooks/useMapRegions";
import { useServices } from "@/hooks/useServices";
import { useStartBounds } from "@/hooks/useStartBounds";
import { describeAreaSize, offlineText } from "@/i18n/offlineAreas";
import { createOfflineArea } from "@/store/offlineAreas";
import { showToast } from "@/store/useFeedbackStore";
import { AreaFrame, getFramedBounds } from "./AreaFrame";
import { AreaNotice } from "./AreaNotice";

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
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  // The keyboard shrinks the map, which must not shrink the area that is being named.
  const [boundsWhileTyping, setBoundsWhileTyping] = useState<Bounds | null>(null);
  const framedBounds = boundsWhileTyping ?? (viewport && getFramedBounds(viewport));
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

  function showRegion(region: MapRegion): void {
    setFocusBounds(region.bounds);
    canvasRef.current?.moveTo(region.bounds);
  }

  async function startDownload(): Promise<void> {
    if (!download) {
      return;
    }
    setIsSaving(true);
    const area = { ...download, name: name.trim() || defaultName };
    try {
      await createOfflineArea(services, area);
      router.dismissTo("/offline-areas");
    } catch {
      showToast(text.saveFailed);
      setIsSaving(false);
    }
  }

  return (
    <Screen isFullWidth scroll="none" title={text.title}>
      <AreaFrame
        focusBounds={focusBounds ?? startBounds}
        onViewportChange={setViewport}
        ref={canvasRef}
      >
        <AreaNotice
          nearestRegion={bounds ? findNearestRegion(regions, getBoundsCenter(bounds)) : undefined}
          onRetry={retry}
          onShowRegion={showRegion}
          result={result}
        />
      </AreaFrame>
      <Column style={styles.panel}>
        <Column gap="xs">
          <AppText numberOfLines={1} variant="heading">
            {bounds ? describeAreaSize(bounds, format) : text.noArea}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {text.hint}
          </AppText>
        </Column>
        <TextBox
          label={text.name}
          maxLength={MAX_NAME_LENGTH}
          onBlur={() => setBoundsWhileTyping(null)}
          onChangeText={setName}
          onFocus={() => setBoundsWhileTyping(bounds)}
          placeholder={defaultName}
          value={name}
        />
        <Button
          icon="download-outline"
          isBusy={isSaving || (bounds !== null && result.status === "loading")}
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

const styles = StyleSheet.create({
  panel: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH, padding: Space.lg, width: "100%" },
});
