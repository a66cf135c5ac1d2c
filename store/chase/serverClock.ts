import type { EpochMillis } from "@/domain/time/epoch";
import type { Services } from "@/services/services";
import { useChaseStore } from "./useChaseStore";

/** A smaller difference is as likely to be network delay as a wrong clock. */
const MIN_CLOCK_OFFSET_MILLIS = 10_000;

export function updateServerOffset({ clock }: Services, serverTime: EpochMillis): void {
  const offsetMillis = serverTime - clock.getTime();
  const changeMillis = offsetMillis - useChaseStore.getState().serverOffsetMillis;
  if (Math.abs(changeMillis) >= MIN_CLOCK_OFFSET_MILLIS) {
    useChaseStore.setState({
      serverOffsetMillis: Math.abs(offsetMillis) < MIN_CLOCK_OFFSET_MILLIS ? 0 : offsetMillis,
    });
  }
}

export function getServerTime({ clock }: Services): EpochMillis {
  return Math.round(clock.getTime() + useChaseStore.getState().serverOffsetMillis);
}

/**
 * Returns `fixTime` on the server's clock. A receiver uses either the phone's clock or satellite
 * time, so the result is the later of both interpretations that is not in the future.
 */
export function convertFixTime(services: Services, fixTime: EpochMillis): EpochMillis {
  const correctedTime = fixTime + useChaseStore.getState().serverOffsetMillis;
  const laterTime = Math.max(fixTime, correctedTime);
  const isInFuture = laterTime > getServerTime(services) + MIN_CLOCK_OFFSET_MILLIS;
  return Math.round(isInFuture ? Math.min(fixTime, correctedTime) : laterTime);
}
