import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { addStep } from "@/domain/planning/stepEditing";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { altitudeText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { TimeScrubber } from "../TimeScrubber";
import { AltitudeChart } from "./AltitudeChart";
import { createAltitudeDisplay } from "./chartScales";

interface AltitudeCardProps {
  onDraggingChange: (isDragging: boolean) => void;
  plan: FlightPlan;
}

export function AltitudeCard({ onDraggingChange, plan }: AltitudeCardProps): ReactNode {
  const { units } = useFormatter();
  const { outcome } = usePlanResult();
  const { isPremium, requirePremium } = usePremium();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
  const setAltitudeSteps = usePlanDraftStore((state) => state.setAltitudeSteps);
  const extendedSteps = addStep(plan.altitudeSteps, plan.durationMin, units.altitude);
  return (
    <Card
      title={isPremium ? altitudeText.stepsTitle : altitudeText.singleTitle}
      trailing={
        <Button
          label={altitudeText.compare}
          onPress={() => requirePremium("planningTools", () => router.push("/plan/compare"))}
          style={styles.compare}
          variant="text"
        />
      }
    >
      <View>
        <Row isSpread>
          <AppText color="secondaryText" variant="caption">
            {altitudeText.axis(units.altitude, reference)}
          </AppText>
          {outcome ? (
            <AppText color="secondaryText" variant="caption">
              {altitudeText.driftAxis(units.speed)}
            </AppText>
          ) : null}
        </Row>
        <AltitudeChart
          display={createAltitudeDisplay(plan, reference, units.altitude)}
          onDraggingChange={onDraggingChange}
          plan={plan}
        />
        {outcome ? (
          <TimeScrubber
            durationMin={plan.durationMin}
            timeZone={plan.timeZone}
            track={outcome.prediction.track}
          />
        ) : null}
      </View>
      <Row gap="sm" isWrapping>
        {extendedSteps ? (
          <Button
            icon={isPremium ? "plus" : "lock-outline"}
            label={altitudeText.addStep}
            onPress={() =>
              requirePremium("altitudeSteps", () =>
                setAltitudeSteps(extendedSteps, plan.launch.elevationM)
              )
            }
            style={styles.action}
            variant="tonal"
          />
        ) : null}
        <Button
          label={altitudeText.editValues}
          onPress={() => router.push("/plan/steps")}
          style={styles.action}
          variant="tonal"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  compare: { marginRight: -Space.sm, marginVertical: -Space.md },
});
