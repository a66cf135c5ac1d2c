import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FloatingChip } from "@/components/ui/FloatingChip";
import { IconButton } from "@/components/ui/IconButton";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Space, TouchTarget } from "@/constants/Layout";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { goBack } from "@/hooks/navigation";
import { commonText } from "@/i18n/common";
import { useLocationStore } from "@/store/useLocationStore";
import { MapCanvas, type MapCanvasProps } from "./MapCanvas";

interface MapScaffoldProps extends Omit<MapCanvasProps, "focusPadding"> {
  /** Makes this a page with a back chip instead of a tab with a settings button. */
  backLabel?: string;
  /** A `MapSheet`. */
  sheet?: ReactNode;
  /** Chips and notices at the top left. */
  status?: ReactNode;
}

/** A full-screen map with its controls and bottom sheet. */
export function MapScaffold({
  backLabel,
  focusBounds,
  sheet,
  status,
  ...canvasProps
}: MapScaffoldProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const fix = useLocationStore((state) => state.fix);
  const controlSize = TouchTarget.standard + Space.xl;
  return (
    <View style={styles.screen}>
      <MapCanvas
        focusBounds={focusBounds ?? (fix && expandBounds(getBounds([fix]), 3000))}
        focusPadding={{
          bottom: sheetHeight + Space.xl,
          left: Space.xl,
          right: controlSize,
          top: insets.top + controlSize,
        }}
        {...canvasProps}
      />
      <View style={[styles.controls, { paddingTop: insets.top + Space.md }]}>
        <View style={styles.status}>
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
        {backLabel ? null : (
          <IconButton
            icon="cog-outline"
            isFloating
            label={commonText.settings}
            onPress={() => router.push("/settings")}
          />
        )}
      </View>
      <View
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
        style={styles.sheet}
      >
        {sheet}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
