"""Writes only a region's ground tiles, as files, for the app's reference tests and benchmarks."""

from concurrent.futures import ProcessPoolExecutor
from functools import cache, partial
from pathlib import Path

import typer

from driftline.maps.ground.encoder import encode_ground_tile
from driftline.maps.ground.tile_format import GROUND_TILE_ZOOM
from driftline.maps.sources.elevation import read_elevation_grid
from driftline.maps.sources.osm import read_osm_extract
from driftline.maps.tiling import Tile, iterate_tiles

WORKER_COUNT = 2

load_extract = cache(read_osm_extract)


def write_tile(osm: Path, elevation: Path, output_directory: Path, tile: Tile) -> None:
    content = encode_ground_tile(load_extract(osm), read_elevation_grid(elevation), tile)
    (output_directory / f"{tile.z}_{tile.x}_{tile.y}").write_bytes(content)


def write_ground_tiles(osm: Path, elevation: Path, output_directory: Path) -> None:
    tiles = iterate_tiles(load_extract(osm).bounds, GROUND_TILE_ZOOM)
    with ProcessPoolExecutor(WORKER_COUNT) as executor:
        list(executor.map(partial(write_tile, osm, elevation, output_directory), tiles))


if __name__ == "__main__":
    typer.run(write_ground_tiles)
