import { type ReactNode, useMemo } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Radius } from "@/constants/Layout";
import type { ReplayFrame } from "@/domain/logbook/replay";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { logbookText } from "@/i18n/logbook";
import {
  createPlotScales,
  getAltitudeRangeM,
  PLOT_HEIGHT,
  PLOT_MARGIN,
  type PlotContent,
  ReplayPlot,
} from "./ReplayPlot";

const DOT_SIZE = 14;

interface ReplayChartProps extends PlotContent {
  frame: ReplayFrame;
  onSeek: (elapsedMillis: number) => void;
}

/** The altitude over time, with a cursor at `frame`. A tap or a drag moves the replay there. */
export function ReplayChart({
  eventTimes,
  frame,
  onSeek,
  plannedTrack,
  replay,
}: ReplayChartProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const { handleLayout, width } = useLayoutSize();
  const scales = useMemo(
    () => createPlotScales(replay, plannedTrack, width),
    [plannedTrack, replay, width]
  );
  const [lowestM, highestM] = useMemo(() => getAltitudeRangeM(replay.profile.flat()), [replay]);
  const cursorX = scales.x(frame.t);

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    onSeek(scales.x.invert(nativeEvent.locationX) - replay.startedAt);
  }

  if (width === 0) {
    return <View onLayout={handleLayout} style={styles.chart} />;
  }
  return (
    <View
      accessible
      aria-label={logbookText.replay.chart(
        format.altitude(lowestM).text,
        format.altitude(highestM).text
      )}
      onLayout={handleLayout}
      onResponderMove={seekToTouch}
      onResponderRelease={seekToTouch}
      onStartShouldSetResponder={() => true}
      role="img"
      style={styles.chart}
    >
      <View style={styles.drawing}>
        <ReplayPlot
          eventTimes={eventTimes}
          plannedTrack={plannedTrack}
          replay={replay}
          scales={scales}
        />
        <View style={[styles.cursor, { backgroundColor: colors.outlineStrong, left: cursorX }]} />
        {frame.isInGap ? null : (
          <View
            style={[
              styles.dot,
              {
                backgroundColor: colors.balloon,
                borderColor: colors.background,
                left: cursorX - DOT_SIZE / 2,
                top: scales.y(frame.altM) - DOT_SIZE / 2,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT },
  cursor: { bottom: PLOT_MARGIN.bottom, position: "absolute", top: 0, width: 1 },
  dot: {
    borderRadius: Radius.pill,
    borderWidth: 2,
    height: DOT_SIZE,
    position: "absolute",
    width: DOT_SIZE,
  },
  // `locationX` is relative to the touched view, so no child may take the touch.
  drawing: { height: PLOT_HEIGHT, pointerEvents: "none" },
});
