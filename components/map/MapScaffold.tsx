import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { FloatingChip } from "@/components/ui/FloatingChip";
import { IconButton } from "@/components/ui/IconButton";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Space, TouchTarget } from "@/constants/Layout";
import type { Viewport } from "@/domain/maps/viewport";
import { goBack } from "@/hooks/navigation";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import { useStartBounds } from "@/hooks/useStartBounds";
import { commonText } from "@/i18n/common";
import { mapText } from "@/i18n/map";
import { type MapLayerId, useMapViewStore } from "@/store/useMapViewStore";
import { LayersSheet } from "./LayersSheet";
import { LocateButton } from "./LocateButton";
import { MapCanvas, type MapCanvasHandle, type MapCanvasProps } from "./MapCanvas";
import { UserPositionLayer } from "./UserPositionLayer";

interface MapScaffoldProps
  extends Pick<MapCanvasProps, "children" | "focusBounds" | "onLongPress" | "onPress"> {
  /** Makes this a page with a back chip instead of a tab with a settings button. */
  backLabel?: string;
  /** Leaves out the position marker, for a screen that draws the user as a balloon or a vehicle. */
  isUserPositionHidden?: boolean;
  /** The screen's own layers that the layers sheet can hide. */
  layerIds?: readonly MapLayerId[];
  /** A `MapSheet`. */
  sheet?: ReactNode;
  /** Chips and notices at the top left. */
  status?: ReactNode;
}

const CONTROL_MARGIN = TouchTarget.standard + Space.xl;
/** On a small screen, notices may overlap the subject rather than shrink it to a dot. */
const MAX_STATUS_MARGIN_FRACTION = 0.4;

function saveLastBounds({ bounds }: Viewport): void {
  useMapViewStore.setState({ lastBounds: bounds });
}

/** A full-screen map with its controls and bottom sheet. */
export function MapScaffold({
  backLabel,
  children,
  focusBounds,
  isUserPositionHidden = false,
  layerIds = [],
  sheet,
  status,
  ...canvasProps
}: MapScaffoldProps): ReactNode {
  const { map } = useServices();
  const insets = useSafeAreaInsets();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const startBounds = useStartBounds();
  const { handleLayout: handleScreenLayout, height: screenHeight } = useLayoutSize();
  const { handleLayout: handleStatusLayout, height: statusHeight } = useLayoutSize();
  const { handleLayout: handleSheetLayout, height: sheetHeight } = useLayoutSize();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  // Once the screen has had a subject, the camera stays where it is when the subject goes.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  if (focusBounds && !hasHadFocus) {
    setHasHadFocus(true);
  }
  const statusMargin = Math.min(
    statusHeight + Space.xxl,
    (screenHeight - sheetHeight - insets.top) * MAX_STATUS_MARGIN_FRACTION
  );

  return (
    <View onLayout={handleScreenLayout} style={styles.screen}>
      <DeferredMount>
        <DeferredUpdate>
          <MapCanvas
            bottomInset={sheetHeight}
            focusBounds={focusBounds ?? (hasHadFocus ? null : startBounds)}
            focusPadding={{
              bottom: Space.xxl + Space.lg,
              left: Space.xxl,
              right: CONTROL_MARGIN,
              top: insets.top + Math.max(CONTROL_MARGIN + Space.sm, statusMargin),
            }}
            onViewportChange={saveLastBounds}
            ref={canvasRef}
            {...canvasProps}
          >
            {isUserPositionHidden ? null : <UserPositionLayer />}
            {children}
          </MapCanvas>
        </DeferredUpdate>
      </DeferredMount>
      <View
        style={[
          styles.controls,
          { marginLeft: insets.left, marginRight: insets.right, paddingTop: insets.top + Space.md },
        ]}
      >
        <View onLayout={handleStatusLayout} style={styles.status}>
          {backLabel ? (
            <FloatingChip
              accessibilityLabel={`${commonText.back}, ${backLabel}`}
              icon="arrow-left"
              label={backLabel}
              onPress={goBack}
            />
          ) : null}
          {status}
          {backLabel ? null : <LocationNotice />}
        </View>
        <View style={styles.buttons}>
          {backLabel ? null : (
            <IconButton
              icon="cog-outline"
              isFloating
              label={commonText.settings}
              onPress={() => router.push("/settings")}
            />
          )}
          {map ? (
            <>
              <IconButton
                icon="layers-outline"
                isFloating
                label={mapText.layers}
                onPress={() => setIsLayersSheetOpen(true)}
              />
              <LocateButton onLocate={(bounds) => canvasRef.current?.moveTo(bounds)} />
            </>
          ) : null}
        </View>
      </View>
      <View onLayout={handleSheetLayout} style={styles.sheet}>
        <DeferredMount>
          <DeferredUpdate>{sheet}</DeferredUpdate>
        </DeferredMount>
      </View>
      {isLayersSheetOpen ? (
        <LayersSheet
          layerIds={[...layerIds, "zones", "rings"]}
          onClose={() => setIsLayersSheetOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: Space.sm, pointerEvents: "box-none" },
  controls: {
    alignItems: "flex-start",
    flexDirection: "row",
    gap: Space.md,
    paddingHorizontal: Space.lg,
    pointerEvents: "box-none",
  },
  screen: { flex: 1, justifyContent: "space-between" },
  sheet: { maxHeight: "55%", pointerEvents: "box-none" },
  status: { flex: 1, gap: Space.sm, pointerEvents: "box-none" },
});
