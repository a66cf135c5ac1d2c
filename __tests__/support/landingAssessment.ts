import { createAssessmentTask } from "@/domain/assessment/assessLanding";
import { createDescentOptionsTask } from "@/domain/assessment/descentOptions";
import { getDestination } from "@/domain/geo/geodesy";
import { predictLanding } from "@/domain/landing/predictLanding";
import { DEFAULT_ZONE_FLOOR } from "@/domain/overlays/overlay";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { runTask } from "@/domain/tasks/task";
import { createWindField } from "@/domain/wind/field/windField";

export const SUMMER_MORNING = Date.parse("2026-06-20T06:00:00Z");

/** A flight in a uniform measured wind that lands at `landing`. */
export function createSubject(ground, landing, options = {}) {
  const {
    directionDeg = 270,
    durationMin = 8,
    limits,
    speedMs = 2,
    startTime = SUMMER_MORNING,
  } = options;
  const groundM = ground.getElevation(landing.lat, landing.lon).elevationM;
  const layers = [0, 3000].map((altitudeM) => ({
    altitudeM: groundM + altitudeM,
    directionDeg,
    source: "measured",
    speedMs,
    validAt: startTime,
  }));
  const request = {
    climbRateMs: 2,
    descentRateMs: 1.5,
    end: { durationMin, kind: "landAfter" },
    fallbackGroundM: groundM,
    start: {
      ...getDestination(landing, directionDeg, speedMs * durationMin * 60),
      altM: groundM + 200,
      t: startTime,
    },
    steps: [],
    terrain: ground,
    windField: createWindField({ forecast: null, layers }),
  };
  return {
    limits: {
      consumable: "fuel",
      enduranceEndsAt: startTime + 60 * 60_000,
      reserveMin: 30,
      surfaceWindLimitMs: 5,
      ...limits,
    },
    prediction: predictLanding(request),
    request,
  };
}

export function assessSubject(ground, subject, overrides = {}) {
  const input = {
    ...subject,
    ground,
    intendedFieldId: null,
    places: [],
    zones: createZoneIndex([]),
    ...overrides,
  };
  return runTask(createAssessmentTask(input, runTask(createDescentOptionsTask(subject))));
}

/** `outline` is an open ring. */
export function createZones(outline) {
  const ring = [...outline, outline[0]].map(({ lat, lon }) => [lon, lat]);
  return createZoneIndex([
    {
      description: "",
      featureIndex: 0,
      floor: DEFAULT_ZONE_FLOOR,
      geometry: { coordinates: [ring], type: "Polygon" },
      isClassAssumed: false,
      name: "Stud farm",
      overlayId: "overlay",
      zoneClass: "noLanding",
    },
  ]);
}
