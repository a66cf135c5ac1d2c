import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { getDistanceM, getEllipseOutline } from "@/domain/geo/geodesy";
import type { Bounds, Ellipse, LatLon } from "@/domain/geo/position";
import { sampleTrack } from "./trackSampling";

const TRACK_POINT_COUNT = 24;
const OUTLINE_SEGMENT_COUNT = 12;
const LAUNCH_ONLY_RADIUS_M = 3000;
/** A smaller shift keeps the footprint, so that the camera and the ground tiles stay as they are. */
const SHIFT_TOLERANCE_M = 300;

/** The few points that outline where a plan goes. */
export interface PlanFootprint {
  /** The outline of the calibrated ellipse. */
  landingArea: LatLon[];
  /** The outline of the nominal ellipse. */
  nominalArea: LatLon[];
  track: LatLon[];
}

interface PredictedShapes {
  calibrated: { ellipse: Ellipse };
  nominal: { ellipse: Ellipse };
  track: readonly LatLon[];
}

export function createFootprint({ calibrated, nominal, track }: PredictedShapes): PlanFootprint {
  return {
    landingArea: getEllipseOutline(calibrated.ellipse, OUTLINE_SEGMENT_COUNT),
    nominalArea: getEllipseOutline(nominal.ellipse, OUTLINE_SEGMENT_COUNT),
    track: sampleTrack(track, TRACK_POINT_COUNT).map(({ lat, lon }) => ({ lat, lon })),
  };
}

/** Returns the launch first, then the landing area, then the track: the order in which ground data matters. */
export function listFootprintPoints({ landingArea, track }: PlanFootprint): LatLon[] {
  return [track[0], ...track.slice(-1), ...landingArea, ...track];
}

/** Leaves out the calibrated ellipse, which before launch can be wider than the track is long. */
export function listRoutePoints({ nominalArea, track }: PlanFootprint): LatLon[] {
  return [...track, ...nominalArea];
}

/** Returns `previous` unless `next` has moved away from it. */
export function updateFootprint(
  previous: PlanFootprint | null,
  next: PlanFootprint
): PlanFootprint {
  if (previous?.track.length !== next.track.length) {
    return next;
  }
  const previousPoints = listFootprintPoints(previous);
  const hasShifted = listFootprintPoints(next).some(
    (point, index) => getDistanceM(point, previousPoints[index]) > SHIFT_TOLERANCE_M
  );
  return hasShifted ? next : previous;
}

export function startsNear(footprint: PlanFootprint, launch: LatLon): boolean {
  return getDistanceM(footprint.track[0], launch) <= SHIFT_TOLERANCE_M;
}

/** Returns bounds that hold `points` wherever they shift within the tolerance. */
export function getFootprintBounds(points: readonly LatLon[]): Bounds {
  const marginM = points.length === 1 ? LAUNCH_ONLY_RADIUS_M : SHIFT_TOLERANCE_M;
  return expandBounds(getBounds(points), marginM);
}
