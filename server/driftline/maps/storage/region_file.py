"""The region format: one SQLite file with a region's description, map tiles and ground tiles."""

import hashlib
import sqlite3
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import NamedTuple

import shapely

from driftline.maps.errors import MapFileError
from driftline.maps.schemas import MapRegion, TileLayer
from driftline.maps.storage.atomic_file import replace_atomically
from driftline.maps.storage.tile_set import query_file
from driftline.maps.tiling import Bounds, Tile, get_tile_ranges

REGION_SUFFIX = ".region"
FORMAT_VERSION = 1
SCHEMA = f"""
    PRAGMA page_size = 1024;
    PRAGMA user_version = {FORMAT_VERSION};
    CREATE TABLE region (description TEXT NOT NULL, coverage BLOB NOT NULL);
    CREATE TABLE tiles (
        layer TEXT, z INTEGER, x INTEGER, y INTEGER, byte_count INTEGER, content BLOB,
        PRIMARY KEY (layer, z, x, y)
    );
"""


class StoredTile(NamedTuple):
    layer: TileLayer
    tile: Tile
    # The size on the phone. Ground tiles are stored gzipped, so their content is shorter.
    byte_count: int
    content: bytes


def write_region_file(
    path: Path, region: MapRegion, coverage: shapely.Geometry, tiles: Iterable[StoredTile]
) -> None:
    """Store `region` with a hash of `tiles` as its version. A failure leaves `path` unchanged."""
    digest = hashlib.sha256()
    with (
        replace_atomically(path) as temporary_path,
        closing(sqlite3.connect(temporary_path)) as connection,
    ):
        connection.executescript(SCHEMA)
        for layer, tile, byte_count, content in tiles:
            digest.update(content)
            connection.execute(
                "INSERT INTO tiles VALUES (?, ?, ?, ?, ?, ?)", (layer, *tile, byte_count, content)
            )
        versioned_region = region.model_copy(update={"version": digest.hexdigest()[:16]})
        connection.execute(
            "INSERT INTO region VALUES (?, ?)", (versioned_region.model_dump_json(), coverage.wkb)
        )
        connection.commit()


class RegionFile:
    has_exact_byte_counts = True

    def __init__(self, path: Path, region_id: str) -> None:
        self._path = path
        [(format_version,)] = query_file(path, "PRAGMA user_version")
        if format_version != FORMAT_VERSION:
            raise MapFileError(
                f"{path} has format version {format_version}; expected {FORMAT_VERSION}."
            )
        [(description, coverage)] = query_file(path, "SELECT description, coverage FROM region")
        self.region = MapRegion.model_validate_json(description)
        self.region.id = region_id
        self.coverage = shapely.from_wkb(coverage)

    def read_tile(self, layer: TileLayer, tile: Tile) -> bytes | None:
        statement = "SELECT content FROM tiles WHERE layer = ? AND z = ? AND x = ? AND y = ?"
        rows = query_file(self._path, statement, layer, *tile)
        return rows[0][0] if rows else None

    def list_byte_counts(
        self, layer: TileLayer, zoom: int, bounds: Bounds, limit: int
    ) -> dict[Tile, int]:
        columns, rows = get_tile_ranges(bounds, zoom)
        records = query_file(
            self._path,
            "SELECT x, y, byte_count FROM tiles WHERE layer = ? AND z = ?"
            " AND x >= ? AND x < ? AND y >= ? AND y < ? LIMIT ?",
            *(layer, zoom, columns.start, columns.stop, rows.start, rows.stop, limit),
        )
        return {Tile(zoom, x, y): byte_count for x, y, byte_count in records}
