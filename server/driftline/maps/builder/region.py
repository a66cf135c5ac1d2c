"""Builds a region file from an OpenStreetMap extract and an optional elevation grid."""

import gzip
from collections.abc import Iterator
from itertools import chain
from pathlib import Path
from typing import NamedTuple

import shapely
from PIL import Image

from driftline.maps.builder.parallel import run_tasks
from driftline.maps.ground.encoder import encode_ground_tile
from driftline.maps.ground.tile_format import GROUND_TILE_ZOOM
from driftline.maps.render import palette
from driftline.maps.render.labels import place_labels
from driftline.maps.render.quantize import quantize_image
from driftline.maps.render.region_edge import mask_region_edge
from driftline.maps.render.region_style import REGION_STYLE
from driftline.maps.render.relief import Relief
from driftline.maps.render.tile_renderer import TileRenderer
from driftline.maps.schemas import MapBounds, MapRegion
from driftline.maps.sources.elevation import ElevationGrid
from driftline.maps.sources.osm import OsmExtract
from driftline.maps.storage.region_file import StoredTile, write_region_file
from driftline.maps.storage.tile_images import encode_png
from driftline.maps.tiling import TILE_SIZE_PIXELS, Theme, Tile, iterate_tiles

MIN_REGION_ZOOM = 8
OSM_ATTRIBUTION = "© OpenStreetMap contributors"
FLAT_COLOR_COUNT = 64
SHADED_COLOR_COUNT = 192


class RegionTask(NamedTuple):
    tile: Tile
    is_ground: bool


def create_land_background(_tile: Tile, theme: Theme, size_pixels: int) -> Image.Image:
    return Image.new("RGBA", (size_pixels, size_pixels), getattr(palette.UNTAGGED_LAND, theme))


class RegionJob:
    """Encodes tiles. Each worker process receives one copy."""

    def __init__(self, extract: OsmExtract, elevation: ElevationGrid | None, zooms: range) -> None:
        self._extract = extract
        self._elevation = elevation
        self._labels = {
            zoom: place_labels(extract.features, REGION_STYLE.label_rules, extract.coverage, zoom)
            for zoom in zooms
        }
        self._renderers: dict[int, TileRenderer] = {}

    def __call__(self, task: RegionTask) -> list[StoredTile]:
        if task.is_ground:
            content = encode_ground_tile(self._extract, self._elevation, task.tile)
            return [StoredTile("ground", task.tile, len(content), gzip.compress(content, mtime=0))]
        return list(self._encode_map_tiles(task.tile))

    def _get_renderer(self, zoom: int) -> TileRenderer:
        if zoom not in self._renderers:
            renderer = TileRenderer(
                style=REGION_STYLE,
                features=self._extract.features,
                coverage=self._extract.coverage,
                labels=self._labels[zoom],
                relief=Relief(self._elevation, self._extract.bounds, zoom)
                if self._elevation
                else None,
                size_pixels=TILE_SIZE_PIXELS,
                create_background=create_land_background,
            )
            # Tasks arrive in zoom order, so the previous zoom's smoothed grid can be released.
            self._renderers = {zoom: renderer}
        return self._renderers[zoom]

    def _encode_map_tiles(self, tile: Tile) -> Iterator[StoredTile]:
        color_count = SHADED_COLOR_COUNT if self._elevation else FLAT_COLOR_COUNT
        for theme, image in self._get_renderer(tile.z).render_tile(tile).items():
            masked = mask_region_edge(image, tile, theme, self._extract.coverage)
            content = encode_png(quantize_image(masked, color_count))
            yield StoredTile(theme, tile, len(content), content)


def iterate_tasks(extract: OsmExtract, zooms: range) -> Iterator[RegionTask]:
    shapely.prepare(extract.coverage)
    for zoom, is_ground in [(GROUND_TILE_ZOOM, True), *((zoom, False) for zoom in zooms)]:
        for tile in iterate_tiles(extract.bounds, zoom):
            if extract.coverage.intersects(shapely.box(*tile.get_bounds())):
                yield RegionTask(tile, is_ground)


def build_region(
    extract: OsmExtract,
    elevation: ElevationGrid | None,
    output_path: Path,
    *,
    name: str,
    elevation_credit: str | None = None,
    max_zoom: int,
    worker_count: int,
) -> None:
    zooms = range(MIN_REGION_ZOOM, max_zoom + 1)
    task_count = sum(1 for _ in iterate_tasks(extract, zooms))
    region = MapRegion(
        id=output_path.name,
        name=name,
        bounds=MapBounds(**extract.bounds._asdict()),
        min_zoom=MIN_REGION_ZOOM,
        max_zoom=max_zoom,
        version="",
        attribution=" · ".join(filter(None, [OSM_ATTRIBUTION, elevation_credit])),
        has_ground=True,
    )
    results = run_tasks(
        RegionJob(extract, elevation, zooms),
        iterate_tasks(extract, zooms),
        task_count,
        worker_count,
    )
    write_region_file(output_path, region, extract.coverage, chain.from_iterable(results))
