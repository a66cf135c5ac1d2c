"""What the server needs from a file of tiles."""

import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any, Protocol

import shapely

from driftline.maps.schemas import MapRegion, TileLayer
from driftline.maps.tiling import Bounds, Tile


class TileSet(Protocol):
    region: MapRegion
    # The part of the region's bounds that has data.
    coverage: shapely.Geometry
    has_exact_byte_counts: bool

    def read_tile(self, layer: TileLayer, tile: Tile) -> bytes | None:
        """Return a PNG or JPEG of TILE_SIZE_PIXELS, or gzipped ground data."""

    def list_byte_counts(
        self, layer: TileLayer, zoom: int, bounds: Bounds, limit: int
    ) -> dict[Tile, int]:
        """Return the size on the phone of up to `limit` tiles that overlap `bounds`."""


def query_file(path: Path, statement: str, *parameters: object) -> list[Any]:
    """Open the SQLite file for one statement, so that the file can be replaced at any time."""
    with closing(sqlite3.connect(f"{path.absolute().as_uri()}?mode=ro", uri=True)) as connection:
        return connection.execute(statement, parameters).fetchall()
