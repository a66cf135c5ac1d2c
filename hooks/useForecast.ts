import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindForecast } from "@/domain/wind/forecast";
import { type ForecastRequest, findForecast } from "@/domain/wind/forecastCoverage";
import type { WindProblem } from "@/domain/wind/windStatus";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import {
  ensureForecast,
  type ForecastOutcome,
  refreshForecast,
  useForecastStore,
} from "@/store/useForecastStore";
import { useServices } from "./useServices";

/** A check costs a request only when the stored forecast is not current. */
const CHECK_INTERVAL_MILLIS = 2 * MILLIS_PER_MINUTE;

interface ForecastResult {
  forecast: WindForecast | null;
  /** Why there is no forecast, if there is none. */
  problem: WindProblem;
  isFetching: boolean;
  /** Fetches a forecast even if the stored one is current. */
  refresh: () => Promise<ForecastOutcome>;
}

/** Rounds a request, so that a small move or the passing of a minute starts no new query. */
function getRequestKey({ endAt, position, startAt }: ForecastRequest): unknown[] {
  const hours = [startAt, endAt].map((time) => Math.floor(time / MILLIS_PER_HOUR));
  return [position.lat.toFixed(1), position.lon.toFixed(1), ...hours];
}

/** Returns the stored forecast for `request` at once, and keeps it current while there is a connection. */
export function useForecast(request: ForecastRequest | null): ForecastResult {
  const services = useServices();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const entryId = useForecastStore((state) => request && findForecast(state.entries, request)?.id);
  const forecast = useForecastStore((state) => (entryId ? state.forecasts[entryId] : null)) ?? null;
  const query = useQuery({
    gcTime: 0,
    queryFn: request ? () => ensureForecast(services, request) : skipToken,
    queryKey: ["forecast", request && getRequestKey(request), entryId, isConnected],
    refetchInterval: CHECK_INTERVAL_MILLIS,
  });
  const mutation = useMutation({
    mutationFn: (target: ForecastRequest) => refreshForecast(services, target),
  });
  const outcome = mutation.submittedAt > query.dataUpdatedAt ? mutation.data : query.data;
  return {
    forecast,
    isFetching: query.isFetching || mutation.isPending,
    problem:
      query.data === undefined || outcome === undefined || outcome === "current"
        ? "loading"
        : outcome,
    refresh: () => (request ? mutation.mutateAsync(request) : Promise.resolve("current")),
  };
}
