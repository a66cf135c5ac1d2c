import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { getWindSpeedFill } from "@/constants/WindColors";
import { isMeasuredWind } from "@/domain/wind/field/windField";
import { CALM_SPEED_MS, type HeightWind } from "@/domain/wind/windTable";
import { useColorScheme, useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeWind, windsText } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { WindArrow } from "./WindArrow";

export function TableText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      testID="compact-text"
      variant="caption"
      {...props}
    />
  );
}

function WindCell({ wind }: { wind: HeightWind }): ReactNode {
  const colors = useColors();
  const scheme = useColorScheme();
  const format = useFormatter();
  const fill = wind.isEstimate ? colors.outline : getWindSpeedFill(scheme, wind.speedMs);
  const borderColor = isMeasuredWind(wind) ? colors.text : fill;
  return (
    <View style={[tableStyles.cell, styles.wind, { backgroundColor: fill, borderColor }]}>
      <WindArrow
        color={colors.text}
        directionDeg={wind.directionDeg}
        isCalm={wind.speedMs < CALM_SPEED_MS}
        size={15}
      />
      <TableText variant="bodyStrong">{format.speed(wind.speedMs).value}</TableText>
    </View>
  );
}

interface HourColumnProps {
  /** Undefined leaves out the row; null is an unknown gust. */
  gustMs: number | null | undefined;
  isSelected: boolean;
  label: string;
  onPress: () => void;
  /** From the top down. */
  winds: readonly HeightWind[];
}

export function HourColumn({
  gustMs,
  isSelected,
  label,
  onPress,
  winds,
}: HourColumnProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const descriptions = winds.map(
    (wind) =>
      `${windsText.agl(format.altitude(wind.heightAglM).text)} ${describeWind(wind, sense, format)}`
  );
  const gust = typeof gustMs === "number" ? format.speed(gustMs) : null;
  if (gust) {
    descriptions.push(`${windsText.table.gust} ${gust.text}`);
  }
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={windsText.table.describeHour(label, descriptions.join(", "))}
      onPress={onPress}
      role="radio"
      style={[tableStyles.column, styles.hour]}
    >
      <View
        style={[
          tableStyles.header,
          styles.centered,
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <TableText color={isSelected ? "onAccent" : "secondaryText"} variant="captionStrong">
          {label}
        </TableText>
      </View>
      {winds.map((wind) => (
        <WindCell key={wind.heightAglM} wind={wind} />
      ))}
      {gustMs === undefined ? null : (
        <View style={[tableStyles.header, styles.centered]}>
          <TableText variant="captionStrong">{gust?.value ?? windsText.table.unknown}</TableText>
        </View>
      )}
    </Touchable>
  );
}

/** Shared with the column of heights, so that the rows line up. */
export const tableStyles = StyleSheet.create({
  cell: { height: 36, justifyContent: "center" },
  column: { gap: Space.xs },
  header: { height: 28, justifyContent: "center" },
});

const styles = StyleSheet.create({
  centered: { alignItems: "center", borderRadius: Radius.icon },
  hour: { borderRadius: Radius.icon, flex: 1 },
  wind: {
    alignItems: "center",
    borderRadius: Radius.icon,
    borderWidth: 1.5,
    flexDirection: "row",
    gap: Space.xs,
  },
});
