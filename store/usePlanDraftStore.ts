import type { LatLon } from "@/domain/geo/position";
import { DEFAULT_CRUISE_HEIGHT_M } from "@/domain/planning/defaultHeights";
import type { LaunchPoint } from "@/domain/planning/launchSite";
import { EMPTY_PLAN_DRAFT, moveLaunch, type PlanDraft } from "@/domain/planning/planDraft";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { createPersistedStore } from "./persistence";
import { getFormatter } from "./usePreferencesStore";

interface PlanDraftState {
  draft: PlanDraft;
  /** The saved plan that the draft was opened from, or last saved as. */
  savedPlanId: string | null;
  selectProfile: (profileId: string) => void;
  /** `steps` are above mean sea level, for a launch at `launchElevationM`. */
  setAltitudeSteps: (steps: readonly AltitudeStep[], launchElevationM: number) => void;
  setLaunch: (point: LatLon & Partial<LaunchPoint>) => void;
  updateDraft: (changes: Partial<PlanDraft>) => void;
}

export const usePlanDraftStore = createPersistedStore<PlanDraftState>(
  { name: "planDraft", version: 1 },
  (set, get) => ({
    draft: EMPTY_PLAN_DRAFT,
    savedPlanId: null,
    updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
    setLaunch: ({ elevationM = null, lat, lon, name = null }) => {
      if (!get().draft.launch) {
        // The first plan starts at a round height in the pilot's unit.
        get().setAltitudeSteps(
          [{ altitudeM: DEFAULT_CRUISE_HEIGHT_M[getFormatter().units.altitude], fromMin: 0 }],
          0
        );
      }
      set(({ draft }) => ({ draft: moveLaunch(draft, { elevationM, lat, lon, name }) }));
    },
    setAltitudeSteps: (steps, launchElevationM) =>
      get().updateDraft({ altitudeSteps: [...steps], stepsBaseElevationM: launchElevationM }),
    selectProfile: (profileId) => {
      const { draft, updateDraft } = get();
      if (profileId !== draft.profileId) {
        updateDraft({ load: { ...draft.load, consumableKg: null }, profileId });
      }
    },
  })
);
