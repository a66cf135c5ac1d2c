import type { EpochMillis } from "@/domain/time/epoch";
import type { Clock } from "./services";

/** Returns the phone's time at the monotonic clock's origin. It moves only when the clock is set. */
export function getClockOrigin(clock: Clock): EpochMillis {
  return clock.getTime() - clock.getMonotonicMillis();
}
