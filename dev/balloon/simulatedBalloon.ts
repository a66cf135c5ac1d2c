import pLimit from "p-limit";
import { getSimulatedTime, shiftClock, updateSimulator, useSimulatorStore } from "@/dev/simulator";
import { emitFixes } from "@/dev/standIns/location";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import { reverseDirection } from "@/domain/geo/angles";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { getDestination } from "@/domain/geo/geodesy";
import type { LocationFix } from "@/domain/recording/locationFix";
import { shiftTime } from "@/domain/recording/timeShift";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { isPreciseElevation, type Terrain } from "@/domain/terrain/terrain";
import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { createWindField, type WindField } from "@/domain/wind/field/windField";
import { loadGroundData } from "@/services/ground/loadGroundData";
import type { Services } from "@/services/services";
import { fetchWindInputs } from "@/store/windInputs";
import { useSimulatedBalloonStore } from "./balloonStore";

export const FIX_INTERVAL_MILLIS = 2000;
const STEP_SECONDS = FIX_INTERVAL_MILLIS / 1000;
const ALTITUDE_NOISE_M = 0.3;
const CALM = { directionDeg: 0, speedMs: 0 };

interface Environment {
  terrain: Terrain;
  windField: WindField | null;
}

const runExclusively = pLimit(1);
/** While the page was closed the balloon flew on, and the phone received nothing. */
let receivingSince = getSimulatedTime();
let environment: Environment | null = null;

async function loadEnvironment(services: Services, position: TimedPosition): Promise<Environment> {
  const request = {
    endAt: position.t + 3 * MILLIS_PER_HOUR,
    position,
    source: "best",
    startAt: position.t,
  } as const;
  const { inputs } = await fetchWindInputs(services, request);
  // The app's own measurements of this flight must not steer it.
  const layers = inputs?.layers.filter(({ source }) => source !== "measured") ?? [];
  return {
    terrain: await loadGroundData(services, expandBounds(getBounds([position]), 10_000)),
    windField: createWindField({ forecast: inputs?.forecast ?? null, layers }),
  };
}

function flyStep(
  from: TimedPosition,
  { terrain, windField }: Environment
): { fix: LocationFix; to: TimedPosition } {
  const { accuracyM, launchAltitudeM, targetHeightM } = useSimulatedBalloonStore.getState();
  const sample = terrain.getElevation(from.lat, from.lon);
  const groundM = sample && isPreciseElevation(sample) ? sample.elevationM : launchAltitudeM;
  const climbM = Math.min(
    PROFILE_DEFAULTS.climbRateMs * STEP_SECONDS,
    Math.max(-PROFILE_DEFAULTS.descentRateMs * STEP_SECONDS, groundM + targetHeightM - from.altM)
  );
  const wind =
    from.altM - groundM > 1 && windField ? windField.getWind({ ...from, groundM }) : CALM;
  const headingDeg = reverseDirection(wind.directionDeg);
  const position = getDestination(from, headingDeg, wind.speedMs * STEP_SECONDS);
  const to = { ...position, altM: from.altM + climbM, t: from.t + FIX_INTERVAL_MILLIS };
  const fix: LocationFix = {
    ...position,
    accuracyM,
    altitudeAccuracyM: 1.5 * accuracyM,
    altitudeDatum: "msl",
    altitudeM: to.altM + ALTITUDE_NOISE_M * Math.sin(to.t / 3000),
    headingDeg,
    speedMs: wind.speedMs,
    t: to.t,
  };
  return { fix, to };
}

/** Flies the balloon up to the simulated time, and delivers the fixes as one batch. */
export function advanceBalloon(services: Services): Promise<void> {
  return runExclusively(async () => {
    const start = useSimulatedBalloonStore.getState().position;
    if (!start) {
      return;
    }
    environment ??= await loadEnvironment(services, start);
    const { hasSignal, receiverOffsetMillis } = useSimulatedBalloonStore.getState();
    const now = getSimulatedTime();
    const fixes: LocationFix[] = [];
    let position = { ...start, t: Math.max(start.t, now - MILLIS_PER_DAY) };
    while (position.t + FIX_INTERVAL_MILLIS <= now) {
      const { fix, to } = flyStep(position, environment);
      fixes.push(fix);
      position = to;
    }
    useSimulatedBalloonStore.setState({ position });
    await emitFixes(
      fixes
        .filter(({ t }) => hasSignal && t >= receivingSince)
        .map((fix) => shiftTime(fix, receiverOffsetMillis))
    );
  });
}

/** Climbs or descends to `targetHeightM`. The first call launches from the simulated phone's position. */
export function setTargetHeight(targetHeightM: number): void {
  useSimulatedBalloonStore.setState({ targetHeightM });
  if (!useSimulatedBalloonStore.getState().position) {
    const { altitudeM, lat, lon } = useSimulatorStore.getState().position;
    const position = { altM: altitudeM, lat, lon, t: getSimulatedTime() };
    receivingSince = position.t;
    useSimulatedBalloonStore.setState({ launchAltitudeM: altitudeM, position });
    updateSimulator({ isReportingPosition: false });
  }
}

/** Changes the phone's clock, and the time of the fixes with it, while no time passes for the balloon. */
export function shiftPhoneClock(shiftMillis: number): Promise<void> {
  return runExclusively(() => {
    shiftClock(shiftMillis);
    receivingSince += shiftMillis;
    useSimulatedBalloonStore.setState(({ position }) => ({
      position: position && shiftTime(position, shiftMillis),
    }));
  });
}

/** Ends the simulation, and puts the simulated phone back at the launch point. */
export function packBalloon(): Promise<void> {
  return runExclusively(() => {
    environment = null;
    useSimulatedBalloonStore.setState({ position: null, targetHeightM: 0 });
    updateSimulator({ isReportingPosition: true });
  });
}
