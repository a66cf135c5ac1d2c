import { useState } from "react";
import { getDistanceM } from "@/domain/geo/geodesy";
import { createPlannedFlight } from "@/domain/recording/flight";
import type { FlightSetup } from "@/store/recording/flightActions";
import { useLocationStore } from "@/store/useLocationStore";
import { usePlanProfile } from "./usePlanProfile";
import { usePlanResult } from "./usePlanResult";

/** A plan that launches further from the phone than this is for another flight, by default. */
const MAX_LAUNCH_DISTANCE_M = 3000;

interface PlanOffer {
  distanceM: number;
  durationMin: number;
  /** How far away the plan's launch point is. Null when it is here or the position is unknown. */
  remoteDistanceM: number | null;
}

interface FlightSetupChoice {
  /** Null when the Plan tab has no simulated flight. */
  planOffer: PlanOffer | null;
  setIsPlanUsed: (isPlanUsed: boolean) => void;
  setup: FlightSetup;
}

export function useFlightSetup(): FlightSetupChoice {
  const profile = usePlanProfile();
  const { outcome, plan } = usePlanResult();
  const fix = useLocationStore((state) => state.fix);
  const [isPlanUsed, setIsPlanUsed] = useState<boolean | null>(null);
  const unplannedSetup = { launchKg: null, plan: null, profile };
  if (!(plan && outcome)) {
    return { planOffer: null, setIsPlanUsed, setup: unplannedSetup };
  }
  const launchDistanceM = fix ? getDistanceM(fix, plan.launch) : 0;
  const isRemote = launchDistanceM > MAX_LAUNCH_DISTANCE_M;
  const { distanceM, track } = outcome.prediction;
  return {
    planOffer: {
      distanceM,
      durationMin: plan.durationMin,
      remoteDistanceM: isRemote ? launchDistanceM : null,
    },
    setIsPlanUsed,
    setup:
      (isPlanUsed ?? !isRemote)
        ? { launchKg: plan.load.consumableKg, plan: createPlannedFlight(plan, track), profile }
        : unplannedSetup,
  };
}
