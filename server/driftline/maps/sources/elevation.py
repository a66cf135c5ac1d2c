"""Reads an elevation grid from a GeoTIFF or an SRTM .hgt file."""

import math
import re
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
import tifffile
from numpy.typing import ArrayLike, NDArray
from scipy import ndimage

from driftline.maps.errors import MapFileError
from driftline.maps.tiling import METRES_PER_DEGREE, Bounds, FloatArray

HGT_NAME_PATTERN = re.compile(r"([NS])(\d{2})([EW])(\d{3})", re.IGNORECASE)
# Values outside this range are void markers, whether or not the file declares them.
LOWEST_ELEVATION_M = -500
HIGHEST_ELEVATION_M = 9000
CROP_MARGIN_CELLS = 32
COVERAGE_SAMPLES_PER_SIDE = 100
GEOGRAPHIC_MODEL_TYPE = 2
PIXEL_IS_POINT = 2
FOOT_UNIT_CODES = {9002, 9003}


@dataclass(frozen=True)
class ElevationGrid:
    # Metres above mean sea level, north row first. Voids are NaN.
    elevations_m: NDArray[np.float32]
    # The centre of the north-west cell, and the cell size, in degrees.
    west: float
    north: float
    longitude_step: float
    latitude_step: float

    @property
    def resolution_m(self) -> float:
        """The north-south size of a cell."""
        return self.latitude_step * METRES_PER_DEGREE

    def get_bounds(self) -> Bounds:
        row_count, column_count = self.elevations_m.shape
        west = self.west - self.longitude_step / 2
        north = self.north + self.latitude_step / 2
        east = west + column_count * self.longitude_step
        return Bounds(west, north - row_count * self.latitude_step, east, north)

    def get_cell_coordinates(self, longitudes: ArrayLike, latitudes: ArrayLike) -> FloatArray:
        """Return fractional rows and columns, stacked on the first axis."""
        rows = (self.north - np.asarray(latitudes)) / self.latitude_step
        columns = (np.asarray(longitudes) - self.west) / self.longitude_step
        return np.stack(np.broadcast_arrays(np.atleast_1d(rows), np.atleast_1d(columns)))

    def sample_elevations(self, longitudes: ArrayLike, latitudes: ArrayLike) -> FloatArray:
        """Interpolate bilinearly; the arguments broadcast. NaN beside a void or off the grid."""
        rows, columns = coordinates = self.get_cell_coordinates(longitudes, latitudes)
        samples = ndimage.map_coordinates(self.elevations_m, coordinates, order=1, mode="nearest")
        row_count, column_count = self.elevations_m.shape
        is_inside = (np.abs(rows - (row_count - 1) / 2) <= row_count / 2) & (
            np.abs(columns - (column_count - 1) / 2) <= column_count / 2
        )
        return np.where(is_inside, samples, np.nan).astype(np.float64)


def crop_grid(grid: ElevationGrid, bounds: Bounds) -> ElevationGrid:
    """Keep the cells inside `bounds`, and CROP_MARGIN_CELLS around them for interpolation."""
    corners = grid.get_cell_coordinates([bounds.west, bounds.east], [bounds.north, bounds.south])
    margins = np.array([-CROP_MARGIN_CELLS, CROP_MARGIN_CELLS + 1])
    (top, bottom), (left, right) = np.maximum(corners.astype(int) + margins, 0).tolist()
    return replace(
        grid,
        elevations_m=grid.elevations_m[top:bottom, left:right].copy(),
        west=grid.west + left * grid.longitude_step,
        north=grid.north - top * grid.latitude_step,
    )


def read_elevation_grid(path: Path, bounds: Bounds | None = None) -> ElevationGrid:
    """Read the whole grid, or the part around `bounds`."""
    grid = read_hgt(path) if path.suffix.lower() == ".hgt" else read_geotiff(path)
    if bounds:
        if not grid.get_bounds().intersect(bounds):
            raise MapFileError(f"{path} covers {grid.get_bounds()}, which is outside {bounds}.")
        grid = crop_grid(grid, bounds)
    elevations_m = grid.elevations_m
    elevations_m[(elevations_m < LOWEST_ELEVATION_M) | (elevations_m > HIGHEST_ELEVATION_M)] = (
        np.nan
    )
    if np.isnan(elevations_m).all():
        raise MapFileError(f"{path} contains only voids.")
    return grid


