import {
  BACKGROUND_INTERVAL_MILLIS,
  createTrackPoint,
  FOREGROUND_INTERVAL_MILLIS,
  measureClockOffsetMillis,
  sortFixes,
} from "@/domain/recording/fixFilter";
import { type FlightPhase, getPendingTouchdown } from "@/domain/recording/flightPhase";
import type { LocationFix } from "@/domain/recording/locationFix";
import type { EpochMillis } from "@/domain/time/epoch";
import { flyText } from "@/i18n/fly";
import type { FlightRecorder } from "@/services/flights/FlightRecorder";
import { loadGeoidModel } from "@/services/flights/geoidModel";
import type { Services } from "@/services/services";
import { useRecordingStore } from "@/store/useRecordingStore";
import {
  cancelAlerts,
  checkHazards,
  checkReserve,
  raiseAlert,
  scheduleReserveAlert,
} from "./flightAlerts";
import type { RecordingSession } from "./session";

async function announcePhase(services: Services, session: RecordingSession, previous: FlightPhase) {
  if (!getPendingTouchdown(session.recorder.phase)) {
    await cancelAlerts(services, "landing");
  } else if (!getPendingTouchdown(previous)) {
    await raiseAlert(services, "landing", flyText.landingAlert);
  }
  await scheduleReserveAlert(services, session);
}

/** Returns `fixes` dated by the phone's clock, which every countdown and age is measured against. */
async function convertToPhoneTime(
  recorder: FlightRecorder,
  fixes: readonly LocationFix[],
  now: EpochMillis
): Promise<LocationFix[]> {
  const newestFix = fixes.at(-1);
  if (newestFix && recorder.track.length === 0 && recorder.flight.clockOffsetMillis === 0) {
    const offsetMillis = measureClockOffsetMillis(newestFix.t, recorder.flight.startedAt, now);
    if (offsetMillis > 0) {
      await recorder.updateFlight({ clockOffsetMillis: offsetMillis });
    }
  }
  const { clockOffsetMillis } = recorder.flight;
  return sortFixes(
    fixes.map((fix) => ({ ...fix, t: fix.t + clockOffsetMillis })),
    now
  );
}

/** Stores `fixes`, which are in time order, one at a time, and raises the alerts that they cause. */
export async function recordFixes(
  services: Services,
  session: RecordingSession,
  fixes: readonly LocationFix[]
): Promise<void> {
  const { recorder } = session;
  const { hasUnsavedData, phase, flight } = recorder;
  if (flight.state !== "recording") {
    return;
  }
  const intervalMillis = services.lifecycle.isForeground()
    ? FOREGROUND_INTERVAL_MILLIS
    : BACKGROUND_INTERVAL_MILLIS;
  const points = (await convertToPhoneTime(recorder, fixes, services.clock.getTime())).map((fix) =>
    createTrackPoint(fix, loadGeoidModel(), flight.altitudeOffsetM)
  );
  for (const point of points.filter((candidate) => candidate !== null)) {
    await recorder.addPoint(point, intervalMillis, session.surroundings?.ground ?? null);
  }
  useRecordingStore.setState({ isSignalPoor: points.at(-1) === null });

  if (recorder.hasUnsavedData && !hasUnsavedData) {
    await raiseAlert(services, "storage", flyText.storageFull);
  }
  if (recorder.phase !== phase) {
    await announcePhase(services, session, phase);
  }
  await checkReserve(services, session);
  await checkHazards(services, session);
}
