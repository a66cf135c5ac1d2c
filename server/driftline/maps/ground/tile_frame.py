"""The plane in which one ground tile is computed: metres east and south of its top-left corner."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np
import shapely
from numpy.typing import NDArray

from driftline.maps import tiling
from driftline.maps.ground.tile_format import TILE_EXTENT
from driftline.maps.tiling import FloatArray, Tile

# How far beyond the tile features are read, as a fraction of its width.
MARGIN_FRACTION = 1 / 8


@dataclass(frozen=True)
class TileFrame:
    tile: Tile

    @cached_property
    def size_m(self) -> float:
        bounds = self.tile.get_bounds()
        center_latitude = math.radians((bounds.south + bounds.north) / 2)
        return (bounds.east - bounds.west) * tiling.METRES_PER_DEGREE * math.cos(center_latitude)

    @property
    def margin_m(self) -> float:
        return self.size_m * MARGIN_FRACTION

    def get_box(self, margin_m: float = 0) -> shapely.Polygon:
        return shapely.box(-margin_m, -margin_m, self.size_m + margin_m, self.size_m + margin_m)

    def project(self, degrees: FloatArray) -> FloatArray:
        """Convert rows of longitude and latitude to metres."""
        tiles_per_axis = 2**self.tile.z
        x = tiling.project_longitude(degrees[:, 0]) * tiles_per_axis - self.tile.x
        y = tiling.project_latitude(degrees[:, 1]) * tiles_per_axis - self.tile.y
        return np.column_stack([x, y]) * self.size_m

    def unproject(self, x_m: FloatArray, y_m: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return longitudes and latitudes."""
        tiles_per_axis = 2**self.tile.z
        return (
            tiling.unproject_x((x_m / self.size_m + self.tile.x) / tiles_per_axis),
            tiling.unproject_y((y_m / self.size_m + self.tile.y) / tiles_per_axis),
        )

    def quantize(self, geometry: shapely.Geometry) -> NDArray[np.int16]:
        """Return the vertices of `geometry` in tile units."""
        units = shapely.get_coordinates(geometry) * (TILE_EXTENT / self.size_m)
        return np.asarray(np.rint(units), dtype=np.int16)