def merge_grids(grids: list[ElevationGrid]) -> ElevationGrid:
    """Join neighbouring grids of one cell size. Cells that none of them covers are voids."""
    steps = [(grid.latitude_step, grid.longitude_step) for grid in grids]
    if not np.allclose(steps, steps[0]):
        raise MapFileError(
            f"The elevation files have different cell sizes, {steps} degrees. "
            "Join them with `gdalwarp`."
        )
    north, west = max(grid.north for grid in grids), min(grid.west for grid in grids)
    distances = np.array([(north - grid.north, grid.west - west) for grid in grids])
    starts = np.rint(distances / steps[0]).astype(int)
    stops = starts + [grid.elevations_m.shape for grid in grids]
    elevations_m = np.full(stops.max(axis=0), np.nan, np.float32)
    for grid, (top, left), (bottom, right) in zip(grids, starts, stops, strict=True):
        window = elevations_m[top:bottom, left:right]
        np.fmax(window, grid.elevations_m, out=window)
    return replace(grids[0], elevations_m=elevations_m, west=west, north=north)


def measure_covered_fraction(grid: ElevationGrid, bounds: Bounds) -> float:
    longitudes = np.linspace(bounds.west, bounds.east, COVERAGE_SAMPLES_PER_SIDE)
    latitudes = np.linspace(bounds.south, bounds.north, COVERAGE_SAMPLES_PER_SIDE)
    return float(np.isfinite(grid.sample_elevations(longitudes, latitudes[:, np.newaxis])).mean())


def read_hgt(path: Path) -> ElevationGrid:
    match = HGT_NAME_PATTERN.search(path.name)
    if not match:
        raise MapFileError(f"{path} must be named after its south-west corner, as in N49E011.hgt.")
    south = int(match[2]) * (1 if match[1].upper() == "N" else -1)
    west = int(match[4]) * (1 if match[3].upper() == "E" else -1)
    byte_count = path.stat().st_size
    side = math.isqrt(byte_count // 2)
    if side < 2 or side * side * 2 != byte_count:
        raise MapFileError(f"{path} has {byte_count} bytes, which is not a square 16-bit grid.")
    elevations_m = np.fromfile(path, dtype=">i2").reshape(side, side).astype(np.float32)
    return ElevationGrid(elevations_m, west, south + 1, 1 / (side - 1), 1 / (side - 1))


def read_geotiff(path: Path) -> ElevationGrid:
    try:
        with tifffile.TiffFile(path) as tiff:
            keys = tiff.geotiff_metadata or {}
            nodata = tiff.pages.first.tags.valueof("GDAL_NODATA")
            elevations_m = tiff.pages.first.asarray().astype(np.float32)
    except (ValueError, RuntimeError) as error:
        raise MapFileError(f"{path} is not a readable GeoTIFF or .hgt file: {error}") from error
    if keys.get("GTModelTypeGeoKey") != GEOGRAPHIC_MODEL_TYPE or "ModelPixelScale" not in keys:
        raise MapFileError(
            f"{path} is not a north-up grid of longitude and latitude. "
            "Convert it with `gdalwarp -t_srs EPSG:4326`."
        )
    if elevations_m.ndim != 2:
        raise MapFileError(f"{path} has several bands. An elevation grid has one.")
    if keys.get("VerticalUnitsGeoKey") in FOOT_UNIT_CODES:
        raise MapFileError(f"{path} has elevations in feet. Convert them to metres.")
    if nodata is not None:
        elevations_m[elevations_m == float(nodata)] = np.nan
    longitude_step, latitude_step, _ = keys["ModelPixelScale"]
    column, row, _, longitude, latitude, _ = keys["ModelTiepoint"]
    centre_offset = 0 if keys.get("GTRasterTypeGeoKey") == PIXEL_IS_POINT else 0.5
    west = longitude + (centre_offset - column) * longitude_step
    north = latitude - (centre_offset - row) * latitude_step
    return ElevationGrid(elevations_m, west, north, longitude_step, latitude_step)
