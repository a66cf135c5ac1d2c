/** No level means "safe": `good` only says that nothing known speaks against a landing. */
export type Level = "good" | "unknown" | "caution" | "poor";

const SEVERITY: Record<Level, number> = { good: 0, unknown: 1, caution: 2, poor: 3 };

export function isConcern(level: Level): boolean {
  return SEVERITY[level] >= SEVERITY.caution;
}

export function getWorstLevel(levels: readonly Level[]): Level {
  return levels.reduce(
    (worst, level) => (SEVERITY[level] > SEVERITY[worst] ? level : worst),
    "good"
  );
}

/** An unknown detail is listed as a reason, but does not replace what is known. */
export function listKnownLevels(reasons: readonly { level: Level }[]): Level[] {
  return reasons.map(({ level }) => level).filter((level) => level !== "unknown");
}

/** Returns a copy with the poor items first, then the cautions. The others keep their order. */
export function sortBySeverity<Item extends { level: Level }>(items: readonly Item[]): Item[] {
  const getRank = ({ level }: Item) => Math.max(SEVERITY[level], SEVERITY.unknown);
  return [...items].sort((first, second) => getRank(second) - getRank(first));
}

export interface Thresholds {
  caution: number;
  poor: number;
}

/** Grades a `value` for which more is worse. */
export function getLevel(value: number, { caution, poor }: Thresholds): Level {
  if (value >= poor) {
    return "poor";
  }
  return value >= caution ? "caution" : "good";
}
