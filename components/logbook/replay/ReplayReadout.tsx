import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { ReplayFrame } from "@/domain/logbook/replay";
import { useFormatter } from "@/hooks/useFormatter";
import { commonText } from "@/i18n/common";
import { logbookText } from "@/i18n/logbook";

const text = logbookText.replay;

/** Ignores the content, which keeps the columns aligned and still while their figures change. */
function useColumnWidth(hasWeekday: boolean): number {
  const { units } = useFormatter();
  const { fontScale } = useWindowDimensions();
  // The first fits "17:13:16", and the second "Wed 17:13" and "−1,200 ft/min".
  return (units.verticalSpeed === "m/s" && !hasWeekday ? 76 : 104) * fontScale;
}

interface ReadingProps {
  label: string;
  value: string | null;
  width: number;
}

function Reading({ label, value, width }: ReadingProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? commonText.unknown}`}
      role="group"
      style={[styles.cell, { flexBasis: width }]}
    >
      <AppText color="secondaryText" variant="label">
        {label}
      </AppText>
      <AppText style={styles.value} variant="bodyStrong">
        {value ?? "–"}
      </AppText>
    </View>
  );
}

interface ReplayReadoutProps {
  frame: ReplayFrame;
  /** Whether `time` names the weekday. */
  hasWeekday: boolean;
  time: string;
}

export function ReplayReadout({ frame, hasWeekday, time }: ReplayReadoutProps): ReactNode {
  const format = useFormatter();
  const { altM, groundSpeedMs, isInGap, verticalSpeedMs } = frame;
  const width = useColumnWidth(hasWeekday);
  const pairStyle = [styles.cell, { flexBasis: 2 * width + Space.xs }];
  return (
    <Row gap="xs" isWrapping>
      <Row gap="xs" isWrapping style={pairStyle}>
        <Reading label={text.time} value={time} width={width} />
        <Reading
          label={text.altitude}
          value={isInGap ? text.noFix : format.altitude(altM).text}
          width={width}
        />
      </Row>
      <Row gap="xs" isWrapping style={pairStyle}>
        <Reading
          label={text.groundSpeed}
          value={groundSpeedMs === null ? null : format.speed(groundSpeedMs).text}
          width={width}
        />
        <Reading
          label={text.verticalSpeed}
          value={verticalSpeedMs === null ? null : format.verticalSpeed(verticalSpeedMs).text}
          width={width}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ["tabular-nums"] },
});
