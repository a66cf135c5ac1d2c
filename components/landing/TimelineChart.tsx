import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { addOpacity } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import { clipToTimeLimits } from "@/domain/assessment/descentOptions";
import type { LandingTimeline } from "@/domain/assessment/landingTimeline";
import { useColors } from "@/hooks/useColors";
import { useGroundColors } from "@/hooks/useGroundColors";
import { landingText, timelineLabels } from "@/i18n/landing";
import { formatMinuteFigure, formatMinuteRange } from "@/i18n/minutes";

const BAR_HEIGHT = 28;
const MARK_SIZE = 18;
const TICK_WIDTH = 48;
const TICK_COUNT = 5;

export interface TimelineMark {
  icon: IconName;
  label: string;
  minute: number;
}

/** A bar of the ground under each minute. The minutes outside daylight or in the reserve are faded. */
export function TimelineChart({
  marks,
  timeline,
}: {
  marks: TimelineMark[];
  timeline: LandingTimeline;
}): ReactNode {
  const colors = useColors();
  const groundColors = useGroundColors();
  const { segments } = timeline;
  const startMin = segments[0].fromMin;
  const endMin = Math.max(startMin + 1, ...segments.map(({ toMin }) => toMin));
  const scale = scaleLinear([startMin, endMin], [0, 100]).clamp(true);
  const getLeft = (minute: number): DimensionValue => `${scale(minute)}%`;
  const getSpan = (fromMin: number, toMin: number) =>
    ({ left: getLeft(fromMin), right: `${100 - scale(toMin)}%` }) as const;
  const usable = clipToTimeLimits({ fromMin: startMin, toMin: endMin }, timeline);
  const fade = { backgroundColor: addOpacity(colors.background, 0.6) };
  const description = segments.map(
    (segment) => `${formatMinuteRange(segment)}: ${timelineLabels[segment.kind]}`
  );
  return (
    <View
      accessible
      aria-label={landingText.timeline.chart(description)}
      role="img"
      style={styles.chart}
    >
      <View style={styles.bar}>
        {segments.map(({ fromMin, kind }) => (
          <View
            key={`${kind}-${fromMin}`}
            style={[styles.span, getSpan(fromMin, endMin), { backgroundColor: groundColors[kind] }]}
          />
        ))}
        <View style={[styles.span, getSpan(startMin, usable.fromMin), fade]} />
        <View
          style={[styles.span, getSpan(Math.max(usable.fromMin, usable.toMin), endMin), fade]}
        />
      </View>
      {marks
        .filter(({ minute }) => minute >= startMin - 1 && minute <= endMin + 1)
        .map(({ icon, label, minute }) => (
          <View key={label} style={[styles.mark, { left: getLeft(minute) }]}>
            <Icon color={colors.text} name={icon} size={MARK_SIZE} />
            <View style={[styles.markLine, { backgroundColor: colors.text }]} />
          </View>
        ))}
      {scale
        .ticks(TICK_COUNT)
        .filter(Number.isInteger)
        .map((minute) => (
          <AppText
            allowFontScaling={false}
            color="secondaryText"
            isCentered
            key={minute}
            style={[styles.tick, { left: getLeft(minute) }]}
            variant="caption"
          >
            {formatMinuteFigure(minute).value}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: Radius.icon / 2,
    height: BAR_HEIGHT,
    marginTop: MARK_SIZE + Space.xs,
    overflow: "hidden",
  },
  chart: { marginHorizontal: Space.sm, paddingBottom: 20 },
  mark: {
    alignItems: "center",
    marginLeft: -MARK_SIZE / 2,
    position: "absolute",
    top: 0,
    width: MARK_SIZE,
  },
  markLine: { height: BAR_HEIGHT + Space.xs, width: 2 },
  span: { bottom: 0, position: "absolute", top: 0 },
  tick: { bottom: 0, marginLeft: -TICK_WIDTH / 2, position: "absolute", width: TICK_WIDTH },
});
