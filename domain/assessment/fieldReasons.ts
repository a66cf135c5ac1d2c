import {
  type AccessPoint,
  type CandidateField,
  POWER_LINE_RADIUS_M,
} from "@/domain/terrain/groundData";
import { clipToDaylight, type TimeLimits } from "./descentOptions";
import type { FieldApproach, Hazard, HazardKind } from "./fieldApproach";
import { STEEP_SLOPE_PERCENT } from "./landingShares";
import { getLevel, type Level, sortBySeverity } from "./level";
import type { PilotPlace } from "./pilotPlace";

export type FieldReason = { level: Level } & (
  | { kind: "clearLength"; clearLengthM: number; neededLengthM: number }
  | { kind: "hazard"; hazard: Hazard }
  | { kind: "powerLineBeside"; distanceM: number }
  | { kind: "noObstacleMapped" }
  | { kind: "slope"; slopePercent: number | null }
  | { kind: "access"; access: AccessPoint | null }
  | { kind: "unmappedField" }
  | { kind: "welcomePlace"; place: PilotPlace }
  | { kind: "inReserve" | "pastEndurance" | "outsideDaylight" }
);

export interface FieldFacts {
  approach: FieldApproach;
  field: CandidateField;
  landingMin: number;
  timeLimits: TimeLimits;
  welcomePlaces: PilotPlace[];
  windSpeedMs: number;
}

/** Room to lay the envelope down, and the seconds of drift from the boundary to a stop. */
const LAYOUT_LENGTH_M = 60;
const LANDING_RUN_SECONDS = 25;
/** Trees or buildings on the approach take this much of the field, less their distance from it. */
const APPROACH_SHADOW_M = 80;
const SLOPE_THRESHOLDS = { caution: 10, poor: STEEP_SLOPE_PERCENT };
const MAX_CARRY_DISTANCE_M = 150;
const SERIOUS_HAZARDS = new Set<HazardKind>([
  "powerLine",
  "mast",
  "windTurbine",
  "railway",
  "motorway",
  "mapEdge",
]);

function assessClearLength({ approach, windSpeedMs }: FieldFacts): FieldReason {
  const shadowsM = approach.hazards
    .filter(({ kind, side }) => side === "approach" && kind !== "water")
    .map(({ distanceM }) => APPROACH_SHADOW_M - distanceM);
  const neededLengthM =
    LAYOUT_LENGTH_M + LANDING_RUN_SECONDS * windSpeedMs + Math.max(0, ...shadowsM);
  const { clearLengthM } = approach;
  const level = getLevel(neededLengthM / clearLengthM, { caution: 1, poor: 1.5 });
  return { kind: "clearLength", level, clearLengthM, neededLengthM };
}

function assessObstacles({ approach, field }: FieldFacts, isLongEnough: boolean): FieldReason[] {
  const reasons = approach.hazards.map((hazard): FieldReason => {
    const needsCaution = SERIOUS_HAZARDS.has(hazard.kind) || !isLongEnough;
    return { kind: "hazard", level: needsCaution ? "caution" : "good", hazard };
  });
  const distanceM = field.powerLineDistanceM;
  const isPowerLineListed = approach.hazards.some(({ kind }) => kind === "powerLine");
  if (distanceM !== null && distanceM < POWER_LINE_RADIUS_M && !isPowerLineListed) {
    reasons.push({ kind: "powerLineBeside", level: "caution", distanceM });
  }
  return reasons.length > 0 ? reasons : [{ kind: "noObstacleMapped", level: "unknown" }];
}

function assessTiming({ landingMin, timeLimits }: FieldFacts): FieldReason[] {
  const isAfter = (limitMin: number | null) => limitMin !== null && landingMin > limitMin;
  const reasons: FieldReason[] = [];
  if (isAfter(timeLimits.enduranceMin)) {
    reasons.push({ kind: "pastEndurance", level: "poor" });
  } else if (isAfter(timeLimits.reserveStartMin)) {
    reasons.push({ kind: "inReserve", level: "caution" });
  }
  const daylight = clipToDaylight({ fromMin: landingMin, toMin: landingMin }, timeLimits);
  if (daylight.fromMin > daylight.toMin) {
    reasons.push({ kind: "outsideDaylight", level: "caution" });
  }
  return reasons;
}

/** Returns what speaks for and against a field, the most severe first. */
export function listFieldReasons(facts: FieldFacts): FieldReason[] {
  const { access, kind, slopePercent } = facts.field;
  const clearLength = assessClearLength(facts);
  const reasons: FieldReason[] = [
    ...facts.welcomePlaces.map(
      (place): FieldReason => ({ kind: "welcomePlace", level: "good", place })
    ),
    clearLength,
    ...assessObstacles(facts, clearLength.level === "good"),
    {
      kind: "slope",
      level: slopePercent === null ? "unknown" : getLevel(slopePercent, SLOPE_THRESHOLDS),
      slopePercent,
    },
    {
      kind: "access",
      level: access && access.distanceM <= MAX_CARRY_DISTANCE_M ? "good" : "caution",
      access,
    },
    ...assessTiming(facts),
  ];
  if (kind === "unmapped") {
    reasons.unshift({ kind: "unmappedField", level: "unknown" });
  }
  return sortBySeverity(reasons);
}
