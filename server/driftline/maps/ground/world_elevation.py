"""The coarse world elevation that ships with the app, built from pvlib's Altitude.h5."""

import zipfile
from itertools import product
from pathlib import Path

import netCDF4
import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

GRID_SHAPE = (2160, 4320)
BLOCK_SIZE = 120
SOURCE_NODATA = 255
# Elevation is `value * 28 - 450` m, so 16 is the value nearest to sea level.
SEA_LEVEL_VALUE = 16
COAST_WIDTH_CELLS = 3


def read_altitude_grid(path: Path) -> NDArray[np.uint8]:
    with netCDF4.Dataset(path) as dataset:
        variable = dataset.variables.get("Altitude")
        if variable is None or variable.shape != GRID_SHAPE:
            raise ValueError(f"{path} has no variable 'Altitude' of shape {GRID_SHAPE}")
        variable.set_auto_mask(False)
        return np.asarray(variable[:], dtype=np.uint8)


def fill_sea(grid: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Set the sea, which has no data, and the coastal cells that hold its depth to sea level."""
    # The source leaves the columns at the antimeridian empty, on land too.
    values = np.pad(grid[:, 1:-1], ((0, 0), (1, 1)), "edge")
    is_sea = values == SOURCE_NODATA
    is_coast = ndimage.binary_dilation(is_sea, iterations=COAST_WIDTH_CELLS)
    values[is_sea | (is_coast & (values < SEA_LEVEL_VALUE))] = SEA_LEVEL_VALUE
    return values


def write_world_elevation(grid: NDArray[np.uint8], output_path: Path) -> None:
    """Write one ZIP entry for each 10° block that has land."""
    values = fill_sea(grid)
    # A block repeats its neighbours' first row and column, so interpolation needs one block.
    padded = np.pad(np.pad(values, ((0, 1), (0, 0)), "edge"), ((0, 0), (0, 1)), "wrap")
    row_count, column_count = (size // BLOCK_SIZE for size in GRID_SHAPE)
    with zipfile.ZipFile(output_path, "w") as archive:
        for row, column in product(range(row_count), range(column_count)):
            top, left = row * BLOCK_SIZE, column * BLOCK_SIZE
            block = padded[top : top + BLOCK_SIZE + 1, left : left + BLOCK_SIZE + 1]
            if (block != SEA_LEVEL_VALUE).any():
                entry = zipfile.ZipInfo(f"v1/{row}_{column}")
                archive.writestr(entry, block.tobytes(), zipfile.ZIP_DEFLATED, compresslevel=9)
