"""Presents all tile sets as one tile pyramid."""

from collections.abc import Iterator
from itertools import product
from typing import get_args

import shapely

from driftline.errors import ApiError, NotFoundError
from driftline.maps.schemas import MapArea, MapAreaTile, TileLayer
from driftline.maps.storage.tile_images import merge_tile_images
from driftline.maps.storage.tile_set import TileSet
from driftline.maps.tiling import Bounds, Theme, Tile

# About 150 x 150 km in central Europe, in both themes up to zoom 14.
MAX_AREA_TILE_COUNT = 30_000


def create_tile_not_found_error() -> NotFoundError:
    return NotFoundError("tile_not_found", "The server has no detailed map here.")


def measure_overlap(tile_set: TileSet, bounds: Bounds) -> float:
    return float(shapely.clip_by_rect(tile_set.coverage, *bounds).area)


def read_candidates(tile_sets: list[TileSet], layer: TileLayer, tile: Tile) -> Iterator[bytes]:
    bounds = tile.get_bounds()
    for tile_set in tile_sets:
        if measure_overlap(tile_set, bounds) and (content := tile_set.read_tile(layer, tile)):
            yield content


def get_first_candidate(candidates: Iterator[bytes]) -> bytes:
    content = next(candidates, None)
    if content is None:
        raise create_tile_not_found_error()
    return content


def read_map_tile(tile_sets: list[TileSet], theme: Theme, tile: Tile) -> bytes:
    candidates = read_candidates(tile_sets, theme, tile)
    return merge_tile_images(get_first_candidate(candidates), candidates)


def read_ground_tile(tile_sets: list[TileSet], tile: Tile) -> bytes:
    """Return the gzipped tile of the region that covers the most of it."""
    bounds = tile.get_bounds()
    by_overlap = sorted(tile_sets, key=lambda tile_set: -measure_overlap(tile_set, bounds))
    return get_first_candidate(read_candidates(by_overlap, "ground", tile))


def iterate_area_tiles(tile_set: TileSet, areas: list[Bounds]) -> Iterator[MapAreaTile]:
    region = tile_set.region
    zooms = range(region.min_zoom, region.max_zoom + 1)
    overlaps = [overlap for area in areas if (overlap := area.intersect(region.get_bounds()))]
    for overlap, layer, zoom in product(overlaps, get_args(TileLayer), zooms):
        byte_counts = tile_set.list_byte_counts(layer, zoom, overlap, MAX_AREA_TILE_COUNT + 1)
        for (z, x, y), byte_count in sorted(byte_counts.items()):
            yield MapAreaTile(layer=layer, z=z, x=x, y=y, byte_count=byte_count)


def describe_area(tile_sets: list[TileSet], areas: list[Bounds]) -> MapArea:
    """List the tiles of `areas`, which are the parts of one area beside the antimeridian."""
    overlapping = [
        tile_set for tile_set in tile_sets if any(measure_overlap(tile_set, area) for area in areas)
    ]
    tiles: dict[tuple[TileLayer, int, int, int], MapAreaTile] = {}
    for tile_set in overlapping:
        for tile in iterate_area_tiles(tile_set, areas):
            tiles.setdefault((tile.layer, tile.z, tile.x, tile.y), tile)
            if len(tiles) > MAX_AREA_TILE_COUNT:
                raise ApiError("area_too_large", "This area is too large. Choose a smaller one.")
    outline = shapely.union_all([shapely.box(*area) for area in areas])
    covered = shapely.union_all([tile_set.coverage & outline for tile_set in overlapping])
    return MapArea(
        tiles=list(tiles.values()),
        byte_count=sum(tile.byte_count for tile in tiles.values()),
        is_byte_count_exact=all(tile_set.has_exact_byte_counts for tile_set in overlapping)
        and not has_shared_tiles(tile_sets, list(tiles.values())),
        covered_fraction=round(covered.area / outline.area, 6),
        regions=[tile_set.region for tile_set in overlapping],
    )


def has_shared_tiles(tile_sets: list[TileSet], tiles: list[MapAreaTile]) -> bool:
    """Tile sets that share a tile also share its ancestor, so the lowest zoom decides."""
    lowest_zoom = min((tile.z for tile in tiles), default=0)
    ancestors = {Tile(tile.z, tile.x, tile.y) for tile in tiles if tile.z == lowest_zoom}
    return any(
        sum(measure_overlap(tile_set, ancestor.get_bounds()) > 0 for tile_set in tile_sets) > 1
        for ancestor in ancestors
    )
