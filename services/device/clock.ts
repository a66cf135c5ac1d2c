import { requireNativeModule } from "expo";
import type { Clock } from "@/services/services";

// `performance.now` stops while the phone sleeps, which would look like a change of the clock.
const monotonicClock = requireNativeModule<{ getMillis: () => number }>("MonotonicClock");

export const deviceClock: Clock = {
  getMonotonicMillis: () => monotonicClock.getMillis(),
  getTime: () => Date.now(),
};
