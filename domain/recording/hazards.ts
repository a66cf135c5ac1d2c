import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getDestination, getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { getOffset } from "@/domain/landing/offset";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import { findZoneViolations } from "@/domain/overlays/zoneViolations";
import type { GroundData } from "@/domain/terrain/groundData";
import { isPreciseElevation } from "@/domain/terrain/terrain";
import { type EpochMillis, MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { InstrumentReading } from "./instruments";
import type { TimedPosition } from "./trackPoint";

export type Hazard = { distanceM: number; id: string } & (
  | { kind: "powerLine" }
  | { kind: "terrain"; elevationM: number }
  | { kind: "zone"; isCertain: boolean; zoneName: string }
);

/** When each hazard was last ahead, by id. */
export type HazardHistory = Readonly<Record<string, EpochMillis>>;

type HazardGround = Pick<GroundData, "findObstacles" | "getElevation">;

const STEP_SECONDS = 10;
const LOOK_AHEAD_SECONDS = 240;
/** The present climb or descent is assumed to last this long, and then to level off. */
const TREND_SECONDS = 60;
const MIN_TERRAIN_CLEARANCE_M = 30;
const MIN_TERRAIN_RISE_M = 30;
const POWER_LINE_SECONDS = 90;
const MIN_POWER_LINE_RANGE_M = 150;
const POWER_LINE_CLEARANCE_M = 75;
const POWER_LINE_ID = "powerLine";
const QUIET_MILLIS = 2 * MILLIS_PER_MINUTE;
/** All power lines share one id, and the next line can follow soon after the last. */
const POWER_LINE_QUIET_MILLIS = 40 * MILLIS_PER_SECOND;

function projectPosition(reading: InstrumentReading, seconds: number): TimedPosition {
  const distanceM = reading.headingDeg === null ? 0 : (reading.groundSpeedMs ?? 0) * seconds;
  return {
    ...getDestination(reading, reading.headingDeg ?? 0, distanceM),
    altM: reading.altM + (reading.verticalSpeedMs ?? 0) * Math.min(seconds, TREND_SECONDS),
    t: reading.t + seconds * MILLIS_PER_SECOND,
  };
}

/** Returns how far along `headingDeg` the segment crosses the course, or null if it does not. */
function findCrossingDistanceM(origin: LatLon, headingDeg: number, from: LatLon, to: LatLon) {
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const [start, end] = [from, to].map((position) => {
    const { eastM, northM } = getOffset(origin, position);
    return { acrossM: eastM * cosine - northM * sine, alongM: eastM * sine + northM * cosine };
  });
  if (start.acrossM * end.acrossM > 0 || start.acrossM === end.acrossM) {
    return null;
  }
  const fraction = start.acrossM / (start.acrossM - end.acrossM);
  return start.alongM + fraction * (end.alongM - start.alongM);
}

function isLowOverGround(point: TimedPosition, ground: HazardGround): boolean {
  const sample = ground.getElevation(point.lat, point.lon);
  return !sample || point.altM - sample.elevationM < POWER_LINE_CLEARANCE_M + sample.uncertaintyM;
}

function findPowerLine(reading: InstrumentReading, ground: HazardGround): Hazard[] {
  const { groundSpeedMs, headingDeg } = reading;
  if (groundSpeedMs === null || headingDeg === null) {
    return [];
  }
  const rangeM = Math.max(MIN_POWER_LINE_RANGE_M, groundSpeedMs * POWER_LINE_SECONDS);
  const distancesM = ground
    .findObstacles(reading, rangeM)
    .filter(({ kind }) => kind === "powerLine")
    .flatMap(({ path }) =>
      path
        .slice(1)
        .flatMap((to, index) => findCrossingDistanceM(reading, headingDeg, path[index], to) ?? [])
    )
    .filter(
      (distanceM) =>
        distanceM >= 0 &&
        distanceM <= rangeM &&
        isLowOverGround(projectPosition(reading, distanceM / groundSpeedMs), ground)
    );
  return distancesM.length > 0
    ? [{ distanceM: Math.min(...distancesM), id: POWER_LINE_ID, kind: "powerLine" }]
    : [];
}

/** Coarse terrain is ignored: in a valley its cells lie above the whole flight. */
function findRisingTerrain(course: readonly TimedPosition[], ground: HazardGround): Hazard[] {
  const [start] = course;
  const below = ground.getElevation(start.lat, start.lon);
  if (!(below && isPreciseElevation(below))) {
    return [];
  }
  for (const point of course) {
    const sample = ground.getElevation(point.lat, point.lon);
    if (
      sample &&
      isPreciseElevation(sample) &&
      sample.elevationM - below.elevationM > MIN_TERRAIN_RISE_M &&
      point.altM - sample.elevationM < MIN_TERRAIN_CLEARANCE_M
    ) {
      const distanceM = getDistanceM(start, point);
      return [{ distanceM, elevationM: sample.elevationM, id: "terrain", kind: "terrain" }];
    }
  }
  return [];
}

/** Returns what lies on the present course, the most urgent kind first. */
export function findHazards(
  reading: InstrumentReading,
  ground: HazardGround,
  zones: ZoneIndex
): Hazard[] {
  const course = Array.from({ length: LOOK_AHEAD_SECONDS / STEP_SECONDS + 1 }, (_, index) =>
    projectPosition(reading, index * STEP_SECONDS)
  );
  const zoneHazards = findZoneViolations(zones, course, ground).map(
    ({ isCertain, point, zone }): Hazard => ({
      distanceM: getDistanceM(reading, point),
      id: `zone/${zone.overlayId}/${zone.featureIndex}`,
      isCertain,
      kind: "zone",
      zoneName: zone.name,
    })
  );
  return [...findPowerLine(reading, ground), ...findRisingTerrain(course, ground), ...zoneHazards];
}

/** A hazard is announced when it appears, and again only after a quiet period without it. */
export function selectNewHazards(
  hazards: readonly Hazard[],
  history: HazardHistory,
  now: EpochMillis
): { history: HazardHistory; newHazards: Hazard[] } {
  const recent = Object.fromEntries(
    Object.entries(history).filter(
      ([id, seenAt]) =>
        now - seenAt < (id === POWER_LINE_ID ? POWER_LINE_QUIET_MILLIS : QUIET_MILLIS)
    )
  );
  return {
    history: { ...recent, ...Object.fromEntries(hazards.map(({ id }) => [id, now])) },
    newHazards: hazards.filter(({ id }) => !(id in recent)),
  };
}
