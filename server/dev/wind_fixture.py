"""The development `WindSource`."""

from pathlib import Path

from driftline.clock import Clock
from driftline.winds.netcdf_source import NetcdfWindSource
from driftline.winds.source import WindSource


def create_development_wind_source(forecast_directory: Path, clock: Clock) -> WindSource:
    return NetcdfWindSource(forecast_directory)
