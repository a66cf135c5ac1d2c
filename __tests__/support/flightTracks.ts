import { getDestination } from "@/domain/geo/geodesy";

export const START_TIME = Date.UTC(2026, 6, 2, 5);
export const LAUNCH = { lat: 50, lon: 11.5 };

/**
 * Returns a track with a fix every 2 s, heading east from `LAUNCH`. Each leg has `seconds`, and
 * optionally `speedMs`, `climbMs`, and `isGap` for a leg without fixes.
 */
export function createTrack(legs, launchAltitudeM = 400) {
  let state = { ...LAUNCH, altM: launchAltitudeM, t: START_TIME };
  const track = [{ ...state, accuracyM: 10, headingDeg: null, speedMs: null }];
  for (const { seconds, speedMs = 0, climbMs = 0, isGap = false } of legs) {
    for (let elapsed = 0; elapsed < seconds; elapsed += 2) {
      state = {
        ...getDestination(state, 90, speedMs * 2),
        altM: state.altM + climbMs * 2,
        t: state.t + 2000,
      };
      if (!isGap) {
        // A live receiver never reports exactly the same altitude twice in a row.
        track.push({ ...track[0], ...state, altM: state.altM + (track.length % 2) * 0.1 });
      }
    }
  }
  return track;
}

/** One minute on the ground, then a climb of 200 m. */
export const LAUNCH_LEGS = [{ seconds: 60 }, { seconds: 100, speedMs: 3, climbMs: 2 }];
/** A descent of 200 m that touches down 360 s after `START_TIME` when it follows the launch. */
export const DESCENT_LEG = { seconds: 200, speedMs: 3, climbMs: -1 };

export function createFix(point, overrides = {}) {
  const { altM, ...rest } = point;
  return { ...rest, altitudeAccuracyM: 10, altitudeDatum: "msl", altitudeM: altM, ...overrides };
}

export function createGround(elevationM, uncertaintyM = 10) {
  return { elevationM, resolutionM: uncertaintyM > 20 ? 9000 : 30, uncertaintyM };
}

const BASE_PROFILE = {
  climbRateMs: 2,
  descentRateMs: 1.5,
  emptyMassKg: null,
  envelopeVolumeM3: 2974,
  id: "profile-1",
  maxTakeoffMassKg: null,
  name: "Blue Heron",
  reserveMin: 30,
  surfaceWindLimitMs: 5,
};

export function createHotAirProfile(...capacitiesKg) {
  return {
    ...BASE_PROFILE,
    burnKgPerHour: 30,
    envelopeTemperatureC: 100,
    tanks: capacitiesKg.map((capacityKg, index) => ({ capacityKg, id: `tank-${index + 1}` })),
    type: "hotAir",
  };
}

export function createGasProfile(ballastKg) {
  return { ...BASE_PROFILE, ballastKg, gasM3: 1000, gasType: "hydrogen", type: "gas" };
}
