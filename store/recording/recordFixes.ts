import {
  BACKGROUND_INTERVAL_MILLIS,
  createTrackPoint,
  FOREGROUND_INTERVAL_MILLIS,
} from "@/domain/recording/fixFilter";
import { type FlightPhase, getPendingTouchdown } from "@/domain/recording/flightPhase";
import type { LocationFix } from "@/domain/recording/locationFix";
import { flyText } from "@/i18n/fly";
import { getGeoidHeightM } from "@/services/flights/geoidModel";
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
  const points = fixes.map((fix) => createTrackPoint(fix, getGeoidHeightM, flight.altitudeOffsetM));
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
