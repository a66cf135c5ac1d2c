import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import type { WindLayer } from "./windLayer";
import type { WindRequest } from "./windRequest";
import { STALE_WIND_AGE_MILLIS } from "./windStatus";

/** Low-level winds follow the terrain, so a measurement describes only its surroundings. */
export const MEASUREMENT_RANGE_M = 30_000;
/** A sounding is entered for a flying area, and the pilot chooses it as the plan's source. */
const SOUNDING_RANGE_M = 150_000;
/** Covers the rounding of coordinates that the pilot edits together with the elevation. */
const SAME_SITE_DISTANCE_M = 50;
const MAX_LAYER_COUNT = 100;
const MIN_LAYER_SPACING_M = 10;
const LAYER_SPACING_FRACTION = 0.06;

/** `reading` is typed in flight; `flight` is measured from the recorded track. */
export type ObservationKind = "sounding" | "pibal" | "reading" | "flight";

/** Winds that were entered or measured at one place and time. */
export interface WindObservation {
  id: string;
  kind: ObservationKind;
  position: LatLon;
  observedAt: EpochMillis;
  /** In ascending altitude. */
  layers: WindLayer[];
  /** The elevation that the layers' heights were counted from. Absent when they were given as MSL. */
  groundM?: number;
}

export type MeasurementUse = "used" | "tooFar" | "tooOld";

/** Returns the most recently saved sounding for `position`, from observations saved newest first. */
export function findSounding(
  observations: readonly WindObservation[],
  position: LatLon
): WindObservation | null {
  const isInRange = (observation: WindObservation) =>
    getDistanceM(observation.position, position) <= SOUNDING_RANGE_M;
  return observations.find((each) => each.kind === "sounding" && isInRange(each)) ?? null;
}

/** Returns whether a pibal or an in-flight measurement applies to `request`, or why not. */
export function getMeasurementUse(
  observation: WindObservation,
  request: Pick<WindRequest, "position" | "startAt">
): MeasurementUse {
  if (getDistanceM(observation.position, request.position) > MEASUREMENT_RANGE_M) {
    return "tooFar";
  }
  return Math.abs(request.startAt - observation.observedAt) > STALE_WIND_AGE_MILLIS
    ? "tooOld"
    : "used";
}

/** Moves layers that were given above the ground so that they keep their heights over `groundM`. */
export function rebaseObservation(observation: WindObservation, groundM: number): WindObservation {
  if (observation.groundM === undefined || observation.groundM === groundM) {
    return observation;
  }
  const shiftM = groundM - observation.groundM;
  const layers = observation.layers.map((layer) => ({
    ...layer,
    altitudeM: layer.altitudeM + shiftM,
  }));
  return { ...observation, groundM, layers };
}

/** Rebases the observations that were entered at `site` to its corrected elevation. */
export function applySiteElevation(
  observations: readonly WindObservation[],
  site: LatLon,
  elevationM: number
): WindObservation[] {
  return observations.map((observation) =>
    getDistanceM(observation.position, site) <= SAME_SITE_DISTANCE_M
      ? rebaseObservation(observation, elevationM)
      : observation
  );
}

/** Thins a high-resolution sounding, keeping the layers densest near the ground. */
export function thinLayers(layers: WindLayer[]): WindLayer[] {
  if (layers.length <= MAX_LAYER_COUNT) {
    return layers;
  }
  const baseM = layers[0].altitudeM;
  const kept: WindLayer[] = [];
  let nextAltitudeM = baseM;
  for (const layer of layers) {
    if (layer.altitudeM >= nextAltitudeM) {
      kept.push(layer);
      const spacingM = (layer.altitudeM - baseM) * LAYER_SPACING_FRACTION;
      nextAltitudeM = layer.altitudeM + Math.max(MIN_LAYER_SPACING_M, spacingM);
    }
  }
  return kept;
}
