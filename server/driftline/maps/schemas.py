from typing import Literal, Self

from pydantic import Field, model_validator

from driftline.maps.tiling import Bounds
from driftline.schema import Schema

TileLayer = Literal["light", "dark", "ground"]


class MapBounds(Schema):
    """Degrees. In a request, west > east crosses the antimeridian."""

    west: float = Field(ge=-180, le=180)
    south: float = Field(ge=-90, le=90)
    east: float = Field(ge=-180, le=180)
    north: float = Field(ge=-90, le=90)

    @model_validator(mode="after")
    def check_extent(self) -> Self:
        if (
            self.south >= self.north
            or (self.west, self.east) == (180, -180)
            or self.west == self.east
        ):
            raise ValueError("the area must have a width, and south must be less than north")
        return self

    def split_at_antimeridian(self) -> list[Bounds]:
        if self.west < self.east:
            return [Bounds(self.west, self.south, self.east, self.north)]
        halves = [(self.west, 180), (-180, self.east)]
        return [Bounds(west, self.south, east, self.north) for west, east in halves if west < east]


class MapRegion(Schema):
    id: str
    name: str
    bounds: MapBounds
    min_zoom: int
    max_zoom: int
    version: str = Field(description="Changes when the region's tiles change.")
    attribution: str
    has_ground: bool

    def get_bounds(self) -> Bounds:
        return Bounds(**self.bounds.model_dump())


class MapRegionList(Schema):
    tile_size: int = Field(description="The width and height of every map tile, in pixels.")
    ground_zoom: int
    regions: list[MapRegion]


class MapAreaTile(Schema):
    layer: TileLayer
    z: int
    x: int
    y: int
    byte_count: int


class MapArea(Schema):
    tiles: list[MapAreaTile]
    byte_count: int
    is_byte_count_exact: bool = Field(
        description="False when the area has tiles that the server resamples or merges."
    )
    covered_fraction: float = Field(description="The part of the area that has map data, 0 to 1.")
    regions: list[MapRegion]
