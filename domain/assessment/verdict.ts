import type { LandingCondition } from "./landingConditions";
import type { LandingShares } from "./landingShares";
import {
  getLevel,
  getWorstLevel,
  type Level,
  listKnownLevels,
  sortBySeverity,
  type Thresholds,
} from "./level";

export type VerdictKind =
  | "mostlyOpen"
  | "probablyOpen"
  | "mixed"
  | "fewFields"
  | "mostlyForest"
  | "mostlyWater"
  | "mostlyBuiltUp"
  | "prohibitedZone"
  | "notAssessed";

export type ShareKind = "powerLine" | "water" | "builtUp" | "forest" | "steepSlope";

export type GroundReason = { level: Level } & (
  | { kind: ShareKind | "unmapped" | "outsideMap"; share: number }
  | { kind: "zone"; share: number; zoneNames: string[] }
  | { kind: "slopeUnknown" }
);

export type Reason = GroundReason | LandingCondition;

export interface Verdict {
  /** The level of the ground and the zones alone, for a list that checks the conditions itself. */
  groundLevel: Level;
  /** The most severe first. */
  groundReasons: GroundReason[];
  kind: VerdictKind;
  level: Level;
  /** `groundReasons` and the conditions at landing, the most severe first. */
  reasons: Reason[];
}

const MAJORITY = 0.5;
const MOSTLY_OPEN_SHARE = 0.65;
const MIXED_SHARE = 0.4;
/** Below this share, unmapped ground or ground outside the map is not worth a reason. */
const MIN_UNKNOWN_SHARE = 0.1;
const ZONE_THRESHOLDS: Thresholds = { caution: 0.01, poor: 0.25 };
const SHARE_THRESHOLDS: Record<ShareKind, Thresholds> = {
  powerLine: { caution: 0.1, poor: 0.35 },
  water: { caution: 0.1, poor: 0.3 },
  builtUp: { caution: 0.25, poor: 0.5 },
  forest: { caution: 0.35, poor: 0.6 },
  steepSlope: { caution: 0.2, poor: 0.5 },
};
const KIND_LEVELS: Record<VerdictKind, Level> = {
  mostlyOpen: "good",
  probablyOpen: "unknown",
  mixed: "caution",
  fewFields: "poor",
  mostlyForest: "poor",
  mostlyWater: "poor",
  mostlyBuiltUp: "poor",
  prohibitedZone: "poor",
  notAssessed: "unknown",
};

function getVerdictKind({ cover, inZone, notAssessed }: LandingShares): VerdictKind {
  if (inZone >= MAJORITY) {
    return "prohibitedZone";
  }
  if (notAssessed > MAJORITY) {
    return "notAssessed";
  }
  const assessed = 1 - notAssessed;
  const clearShare = (cover.open + cover.unmapped) / assessed;
  if (clearShare >= MOSTLY_OPEN_SHARE) {
    return cover.open >= MAJORITY ? "mostlyOpen" : "probablyOpen";
  }
  if (cover.forest / assessed > MAJORITY) {
    return "mostlyForest";
  }
  if (cover.water / assessed > MAJORITY) {
    return "mostlyWater";
  }
  if (cover.builtUp / assessed > MAJORITY) {
    return "mostlyBuiltUp";
  }
  return clearShare >= MIXED_SHARE ? "mixed" : "fewFields";
}

function gradeShare(kind: ShareKind, share: number): GroundReason {
  return { kind, level: getLevel(share, SHARE_THRESHOLDS[kind]), share };
}

function listGroundReasons(shares: LandingShares): GroundReason[] {
  const { cover, inZone, nearPowerLine, notAssessed, onSteepSlope, zoneNames } = shares;
  const reasons: GroundReason[] = [
    { kind: "zone", level: getLevel(inZone, ZONE_THRESHOLDS), share: inZone, zoneNames },
  ];
  if (notAssessed >= MIN_UNKNOWN_SHARE) {
    reasons.push({ kind: "outsideMap", level: "unknown", share: notAssessed });
  }
  if (nearPowerLine === null) {
    return reasons;
  }
  const hazards = [gradeShare("powerLine", nearPowerLine)];
  if (onSteepSlope !== null) {
    hazards.push(gradeShare("steepSlope", onSteepSlope));
  }
  const covers = (["water", "builtUp", "forest"] as const).map((kind) =>
    gradeShare(kind, cover[kind])
  );
  reasons.push(
    // A low share proves nothing when most runs end outside the map.
    ...hazards.filter(({ level }) => level !== "good" || notAssessed <= MAJORITY),
    ...covers.filter(({ level }) => level !== "good")
  );
  if (cover.unmapped >= MIN_UNKNOWN_SHARE) {
    reasons.push({ kind: "unmapped", level: "unknown", share: cover.unmapped });
  }
  if (onSteepSlope === null) {
    reasons.push({ kind: "slopeUnknown", level: "unknown" });
  }
  return reasons;
}

export function createVerdict(
  shares: LandingShares,
  conditions: readonly LandingCondition[]
): Verdict {
  const kind = getVerdictKind(shares);
  const groundReasons = sortBySeverity(listGroundReasons(shares));
  const groundLevel = getWorstLevel([KIND_LEVELS[kind], ...listKnownLevels(groundReasons)]);
  return {
    groundLevel,
    groundReasons,
    kind,
    level: getWorstLevel([groundLevel, ...listKnownLevels(conditions)]),
    reasons: sortBySeverity([...groundReasons, ...conditions]),
  };
}
