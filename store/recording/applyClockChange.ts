import { detectClockChange, isMisdated } from "@/domain/recording/clockChanges";
import { sortFixes } from "@/domain/recording/fixFilter";
import type { LocationFix } from "@/domain/recording/locationFix";
import { shiftTime } from "@/domain/recording/timeShift";
import type { EpochMillis } from "@/domain/time/epoch";
import { getClockOrigin } from "@/services/clockOrigin";
import type { Services } from "@/services/services";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { scheduleReserveAlert } from "./flightAlerts";
import { measureClockJumpMillis } from "./flightClock";
import type { RecordingSession } from "./session";

async function shiftSession(services: Services, session: RecordingSession, shiftMillis: number) {
  await session.recorder.shiftTimes(shiftMillis, services.clock.getTime());
  session.forecastRequestedAt = 0;
  session.hazardHistory = {};
  session.windsPublishedAt = 0;
  useLivePredictionStore.setState(({ descentAt }) => ({
    descentAt: descentAt === null ? null : descentAt + shiftMillis,
  }));
  await scheduleReserveAlert(services, session);
}

/**
 * Moves the flight after a change of the phone's clock, and returns `receivedFixes` on the flight's
 * timeline. They must be in time order, and `now` is when they arrived.
 */
export async function applyClockChange(
  services: Services,
  session: RecordingSession,
  receivedFixes: readonly LocationFix[],
  now: EpochMillis
): Promise<LocationFix[]> {
  const { recorder, unconfirmedLag } = session;
  const { clockOffsetMillis, startedAt } = recorder.flight;
  const fixes = receivedFixes.map((fix) => shiftTime(fix, clockOffsetMillis));
  const { isAirborne, track } = recorder;
  const clockJumpMillis = measureClockJumpMillis(services, session);
  const context = {
    clockJumpMillis,
    isAirborne,
    lastPoint: track.at(-1),
    now,
    startedAt,
    unconfirmedLag,
  };
  const change = detectClockChange(fixes, context);
  session.unconfirmedLag = change.unconfirmedLag;
  if (change.flightShiftMillis !== 0) {
    await shiftSession(services, session, change.flightShiftMillis);
  }
  if (change.unconfirmedLag === null) {
    session.clockOrigin = getClockOrigin(services.clock);
  }
  if (change.fixShiftMillis !== 0) {
    await recorder.updateFlight({ clockOffsetMillis: clockOffsetMillis + change.fixShiftMillis });
    return fixes.map((fix) => shiftTime(fix, change.fixShiftMillis));
  }
  return isMisdated(fixes, context) ? sortFixes(fixes, now) : fixes;
}
