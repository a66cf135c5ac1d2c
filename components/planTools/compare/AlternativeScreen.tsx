import type { ReactNode } from "react";
import { LiveForm } from "@/components/forms/LiveForm";
import { LiveFormScreen } from "@/components/forms/LiveFormScreen";
import { createAltitudeDisplay } from "@/components/plan/altitude/chartScales";
import { StepRows } from "@/components/plan/altitude/StepRows";
import {
  createStepFormValues,
  createStepSchema,
  getTimeUnit,
  type ParsedStepForm,
} from "@/components/plan/altitude/stepForm";
import { PlanEditorGate } from "@/components/plan/PlanEditorGate";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { applyHeightSteps } from "@/domain/solvers/comparison";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { useAlternatives } from "@/hooks/usePlanToolSettings";
import { commonText } from "@/i18n/common";
import { formatDuration } from "@/i18n/formatter";
import { compareText } from "@/i18n/planTools";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { setAlternative } from "@/store/usePlanToolsStore";
import { PROFILE_LETTERS } from "./profileNames";

function AlternativeForm({ index, plan }: { index: number; plan: FlightPlan }): ReactNode {
  const { units } = useFormatter();
  const alternatives = useAlternatives();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
  const display = createAltitudeDisplay(plan, reference, units.altitude);

  function applyForm({ steps }: ParsedStepForm): void {
    setAlternative(
      alternatives,
      index,
      steps.map(({ altitude, start }) => ({
        fromMin: Math.round(start * getTimeUnit(plan).sizeMin),
        heightM: display.toAltitudeM(altitude) - plan.launch.elevationM,
      }))
    );
  }

  return (
    <LiveForm
      initialValues={createStepFormValues(plan, display)}
      onChange={applyForm}
      onDone={goBack}
      schema={createStepSchema(plan, display)}
    >
      <LiveFormScreen title={compareText.name(PROFILE_LETTERS[index + 1])}>
        <AppText color="secondaryText">
          {compareText.editorHint(formatDuration(plan.durationMin))}
        </AppText>
        <StepRows display={display} plan={plan} />
      </LiveFormScreen>
    </LiveForm>
  );
}

/** Edits the steps of the compared profile at `index` among the alternatives. */
export function AlternativeScreen({ index }: { index: number }): ReactNode {
  const steps = useAlternatives()[index];
  if (!steps) {
    return (
      <Screen kind="modal" title={compareText.title}>
        <EmptyState
          {...compareText.gone}
          action={{ label: commonText.back, onPress: goBack }}
          icon="chart-multiline"
        />
      </Screen>
    );
  }
  return (
    <PlanEditorGate
      renderEditor={(plan) => (
        <AlternativeForm index={index} plan={applyHeightSteps(plan, steps)} />
      )}
      title={compareText.title}
    />
  );
}
