import { useEffect, useState } from "react";
import type { EpochMillis } from "@/domain/time/epoch";
import { useServices } from "./useServices";

/** Returns the current time, updated every `intervalMillis` and whenever the app changes state. */
export function useNow(intervalMillis: number): EpochMillis {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(clock.getTime);
  useEffect(() => {
    const updateNow = (): void => setNow(clock.getTime());
    const timer = setInterval(updateNow, intervalMillis);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMillis]);
  return now;
}
