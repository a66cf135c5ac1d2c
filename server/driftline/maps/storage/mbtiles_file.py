"""Serves a raster MBTiles file in the tile size and themes of a built region."""

import html
import logging
import re
from pathlib import Path

import shapely

from driftline.maps.errors import MapFileError
from driftline.maps.schemas import MapBounds, MapRegion, TileLayer
from driftline.maps.storage.tile_images import convert_tile_image, decode_image
from driftline.maps.storage.tile_set import query_file
from driftline.maps.tiling import MAX_ZOOM, WORLD_BOUNDS, Bounds, Tile, get_tile_ranges

logger = logging.getLogger(__name__)

MBTILES_SUFFIX = ".mbtiles"
HTML_TAG_PATTERN = re.compile(r"<[^<>]*>")


def flip_row(zoom: int, row: int) -> int:
    """Convert between MBTiles rows, which count from the south, and XYZ rows."""
    return (1 << zoom) - 1 - row


def parse_bounds(text: str) -> Bounds | None:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        return None
    return Bounds(west, south, east, north).intersect(WORLD_BOUNDS)


class MbtilesFile:
    has_exact_byte_counts = False

    def __init__(self, path: Path, region_id: str) -> None:
        self._path = path
        records = query_file(path, "SELECT name, value FROM metadata WHERE value IS NOT NULL")
        metadata = {name: str(value) for name, value in records}
        if metadata.get("format") in {"pbf", "mvt"}:
            raise MapFileError(f"{path} has vector tiles. Only raster MBTiles can be served.")
        statement = "SELECT {}(zoom_level) FROM tiles WHERE zoom_level <= ?"
        [(min_zoom,)] = query_file(path, statement.format("MIN"), MAX_ZOOM)
        [(max_zoom,)] = query_file(path, statement.format("MAX"), MAX_ZOOM)
        if min_zoom is None:
            raise MapFileError(f"{path} has no tiles at zoom {MAX_ZOOM} or below.")
        [(first_tile,)] = query_file(path, "SELECT tile_data FROM tiles LIMIT 1")
        decode_image(first_tile)  # Raises unless the tiles are images.
        bounds = parse_bounds(metadata.get("bounds", "")) or self._measure_bounds(max_zoom)
        self.coverage = shapely.box(*bounds)
        status = path.stat()
        self.region = MapRegion(
            id=region_id,
            name=metadata.get("name") or path.stem,
            bounds=MapBounds(**bounds._asdict()),
            min_zoom=min_zoom,
            max_zoom=max_zoom,
            version=f"{status.st_mtime_ns:x}-{status.st_size:x}",
            attribution=html.unescape(HTML_TAG_PATTERN.sub("", metadata.get("attribution", ""))),
            has_ground=False,
        )

    def _measure_bounds(self, zoom: int) -> Bounds:
        [(west_column, south_row, east_column, north_row)] = query_file(
            self._path,
            "SELECT MIN(tile_column), MIN(tile_row), MAX(tile_column), MAX(tile_row)"
            " FROM tiles WHERE zoom_level = ?",
            zoom,
        )
        south_west = Tile(zoom, west_column, flip_row(zoom, south_row)).get_bounds()
        north_east = Tile(zoom, east_column, flip_row(zoom, north_row)).get_bounds()
        return Bounds(south_west.west, south_west.south, north_east.east, north_east.north)

    def read_tile(self, layer: TileLayer, tile: Tile) -> bytes | None:
        if layer == "ground":
            return None
        records = query_file(
            self._path,
            "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            *(tile.z, tile.x, flip_row(tile.z, tile.y)),
        )
        try:
            return convert_tile_image(records[0][0], layer) if records else None
        except MapFileError as error:
            logger.warning("Skipped %s of %s: %s", tile, self._path, error)
            return None

    def list_byte_counts(
        self, layer: TileLayer, zoom: int, bounds: Bounds, limit: int
    ) -> dict[Tile, int]:
        """Estimate the converted sizes from the tile whose stored size is the median."""
        columns, rows = get_tile_ranges(bounds, zoom)
        if layer == "ground" or not rows:
            return {}
        records = query_file(
            self._path,
            "SELECT length(tile_data), tile_column, tile_row FROM tiles WHERE zoom_level = ?"
            " AND tile_column >= ? AND tile_column < ? AND tile_row BETWEEN ? AND ? LIMIT ?",
            *(zoom, columns.start, columns.stop),
            *(flip_row(zoom, rows[-1]), flip_row(zoom, rows[0]), limit),
        )
        tiles = [Tile(zoom, column, flip_row(zoom, row)) for _, column, row in sorted(records)]
        sample = self.read_tile(layer, tiles[len(tiles) // 2]) if tiles else None
        return dict.fromkeys(tiles, len(sample)) if sample else {}
