"""A tile's elevation grid, and the slope of a field."""

import math

import numpy as np
import shapely

from driftline.maps.ground.tile_format import NO_ELEVATION, ElevationPatch
from driftline.maps.ground.tile_frame import TileFrame
from driftline.maps.sources.elevation import ElevationGrid

MAX_CELL_COUNT = 192
# A coarser grid smooths away the slope of a single field.
MAX_SLOPE_RESOLUTION_M = 120
SLOPE_BASELINE_M = 60


def sample_elevation_patch(grid: ElevationGrid | None, frame: TileFrame) -> ElevationPatch:
    if grid is None:
        return NO_ELEVATION
    # Two nodes for each source cell keep resampling from flattening ridges.
    cell_count = min(MAX_CELL_COUNT, math.ceil(2 * frame.size_m / grid.resolution_m))
    nodes_m = np.linspace(0, frame.size_m, cell_count + 1)
    elevations_m = grid.sample_elevations(*frame.unproject(nodes_m, nodes_m[:, np.newaxis]))
    if np.isnan(elevations_m).all():
        return NO_ELEVATION
    resolution_m = max(grid.resolution_m, frame.size_m / cell_count)
    return ElevationPatch(elevations_m, resolution_m, estimate_uncertainty_m(resolution_m))


def estimate_uncertainty_m(resolution_m: float) -> float:
    """Allow 10 m for the survey, and 2% of the grid spacing for the relief between nodes."""
    return 10 + 0.02 * resolution_m


def measure_slope_percent(
    outline: shapely.Polygon, center: shapely.Point, grid: ElevationGrid | None, frame: TileFrame
) -> float | None:
    """Return the mean slope halfway between the centre and the edge, or None when it is unknown."""
    if grid is None or grid.resolution_m > MAX_SLOPE_RESOLUTION_M:
        return None
    x_m, y_m = ((shapely.get_coordinates(outline) + shapely.get_coordinates(center)) / 2).T
    step_m = SLOPE_BASELINE_M / 2
    east, west, south, north = (
        grid.sample_elevations(*frame.unproject(x_m + x_step_m, y_m + y_step_m))
        for x_step_m, y_step_m in ((step_m, 0), (-step_m, 0), (0, step_m), (0, -step_m))
    )
    slope_percent = float(np.hypot(east - west, south - north).mean()) / SLOPE_BASELINE_M * 100
    return None if math.isnan(slope_percent) else slope_percent
