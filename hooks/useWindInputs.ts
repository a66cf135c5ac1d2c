import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { createWindInputs, getWindStatus, selectWinds } from "@/domain/wind/selectWinds";
import type { WindRequest } from "@/domain/wind/windRequest";
import { windsText } from "@/i18n/winds";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { showToast } from "@/store/useFeedbackStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import type { LoadedWinds } from "@/store/windInputs";
import { useForecast } from "./useForecast";
import { useNow } from "./useNow";

export interface WindInputsResult extends LoadedWinds {
  isFetching: boolean;
  /** Fetches a new forecast, and tells the user if that fails. */
  refresh: () => Promise<void>;
}

/** Returns the winds for `request`. `inputs` keeps its identity until the winds change. */
export function useWindInputs(request: WindRequest | null): WindInputsResult {
  const now = useNow(MILLIS_PER_MINUTE);
  const isOffline = useConnectivityStore((state) => !state.isConnected);
  const source = request?.source ?? "forecast";
  const { forecast, isFetching, problem, refresh } = useForecast(
    source === "manual" ? null : request
  );
  const observations = useWindObservationStore(
    useShallow((state) =>
      request ? selectWinds(request, forecast, state.observations).observations : []
    )
  );
  const inputs = useMemo(
    () => createWindInputs({ forecast, observations }),
    [forecast, observations]
  );
  const forecastProblem = request ? problem : null;
  const status = useMemo(
    () => getWindStatus({ forecast, observations }, { forecastProblem, isOffline, now, source }),
    [forecast, observations, forecastProblem, isOffline, now, source]
  );
  return {
    inputs,
    isFetching,
    status,
    refresh: async () => {
      const outcome = await refresh();
      showToast(outcome === "current" ? windsText.updated : windsText.problem[outcome].title);
    },
  };
}
