import { createAssessmentTask, type LandingAssessment } from "@/domain/assessment/assessLanding";
import { createDescentOptionsTask } from "@/domain/assessment/descentOptions";
import type { IntendedField } from "@/domain/assessment/intendedField";
import type { LandingLimits } from "@/domain/assessment/landingConditions";
import type { PilotPlace } from "@/domain/assessment/pilotPlace";
import type { RankedField } from "@/domain/assessment/rankFields";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import { getEndurance } from "@/domain/consumables/endurance";
import type { LatLon } from "@/domain/geo/position";
import { createPredictionTask, type LandingPrediction } from "@/domain/landing/predictLanding";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { FlightRequest } from "@/domain/simulation/flightRequest";
import { createSteeringTask, type SteeringAdvice } from "@/domain/solvers/steerToTarget";
import type { Task } from "@/domain/tasks/task";
import type { GroundData } from "@/domain/terrain/groundData";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import type { Flight } from "./flight";
import type { TimedPosition } from "./trackPoint";

export interface LiveLandingInput {
  /** When the pilot means to start down. A time that has passed is now. */
  descentAt: EpochMillis | null;
  flight: Flight;
  ground: GroundData;
  isPremium: boolean;
  launchAltitudeM: number;
  places: readonly PilotPlace[];
  position: TimedPosition;
  /** The ranking of the previous refresh, which is kept unless another is clearly better. */
  previousFields: readonly RankedField[];
  target: IntendedField | null;
  windField: WindField;
  zones: ZoneIndex;
}

/** Minutes in it count from `request.start.t`, the time of the fix that it was computed from. */
export interface LiveLanding {
  /** Null without premium, which also leaves the prediction's ellipses undrawn. */
  assessment: LandingAssessment | null;
  /** What the descent follows: the pilot's time, else the advice for the field, else "now". */
  basis: "chosenTime" | "intendedField" | "assumedNow";
  limits: LandingLimits;
  prediction: LandingPrediction;
  request: FlightRequest;
  /** Null without an intended field or without premium. */
  steering: SteeringAdvice | null;
}

const MIN_STEERING_HEIGHT_M = 100;
const MAX_STEERING_CLIMB_M = 600;
const MAX_STEERING_MIN = 60;
const MIN_REACH_M = 200;

export function reachesTarget({ missM, radiusM }: SteeringAdvice): boolean {
  return missM <= Math.max(MIN_REACH_M, radiusM);
}

function getLandingLimits(flight: Flight, now: EpochMillis): LandingLimits {
  return {
    consumable: flight.profile?.type === "gas" ? "ballast" : "fuel",
    enduranceEndsAt: getEndurance(flight, now)?.endsAt ?? null,
    reserveMin: (flight.profile ?? PROFILE_DEFAULTS).reserveMin,
    surfaceWindLimitMs: flight.profile?.surfaceWindLimitMs ?? null,
  };
}

function createFlightRequest(input: LiveLandingInput): FlightRequest {
  const { descentAt, flight, ground, launchAltitudeM, position, windField } = input;
  const { climbRateMs, descentRateMs } = flight.profile ?? PROFILE_DEFAULTS;
  const startMin = Math.max(0, ((descentAt ?? position.t) - position.t) / MILLIS_PER_MINUTE);
  return {
    climbRateMs,
    descentRateMs,
    end: { kind: "descendAfter", startMin },
    fallbackGroundM: launchAltitudeM,
    start: position,
    steps: [],
    terrain: ground,
    windField,
  };
}

/** The advice stays clear of the ground, and never starts the descent inside the reserve. */
function createAdviceTask(
  request: FlightRequest,
  { durationMin, descentStartMin, landing, track }: LandingPrediction,
  { enduranceEndsAt, reserveMin }: LandingLimits,
  target: LatLon
): Task<SteeringAdvice> {
  const { start } = request;
  const minAltitudeM = Math.max(track[0].groundM, landing.groundM) + MIN_STEERING_HEIGHT_M;
  const enduranceMin =
    ((enduranceEndsAt ?? Number.POSITIVE_INFINITY) - start.t) / MILLIS_PER_MINUTE;
  const latestDescentMin = enduranceMin - reserveMin - (durationMin - descentStartMin);
  return createSteeringTask({
    ...request,
    maxAltitudeM: Math.max(start.altM, minAltitudeM) + MAX_STEERING_CLIMB_M,
    maxMin: Math.max(0, Math.min(MAX_STEERING_MIN, Math.floor(latestDescentMin))),
    minAltitudeM,
    target,
  });
}

/** Predicts the landing without assessing it. */
function* createCourseTask(input: LiveLandingInput): Task<Omit<LiveLanding, "assessment">> {
  const { descentAt, flight, isPremium, position, target } = input;
  const request = createFlightRequest(input);
  const limits = getLandingLimits(flight, position.t);
  const prediction = yield* createPredictionTask(request);
  const steering =
    isPremium && target ? yield* createAdviceTask(request, prediction, limits, target) : null;
  if (descentAt !== null || !(steering && reachesTarget(steering))) {
    const basis = descentAt === null ? "assumedNow" : "chosenTime";
    return { basis, limits, prediction, request, steering };
  }
  const steeredRequest: FlightRequest = {
    ...request,
    end: { kind: "descendAfter", startMin: steering.descentStartMin },
    steps: [{ altitudeM: steering.altitudeM, fromMin: 0 }],
  };
  return {
    basis: "intendedField",
    limits,
    prediction: yield* createPredictionTask(steeredRequest),
    request: steeredRequest,
    steering,
  };
}

export function* createLiveLandingTask(input: LiveLandingInput): Task<LiveLanding> {
  const { ground, isPremium, places, previousFields, target, zones } = input;
  const course = yield* createCourseTask(input);
  if (!isPremium) {
    return { ...course, assessment: null };
  }
  const options = yield* createDescentOptionsTask(course);
  const assessment = yield* createAssessmentTask(
    { ...course, ground, intendedFieldId: target?.id ?? null, places, previousFields, zones },
    options
  );
  return { ...course, assessment };
}
