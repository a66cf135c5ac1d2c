import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import type { ReplayFrame } from "@/domain/logbook/replay";
import { useFormatter } from "@/hooks/useFormatter";
import { commonText } from "@/i18n/common";
import { logbookText } from "@/i18n/logbook";

const text = logbookText.replay;

function Reading({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? commonText.unknown}`}
      role="group"
      style={styles.reading}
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
  return (
    <Row gap="xs" isWrapping>
      <Row gap="xs" style={styles.pair}>
        <Reading label={text.time} value={time} />
        <Reading label={text.altitude} value={isInGap ? text.noFix : format.altitude(altM).text} />
      </Row>
      <Row gap="xs" style={styles.pair}>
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
  pair: { flexGrow: 1 },
  // The minimum width keeps the columns still while their figures change.
  reading: { flexGrow: 1, minWidth: 76 },
  value: { fontVariant: ["tabular-nums"] },
});
