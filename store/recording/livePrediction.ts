import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { readInstruments } from "@/domain/recording/instruments";
import { createLiveLandingTask, type LiveLanding } from "@/domain/recording/liveLanding";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { runTask } from "@/domain/tasks/task";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTrackWindLayers } from "@/domain/wind/field/trackWinds";
import { createWindField } from "@/domain/wind/field/windField";
import type { WindRequest } from "@/domain/wind/windRequest";
import { loadGroundData } from "@/services/ground/loadGroundData";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { Services } from "@/services/services";
import { loadZones } from "@/store/overlays";
import { hasPremium } from "@/store/useEntitlementStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import { fetchWindInputs, loadWindInputs } from "@/store/windInputs";
import { getSession, publishSession, type RecordingSession } from "./session";

const FOREGROUND_REFRESH_MILLIS = 4000;
const BACKGROUND_REFRESH_MILLIS = 15_000;
const GROUND_MARGIN_M = 4000;

/** Loads the ground around the balloon and along its last prediction. */
async function loadSurroundings(services: Services, position: TimedPosition) {
  const { landing } = useLivePredictionStore.getState();
  const fields = landing?.assessment?.fields.map(({ field }) => field) ?? [];
  const focus = landing ? [position, landing.prediction.landing, ...fields] : [position];
  const bounds = expandBounds(getBounds(focus), GROUND_MARGIN_M);
  const [ground, zones] = await Promise.all([
    loadGroundData(services, bounds, focus),
    loadZones(services),
  ]);
  return { ground, zones };
}

function publishMeasuredWinds(session: RecordingSession, position: TimedPosition): void {
  const layers = getTrackWindLayers(session.recorder.trackWinds);
  if (layers.length > 0 && position.t - session.windsPublishedAt >= MILLIS_PER_MINUTE) {
    session.windsPublishedAt = position.t;
    useWindObservationStore.getState().publishFlightWinds({
      flightId: session.recorder.flight.id,
      layers,
      position: { lat: position.lat, lon: position.lon },
    });
  }
}

function createWindRequest(position: TimedPosition): WindRequest {
  return { endAt: position.t + MILLIS_PER_HOUR, position, source: "best", startAt: position.t };
}

/** The prediction does not wait for the network: a later refresh finds the forecast in the cache. */
async function requestForecast(
  services: Services,
  session: RecordingSession,
  position: TimedPosition
) {
  const isDue = position.t - session.forecastRequestedAt >= MILLIS_PER_HOUR;
  if (isDue && (await services.network.isConnected())) {
    session.forecastRequestedAt = position.t;
    Promise.allSettled([fetchWindInputs(services, createWindRequest(position))]);
  }
}

async function predictFromPosition(
  services: Services,
  { recorder, surroundings }: RecordingSession,
  position: TimedPosition
): Promise<LiveLanding | null> {
  const { flight, trackWinds } = recorder;
  const { inputs, status } = await loadWindInputs(services, {
    ...createWindRequest(position),
    excludeObservationId: flight.id,
  });
  useLivePredictionStore.setState({ windStatus: status });
  const windField = createWindField(inputs ?? { forecast: null, layers: [] }, trackWinds);
  if (!(windField && surroundings)) {
    return null;
  }
  const { descentAt, landing } = useLivePredictionStore.getState();
  const task = createLiveLandingTask({
    ...surroundings,
    descentAt,
    flight,
    isPremium: flight.isPremium || hasPremium(services.clock.getTime()),
    launchAltitudeM: recorder.launchAltitudeM ?? position.altM,
    places: usePilotPlaceStore.getState().places,
    position,
    previousFields: landing?.assessment?.fields ?? [],
    target: useIntendedFieldStore.getState().field,
    windField,
  });
  return services.lifecycle.isForeground() ? runTaskInSlices(task) : runTask(task);
}

async function refreshSession(services: Services, session: RecordingSession): Promise<void> {
  const lastFix = session.recorder.track.at(-1);
  if (!lastFix) {
    return;
  }
  session.refreshedAt = services.clock.getTime();
  await requestForecast(services, session, lastFix);
  session.surroundings = await loadSurroundings(services, lastFix);
  // A slow server delays missing ground tiles by seconds, in which newer fixes arrive.
  const reading = readInstruments(session.recorder.track) ?? lastFix;
  const landing = session.recorder.isAirborne
    ? await predictFromPosition(services, session, reading)
    : null;
  // The flight can have ended during the awaits.
  if (getSession(services) !== session) {
    return;
  }
  publishSession(session);
  useLivePredictionStore.setState({ landing: session.recorder.isAirborne ? landing : null });
  if (session.recorder.isAirborne) {
    publishMeasuredWinds(session, reading);
  }
}

/** Recomputes the prediction, after any refresh that is running. Never rejects. */
export function refreshLivePrediction(services: Services): Promise<void> {
  const session = getSession(services);
  if (!session) {
    return Promise.resolve();
  }
  const refresh: Promise<void> = (session.pendingRefresh ?? Promise.resolve())
    .then(() => refreshSession(services, session))
    // An old prediction must not pass for a current one. The next fix tries again.
    .catch(() => useLivePredictionStore.setState({ landing: null }))
    .finally(() => {
      if (session.pendingRefresh === refresh) {
        session.pendingRefresh = null;
      }
    });
  session.pendingRefresh = refresh;
  return refresh;
}

/** Recomputes the prediction unless that is under way or was done in the last seconds. */
export async function refreshLivePredictionIfDue(services: Services): Promise<void> {
  const session = getSession(services);
  const intervalMillis = services.lifecycle.isForeground()
    ? FOREGROUND_REFRESH_MILLIS
    : BACKGROUND_REFRESH_MILLIS;
  if (
    session &&
    !session.pendingRefresh &&
    Math.abs(services.clock.getTime() - session.refreshedAt) >= intervalMillis
  ) {
    await refreshLivePrediction(services);
  }
}

export function setDescentTime(services: Services, descentAt: EpochMillis | null): Promise<void> {
  useLivePredictionStore.setState({ descentAt });
  return refreshLivePrediction(services);
}
