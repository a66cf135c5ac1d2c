import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { useBalloonStore } from "@/store/useBalloonStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { usePremium } from "./usePremium";

function usePreferredProfile({ includesGas }: { includesGas: boolean }): BalloonProfile | null {
  const profiles = useBalloonStore((state) => state.profiles);
  const profileId = usePlanDraftStore((state) => state.draft.profileId);
  const mode = usePreferencesStore((state) => state.mode);
  const available = profiles.filter((profile) => includesGas || profile.type !== "gas");
  return (
    available.find((profile) => profile.id === profileId) ??
    available.find((profile) => profile.type === mode) ??
    available.at(0) ??
    null
  );
}

/** Returns the chosen balloon, or else the first one of the pilot's mode. Gas balloons need premium. */
export function usePlanProfile(): BalloonProfile | null {
  return usePreferredProfile({ includesGas: usePremium().isPremium });
}

/** Returns the gas balloon that the plan would use if the pilot had premium, or null. */
export function useLockedProfile(): BalloonProfile | null {
  const profile = usePreferredProfile({ includesGas: true });
  return profile === usePlanProfile() ? null : profile;
}
