import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanInputs } from "@/domain/planning/planOutcome";
import {
  createPreviewsTask,
  createSummaryTask,
  type VariantInputs,
  type VariantPreview,
  type VariantSummary,
} from "@/domain/solvers/planVariants";
import type { Task } from "@/domain/tasks/task";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { useGroundData } from "./useGroundData";
import { usePlanResult } from "./usePlanResult";
import { useTaskResult } from "./useTaskResult";

const SUMMARIES_PER_RENDER = 6;

export interface PlanVariant extends VariantPreview {
  /** Null until the checks have run. */
  summary: VariantSummary | null;
}

interface Summaries {
  previews: readonly VariantPreview[];
  summaries: VariantSummary[];
}

function* summarizePreviews(
  previews: readonly VariantPreview[],
  inputs: VariantInputs,
  onProgress: (progress: Summaries) => void
): Task<void> {
  const summaries: VariantSummary[] = [];
  for (const { plan } of previews) {
    summaries.push(yield* createSummaryTask(plan, inputs));
    if (summaries.length % SUMMARIES_PER_RENDER === 0 || summaries.length === previews.length) {
      onProgress({ previews, summaries: [...summaries] });
    }
    yield;
  }
}

/**
 * Returns the tracks of the memoized `plans` first, and fills in their checks once the ground under
 * their landings has loaded. After a change it returns the previous variants until the new tracks are in.
 */
export function usePlanVariants(plans: readonly FlightPlan[], inputs: PlanInputs): PlanVariant[] {
  const { ground: planGround, windField, zones } = inputs;
  const { windStatus } = usePlanResult();
  const getWindStatus = useEffectEvent(() => windStatus);
  const [progress, setProgress] = useState<Summaries | null>(null);
  const { result: previews } = useTaskResult(
    useCallback(
      () => createPreviewsTask(plans, windField, planGround),
      [planGround, plans, windField]
    )
  );
  const ends = previews?.flatMap(({ landing, plan }) => [plan.launch, landing]) ?? [];
  const radiusM = Math.max(0, ...(previews ?? []).map((preview) => preview.radiusM));
  const ground = useGroundData(
    ends.length > 0 ? expandBounds(getBounds(ends), radiusM) : null,
    ends
  );

  useEffect(() => {
    if (!(previews && ground)) {
      return;
    }
    const variantInputs = { ground, windField, windStatus: getWindStatus(), zones };

    const controller = new AbortController();
    runTaskInSlices(summarizePreviews(previews, variantInputs, setProgress), controller.signal);
    return () => controller.abort();
  }, [ground, previews, windField, zones]);

  const currentSummaries = progress?.previews === previews ? progress.summaries : [];
  return (previews ?? []).map((preview, index) => ({
    ...preview,
    summary: currentSummaries[index] ?? null,
  }));
}
