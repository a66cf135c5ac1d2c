import type { Tone } from "@/constants/Colors";
import { getDistanceM } from "@/domain/geo/geodesy";
import { type LiveLanding, reachesTarget } from "@/domain/recording/liveLanding";
import { convertToBaseUnit } from "@/domain/units/units";
import { describeVerdict } from "@/i18n/assessment";
import { flyText } from "@/i18n/fly";
import { type Formatter, formatDuration } from "@/i18n/formatter";
import { IMMEDIATE_DESCENT_MIN } from "@/i18n/minutes";

export interface RowSummary {
  subtitle: string;
  title: string;
  tone: Tone;
}

const text = flyText.prediction;
/** Altitude differences below this are within what a pilot can hold. */
const HOLD_TOLERANCE_M = 30;
const ALTITUDE_STEPS = { ft: 50, m: 10 };
const VERDICT_TONES = {
  caution: "warning",
  good: "primary",
  poor: "error",
  unknown: "primary",
} as const;

export function summarizePrediction(
  landing: LiveLanding | null,
  status: { hasTakenOff: boolean; isStale: boolean },
  format: Formatter
): RowSummary {
  if (!status.hasTakenOff) {
    return { subtitle: text.beforeTakeoffBody, title: text.beforeTakeoff, tone: "neutral" };
  }
  if (status.isStale) {
    return { subtitle: text.staleBody, title: text.stale, tone: "neutral" };
  }
  if (!landing) {
    return { subtitle: text.measuringBody, title: text.measuring, tone: "neutral" };
  }
  const { assessment, prediction, request } = landing;
  const duration = formatDuration(Math.max(1, prediction.durationMin));
  const ahead = text.ahead(format.distance(getDistanceM(request.start, prediction.landing)).text);
  return {
    subtitle: assessment
      ? `${ahead} · ${describeVerdict(assessment.verdict).toLowerCase()}`
      : ahead,
    title:
      prediction.descentStartMin < IMMEDIATE_DESCENT_MIN
        ? text.descendNow(duration)
        : text.descendLater(formatDuration(prediction.descentStartMin), duration),
    tone: VERDICT_TONES[assessment?.verdict.groundLevel ?? "unknown"],
  };
}

export function summarizeSteering(
  { request, steering }: LiveLanding,
  format: Formatter
): RowSummary | null {
  if (!steering) {
    return null;
  }
  const words = flyText.steering;
  if (!reachesTarget(steering)) {
    const miss = format.distance(steering.missM).text;
    return { subtitle: words.unreachableBody(miss), title: words.unreachable, tone: "warning" };
  }
  const spread = format.distance(steering.missM + steering.radiusM).text;
  if (steering.descentStartMin < IMMEDIATE_DESCENT_MIN) {
    return { subtitle: words.spread(spread), title: words.startNow, tone: "success" };
  }
  const climbM = steering.altitudeM - request.start.altM;
  const change = climbM > 0 ? "climb" : "descend";
  const stepM = convertToBaseUnit(ALTITUDE_STEPS[format.units.altitude], format.units.altitude);
  const altitudeM = Math.round(steering.altitudeM / stepM) * stepM;
  return {
    subtitle: words.startLater(formatDuration(steering.descentStartMin), spread),
    title: words[Math.abs(climbM) < HOLD_TOLERANCE_M ? "hold" : change](
      format.altitude(altitudeM).text
    ),
    tone: "success",
  };
}
