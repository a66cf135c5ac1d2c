"""Finds the tile sets in the map directory. New and replaced files need no restart."""

import logging
import os
import sqlite3
from contextlib import suppress
from functools import lru_cache
from pathlib import Path

from shapely.errors import GEOSException

from driftline.maps.errors import MapFileError
from driftline.maps.storage.mbtiles_file import MBTILES_SUFFIX, MbtilesFile
from driftline.maps.storage.region_file import REGION_SUFFIX, RegionFile
from driftline.maps.storage.tile_set import TileSet

logger = logging.getLogger(__name__)


@lru_cache(maxsize=4096)
def open_tile_set(path: Path, region_id: str, _file_identity: tuple[int, ...]) -> TileSet | None:
    """`_file_identity` is part of the cache key, so a changed file is opened again."""
    try:
        if path.suffix.lower() == REGION_SUFFIX:
            return RegionFile(path, region_id)
        return MbtilesFile(path, region_id)
    except (GEOSException, MapFileError, sqlite3.Error, ValueError) as error:
        logger.warning("Skipped map file %s: %s", path, error)
        return None


def find_map_files(map_directory: Path) -> list[Path]:
    # Unlike `Path.rglob`, `os.walk` tolerates a build's temporary directory that vanishes.
    paths = (Path(root, name) for root, _, names in os.walk(map_directory) for name in names)
    return sorted(path for path in paths if path.suffix.lower() in {REGION_SUFFIX, MBTILES_SUFFIX})


def list_tile_sets(map_directory: Path) -> list[TileSet]:
    """In order of precedence: built regions before MBTiles, then the higher maximum zoom."""
    tile_sets = []
    for path in find_map_files(map_directory):
        # An operator can delete a file between the listing and `stat`.
        with suppress(FileNotFoundError):
            status = path.stat()
            region_id = path.relative_to(map_directory).as_posix()
            file_identity = (status.st_ino, status.st_mtime_ns, status.st_size)
            if tile_set := open_tile_set(path, region_id, file_identity):
                tile_sets.append(tile_set)
    return sorted(
        tile_sets, key=lambda tile_set: (not tile_set.region.has_ground, -tile_set.region.max_zoom)
    )
