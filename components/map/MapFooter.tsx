import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { addOpacity } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { getBoundsCenter } from "@/domain/geo/bounds";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { findRegions } from "@/domain/maps/offlineArea";
import type { OverviewPlace } from "@/domain/maps/overview/vectorTile";
import { getScaleBar } from "@/domain/maps/scaleBar";
import { getMetersPerPoint, type Viewport } from "@/domain/maps/viewport";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useMapRegions } from "@/hooks/useMapRegions";
import { formatCompassPoint, formatNumber, formatQuantity } from "@/i18n/formatter";
import { mapText } from "@/i18n/map";
import { BUNDLE_ATTRIBUTION } from "@/services/maps/bundle";

const MAX_SCALE_WIDTH_POINTS = 84;
/** The platform's own logo is at the bottom left and must stay visible. */
const VENDOR_LOGO_WIDTH_POINTS = 68;

interface Note {
  color: string;
  icon: IconName;
  text: string;
}

interface MapFooterProps {
  bottom: number;
  isLoading: boolean;
  /** Tells where the map is when it shows no town. A short window has no room for it. */
  nearestTown: OverviewPlace | null;
  viewport: Viewport;
  /** What the map is not showing. */
  warnings: string[];
}

/** The scale bar, the credits, and warnings about the map itself. */
export function MapFooter({
  bottom,
  isLoading,
  nearestTown,
  viewport,
  warnings,
}: MapFooterProps): ReactNode {
  const colors = useColors();
  const { units } = useFormatter();
  const isShortWindow = useIsShortWindow();
  const regions = useMapRegions();
  const scale = getScaleBar(getMetersPerPoint(viewport), MAX_SCALE_WIDTH_POINTS, units);
  const distance = `${formatNumber(scale.value)} ${scale.unit}`;
  const credits = findRegions(regions, viewport.bounds)
    .filter(({ minZoom }) => Math.round(viewport.zoom) >= minZoom)
    .map(({ attribution }) => attribution);
  const notes = warnings.map(
    (text): Note => ({ color: colors.warning, icon: "alert-outline", text })
  );
  if (nearestTown && !isShortWindow) {
    const center = getBoundsCenter(viewport.bounds);
    notes.unshift({
      color: colors.secondaryText,
      icon: "map-marker-outline",
      text: mapText.nearestTown(
        formatQuantity(getDistanceM(nearestTown, center), units.distance).text,
        formatCompassPoint(getBearingDeg(nearestTown, center)),
        nearestTown.name
      ),
    });
  }
  const backdrop = [styles.backdrop, { backgroundColor: addOpacity(colors.background, 0.88) }];
  return (
    <View style={[styles.footer, { bottom: bottom + Space.xs }]} testID="compact-text">
      <View style={styles.notes}>
        {notes.map(({ color, icon, text }) => (
          <View key={text} style={backdrop}>
            <Icon color={color} name={icon} size={14} />
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE.large}
              style={styles.text}
              variant="captionStrong"
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <View accessible aria-label={mapText.scale(distance)} role="img" style={backdrop}>
        {isLoading ? <Spinner aria-hidden style={styles.spinner} testID="map-loading" /> : null}
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE.large}
          style={styles.text}
          variant="captionStrong"
        >
          {distance}
        </AppText>
        <View style={[styles.scale, { borderColor: colors.text, width: scale.widthPoints }]} />
      </View>
      <View style={[backdrop, styles.credits]}>
        <AppText
          allowFontScaling={false}
          color="secondaryText"
          style={styles.credit}
          variant="caption"
        >
          {[...new Set(credits)].join(" · ") || BUNDLE_ATTRIBUTION}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    borderRadius: Radius.icon / 2,
    flexDirection: "row",
    gap: Space.xs,
    maxWidth: "100%",
    paddingHorizontal: Space.xs,
  },
  credit: { flexShrink: 1, fontSize: 9, lineHeight: 13, textAlign: "right" },
  credits: { marginLeft: VENDOR_LOGO_WIDTH_POINTS },
  footer: {
    alignItems: "flex-end",
    gap: 2,
    left: Space.md,
    pointerEvents: "none",
    position: "absolute",
    right: Space.md,
  },
  notes: { flexDirection: "row", flexWrap: "wrap", gap: 2, justifyContent: "flex-end" },
  scale: { borderTopWidth: 0, borderWidth: 1.5, height: 6 },
  // iOS ignores a numeric `size`.
  spinner: { height: 12, transform: [{ scale: 0.6 }], width: 12 },
  text: { flexShrink: 1, fontSize: 11, lineHeight: 18 },
});
