import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { WindArrow } from "@/components/winds/WindArrow";
import { Radius, Space } from "@/constants/Layout";
import { getElapsedMin } from "@/domain/planning/trackSampling";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import type { WindField } from "@/domain/wind/field/windField";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useScrubbedPoint } from "@/hooks/useScrubbedPoint";
import { describeWind } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { CHART_MARGIN, type ChartScales } from "./chartScales";

const DOT_SIZE = 14;
const WIND_ROW_HEIGHT = 20;

interface ScrubberOverlayProps {
  scales: ChartScales;
  track: readonly SimulatedPoint[];
  windAltitudesM: readonly number[];
  windField: WindField;
}

/** The balloon at the scrubbed time, and the wind at each height above that place. */
export function ScrubberOverlay({
  scales,
  track,
  windAltitudesM,
  windField,
}: ScrubberOverlayProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const point = useScrubbedPoint(track);
  const { groundM, lat, lon, t } = point;
  const dotPosition = {
    left: scales.x(getElapsedMin(track, point)) - DOT_SIZE / 2,
    top: scales.y(point.altM) - DOT_SIZE / 2,
  };
  return (
    <>
      <View
        style={[
          styles.dot,
          dotPosition,
          { backgroundColor: colors.balloon, borderColor: colors.background },
        ]}
      />
      {windAltitudesM
        .filter((altM) => altM >= Math.floor(groundM))
        .map((altM) => {
          const wind = windField.getWind({ altM, groundM, lat, lon, t });
          return (
            <View
              accessible
              aria-label={`${format.altitude(altM).text} MSL: ${describeWind(wind, sense, format)}`}
              key={altM}
              role="img"
              style={[styles.wind, { top: scales.y(altM) - WIND_ROW_HEIGHT / 2 }]}
            >
              <WindArrow color={colors.primary} directionDeg={wind.directionDeg} size={16} />
              <AppText allowFontScaling={false} style={styles.speed} variant="captionStrong">
                {format.speed(wind.speedMs).value}
              </AppText>
            </View>
          );
        })}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: Radius.pill,
    borderWidth: 2,
    height: DOT_SIZE,
    position: "absolute",
    width: DOT_SIZE,
  },
  speed: { fontSize: 12, fontVariant: ["tabular-nums"] },
  wind: {
    alignItems: "center",
    flexDirection: "row",
    gap: Space.xs,
    height: WIND_ROW_HEIGHT,
    position: "absolute",
    right: 0,
    width: CHART_MARGIN.right - Space.md,
  },
});
