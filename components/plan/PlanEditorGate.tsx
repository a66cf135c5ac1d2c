import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { usePlanResult } from "@/hooks/usePlanResult";
import { planText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

/** What a screen shows while there is no plan: its terrain is loading, or it has no launch point. */
export function NoPlanState({ children }: { children?: ReactNode }): ReactNode {
  const hasLaunch = usePlanDraftStore((state) => state.draft.launch !== null);
  const { action, body, title } = planText.empty;
  return hasLaunch ? (
    <LoadingState label={planText.loading} />
  ) : (
    <EmptyState
      action={{ label: action, onPress: () => router.push("/plan/launch") }}
      body={body}
      icon="map-marker-path"
      title={title}
    >
      {children}
    </EmptyState>
  );
}

interface PlanEditorGateProps {
  renderEditor: (plan: FlightPlan) => ReactNode;
  title: string;
}

/** Renders an editor once there is a plan to edit. A link can open it before that. */
export function PlanEditorGate({ renderEditor, title }: PlanEditorGateProps): ReactNode {
  const { plan } = usePlanResult();
  return plan ? (
    renderEditor(plan)
  ) : (
    <Screen kind="modal" title={title}>
      <NoPlanState />
    </Screen>
  );
}
