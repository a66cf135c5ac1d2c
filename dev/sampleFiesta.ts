import type { EpochMillis } from "@/domain/time/epoch";
import type { ApiSchemas } from "@/services/api/client";

const LAUNCH = { lat: 35.196_52, lon: -106.597_17 };
/** The most that the server sends for one track. */
const OUTLINE_POINT_COUNT = 80;
const GOLDEN_RATIO = 1.618_034;

/** Returns a point of a winding flight. The flights fan out to the south of the launch field. */
function getSamplePosition(pilotIndex: number, progress: number): { lat: number; lon: number } {
  const bearingRad = 2.4 + 1.4 * ((pilotIndex * GOLDEN_RATIO) % 1);
  const turnRad = 0.25 * Math.sin(4 * progress + pilotIndex);
  const distanceDeg = progress * (0.02 + 0.07 * ((pilotIndex * Math.SQRT2) % 1));
  return {
    lat: Number((LAUNCH.lat + distanceDeg * Math.cos(bearingRad + turnRad)).toFixed(5)),
    lon: Number((LAUNCH.lon + distanceDeg * Math.sin(bearingRad + turnRad)).toFixed(5)),
  };
}

function createPilot(index: number): ApiSchemas["Person"] {
  return { displayName: `Test Pilot ${index + 1}`, id: `pilot-${index}` };
}

export function createFiestaTracks(
  pilotCount: number,
  now: EpochMillis
): ApiSchemas["SharedTrack"][] {
  return Array.from({ length: pilotCount }, (_, index) => ({
    flight: {
      balloonName: null,
      balloonType: "hotAir",
      distanceM: 8000,
      endedAt: now,
      id: `flight-${index}`,
      maxAltitudeM: 2100,
      name: "Mass ascension",
      pilot: createPilot(index),
      startedAt: now - 3_600_000,
      trackId: `track-${index}`,
    },
    outline: Array.from({ length: OUTLINE_POINT_COUNT }, (_point, pointIndex) =>
      getSamplePosition(index, pointIndex / (OUTLINE_POINT_COUNT - 1))
    ),
  }));
}

export function createFiestaSnapshot(
  groupId: string,
  pilotCount: number,
  now: EpochMillis
): ApiSchemas["GroupPositionsEvent"] {
  const pilots = Array.from({ length: pilotCount }, (_, index) => createPilot(index));
  return {
    groupId,
    isSnapshot: true,
    positions: pilots.map(({ id }, index) => ({
      ...getSamplePosition(index, 0.9),
      altM: 1900,
      t: now,
      userId: id,
    })),
    removedUserIds: [],
    sharers: pilots.map(({ displayName, id }) => ({
      displayName,
      flightId: null,
      phase: "flying",
      role: "pilot",
      userId: id,
    })),
    type: "group_positions",
  };
}
