import asyncio
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request
from pydantic import AwareDatetime

from driftline.errors import ApiError, NotFoundError
from driftline.winds.schemas import Forecast
from driftline.winds.source import ForecastQuery, WindSource

MAX_FLIGHT_HOURS = 120

router = APIRouter(prefix="/winds", tags=["winds"])


@router.get("/forecast")
async def get_forecast(
    request: Request,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
    start: AwareDatetime,
    end: AwareDatetime,
    radius_km: Annotated[float, Query(alias="radiusKm", gt=0, le=2000)] = 50,
) -> Forecast:
    """Return wind profiles around a flight, from 6 h before `start` to at least 36 h after it."""
    if not timedelta(0) <= end - start <= timedelta(hours=MAX_FLIGHT_HOURS):
        raise ApiError("invalid_time_span", f"end must be 0 to {MAX_FLIGHT_HOURS} h after start.")
    wind_source: WindSource = request.app.state.wind_source
    query = ForecastQuery(lat, lon, start, end, radius_km)
    # Waiting here, a burst of requests does not occupy the threads that the other routes need.
    async with request.app.state.forecast_lock:
        forecast = await asyncio.to_thread(wind_source.get_forecast, query)
    if forecast is None:
        raise NotFoundError("no_forecast", "There is no forecast for this place and time.")
    return forecast
