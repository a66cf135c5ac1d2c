import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { type EpochMillis, getAgeMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { formatMinutesAndSeconds, windEntryText } from "@/i18n/windEntry";

const TICK_MILLIS = 250;
const COUNTDOWN_SECONDS = 3;
const text = windEntryText.pibal;

interface PibalTimerProps {
  intervalSeconds: number;
  /** Receives the number of readings that have been due. */
  onReadingDue: (dueCount: number) => void;
  onStop: () => void;
  releasedAt: EpochMillis;
}

/** Counts down to each reading by touch and sound, because the observer's eyes are on the pibal. */
export function PibalTimer({
  intervalSeconds,
  onReadingDue,
  onStop,
  releasedAt,
}: PibalTimerProps): ReactNode {
  const { alerts, lifecycle } = useServices();
  const elapsedSeconds = Math.floor(
    getAgeMillis(releasedAt, useNow(TICK_MILLIS)) / MILLIS_PER_SECOND
  );
  const dueCount = Math.floor(elapsedSeconds / intervalSeconds);
  const remainingSeconds = intervalSeconds - (elapsedSeconds % intervalSeconds);
  const reportReadingDue = useEffectEvent(onReadingDue);

  useEffect(() => lifecycle.keepScreenAwake(), [lifecycle]);

  useEffect(() => {
    if (remainingSeconds <= COUNTDOWN_SECONDS) {
      alerts.playHaptic("selection");
    }
  }, [alerts, remainingSeconds]);

  useEffect(() => {
    if (dueCount > 0) {
      alerts.playHaptic("warning");
      alerts.playAlertSound();
      reportReadingDue(dueCount);
    }
  }, [alerts, dueCount]);

  return (
    <Column gap="sm">
      <Row>
        <Fill role="timer">
          <AppText variant="figure">{text.nextReading(remainingSeconds)}</AppText>
          <AppText color="secondaryText" variant="caption">
            {text.elapsed(formatMinutesAndSeconds(elapsedSeconds))}
          </AppText>
        </Fill>
        <Button label={text.stop} onPress={onStop} variant="secondary" />
      </Row>
      <View aria-hidden style={styles.progress}>
        <ProgressBar progress={1 - remainingSeconds / intervalSeconds} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { borderRadius: 2, height: 4, overflow: "hidden" } });
