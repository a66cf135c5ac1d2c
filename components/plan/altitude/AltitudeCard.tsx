import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanOutcome } from "@/domain/planning/planOutcome";
import { addStep } from "@/domain/planning/stepEditing";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { altitudeText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { TimeScrubber } from "../TimeScrubber";
import { AltitudeChart } from "./AltitudeChart";
import { createAltitudeDisplay } from "./chartScales";

/** Reads the current plan, because a step added to the deferred one would undo the last edit. */
function AddStepButton(): ReactNode {
  const { units } = useFormatter();
  const { plan } = usePlanResult();
  const { isPremium, requirePremium } = usePremium();
  const setAltitudeSteps = usePlanDraftStore((state) => state.setAltitudeSteps);
  const extendedSteps = plan && addStep(plan.altitudeSteps, plan.durationMin, units.altitude);
  return extendedSteps ? (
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
  ) : null;
}

interface AltitudeCardProps {
  onDraggingChange: (isDragging: boolean) => void;
  outcome: PlanOutcome | null;
  plan: FlightPlan;
}

export function AltitudeCard({ onDraggingChange, outcome, plan }: AltitudeCardProps): ReactNode {
  const { units } = useFormatter();
  const { isPremium, requirePremium } = usePremium();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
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
          outcome={outcome}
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
        <AddStepButton />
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
