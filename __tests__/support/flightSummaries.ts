import { LAUNCH, START_TIME } from "./flightTracks";

export function createSummary(fields = {}) {
  return {
    balloonName: null,
    balloonType: null,
    distanceM: 12_000,
    durationMillis: 3_600_000,
    id: "flight",
    maxAltitudeM: 1000,
    name: "",
    notes: "",
    pointCount: 1800,
    recordedTimes: { landedAt: START_TIME + 3_600_000, takeoffAt: START_TIME },
    source: "recorded",
    startedAt: START_TIME,
    thumbnail: [LAUNCH],
    usedKg: null,
    ...fields,
  };
}
