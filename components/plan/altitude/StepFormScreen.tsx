import type { ReactNode } from "react";
import { LiveForm } from "@/components/forms/LiveForm";
import { LiveFormScreen } from "@/components/forms/LiveFormScreen";
import { NumberField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { PremiumLock } from "@/components/ui/PremiumLock";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { AltitudeReference } from "@/domain/planning/planDraft";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { altitudeText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { FlightStats } from "../FlightStats";
import { PlanEditorGate } from "../PlanEditorGate";
import { createAltitudeDisplay } from "./chartScales";
import { StepRows } from "./StepRows";
import {
  createStepFormValues,
  createStepSchema,
  getTimeUnit,
  type ParsedStepForm,
} from "./stepForm";

const REFERENCE_OPTIONS = (["agl", "msl"] as const).map((value) => ({
  label: altitudeText.references[value],
  value,
}));

function StepForm({ plan }: { plan: FlightPlan }): ReactNode {
  const format = useFormatter();
  const { outcome } = usePlanResult();
  const { isPremium } = usePremium();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const display = createAltitudeDisplay(plan, reference, format.units.altitude);
  const timeUnit = getTimeUnit(plan);
  const stepsBaseElevationM = plan.launch.elevationM;

  function applyForm({ duration, steps }: ParsedStepForm): void {
    updateDraft({
      altitudeSteps: steps.map(({ altitude, start }) => ({
        altitudeM: display.toAltitudeM(altitude),
        fromMin: Math.round(start * timeUnit.sizeMin),
      })),
      durationMin: Math.round(duration * timeUnit.sizeMin),
      stepsBaseElevationM,
    });
  }

  function changeReference(altitudeReference: AltitudeReference): void {
    updateDraft({ altitudeReference, altitudeSteps: plan.altitudeSteps, stepsBaseElevationM });
  }

  const rates = altitudeText.rates(
    format.verticalSpeed(plan.climbRateMs).text,
    format.verticalSpeed(plan.descentRateMs).text
  );
  return (
    <LiveForm
      initialValues={createStepFormValues(plan, display)}
      key={reference}
      onChange={applyForm}
      onDone={goBack}
      schema={createStepSchema(plan, display)}
    >
      <LiveFormScreen title={altitudeText.formTitle}>
        {outcome ? (
          <Card>
            <FlightStats flight={outcome.prediction} />
          </Card>
        ) : null}
        <NumberField label={altitudeText.duration} name="duration" unit={timeUnit.label} />
        <Section
          footnote={rates}
          title={isPremium ? altitudeText.stepsTitle : altitudeText.singleTitle}
        >
          <SegmentedControl
            label={altitudeText.reference}
            onChange={changeReference}
            options={REFERENCE_OPTIONS}
            value={reference}
          />
          {isPremium ? (
            <StepRows display={display} plan={plan} />
          ) : (
            <NumberField
              isSigned
              label={altitudeText.altitude}
              name="steps.0.altitude"
              unit={display.label}
            />
          )}
        </Section>
        {isPremium ? null : <PremiumLock feature="altitudeSteps" />}
      </LiveFormScreen>
    </LiveForm>
  );
}

export function StepFormScreen(): ReactNode {
  return (
    <PlanEditorGate
      renderEditor={(plan) => <StepForm plan={plan} />}
      title={altitudeText.formTitle}
    />
  );
}
