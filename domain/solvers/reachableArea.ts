import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import convex from "@turf/convex";
import { getTurnDeg, normalizeLongitude, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBearingDeg, getDistanceM, METERS_PER_DEGREE } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { Offset } from "@/domain/landing/offset";
import type { Task } from "@/domain/tasks/task";
import { estimateDrift } from "./profileDrift";
import {
  createSearchSpace,
  getGridValues,
  getLevelProfiles,
  getTwoStepProfiles,
  type SolverRequest,
} from "./searchSpace";

/** The outline is widened by this much, so that it is a strip when every layer blows the same way. */
const MARGIN_M = 60;
const MAX_LATITUDE = 89.9;

/** Where a flight of the whole duration at one altitude lands. */
export interface LevelLanding extends LatLon {
  altitudeM: number;
}

export interface ReachableArea {
  /** The outermost landings, which `outline` encloses with a margin. */
  extremes: LatLon[];
  /** In ascending altitude. */
  levelLandings: LevelLanding[];
  /** A closed, convex ring. */
  outline: LatLon[];
}

/** Returns the end of a rhumb line, which is the path of a steady drift. */
function applyDrift(origin: LatLon, { eastM, northM }: Offset): LatLon {
  const lat = Math.max(
    -MAX_LATITUDE,
    Math.min(MAX_LATITUDE, origin.lat + northM / METERS_PER_DEGREE)
  );
  const metersPerLonDegree =
    METERS_PER_DEGREE * Math.cos(((origin.lat + lat) / 2) * RADIANS_PER_DEGREE);
  return { lat, lon: normalizeLongitude(origin.lon + eastM / metersPerLonDegree) };
}

function reverseDrift({ eastM, northM }: Offset): Offset {
  return { eastM: -eastM, northM: -northM };
}

function getConvexHull(offsets: readonly Offset[]): Offset[] {
  const coordinates = offsets.map(({ eastM, northM }) => [eastM, northM]);
  const ring = convex({ coordinates, type: "MultiPoint" })?.geometry.coordinates[0] ?? coordinates;
  return ring.map(([eastM, northM]) => ({ eastM, northM }));
}

function addMargin(hull: readonly Offset[]): Offset[] {
  return getConvexHull(
    hull.flatMap(({ eastM, northM }) => [
      { eastM: eastM - MARGIN_M, northM },
      { eastM: eastM + MARGIN_M, northM },
      { eastM, northM: northM - MARGIN_M },
      { eastM, northM: northM + MARGIN_M },
    ])
  );
}

/** Returns the convex hull of the drifts of all profiles, and the drift at each single altitude. */
function* findDrifts(request: SolverRequest, landingAltitudeM: number) {
  const space = yield* createSearchSpace(request, landingAltitudeM);
  const { maxDurationMin, minDurationMin, model } = space;
  const profiles = [
    ...getLevelProfiles(space, getGridValues(minDurationMin, maxDurationMin, 5, 1)),
    ...getTwoStepProfiles(space, maxDurationMin),
  ];
  const drifts: Offset[] = [];
  for (const profile of profiles) {
    drifts.push(estimateDrift(model, profile));
    yield;
  }
  const levelDrifts = getLevelProfiles(space, [maxDurationMin]).map((profile) => ({
    altitudeM: profile.steps[0].altitudeM,
    drift: estimateDrift(model, profile),
  }));
  yield;
  return { hull: getConvexHull(drifts), levelDrifts };
}

/** Returns everywhere the balloon can land within the request's duration and altitude limits. */
export function* createReachableAreaTask(request: SolverRequest): Task<ReachableArea> {
  const { hull, levelDrifts } = yield* findDrifts(request, request.fallbackGroundM);
  return {
    extremes: hull.map((drift) => applyDrift(request.start, drift)),
    levelLandings: levelDrifts.map(({ altitudeM, drift }) => ({
      ...applyDrift(request.start, drift),
      altitudeM,
    })),
    outline: addMargin(hull).map((drift) => applyDrift(request.start, drift)),
  };
}

/** Returns `request` with a launch from the ground at `position`. */
function moveLaunch(request: SolverRequest, { lat, lon }: LatLon): SolverRequest {
  const altM = request.terrain?.getElevation(lat, lon)?.elevationM ?? request.fallbackGroundM;
  return { ...request, fallbackGroundM: altM, start: { altM, lat, lon, t: request.start.t } };
}

/** Returns the closed ring around the launch points from which the balloon can land at `field`. */
export function* createLaunchAreaTask(request: SolverRequest, field: LatLon): Task<LatLon[]> {
  const fromField = moveLaunch(request, field);
  const fieldElevationM = fromField.start.altM;
  // The flight meets the winds upwind of the field, so a first estimate says where to sample them.
  const { levelDrifts } = yield* findDrifts(fromField, fieldElevationM);
  const { drift } = levelDrifts[Math.floor(levelDrifts.length / 2)];
  const fromUpwind = moveLaunch(request, applyDrift(field, reverseDrift(drift)));
  const { hull } = yield* findDrifts(fromUpwind, fieldElevationM);
  return addMargin(hull).map((hullDrift) => applyDrift(field, reverseDrift(hullDrift)));
}

/** Returns whether `position` is inside a closed `outline`, which may cross the antimeridian. */
export function isInsideOutline(outline: readonly LatLon[], position: LatLon): boolean {
  const convertToPoint = ({ lat, lon }: LatLon) => [normalizeLongitude(lon - outline[0].lon), lat];
  const coordinates = [outline.map(convertToPoint)];
  return booleanPointInPolygon(convertToPoint(position), { coordinates, type: "Polygon" });
}

/** Returns how far `area` extends from `launch`, and its bearings from left to right. */
export function measureReach({ extremes, levelLandings, outline }: ReachableArea, launch: LatLon) {
  const middleDeg = getBearingDeg(launch, levelLandings[Math.floor(levelLandings.length / 2)]);
  const turnsDeg = extremes.map((point) => getTurnDeg(middleDeg, getBearingDeg(launch, point)));
  return {
    /** Null when the area surrounds the launch. */
    bearings: isInsideOutline(outline, launch)
      ? null
      : { leftDeg: middleDeg + Math.min(...turnsDeg), rightDeg: middleDeg + Math.max(...turnsDeg) },
    farthestM: Math.max(...extremes.map((point) => getDistanceM(launch, point))),
  };
}
