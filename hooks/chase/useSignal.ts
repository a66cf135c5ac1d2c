import { getSignalState, type SignalState } from "@/domain/chase/signal";
import { type EpochMillis, getAgeMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/i18n/formatter";
import { useChaseStore } from "@/store/chase/useChaseStore";

/** Returns the time on the server's clock, which the timestamps of shared data use. */
export function useServerNow(intervalMillis = MILLIS_PER_SECOND): EpochMillis {
  return useNow(intervalMillis) + useChaseStore((state) => state.serverOffsetMillis);
}

/** Returns the age of shared data from `time`, updated every second. */
export function useSignal(time: EpochMillis): { age: string; state: SignalState } {
  const ageMillis = getAgeMillis(time, useServerNow());
  return { age: formatAge(ageMillis), state: getSignalState(ageMillis) };
}
