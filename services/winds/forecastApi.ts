import { normalizeLongitude } from "@/domain/geo/angles";
import type { WindForecast } from "@/domain/wind/forecast";
import { type ForecastRequest, getForecastRadiusKm } from "@/domain/wind/forecastCoverage";
import { createApiClient, unwrapResponse } from "@/services/api/client";
import type { Services } from "@/services/services";

/** Throws `ApiRefusalError` with the code `no_forecast` where the server has none. */
export async function fetchForecast(
  { clock, network }: Services,
  request: ForecastRequest
): Promise<WindForecast> {
  const query = {
    end: new Date(request.endAt).toISOString(),
    lat: request.position.lat,
    lon: normalizeLongitude(request.position.lon),
    radiusKm: getForecastRadiusKm(request),
    start: new Date(request.startAt).toISOString(),
  };
  const body = await unwrapResponse(
    createApiClient(network).GET("/winds/forecast", { params: { query } })
  );
  return { ...body, fetchedAt: clock.getTime() };
}
