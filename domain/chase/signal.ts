import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";

export type SignalState = "live" | "delayed" | "lost";

/** A locked phone reports every 5 s, so this allows for two missed reports. */
const MAX_LIVE_AGE_MILLIS = 15 * MILLIS_PER_SECOND;
const MAX_DELAYED_AGE_MILLIS = 2 * MILLIS_PER_MINUTE;

export function getSignalState(ageMillis: number): SignalState {
  if (ageMillis <= MAX_LIVE_AGE_MILLIS) {
    return "live";
  }
  return ageMillis <= MAX_DELAYED_AGE_MILLIS ? "delayed" : "lost";
}
