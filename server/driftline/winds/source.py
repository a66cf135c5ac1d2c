"""The interface through which the API reads forecasts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from driftline.winds.schemas import Forecast


@dataclass(frozen=True)
class ForecastQuery:
    """A flight from `lat`, `lon` between `start` and `end` that stays within `radius_km`."""

    lat: float
    lon: float
    start: datetime
    end: datetime
    radius_km: float


class WindSource(Protocol):
    def get_forecast(self, query: ForecastQuery) -> Forecast | None:
        """Return the winds around the flight, or None if the launch is not covered."""
