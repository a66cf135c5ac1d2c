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
function useColumnWidth(): number {
  const { units } = useFormatter();
  const { fontScale } = useWindowDimensions();
  // These fit "17:13:16" and "−1,200 ft/min".
  return (units.verticalSpeed === "m/s" ? 76 : 104) * fontScale;
}

function Reading({ label, value }: { label: string; value: string | null }): ReactNode {
  const flexBasis = useColumnWidth();
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? commonText.unknown}`}
      role="group"
      style={[styles.cell, { flexBasis }]}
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

export function ReplayReadout({ frame, time }: { frame: ReplayFrame; time: string }): ReactNode {
  const format = useFormatter();
  const { altM, groundSpeedMs, isInGap, verticalSpeedMs } = frame;
  const pairStyle = [styles.cell, { flexBasis: 2 * useColumnWidth() + Space.xs }];
  return (
    <Row gap="xs" isWrapping>
      <Row gap="xs" isWrapping style={pairStyle}>
        <Reading label={text.time} value={time} />
        <Reading label={text.altitude} value={isInGap ? text.noFix : format.altitude(altM).text} />
      </Row>
      <Row gap="xs" isWrapping style={pairStyle}>
        <Reading
          label={text.groundSpeed}
          value={groundSpeedMs === null ? null : format.speed(groundSpeedMs).text}
        />
        <Reading
          label={text.verticalSpeed}
          value={verticalSpeedMs === null ? null : format.verticalSpeed(verticalSpeedMs).text}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ["tabular-nums"] },
});
