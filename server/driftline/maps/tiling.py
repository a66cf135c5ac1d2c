"""Geographic bounds and the Web Mercator tile grid (XYZ, with y = 0 in the north)."""

import math
from collections.abc import Iterator
from typing import Literal, NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float64]
Theme = Literal["light", "dark"]

THEMES: tuple[Theme, ...] = ("light", "dark")
EQUATOR_LENGTH_M = 40_075_016.7
METRES_PER_DEGREE = EQUATOR_LENGTH_M / 360
MAX_LATITUDE = 85.0511287798
# The highest zoom that the server builds or serves.
MAX_ZOOM = 16
# A map view shows a tile 256 points wide, so 768 pixels are sharp on a 3x screen.
TILE_SIZE_POINTS = 256
TILE_SIZE_PIXELS = 768


class Bounds(NamedTuple):
    """Degrees, with west <= east."""

    west: float
    south: float
    east: float
    north: float

    def intersect(self, other: "Bounds") -> "Bounds | None":
        west, east = max(self.west, other.west), min(self.east, other.east)
        south, north = max(self.south, other.south), min(self.north, other.north)
        return Bounds(west, south, east, north) if west < east and south < north else None


WORLD_BOUNDS = Bounds(-180, -MAX_LATITUDE, 180, MAX_LATITUDE)


def project_longitude(longitude: ArrayLike) -> FloatArray:
    """Return x in world units: 0 at 180° W and 1 at 180° E."""
    return (np.asarray(longitude, dtype=np.float64) + 180) / 360


def project_latitude(latitude: ArrayLike) -> FloatArray:
    """Return y in world units: 0 at MAX_LATITUDE and 1 at -MAX_LATITUDE."""
    radians = np.radians(np.clip(np.asarray(latitude), -MAX_LATITUDE, MAX_LATITUDE))
    return np.asarray(0.5 - np.arcsinh(np.tan(radians)) / (2 * math.pi))


def unproject_x(x: ArrayLike) -> FloatArray:
    return np.asarray(x, dtype=np.float64) * 360 - 180


def unproject_y(y: ArrayLike) -> FloatArray:
    return np.degrees(np.arctan(np.sinh((0.5 - np.asarray(y, dtype=np.float64)) * 2 * math.pi)))


class Tile(NamedTuple):
    z: int
    x: int
    y: int

    def get_bounds(self, margin: float = 0) -> Bounds:
        """`margin` widens each side, as a fraction of the tile's width."""
        tiles_per_axis = 2**self.z
        west, east = unproject_x(np.array([self.x - margin, self.x + 1 + margin]) / tiles_per_axis)
        north, south = unproject_y(
            np.array([self.y - margin, self.y + 1 + margin]) / tiles_per_axis
        )
        return Bounds(float(west), float(south), float(east), float(north))


def get_tile_ranges(bounds: Bounds, zoom: int) -> tuple[range, range]:
    """Return the x and y indexes of the tiles that overlap `bounds`."""
    tiles_per_axis = 2**zoom

    def get_index_range(edges: FloatArray) -> range:
        # Rounding keeps an edge that lies on a tile border out of the next tile.
        start, stop = np.round(edges * tiles_per_axis, 6)
        return range(max(math.floor(start), 0), min(math.ceil(stop), tiles_per_axis))

    return (
        get_index_range(project_longitude([bounds.west, bounds.east])),
        get_index_range(project_latitude([bounds.north, bounds.south])),
    )


def count_tiles(bounds: Bounds, zoom: int) -> int:
    columns, rows = get_tile_ranges(bounds, zoom)
    return len(columns) * len(rows)


def iterate_tiles(bounds: Bounds, zoom: int) -> Iterator[Tile]:
    columns, rows = get_tile_ranges(bounds, zoom)
    return (Tile(zoom, x, y) for x in columns for y in rows)
