"""The development `WindSource`: real model files where they apply, and otherwise a sample."""

import math
from pathlib import Path

import numpy as np

from driftline.clock import Clock
from driftline.winds.netcdf_source import NetcdfWindSource
from driftline.winds.schemas import Forecast, ForecastProfile, SurfaceLevel
from driftline.winds.selection import SECONDS_PER_HOUR, select_grid
from driftline.winds.source import ForecastQuery, WindSource

SAMPLE_HOURS = np.arange(-24, 7 * 24 + 1, dtype=np.float64)
SAMPLE_LATS = np.linspace(-90, 90, 721)
SAMPLE_LONS = np.linspace(-180, 179.75, 1440)
# Height above the ground in m, direction in degrees and speed in m/s. Heights above the ground
# give the same turning winds at any launch elevation.
SAMPLE_PROFILE = (
    (10, 212, 1.5),
    (100, 222, 2.2),
    (300, 238, 3.0),
    (600, 255, 4.0),
    (1000, 268, 5.0),
    (1500, 276, 6.0),
    (3000, 284, 8.5),
    (6000, 290, 14.0),
)
GUST_FACTOR = 1.6


class DevelopmentWindSource:
    def __init__(self, file_source: WindSource, clock: Clock) -> None:
        self._file_source = file_source
        self._clock = clock

    def get_forecast(self, query: ForecastQuery) -> Forecast | None:
        return self._file_source.get_forecast(query) or self._create_sample(query)

    def _create_sample(self, query: ForecastQuery) -> Forecast | None:
        current_hour = self._clock().timestamp() // SECONDS_PER_HOUR
        times = (current_hour + SAMPLE_HOURS) * SECONDS_PER_HOUR
        selection = select_grid(query, times, SAMPLE_LATS, SAMPLE_LONS)
        if selection is None:
            return None
        profiles = [
            _create_profile(time / SECONDS_PER_HOUR - current_hour) for time in selection.times
        ]
        return Forecast(
            model_name="Sample",
            is_sample=True,
            issued_at=None,
            times=[round(time * 1000) for time in selection.times],
            lats=selection.lats.tolist(),
            lons=selection.lons.tolist(),
            profiles=[
                [[profile] * selection.lons.size] * selection.lats.size for profile in profiles
            ],
        )


def _create_profile(hours_from_now: float) -> ForecastProfile:
    """Return winds that veer and freshen in a 12 h cycle that starts at the current hour."""
    phase = math.sin(2 * math.pi * hours_from_now / 12)
    levels = [
        SurfaceLevel(
            height_agl_m=height_m,
            direction_deg=round(direction_deg + 8 * phase, 1),
            speed_ms=round(speed_ms * (1 + 0.2 * phase), 2),
        )
        for height_m, direction_deg, speed_ms in SAMPLE_PROFILE
    ]
    return ForecastProfile(
        gust_ms=round(levels[0]["speed_ms"] * GUST_FACTOR, 1),
        levels=[],
        surface_elevation_m=None,
        surface_levels=levels,
    )


def create_development_wind_source(forecast_directory: Path, clock: Clock) -> WindSource:
    return DevelopmentWindSource(NetcdfWindSource(forecast_directory), clock)
