import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import { isMeasuredWind } from "@/domain/wind/field/windField";
import { getHeightWinds } from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { WindContext } from "@/hooks/useWindContext";
import { formatTime } from "@/i18n/formatter";
import { windsText } from "@/i18n/winds";
import { HourColumn, TableText, tableStyles } from "./HourColumn";

const MIN_COLUMN_WIDTH = 60;

interface HourTableProps {
  context: WindContext;
  field: WindField;
  /** Ascending. */
  heightsAglM: readonly number[];
  /** Ascending, and not empty. */
  hours: readonly EpochMillis[];
  onSelect: (hour: EpochMillis) => void;
  selectedTime: EpochMillis;
}

/** The winds by height and hour, a page of hours at a time. */
export function HourTable({
  context,
  field,
  heightsAglM,
  hours,
  onSelect,
  selectedTime,
}: HourTableProps): ReactNode {
  const { site, timeZone } = context;
  const format = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.large);
  const { handleLayout, width } = useLayoutSize();
  const [pageStart, setPageStart] = useState(selectedTime);
  const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const pageIndex = hours.filter((hour) => hour <= pageStart).length - 1;
  const firstIndex = Math.max(0, Math.min(pageIndex, hours.length - columnCount));
  const descendingHeights = [...heightsAglM].reverse();
  const columns = hours.slice(firstIndex, firstIndex + columnCount).map((hour) => ({
    gustMs: field.getGustMs({ ...site, altM: site.groundM, t: hour }),
    hour,
    winds: getHeightWinds(field, site, descendingHeights, hour),
  }));
  const hasGusts = columns.some((column) => column.gustMs !== null);
  const winds = columns.flatMap((column) => column.winds);
  const days = new Set(columns.map((column) => formatTime(column.hour, "day", timeZone)));
  const legend = [
    windsText.table.legend(format.units.speed),
    hasGusts && windsText.table.gustLegend,
    winds.some(isMeasuredWind) && windsText.table.measuredLegend,
    winds.some((wind) => wind.isEstimate) && windsText.table.estimateLegend,
  ];
  const turnPage = (direction: number): void =>
    setPageStart(hours[firstIndex] + direction * columnCount * MILLIS_PER_HOUR);

  return (
    <Card>
      <Row gap="xs" style={styles.title}>
        <Fill>
          <AppText role="heading" variant="bodyStrong">
            {[...days].join(" – ")}
          </AppText>
        </Fill>
        <IconButton
          icon="chevron-left"
          isDisabled={firstIndex === 0}
          label={windsText.table.earlier}
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon="chevron-right"
          isDisabled={firstIndex + columnCount >= hours.length}
          label={windsText.table.later}
          onPress={() => turnPage(1)}
        />
      </Row>
      <Row gap="sm">
        <View aria-hidden style={tableStyles.column}>
          <View style={tableStyles.header}>
            <TableText color="secondaryText" variant="captionStrong">
              {windsText.table.height}
            </TableText>
          </View>
          {descendingHeights.map((heightM) => (
            <View key={heightM} style={tableStyles.cell}>
              <TableText color="secondaryText">{format.altitude(heightM).text}</TableText>
            </View>
          ))}
          {hasGusts ? (
            <View style={tableStyles.header}>
              <TableText color="secondaryText">{windsText.table.gust}</TableText>
            </View>
          ) : null}
        </View>
        <Row
          aria-label={windsText.table.title}
          gap="xs"
          onLayout={handleLayout}
          role="radiogroup"
          style={styles.hours}
        >
          {columns.map((column) => (
            <HourColumn
              gustMs={hasGusts ? column.gustMs : undefined}
              isSelected={column.hour === selectedTime}
              key={column.hour}
              label={formatTime(column.hour, "time", timeZone)}
              onPress={() => onSelect(column.hour)}
              winds={column.winds}
            />
          ))}
        </Row>
      </Row>
      <AppText color="secondaryText" variant="caption">
        {legend.filter(Boolean).join(" ")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  hours: { flex: 1 },
  title: { marginRight: -Space.md, marginVertical: -Space.md },
});
