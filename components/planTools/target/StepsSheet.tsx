import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { createAltitudeDisplay } from "@/components/plan/altitude/chartScales";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { TargetSolution } from "@/domain/solvers/flyToTarget";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanVariants } from "@/hooks/usePlanVariants";
import { formatDuration, formatNumber } from "@/i18n/formatter";
import { planToolsText, targetText } from "@/i18n/planTools";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { applyToPlan } from "../applyToPlan";
import { HeightLimitSliders } from "../HeightLimitSliders";
import type { PlanToolProps } from "../PlanToolGate";
import { SheetHeading } from "../SheetHeading";
import { ToolSheet } from "../ToolSheet";
import { VariantChecks } from "../VariantChecks";
import { getVariantStatus } from "../variantStatus";
import { type TargetChoice, TargetControls } from "./TargetControls";

const ON_TARGET_DISTANCE_M = 25;
const text = targetText.steps;

function StepList({ plan, solution }: { plan: FlightPlan; solution: TargetSolution }): ReactNode {
  const { units } = useFormatter();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
  const display = createAltitudeDisplay(plan, reference, units.altitude);
  const rows = [
    ...solution.steps.map(({ altitudeM, fromMin }) => ({
      label: text.goTo(`${formatNumber(display.toFigure(altitudeM))} ${display.label}`),
      minute: fromMin,
    })),
    { label: text.descend, minute: solution.flight.descentStartMin },
    { label: text.land, minute: solution.durationMin },
  ];
  return (
    <Card style={styles.steps}>
      {rows.map(({ label, minute }) => (
        <Row gap="xs" isSpread isWrapping key={`${minute} ${label}`}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText color="secondaryText">
            {minute === 0 ? text.atLaunch : text.after(formatDuration(minute))}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

interface StepsSheetProps extends PlanToolProps {
  choice: TargetChoice;
  /** False while `solution` still belongs to an earlier target or limit. */
  isCurrent: boolean;
  solution: TargetSolution | null;
}

/** The altitudes that lead to the target, or the news that it is out of reach. */
export function StepsSheet({
  choice,
  inputs,
  isCurrent,
  plan,
  solution,
}: StepsSheetProps): ReactNode {
  const format = useFormatter();
  const plans = useMemo(
    () =>
      solution?.isReachable
        ? [{ ...plan, altitudeSteps: solution.steps, durationMin: solution.durationMin }]
        : [],
    [plan, solution]
  );
  const variant = usePlanVariants(plans, inputs).at(0);

  function applySolution({ durationMin, steps }: TargetSolution): void {
    const { setAltitudeSteps, updateDraft } = usePlanDraftStore.getState();
    applyToPlan(text.used, () => {
      setAltitudeSteps(steps, plan.launch.elevationM);
      updateDraft({ durationMin });
    });
    router.dismissTo("/plan");
  }

  let heading = (
    <SheetHeading
      subtitle={text.emptyBody}
      title={choice.target ? planToolsText.working : text.emptyTitle}
    />
  );
  let footer: ReactNode = null;
  if (solution?.isReachable) {
    const badge = <Badge {...getVariantStatus(variant?.summary ?? null)} />;
    heading = (
      <SheetHeading
        badge={badge}
        subtitle={
          solution.missM < ON_TARGET_DISTANCE_M
            ? text.hit
            : text.miss(format.distance(solution.missM).text)
        }
        title={text.reached}
      />
    );
    footer = (
      <Button isBusy={!isCurrent} label={text.use} onPress={() => applySolution(solution)} />
    );
  } else if (solution) {
    heading = (
      <SheetHeading
        subtitle={text.closest(format.distance(solution.missM).text)}
        title={text.unreachable}
      />
    );
    footer = <Button label={text.findLaunch} onPress={() => choice.onModeChange("launch")} />;
  }

  return (
    <ToolSheet
      footer={footer}
      header={
        <>
          <TargetControls {...choice} />
          {heading}
        </>
      }
    >
      {solution?.isReachable ? <StepList plan={plan} solution={solution} /> : null}
      <HeightLimitSliders plan={plan} />
      {variant ? <VariantChecks variant={variant} /> : null}
    </ToolSheet>
  );
}

const styles = StyleSheet.create({ steps: { gap: Space.sm, paddingVertical: Space.md } });
