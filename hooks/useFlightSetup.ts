import { useState } from "react";
import { getDistanceM } from "@/domain/geo/geodesy";
import { createPlannedFlight } from "@/domain/recording/flight";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { FlightSetup } from "@/store/recording/flightActions";
import { useLocationStore } from "@/store/useLocationStore";
import { useNow } from "./useNow";
import { usePlanProfile } from "./usePlanProfile";
import { usePlanResult } from "./usePlanResult";

/** A plan that launches further from the phone than this is for another flight, by default. */
const MAX_LAUNCH_DISTANCE_M = 3000;
/** So is one that launches this long before or after now, such as this morning's. */
const MAX_LAUNCH_OFFSET_MILLIS = 3 * MILLIS_PER_HOUR;

export interface PlanOffer {
  distanceM: number;
  durationMin: number;
  /** The launch time of a plan for another part of the day, or another day. Otherwise null. */
  otherLaunchTime: EpochMillis | null;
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
  const now = useNow(MILLIS_PER_MINUTE);
  const fix = useLocationStore((state) => state.fix);
  const [isPlanUsed, setIsPlanUsed] = useState<boolean | null>(null);
  const unplannedSetup = { launchKg: null, plan: null, profile };
  if (!(plan && outcome)) {
    return { planOffer: null, setIsPlanUsed, setup: unplannedSetup };
  }
  const launchDistanceM = fix ? getDistanceM(fix, plan.launch) : 0;
  const isRemote = launchDistanceM > MAX_LAUNCH_DISTANCE_M;
  const isOtherTime = Math.abs(plan.launchTime - now) > MAX_LAUNCH_OFFSET_MILLIS;
  const { distanceM, track } = outcome.prediction;
  return {
    planOffer: {
      distanceM,
      durationMin: plan.durationMin,
      otherLaunchTime: isOtherTime ? plan.launchTime : null,
      remoteDistanceM: isRemote ? launchDistanceM : null,
    },
    setIsPlanUsed,
    setup:
      (isPlanUsed ?? !(isRemote || isOtherTime))
        ? { launchKg: plan.load.consumableKg, plan: createPlannedFlight(plan, track), profile }
        : unplannedSetup,
  };
}
