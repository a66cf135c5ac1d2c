import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stacks";
import { type LiveLanding, reachesTarget } from "@/domain/recording/liveLanding";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useInstruments } from "@/hooks/useInstruments";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { setDescentTime } from "@/store/recording/livePrediction";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";

const DELAYS_MIN = [0, 5, 15, 30];
const text = flyText.prediction;

/** Sets when the predicted descent starts. That time then counts down, and the highlight follows it. */
export function DescentChoice({
  landing: { basis, steering },
}: {
  landing: LiveLanding;
}): ReactNode {
  const services = useServices();
  const { now } = useInstruments();
  const descentAt = useLivePredictionStore((state) => state.descentAt);
  const remainingMin = ((descentAt ?? now) - now) / MILLIS_PER_MINUTE;
  const isFieldChosen = descentAt === null && basis === "intendedField";
  const currentDelayMin = isFieldChosen
    ? null
    : DELAYS_MIN.find((delayMin) => remainingMin < delayMin + 0.5);
  return (
    <Row aria-label={text.descentChoice} gap="xs" isWrapping role="group">
      {steering && reachesTarget(steering) ? (
        <Button
          accessibilityLabel={text.fieldLabel}
          isLarge
          label={text.field}
          onPress={() => setDescentTime(services, null)}
          style={styles.option}
          variant={isFieldChosen ? "tonal" : "secondary"}
        />
      ) : null}
      {DELAYS_MIN.map((delayMin) => (
        <Button
          accessibilityLabel={text.descentLabel(delayMin)}
          isLarge
          key={delayMin}
          label={delayMin === 0 ? text.now : text.inMinutes(delayMin)}
          onPress={() => setDescentTime(services, now + delayMin * MILLIS_PER_MINUTE)}
          style={styles.option}
          variant={delayMin === currentDelayMin ? "tonal" : "secondary"}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: 48, paddingHorizontal: 2 } });
