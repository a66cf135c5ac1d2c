import { chooseDestination, type Destination } from "@/domain/chase/destination";
import type { ApiSchemas } from "@/services/api/client";
import type { ChaseState } from "./useChaseStore";

/** What a driver knows about the pilot's landing. */
export interface PilotView {
  destination: Destination | null;
  /** The live prediction in flight, the plan's before launch, and null after landing. */
  estimate: ApiSchemas["LandingEstimate"] | null;
  field: ApiSchemas["SharedField"] | null;
  phase: "preparing" | "flying" | "landed";
}

export function getPilotView({
  partnerPlan,
  partnerPosition,
  partnerPrediction,
}: ChaseState): PilotView {
  const phase =
    partnerPosition?.phase === "flying" || partnerPosition?.phase === "landed"
      ? partnerPosition.phase
      : "preparing";
  const estimate =
    { flying: partnerPrediction?.estimate, landed: null, preparing: partnerPlan?.estimate }[
      phase
    ] ?? null;
  const field = partnerPrediction?.intendedField ?? null;
  const destination = chooseDestination({
    balloon: partnerPosition,
    field,
    hasLanded: phase === "landed",
    predictedLanding: estimate?.landing ?? null,
  });
  return { destination, estimate, field, phase };
}
