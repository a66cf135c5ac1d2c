"""The raster of land cover and power line proximity."""

import numpy as np
import shapely
from numpy.typing import NDArray

from driftline.maps.ground.tile_features import Geometries, TileFeatures
from driftline.maps.ground.tile_format import (
    NEAR_POWER_LINE_FLAG,
    POWER_LINE_RADIUS_M,
    RASTER_SIZE,
    Cover,
)
from driftline.maps.ground.tile_frame import TileFrame

# Yards, gardens and parked vehicles around a building are built-up land too.
BUILDING_SURROUND_M = 15


def rasterize_surface(features: TileFeatures, frame: TileFrame) -> NDArray[np.uint8]:
    cell_centers_m = (np.arange(RASTER_SIZE, dtype=np.float64) + 0.5) * (frame.size_m / RASTER_SIZE)
    # Later layers win: a park in a town is built-up land, and a pond in a forest is water.
    layers = [
        (Cover.OPEN, np.concatenate([features.meadows, features.farmland])),
        (Cover.BUILT_UP, features.built_up),
        (Cover.FOREST, features.forests),
        (Cover.BUILT_UP, shapely.buffer(features.buildings, BUILDING_SURROUND_M, quad_segs=2)),
        (Cover.WATER, features.water),
    ]
    surface = np.full((RASTER_SIZE, RASTER_SIZE), Cover.UNMAPPED, dtype=np.uint8)
    for cover, polygons in layers:
        surface[create_mask(polygons, cell_centers_m)] = cover
    corridors = shapely.buffer(features.power_lines, POWER_LINE_RADIUS_M)
    surface[create_mask(corridors, cell_centers_m)] |= NEAR_POWER_LINE_FLAG
    surface[~create_mask(np.array([features.coverage]), cell_centers_m)] = Cover.OUTSIDE_REGION
    return surface


def create_mask(polygons: Geometries, cell_centers_m: NDArray[np.float64]) -> NDArray[np.bool_]:
    """Return which cells have their centre inside any of `polygons`."""
    mask = np.zeros((RASTER_SIZE, RASTER_SIZE), dtype=bool)
    cell_bounds = np.searchsorted(cell_centers_m, shapely.bounds(polygons))
    for polygon, (left, top, right, bottom) in zip(polygons, cell_bounds, strict=True):
        shapely.prepare(polygon)
        mask[top:bottom, left:right] |= shapely.contains_xy(
            polygon, cell_centers_m[left:right], cell_centers_m[top:bottom, np.newaxis]
        )
    return mask
