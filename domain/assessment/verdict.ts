import type { LandingCondition } from "./landingConditions";
import type { LandingShares } from "./landingShares";
import {
  getLevel,
  getWorstLevel,
  isConcern,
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
  | { kind: "noZones" }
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

function gradeShare(kind: ShareKind, share: number): GroundReason & { share: number } {
  return { kind, level: getLevel(share, SHARE_THRESHOLDS[kind]), share };
}

function limitToUnknown(reason: GroundReason): GroundReason {
  return { ...reason, level: getWorstLevel([reason.level, "unknown"]) };
}

function gradeZones({ inZone, zoneNames }: LandingShares): GroundReason {
  const level = getLevel(inZone, ZONE_THRESHOLDS);
  const reason: GroundReason = { kind: "zone", level, share: inZone, zoneNames };
  return inZone > 0 ? limitToUnknown(reason) : reason;
}

/** When the ground is not mostly clear, the largest obstruction is the reason, whatever its share. */
function listCoverReasons({ cover }: LandingShares, verdictKind: VerdictKind): GroundReason[] {
  const isObstructed = verdictKind === "mixed" || verdictKind === "fewFields";
  return (["water", "builtUp", "forest"] as const)
    .map((kind) => gradeShare(kind, cover[kind]))
    .sort((first, second) => second.share - first.share)
    .map((reason, index) =>
      isObstructed && index === 0
        ? { ...reason, level: getWorstLevel([reason.level, "caution"]) }
        : reason
    )
    .filter(({ level }) => level !== "good");
}

function listGroundReasons(shares: LandingShares, verdictKind: VerdictKind): GroundReason[] {
  const { cover, nearPowerLine, notAssessed, onSteepSlope } = shares;
  const reasons = shares.hasZonesNearby ? [gradeZones(shares)] : [];
  if (notAssessed >= MIN_UNKNOWN_SHARE) {
    reasons.unshift({ kind: "outsideMap", level: "unknown", share: notAssessed });
  }
  if (nearPowerLine === null) {
    return reasons;
  }
  const hazards: GroundReason[] = [
    // Many small lines are not mapped, so a low share is never good.
    limitToUnknown(gradeShare("powerLine", nearPowerLine)),
    onSteepSlope === null
      ? { kind: "slopeUnknown", level: "unknown" }
      : gradeShare("steepSlope", onSteepSlope),
  ];
  reasons.push(
    // A low share proves nothing when most runs end outside the map.
    ...hazards.filter(({ level }) => isConcern(level) || notAssessed <= MAJORITY),
    ...listCoverReasons(shares, verdictKind)
  );
  if (cover.unmapped >= MIN_UNKNOWN_SHARE) {
    reasons.push({ kind: "unmapped", level: "unknown", share: cover.unmapped });
  }
  return reasons;
}

/** The reason that a kind of verdict states already. */
const IMPLIED_REASONS: Partial<Record<VerdictKind, Reason["kind"]>> = {
  mostlyBuiltUp: "builtUp",
  mostlyForest: "forest",
  mostlyWater: "water",
  prohibitedZone: "zone",
};

/** Returns the most severe concern that `verdict.kind` does not state. */
export function findMainConcern({ kind, reasons }: Verdict): Reason | undefined {
  return reasons.find((reason) => isConcern(reason.level) && reason.kind !== IMPLIED_REASONS[kind]);
}

export function createVerdict(
  shares: LandingShares,
  conditions: readonly LandingCondition[]
): Verdict {
  const kind = getVerdictKind(shares);
  const groundReasons = sortBySeverity(listGroundReasons(shares, kind));
  if (!shares.hasZonesNearby) {
    groundReasons.push({ kind: "noZones", level: "unknown" });
  }
  const groundLevel = getWorstLevel([
    KIND_LEVELS[kind],
    shares.notAssessed >= MIN_UNKNOWN_SHARE ? "unknown" : "good",
    ...listKnownLevels(groundReasons),
  ]);
  return {
    groundLevel,
    groundReasons,
    kind,
    level: getWorstLevel([groundLevel, ...listKnownLevels(conditions)]),
    reasons: sortBySeverity([...groundReasons, ...conditions]),
  };
}
