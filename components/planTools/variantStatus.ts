import { CHECK_STATUS_ICONS, CHECK_STATUS_TONES } from "@/components/plan/checks/checkAppearance";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/Colors";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { getWorstStatus } from "@/domain/planning/checks/checkStatus";
import type { VariantPreview, VariantSummary } from "@/domain/solvers/planVariants";
import { type Formatter, formatBearing } from "@/i18n/formatter";
import { planText } from "@/i18n/plan";
import { planToolsText } from "@/i18n/planTools";

export interface VariantStatus {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** Sums up a variant's checks by the worst of them. */
export function getVariantStatus(summary: VariantSummary | null): VariantStatus {
  if (!summary) {
    return { icon: "dots-horizontal", label: planToolsText.checking, tone: "neutral" };
  }
  const statuses = summary.checks.map(({ status }) => status);
  const worst = getWorstStatus(statuses);
  const count = statuses.filter((status) => status === worst).length;
  const labels = {
    caution: planToolsText.badge.caution(count),
    fail: planText.checks.problems(count),
    pass: planToolsText.badge.pass,
    unknown: planToolsText.badge.unknown(count),
  };
  return { icon: CHECK_STATUS_ICONS[worst], label: labels[worst], tone: CHECK_STATUS_TONES[worst] };
}

/** Describes the straight line from a variant's launch to its landing. */
export function describeDrift(
  { landing, plan }: Pick<VariantPreview, "landing" | "plan">,
  format: Formatter
) {
  const bearingDeg = getBearingDeg(plan.launch, landing);
  const bearing = formatBearing(bearingDeg);
  const distance = format.distance(getDistanceM(plan.launch, landing)).text;
  return { bearing, bearingDeg, distance, text: planToolsText.drift(distance, bearing) };
}
