import { type ReactNode, useMemo } from "react";
import { MissingWindState } from "@/components/plan/MissingWindNotice";
import { NoPlanState } from "@/components/plan/PlanEditorGate";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanInputs } from "@/domain/planning/planOutcome";
import { usePlanResult } from "@/hooks/usePlanResult";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { commonText } from "@/i18n/common";
import { paywallText } from "@/i18n/paywall";

export interface PlanToolProps {
  /** Keeps its identity until the ground, the wind or the zones change. */
  inputs: PlanInputs;
  plan: FlightPlan;
}

interface PlanToolGateProps {
  /** What the tool gives, for a pilot without Premium. */
  description: string;
  icon: IconName;
  /** Replaces the explanation of a plan without wind. */
  missingWind?: ReactNode;
  renderTool: (props: PlanToolProps) => ReactNode;
  title: string;
}

/** Renders a planning tool once there are Premium, a plan and wind, and otherwise says what is missing. */
export function PlanToolGate({
  description,
  icon,
  missingWind,
  renderTool,
  title,
}: PlanToolGateProps): ReactNode {
  const { isPremium } = usePremium();
  const { ground, plan, windField, zones } = usePlanResult();
  const inputs = useMemo(
    () => ground && windField && { ground, windField, zones },
    [ground, windField, zones]
  );
  if (!isPremium) {
    return (
      <Screen title={title}>
        <EmptyState
          action={{ label: commonText.seePremium, onPress: () => openPaywall("planningTools") }}
          body={description}
          icon={icon}
          title={paywallText.lockedTitle(title)}
        />
      </Screen>
    );
  }
  if (plan && inputs) {
    return renderTool({ inputs, plan });
  }
  return (
    <Screen title={title}>{plan ? (missingWind ?? <MissingWindState />) : <NoPlanState />}</Screen>
  );
}
