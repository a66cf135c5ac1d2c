import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { createPlanOutcomeTask } from "@/domain/planning/planOutcome";
import { runTask } from "@/domain/tasks/task";
import { createGroundData } from "@/domain/terrain/createGroundData";
import { recordPlan } from "@/store/planRecords";
import { createDraft, createPlan, createSoundingField, FLAT_TERRAIN, PLAN_TIME } from "./plans";

/** Returns the record of `createPlan(overrides)` in a typed west wind of 3 m/s. */
export function createRecord(overrides = {}) {
  const plan = createPlan(overrides);
  const inputs = {
    ground: createGroundData([], FLAT_TERRAIN),
    windField: createSoundingField([110, 270, 3]),
    zones: createZoneIndex([]),
  };
  const { profile: _profile, ...draftOverrides } = overrides;
  const windStatus = {
    measuredAt: null,
    problem: null,
    source: "manual",
    updatedAt: PLAN_TIME,
    warning: null,
  };
  const draft = createDraft({ ...draftOverrides, windSource: "manual" });
  return recordPlan(
    { draft, outcome: runTask(createPlanOutcomeTask(plan, inputs)), plan, windStatus },
    PLAN_TIME
  );
}
