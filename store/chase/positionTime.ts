/** Dates positions on the server's clock. An ambiguous time resolves to the earlier, never the later. */
import type { LocationFix } from "@/domain/recording/locationFix";
import type { EpochMillis } from "@/domain/time/epoch";
import type { Services } from "@/services/services";
import { measureClockJumpMillis } from "@/store/recording/flightClock";
import { getSession } from "@/store/recording/session";
import { convertPhoneTime, getServerTime, MIN_CLOCK_OFFSET_MILLIS } from "./serverClock";

export interface ReceivedFix extends LocationFix {
  /** Whether it arrived at the pace of the fix before it, unlike a cached fix or a backlog. */
  isLive: boolean;
  /** The phone's time at its arrival, minus `t`. */
  lagMillis: number;
  /** The monotonic clock at its arrival. */
  monotonicMillis: number;
}

/** Returns `fix` with its arrival, or `previous` when `fix` repeats or precedes it. */
export function receiveFix(
  { clock }: Services,
  fix: LocationFix,
  previous: ReceivedFix | null
): ReceivedFix {
  const now = clock.getTime();
  if (previous && (previous.t === fix.t || (previous.t > fix.t && previous.t <= now))) {
    return previous;
  }
  const lagMillis = now - fix.t;
  const isLive =
    previous !== null &&
    Math.abs(lagMillis - previous.lagMillis) <
      Math.min((fix.t - previous.t) / 2, MIN_CLOCK_OFFSET_MILLIS);
  return { ...fix, isLive, lagMillis, monotonicMillis: clock.getMonotonicMillis() };
}

/**
 * A receiver uses either the phone's clock or satellite time. The later interpretation holds only
 * for a live fix, and no fix is newer than its arrival.
 */
export function convertFixTime(services: Services, fix: ReceivedFix): EpochMillis {
  const elapsedMillis = services.clock.getMonotonicMillis() - fix.monotonicMillis;
  const arrivedAt = getServerTime(services) - elapsedMillis;
  const times = [fix.t, arrivedAt - fix.lagMillis];
  const isLaterTime = fix.isLive && Math.max(...times) <= arrivedAt + MIN_CLOCK_OFFSET_MILLIS;
  return Math.round(Math.min(arrivedAt, isLaterTime ? Math.max(...times) : Math.min(...times)));
}

/** Converts a time of the flight in progress, which the recorder keeps on the phone's clock. */
export function convertFlightTime(services: Services, time: EpochMillis): EpochMillis {
  const session = getSession(services);
  // Before the first fix after a restart, the clock can have been right when `time` was stored.
  if (!session || session.clockOrigin === null) {
    return Math.min(Math.round(time), convertPhoneTime(time));
  }
  return convertPhoneTime(time + measureClockJumpMillis(services, session));
}
