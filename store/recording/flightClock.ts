import { MAX_CLOCK_SKEW_MILLIS } from "@/domain/recording/fixFilter";
import type { EpochMillis } from "@/domain/time/epoch";
import { getClockOrigin } from "@/services/clockOrigin";
import type { Services } from "@/services/services";
import type { RecordingSession } from "./session";

/** Returns the change of the phone's clock that the flight has not followed yet, or 0. */
export function measureClockJumpMillis(
  { clock }: Services,
  { clockOrigin }: RecordingSession
): number {
  const jumpMillis = clockOrigin === null ? 0 : getClockOrigin(clock) - clockOrigin;
  return Math.abs(jumpMillis) > MAX_CLOCK_SKEW_MILLIS ? jumpMillis : 0;
}

/** Returns the present on the flight's timeline, which follows a clock change only at the next fix. */
export function getFlightTime(services: Services, session: RecordingSession): EpochMillis {
  return services.clock.getTime() - measureClockJumpMillis(services, session);
}
