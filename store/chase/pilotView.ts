import { chooseDestination, type Destination } from "@/domain/chase/destination";
import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { ApiSchemas } from "@/services/api/client";
import type { LivePosition, SharedPlan } from "@/services/realtime/protocol";
import type { ChaseState } from "./useChaseStore";

/** Shorter than the time from a morning landing to the preparation of an evening flight. */
const MAX_LANDED_MILLIS = 6 * MILLIS_PER_HOUR;

/** What a driver knows about the pilot's landing. */
export interface PilotView {
  destination: Destination | null;
  /** The live prediction in flight, the plan's before a launch, and null after landing. */
  estimate: ApiSchemas["LandingEstimate"] | null;
  field: ApiSchemas["SharedField"] | null;
  /** `waiting` follows a landing that is long past, in a chase that nobody ended. */
  phase: "preparing" | "flying" | "landed" | "waiting";
  /** While `waiting`, null instead of the finished flight's plan. */
  plan: SharedPlan | null;
}

function getPhase(position: LivePosition | null, now: EpochMillis): PilotView["phase"] {
  if (position?.phase === "landed") {
    return now - (position.landedAt ?? position.t) > MAX_LANDED_MILLIS ? "waiting" : "landed";
  }
  return position?.phase === "flying" ? "flying" : "preparing";
}

/** `now` is on the server's clock. */
export function getPilotView(
  { partnerPlan, partnerPosition, partnerPrediction }: ChaseState,
  now: EpochMillis
): PilotView {
  const phase = getPhase(partnerPosition, now);
  const isWaiting = phase === "waiting";
  const isPlanPast = isWaiting && partnerPlan && now - partnerPlan.launch.t > MAX_LANDED_MILLIS;
  const plan = isPlanPast ? null : partnerPlan;
  const estimate =
    {
      flying: partnerPrediction?.estimate,
      landed: null,
      preparing: plan?.estimate,
      waiting: plan?.estimate,
    }[phase] ?? null;
  const field = isWaiting ? null : (partnerPrediction?.intendedField ?? null);
  const destination = chooseDestination({
    balloon: partnerPosition,
    field,
    // A long recovery can still be under way, so the next plan never replaces the pilot as the destination.
    hasLanded: phase === "landed" || isWaiting,
    predictedLanding: estimate?.landing ?? null,
  });
  return { destination, estimate, field, phase, plan };
}
