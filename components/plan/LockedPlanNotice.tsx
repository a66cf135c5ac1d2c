import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useLockedProfile } from "@/hooks/usePlanProfile";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { commonText } from "@/i18n/common";
import { planText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

const text = planText.locked;

/** Names the parts of the draft that the simulation leaves out after premium has lapsed. */
export function LockedPlanNotice(): ReactNode {
  const { isPremium } = usePremium();
  const lockedProfile = useLockedProfile();
  const stepCount = usePlanDraftStore((state) => state.draft.altitudeSteps.length);
  const omissions = [
    lockedProfile && text.gas(lockedProfile.name),
    stepCount > 1 && text.steps(stepCount),
  ].filter(Boolean);
  if (isPremium || omissions.length === 0) {
    return null;
  }
  return (
    <Notice
      action={{
        label: commonText.seePremium,
        onPress: () => openPaywall(lockedProfile ? "gas" : "altitudeSteps"),
      }}
      body={omissions.join(" ")}
      icon="lock-outline"
      title={text.title}
      tone="warning"
    />
  );
}
