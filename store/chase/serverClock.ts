import type { EpochMillis } from "@/domain/time/epoch";
import { getClockOrigin } from "@/services/clockOrigin";
import type { Services } from "@/services/services";
import { useChaseStore } from "./useChaseStore";

/** A smaller difference is as likely to be network delay as a wrong clock. */
export const MIN_CLOCK_OFFSET_MILLIS = 10_000;

/** The clock origin for which the stored offset holds. */
const clockOrigins = new WeakMap<Services, EpochMillis>();

function setServerOffset(services: Services, offsetMillis: number): void {
  clockOrigins.set(services, getClockOrigin(services.clock));
  const changeMillis = offsetMillis - useChaseStore.getState().serverOffsetMillis;
  if (Math.abs(changeMillis) >= MIN_CLOCK_OFFSET_MILLIS) {
    useChaseStore.setState({
      serverOffsetMillis: Math.abs(offsetMillis) < MIN_CLOCK_OFFSET_MILLIS ? 0 : offsetMillis,
    });
  }
}

export function updateServerOffset(services: Services, serverTime: EpochMillis): void {
  setServerOffset(services, serverTime - services.clock.getTime());
}

/** Keeps the server's time right when the phone's clock is set while the server does not answer. */
export function followClockChange(services: Services): void {
  const origin = getClockOrigin(services.clock);
  const changeMillis = origin - (clockOrigins.get(services) ?? origin);
  setServerOffset(services, useChaseStore.getState().serverOffsetMillis - changeMillis);
}

/** Returns `phoneTime` on the server's clock. */
export function convertPhoneTime(phoneTime: EpochMillis): EpochMillis {
  return Math.round(phoneTime + useChaseStore.getState().serverOffsetMillis);
}

export function getServerTime({ clock }: Services): EpochMillis {
  return convertPhoneTime(clock.getTime());
}
