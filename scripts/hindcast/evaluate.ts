import { getDistanceM } from "@/domain/geo/geodesy";
import type { Ellipse, LatLon } from "@/domain/geo/position";
import { getEllipseRadiusM, isInsideEllipse } from "@/domain/landing/ellipse";
import { predictLanding } from "@/domain/landing/predictLanding";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { createTrackWinds } from "@/domain/wind/field/trackWinds";
import type { WindErrorModel } from "@/domain/wind/field/windErrorModel";
import { createWindField } from "@/domain/wind/field/windField";
import type { HindcastCase, HindcastInput } from "./cases";

/** High enough never to limit the altitudes that were really flown. */
const UNLIMITED_RATE_MS = 100;

export interface CaseResult extends LatLon {
  calibratedEllipse: Ellipse;
  cutoffAt: EpochMillis;
  dayGroup: string;
  deadReckoningMissM: number;
  fileName: string;
  horizonMin: number;
  isInsideCalibrated: boolean;
  isInsideNominal: boolean;
  missM: number;
  radiusM: number;
}

/** Returns the app's prediction for `input` as a function of the model. */
function createPredictor({ cutoffAt, horizonMin, pastTrack, steps }: HindcastInput) {
  const start = pastTrack.at(-1) ?? pastTrack[0];
  const trackWinds = createTrackWinds(pastTrack);
  // A balloon that has not moved since its first fix has measured a calm.
  const calm = { altitudeM: start.altM, directionDeg: 0, speedMs: 0, validAt: start.t };
  const layers = trackWinds.samples.length > 0 ? [] : [{ ...calm, source: "measured" as const }];
  return (model: WindErrorModel) => {
    const windField = createWindField({ forecast: null, layers }, trackWinds, model);
    if (!windField) {
      throw new Error(`No wind is known at cutoffAt ${new Date(cutoffAt).toISOString()}.`);
    }
    return predictLanding({
      climbRateMs: UNLIMITED_RATE_MS,
      descentRateMs: UNLIMITED_RATE_MS,
      end: {
        durationMin: horizonMin + (cutoffAt - start.t) / MILLIS_PER_MINUTE,
        kind: "stopAfter",
      },
      fallbackGroundM: pastTrack[0].altM,
      start,
      steps,
      terrain: null,
      windField,
    });
  };
}

export type Evaluator = (model: WindErrorModel) => CaseResult[];

/** Returns a function that predicts and scores every case with a given model. */
export function createEvaluator(cases: readonly HindcastCase[]): Evaluator {
  const predictors = cases.map(createPredictor);
  return (model) =>
    cases.map(({ actual, cutoffAt, dayGroup, deadReckoning, fileName, horizonMin }, index) => {
      const { calibrated, landing, nominal } = predictors[index](model);
      return {
        calibratedEllipse: calibrated.ellipse,
        cutoffAt,
        dayGroup,
        deadReckoningMissM: getDistanceM(deadReckoning, actual),
        fileName,
        horizonMin,
        isInsideCalibrated: isInsideEllipse(calibrated.ellipse, actual),
        isInsideNominal: isInsideEllipse(nominal.ellipse, actual),
        lat: landing.lat,
        lon: landing.lon,
        missM: getDistanceM(landing, actual),
        radiusM: getEllipseRadiusM(calibrated.ellipse),
      };
    });
}
