import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { useBalloonStore } from "@/store/useBalloonStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { usePremium } from "./usePremium";

/** Returns the chosen balloon, or else the first one of the pilot's mode. Gas balloons need premium. */
export function usePlanProfile(): BalloonProfile | null {
  const profiles = useBalloonStore((state) => state.profiles);
  const profileId = usePlanDraftStore((state) => state.draft.profileId);
  const mode = usePreferencesStore((state) => state.mode);
  const { isPremium } = usePremium();
  const available = profiles.filter((profile) => isPremium || profile.type !== "gas");
  return (
    available.find((profile) => profile.id === profileId) ??
    available.find((profile) => profile.type === mode) ??
    available.at(0) ??
    null
  );
}
