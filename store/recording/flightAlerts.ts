import { getEndurance, isReserveReached } from "@/domain/consumables/endurance";
import { findHazards, selectNewHazards } from "@/domain/recording/hazards";
import { readInstruments } from "@/domain/recording/instruments";
import type { EpochMillis } from "@/domain/time/epoch";
import { describeHazard, flyText } from "@/i18n/fly";
import type { AppNotification } from "@/services/alerts";
import type { Services } from "@/services/services";
import { getFormatter } from "@/store/usePreferencesStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import type { RecordingSession } from "./session";
import { useReserveAlertStore } from "./useReserveAlertStore";

type AlertKind = "hazard" | "landing" | "reserve" | "storage" | "supply";

interface AlertText {
  body: string;
  title: string;
}

/** The scheduled reserve alert is for when fixes have stopped, so a fix gets this long to be first. */
const SCHEDULED_ALERT_DELAY_MILLIS = 30_000;

function getNotificationId(kind: AlertKind): string {
  return `flight/${kind}`;
}

function createNotification(kind: AlertKind, text: AlertText): AppNotification {
  return { ...text, id: getNotificationId(kind), priority: "alert", route: "/fly" };
}

/** Never rejects: a channel that fails must not silence the others or stop the recording. */
export async function raiseAlert({ alerts }: Services, kind: AlertKind, text: AlertText) {
  alerts.playHaptic("warning");
  await Promise.allSettled([
    alerts.playAlertSound(),
    alerts.showNotification(createNotification(kind, text)),
  ]);
}

export async function cancelAlerts({ alerts }: Services, ...kinds: AlertKind[]): Promise<void> {
  if (kinds.includes("reserve")) {
    useReserveAlertStore.setState({ scheduledAt: null });
  }
  await Promise.allSettled(kinds.map((kind) => alerts.cancelNotification(getNotificationId(kind))));
}

export async function requestAlertPermission({ alerts }: Services): Promise<void> {
  // Without this permission the alerts still sound and show in the app.
  const hasNotificationPermission = await alerts.requestNotificationPermission().catch(() => false);
  useReserveAlertStore.setState({ hasNotificationPermission });
}

function hasSystemShownReserveAlert(now: EpochMillis): boolean {
  const { hasNotificationPermission, scheduledAt } = useReserveAlertStore.getState();
  return hasNotificationPermission && scheduledAt !== null && scheduledAt <= now;
}

/** Alerts once each time the flight passes its latest landing time. */
export async function checkReserve(services: Services, session: RecordingSession): Promise<void> {
  const { flight } = session.recorder;
  if (!(flight.profile && session.recorder.isAirborne)) {
    return;
  }
  const wasAnnounced = session.isReserveAnnounced;
  const now = services.clock.getTime();
  session.isReserveAnnounced = isReserveReached(flight, now);
  if (session.isReserveAnnounced && !wasAnnounced && !hasSystemShownReserveAlert(now)) {
    // On Android an immediate notification leaves a scheduled one with the same id in force.
    await cancelAlerts(services, "reserve");
    await raiseAlert(services, "reserve", flyText.reserveAlert(flight.profile.reserveMin));
  }
}

/** Has the system raise the fuel reserve alert, in case this process no longer runs by then. */
export async function scheduleReserveAlert(services: Services, session: RecordingSession) {
  const { flight } = session.recorder;
  const now = services.clock.getTime();
  const endurance = getEndurance(flight, now);
  if (!(endurance && flight.profile?.type === "hotAir" && session.recorder.isAirborne)) {
    await cancelAlerts(services, "reserve");
  } else if (endurance.latestLandingAt > now) {
    const notification = createNotification(
      "reserve",
      flyText.reserveAlert(flight.profile.reserveMin)
    );
    const time = endurance.latestLandingAt + SCHEDULED_ALERT_DELAY_MILLIS;
    const [{ status }] = await Promise.allSettled([
      services.alerts.showNotification(notification, time),
    ]);
    useReserveAlertStore.setState({ scheduledAt: status === "fulfilled" ? time : null });
  }
}

export async function checkHazards(services: Services, session: RecordingSession): Promise<void> {
  const { recorder, surroundings } = session;
  const reading = readInstruments(recorder.track);
  const hazards =
    reading && surroundings && session.recorder.isAirborne
      ? findHazards(reading, surroundings.ground, surroundings.zones)
      : [];
  const selection = selectNewHazards(hazards, session.hazardHistory, services.clock.getTime());
  session.hazardHistory = selection.history;
  useRecordingStore.setState({ hazards });
  if (selection.newHazards.length > 0) {
    await raiseAlert(services, "hazard", describeHazard(selection.newHazards[0], getFormatter()));
  }
}
