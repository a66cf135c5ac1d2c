import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import type { FlightWarning } from "@/domain/simulation/flightWarnings";
import type { SimulatedFlight } from "@/domain/simulation/simulateFlight";
import {
  getForecastPeakMs,
  getOutdatedAgeMin,
  getSurfaceWind,
  type SurfaceWind,
} from "@/domain/wind/field/surfaceWind";
import type { WindField } from "@/domain/wind/field/windField";
import type { WindStatus } from "@/domain/wind/windStatus";
import type { FlightPlan } from "../flightPlan";
import { type CheckStatus, getWorstStatus } from "./checkStatus";

export interface SurfaceWindCheck {
  kind: "surfaceWind";
  landingWind: SurfaceWind;
  launchWind: SurfaceWind;
  limitMs: number;
  status: CheckStatus;
}

export type WindReversalCheck = Extract<FlightWarning, { kind: "windReversal" }> & {
  status: "caution";
};

export interface WindAgeCheck {
  kind: "windAge";
  /** The minute from which the flight lies outside the forecast's area or times. */
  outsideForecastFromMin: number | null;
  status: CheckStatus;
  windStatus: WindStatus;
}

/** A wind estimated from far above the ground neither passes nor fails. */
function rateSurfaceWind(wind: SurfaceWind, limitMs: number): CheckStatus {
  if (wind.isEstimate) {
    return wind.speedMs > limitMs ? "caution" : "unknown";
  }
  if (wind.speedMs > limitMs) {
    return "fail";
  }
  if (getForecastPeakMs(wind) > limitMs) {
    return "caution";
  }
  // An outdated measurement cannot pass alone, but does not cancel a forecast that passes.
  const hasForecast = typeof wind.measurement?.forecastSpeedMs === "number";
  return hasForecast || getOutdatedAgeMin(wind) === null ? "pass" : "unknown";
}

export function checkSurfaceWind(
  plan: FlightPlan,
  flight: SimulatedFlight,
  windField: WindField
): SurfaceWindCheck {
  const { elevationM, lat, lon } = plan.launch;
  const limitMs = (plan.profile ?? PROFILE_DEFAULTS).surfaceWindLimitMs;
  const { landingWind } = flight;
  const launchWind = getSurfaceWind(windField, {
    groundM: elevationM,
    lat,
    lon,
    t: plan.launchTime,
  });
  const status = getWorstStatus(
    [launchWind, landingWind].map((wind) => rateSurfaceWind(wind, limitMs))
  );
  return { kind: "surfaceWind", landingWind, launchWind, limitMs, status };
}

/** Returns the first reversal that the flight passes through, or null. */
export function checkWindReversal(flight: SimulatedFlight): WindReversalCheck | null {
  const reversal = flight.warnings.find((warning) => warning.kind === "windReversal");
  return reversal ? { ...reversal, status: "caution" } : null;
}

export function checkWindAge(windStatus: WindStatus, flight: SimulatedFlight | null): WindAgeCheck {
  const outsideForecastFromMin =
    flight?.warnings.find((warning) => warning.kind === "outsideForecast")?.fromMin ?? null;
  const figures = { kind: "windAge", outsideForecastFromMin, windStatus } as const;
  if (windStatus.source === "none") {
    return { ...figures, status: "unknown" };
  }
  const isDoubtful =
    windStatus.warning !== null ||
    windStatus.problem !== null ||
    windStatus.source === "sample" ||
    outsideForecastFromMin !== null;
  return { ...figures, status: isDoubtful ? "caution" : "pass" };
}
