import type { ReactNode } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Line, Rect, Text } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { getToneColors } from "@/constants/Colors";
import { TouchTarget } from "@/constants/Layout";
import { FontFamily } from "@/constants/Typography";
import { getLocalMoment } from "@/domain/time/timeZone";
import { useColors } from "@/hooks/useColors";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { windowText } from "@/i18n/planTools";
import { getVariantStatus } from "../variantStatus";

const BAR_BOTTOM = 28;
/** A better launch time has a taller bar, so that the status does not rest on colour alone. */
const BAR_HEIGHTS = { error: 8, success: 24, warning: 16 };
const UNKNOWN_BAR_HEIGHT = 20;
const PENDING_BAR_HEIGHT = 3;
const MIN_LABEL_SPACING = 44;
const LABEL_INTERVALS_HOURS = [1, 2, 3, 6, 12, 24];

interface WindowOverviewProps {
  onSelect: (index: number) => void;
  selectedIndex: number;
  variants: readonly PlanVariant[];
}

function describeProgress(variants: readonly PlanVariant[]): string {
  const summaries = variants.flatMap(({ summary }) => summary ?? []);
  const clearCount = summaries.filter(({ checks }) =>
    checks.every(({ status }) => status !== "fail")
  ).length;
  return summaries.length < variants.length
    ? windowText.progress(summaries.length, variants.length)
    : windowText.overview(clearCount, variants.length);
}

function listTimeLabels(variants: readonly PlanVariant[], slotWidth: number) {
  const intervalHours =
    LABEL_INTERVALS_HOURS.find((hours) => 2 * hours * slotWidth >= MIN_LABEL_SPACING) ?? 24;
  return variants.flatMap(({ plan }, index) => {
    const time = getLocalMoment(plan.launchTime, plan.timeZone);
    const isLabeled = time.minute() < 30 && time.hour() % intervalHours === 0;
    const hasRoom = (variants.length - index) * slotWidth >= MIN_LABEL_SPACING;
    return isLabeled && hasRoom
      ? { text: time.format(time.hour() === 0 ? "ddd" : "HH:mm"), x: index * slotWidth }
      : [];
  });
}

/** The whole forecast at a glance. Touching it picks a time; the strip is its accessible equivalent. */
export function WindowOverview({
  onSelect,
  selectedIndex,
  variants,
}: WindowOverviewProps): ReactNode {
  const colors = useColors();
  const { handleLayout, width } = useLayoutSize();
  const slotWidth = width / variants.length;

  function selectTouchedSlot({ nativeEvent }: GestureResponderEvent): void {
    onSelect(
      Math.max(0, Math.min(variants.length - 1, Math.floor(nativeEvent.locationX / slotWidth)))
    );
  }

  const bars = variants.map(({ plan, summary }, index) => {
    const { tone } = getVariantStatus(summary);
    const checkedHeight =
      tone === "error" || tone === "warning" || tone === "success"
        ? BAR_HEIGHTS[tone]
        : UNKNOWN_BAR_HEIGHT;
    const height = summary ? checkedHeight : PENDING_BAR_HEIGHT;
    return (
      <Rect
        fill={getToneColors(colors, tone).content}
        height={height}
        key={plan.launchTime}
        rx={1.5}
        width={0.75 * slotWidth}
        x={index * slotWidth}
        y={BAR_BOTTOM - height}
      />
    );
  });
  const selectedX = (selectedIndex + 0.375) * slotWidth;

  return (
    <View>
      <AppText color="secondaryText" variant="caption">
        {describeProgress(variants)}
      </AppText>
      <View
        aria-hidden
        onLayout={handleLayout}
        onResponderGrant={selectTouchedSlot}
        onResponderMove={selectTouchedSlot}
        onStartShouldSetResponder={() => true}
        style={{ height: TouchTarget.standard, pointerEvents: "box-only" }}
      >
        <Svg height={TouchTarget.standard} width={width}>
          {bars}
          <Line
            stroke={colors.primary}
            strokeLinecap="round"
            strokeWidth={3}
            x1={selectedX}
            x2={selectedX}
            y1={2}
            y2={BAR_BOTTOM + 3}
          />
          {listTimeLabels(variants, slotWidth).map(({ text, x }) => (
            <Text
              fill={colors.secondaryText}
              fontFamily={FontFamily.regular}
              fontSize={11}
              key={x}
              x={x}
              y={TouchTarget.standard - 3}
            >
              {text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
}
