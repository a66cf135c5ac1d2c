"""The binary layout of a ground tile, as described in docs/ground-data.md."""

import struct
from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

GROUND_TILE_ZOOM = 12
FORMAT_VERSION = 1
MAGIC = b"DLGT"
HEADER = struct.Struct("<4sHHffIIII")
CHECKSUM = struct.Struct("<I")
CHECKSUM_MULTIPLIER = 31

TILE_EXTENT = 16384
RASTER_SIZE = 512
SURFACE_BITS = 4
NEAR_POWER_LINE_FLAG = 0b1000
POWER_LINE_RADIUS_M = 100

ELEVATION_OFFSET_M = -500
ELEVATION_STEP_M = 0.25
ELEVATION_VOID = 0xFFFF

AREA_UNIT_M2 = 100
NO_VALUE = -1


class Cover(IntEnum):
    OUTSIDE_REGION = 0
    UNMAPPED = 1
    OPEN = 2
    FOREST = 3
    WATER = 4
    BUILT_UP = 5


class FieldKind(IntEnum):
    UNMAPPED = 0
    MEADOW = 1
    FARMLAND = 2


class RoadKind(IntEnum):
    ROAD = 0
    TRACK = 1


class ObstacleKind(IntEnum):
    POWER_LINE = 0
    MAST = 1
    WIND_TURBINE = 2
    TREE_ROW = 3
    RAILWAY = 4
    MOTORWAY = 5


@dataclass(frozen=True)
class PathRecord:
    """One table row and its vertices. Coordinates are in tile units."""

    values: list[int]
    vertices: NDArray[np.int16]


@dataclass(frozen=True)
class ElevationPatch:
    """A square grid whose outer nodes lie on the tile's edges. Voids are NaN."""

    elevations_m: NDArray[np.float64]
    resolution_m: float
    uncertainty_m: float


NO_ELEVATION = ElevationPatch(np.empty((0, 0)), resolution_m=0, uncertainty_m=0)


@dataclass(frozen=True)
class GroundTile:
    surface: NDArray[np.uint8]
    elevation: ElevationPatch
    fields: list[PathRecord]
    obstacles: list[PathRecord]


def serialize_tile(tile: GroundTile) -> bytes:
    row_offsets, runs = encode_runs(tile.surface)
    records = [*tile.fields, *tile.obstacles]
    vertex_offsets = np.cumsum([0, *(len(record.vertices) for record in records)])
    header = HEADER.pack(
        MAGIC,
        FORMAT_VERSION,
        len(tile.elevation.elevations_m),
        tile.elevation.resolution_m,
        tile.elevation.uncertainty_m,
        len(runs),
        len(tile.fields),
        len(tile.obstacles),
        vertex_offsets[-1],
    )
    # The 32-bit sections come first, so that every section is aligned without padding.
    sections = [
        row_offsets.astype("<u4"),
        vertex_offsets.astype("<u4"),
        runs.astype("<u2"),
        quantize_elevations(tile.elevation.elevations_m).astype("<u2"),
        np.array([value for record in records for value in record.values], dtype="<i2"),
        *(record.vertices.astype("<i2") for record in records),
    ]
    content = header + b"".join(section.tobytes() for section in sections)
    padded = content + bytes(-len(content) % CHECKSUM.size)
    return padded + CHECKSUM.pack(compute_checksum(padded))


def compute_checksum(content: bytes) -> int:
    """Return a polynomial hash of 32-bit words, which takes a quarter of a CRC-32's steps."""
    checksum = 0
    for (word,) in CHECKSUM.iter_unpack(content):
        checksum = (checksum * CHECKSUM_MULTIPLIER + word) % 2**32
    return checksum


def encode_runs(surface: NDArray[np.uint8]) -> tuple[NDArray[np.int64], NDArray[np.int64]]:
    """Return each row's first run index, and the runs as `start column << SURFACE_BITS | value`."""
    is_run_start = np.ones(surface.shape, dtype=bool)
    is_run_start[:, 1:] = surface[:, 1:] != surface[:, :-1]
    rows, columns = np.nonzero(is_run_start)
    row_offsets = np.searchsorted(rows, np.arange(RASTER_SIZE + 1))
    return row_offsets, columns << SURFACE_BITS | surface[rows, columns]


def quantize_elevations(elevations_m: NDArray[np.float64]) -> NDArray[np.float64]:
    steps = np.rint((elevations_m - ELEVATION_OFFSET_M) / ELEVATION_STEP_M)
    is_representable = (steps >= 0) & (steps < ELEVATION_VOID)
    return np.where(is_representable, steps, ELEVATION_VOID)
