import { splitAtTimeJumps } from "@/domain/recording/clockChanges";
import {
  BACKGROUND_INTERVAL_MILLIS,
  createTrackPoint,
  FOREGROUND_INTERVAL_MILLIS,
} from "@/domain/recording/fixFilter";
import { type FlightPhase, getPendingTouchdown } from "@/domain/recording/flightPhase";
import type { LocationFix } from "@/domain/recording/locationFix";
import type { EpochMillis } from "@/domain/time/epoch";
import { flyText } from "@/i18n/fly";
import { getGeoidHeightM } from "@/services/flights/geoidModel";
import type { Services } from "@/services/services";
import { useRecordingStore } from "@/store/useRecordingStore";
import { applyClockChange } from "./applyClockChange";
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

async function storeFixes(services: Services, session: RecordingSession, fixes: LocationFix[]) {
  const { recorder, surroundings } = session;
  const intervalMillis = services.lifecycle.isForeground()
    ? FOREGROUND_INTERVAL_MILLIS
    : BACKGROUND_INTERVAL_MILLIS;
  const points = fixes.map((fix) =>
    createTrackPoint(fix, getGeoidHeightM, recorder.flight.altitudeOffsetM)
  );
  for (const point of points.filter((candidate) => candidate !== null)) {
    await recorder.addPoint(point, intervalMillis, surroundings?.ground ?? null);
  }
  useRecordingStore.setState({ isSignalPoor: points.at(-1) === null });
}

/** Stores `fixes`, which are in delivery order, one at a time, and raises the alerts that they cause. */
export async function recordFixes(
  services: Services,
  session: RecordingSession,
  fixes: readonly LocationFix[],
  receivedAt: EpochMillis
): Promise<void> {
  const { recorder } = session;
  const { hasUnsavedData, phase, flight } = recorder;
  if (flight.state !== "recording") {
    return;
  }
  for (const run of splitAtTimeJumps(fixes)) {
    await storeFixes(services, session, await applyClockChange(services, session, run, receivedAt));
  }
  if (recorder.hasUnsavedData && !hasUnsavedData) {
    await raiseAlert(services, "storage", flyText.storageFull);
  }
  if (recorder.phase !== phase) {
    await announcePhase(services, session, phase);
  }
  await checkReserve(services, session);
  await checkHazards(services, session);
}
