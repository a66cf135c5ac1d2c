/** `unknown` means that a figure is missing. It never counts as a pass. */
export type CheckStatus = "pass" | "caution" | "fail" | "unknown";

const STATUSES_BY_SEVERITY: readonly CheckStatus[] = ["fail", "caution", "unknown"];

export function getWorstStatus(statuses: readonly CheckStatus[]): CheckStatus {
  return STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? "pass";
}
