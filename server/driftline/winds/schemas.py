"""The forecast response. It has the shape of the app's `WindForecast`, without `fetchedAt`."""

from typing import Annotated

from pydantic import Field
from typing_extensions import TypedDict

from driftline.schema import Schema


# Not models: a forecast has up to 30,000 levels, and dictionaries are much faster to build.
class Wind(TypedDict):
    direction_deg: Annotated[
        float, Field(description="The true direction that the wind blows from.")
    ]
    speed_ms: float


class ForecastLevel(Wind):
    altitude_m: Annotated[float, Field(description="Above mean sea level.")]


class SurfaceLevel(Wind):
    height_agl_m: float


class ForecastProfile(Schema):
    gust_ms: float | None
    levels: list[ForecastLevel] = Field(description="Pressure levels in ascending altitude.")
    surface_elevation_m: float | None
    surface_levels: list[SurfaceLevel] = Field(description="In ascending height above the ground.")


class Forecast(Schema):
    model_name: str
    is_sample: bool = Field(description="True for generated winds that describe no real weather.")
    issued_at: int | None = Field(description="Epoch milliseconds; null if the file names no run.")
    times: list[int] = Field(description="Ascending epoch milliseconds.")
    lats: list[float] = Field(description="Ascending; the spacing grows away from the request.")
    lons: list[float] = Field(description="Ascending; values pass 180 across the antimeridian.")
    profiles: list[list[list[ForecastProfile]]] = Field(
        description="Indexed by time, then latitude, then longitude."
    )
