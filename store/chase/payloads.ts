import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { Flight } from "@/domain/recording/flight";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { EpochMillis } from "@/domain/time/epoch";
import type { ApiSchemas } from "@/services/api/client";
import type { LivePosition, SharedPlan, SharedPrediction } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { convertFixTime, convertFlightTime, type ReceivedFix } from "./positionTime";
import { convertPhoneTime, getServerTime } from "./serverClock";
import type { SharedFlight } from "./useOutboxStore";

const MAX_SHARED_TRACK_POINT_COUNT = 40;
/** The server refuses an outline of more than 500 points. */
const MAX_SHARED_OUTLINE_POINT_COUNT = 200;
const SHARED_BASES = {
  assumedNow: "descendNow",
  chosenTime: "pilotTime",
  intendedField: "intendedField",
} as const;

export function pickTimedPosition({ altM, lat, lon, t }: TimedPosition): TimedPosition {
  return { altM, lat, lon, t: Math.round(t) };
}

function createEstimate(
  prediction: LandingPrediction,
  hasEllipses: boolean
): ApiSchemas["LandingEstimate"] {
  return {
    calibratedEllipse: hasEllipses ? prediction.calibrated.ellipse : null,
    landing: pickTimedPosition(prediction.landing),
    nominalEllipse: hasEllipses ? prediction.nominal.ellipse : null,
    track: sampleTrack(prediction.track, MAX_SHARED_TRACK_POINT_COUNT).map(pickTimedPosition),
  };
}

export function createSharedPlan(
  plan: FlightPlan,
  prediction: LandingPrediction | null,
  isPremium: boolean,
  serverTime: EpochMillis
): SharedPlan {
  const { durationMin, launch, launchTime, profile } = plan;
  return {
    balloonName: profile?.name ?? null,
    durationMin,
    estimate: prediction && createEstimate(prediction, isPremium),
    launch: pickTimedPosition({ ...launch, altM: launch.elevationM, t: launchTime }),
    updatedAt: serverTime,
  };
}

export function createSharedPrediction(services: Services): SharedPrediction {
  const { landing } = useLivePredictionStore.getState();
  const { field } = useIntendedFieldStore.getState();
  const estimate = landing && createEstimate(landing.prediction, landing.assessment !== null);
  const startTime = landing?.request.start.t;
  const computedAt =
    startTime === undefined ? getServerTime(services) : convertFlightTime(services, startTime);
  const shiftMillis = computedAt - (startTime ?? computedAt);
  return {
    basis: SHARED_BASES[landing?.basis ?? "assumedNow"],
    computedAt,
    estimate: estimate && {
      ...estimate,
      landing: { ...estimate.landing, t: Math.round(estimate.landing.t + shiftMillis) },
    },
    intendedField: field && {
      ...field,
      outline: sampleTrack(field.outline, MAX_SHARED_OUTLINE_POINT_COUNT),
    },
  };
}

function getPilotPhase(
  flight: Flight | null,
  sharedFlightId: string | null
): LivePosition["phase"] {
  if (flight) {
    const phaseAfterTakeoff = flight.state === "recording" ? "flying" : "landed";
    return flight.takeoffAt === null ? "preparing" : phaseAfterTakeoff;
  }
  return sharedFlightId ? "landed" : "preparing";
}

/**
 * Returns the smoothed instruments while a flight is recording, and otherwise `fix`.
 * `sourceTime` is the position's time before the conversion, which identifies it.
 */
export function createPosition(
  services: Services,
  fix: ReceivedFix | null,
  isDriver: boolean,
  sharedFlight: SharedFlight | null
): { position: LivePosition; sourceTime: EpochMillis } | null {
  const { flight, reading } = useRecordingStore.getState();
  const flightId = sharedFlight?.id ?? null;
  const phase = isDriver ? "driving" : getPilotPhase(flight, flightId);
  if (flight?.state === "recording" && reading) {
    const { accuracyM, altM, groundSpeedMs, headingDeg, lat, lon, t, verticalSpeedMs } = reading;
    const position = {
      accuracyM,
      altM,
      flightId,
      headingDeg,
      landedAt: null,
      lat,
      lon,
      phase,
      speedMs: groundSpeedMs,
      t: convertFlightTime(services, t),
      verticalSpeedMs,
    };
    return { position, sourceTime: t };
  }
  if (!fix) {
    return null;
  }
  const { accuracyM, headingDeg, lat, lon, speedMs, t } = fix;
  const endedAt = phase === "landed" ? sharedFlight?.endedAt : null;
  const position = {
    accuracyM,
    altM: null,
    flightId,
    headingDeg,
    landedAt: endedAt ? convertPhoneTime(endedAt) : null,
    lat,
    lon,
    phase,
    speedMs,
    t: convertFixTime(services, fix),
    verticalSpeedMs: null,
  };
  return { position, sourceTime: t };
}
