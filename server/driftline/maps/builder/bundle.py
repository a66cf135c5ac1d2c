"""Builds the map that ships with the app: the world overview and the Albuquerque area."""

import hashlib
import json
import zipfile
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import shapely
from PIL import Image

from driftline.maps.builder.parallel import run_tasks
from driftline.maps.render.labels import place_labels
from driftline.maps.render.overview_background import OverviewBackground
from driftline.maps.render.overview_style import AREA_STYLE, WORLD_STYLE
from driftline.maps.render.quantize import quantize_image
from driftline.maps.render.style import Style
from driftline.maps.render.tile_renderer import TileRenderer
from driftline.maps.sources import overview
from driftline.maps.sources.features import FeatureIndex, Kind
from driftline.maps.storage.atomic_file import replace_atomically
from driftline.maps.storage.tile_images import encode_jpeg, encode_png
from driftline.maps.tiling import (
    TILE_SIZE_PIXELS,
    WORLD_BOUNDS,
    Bounds,
    Tile,
    count_tiles,
    get_tile_ranges,
    iterate_tiles,
)

FORMAT_VERSION = 1
ATTRIBUTION = "Natural Earth · GeoNames · OurAirports"
JPEG_QUALITY = 55
COLOR_COUNT = 32
MAX_SEA_COLOR_COUNT = 200

ArchiveEntry = tuple[str, bytes]


@dataclass(frozen=True)
class BundleLayer:
    id: str
    bounds: Bounds
    zooms: range
    size_pixels: int

    def get_tiled_bounds(self, zoom: int) -> Bounds:
        """Return `bounds` widened to whole tiles."""
        columns, rows = get_tile_ranges(self.bounds, zoom)
        north_west = Tile(zoom, columns[0], rows[0]).get_bounds()
        south_east = Tile(zoom, columns[-1], rows[-1]).get_bounds()
        return Bounds(north_west.west, south_east.south, south_east.east, north_west.north)


WORLD_LAYER = BundleLayer("world", WORLD_BOUNDS, range(6), 512)
ALBUQUERQUE_LAYER = BundleLayer(
    "albuquerque", Bounds(-107.2, 34.5, -105.9, 35.8), range(6, 12), TILE_SIZE_PIXELS
)


def encode_overview_tile(image: Image.Image) -> bytes:
    """Shaded land is smaller as a JPEG, and sea, which has few colours, as a PNG."""
    if image.getcolors(MAX_SEA_COLOR_COUNT) is None:
        return encode_jpeg(image, JPEG_QUALITY)
    return encode_png(quantize_image(image, COLOR_COUNT))


class BundleJob:
    """Encodes the tiles of both layers. Each worker process receives one copy."""

    def __init__(self, source_directory: Path) -> None:
        background = OverviewBackground(
            overview.find_source_file(source_directory, "shadedrelief.jpg")
        )
        world_features = list(overview.read_world_features(source_directory))
        area_bounds = ALBUQUERQUE_LAYER.get_tiled_bounds(ALBUQUERQUE_LAYER.zooms.start)
        area_features = chain(
            (feature for feature in world_features if feature.kind is not Kind.PRIMARY_ROAD),
            overview.read_north_american_routes(source_directory, area_bounds),
            overview.read_airport_features(source_directory, area_bounds),
        )
        layers: list[tuple[BundleLayer, Style, FeatureIndex]] = [
            (WORLD_LAYER, WORLD_STYLE, FeatureIndex(world_features)),
            (ALBUQUERQUE_LAYER, AREA_STYLE, FeatureIndex(area_features)),
        ]
        self._renderers: dict[int, tuple[BundleLayer, TileRenderer]] = {}
        for layer, style, features in layers:
            for zoom in layer.zooms:
                coverage = shapely.box(*layer.get_tiled_bounds(zoom))
                renderer = TileRenderer(
                    style=style,
                    features=features,
                    coverage=coverage,
                    labels=place_labels(features, style.label_rules, coverage, zoom),
                    relief=None,
                    size_pixels=layer.size_pixels,
                    create_background=background,
                )
                self._renderers[zoom] = (layer, renderer)

    def __call__(self, tile: Tile) -> list[ArchiveEntry]:
        layer, renderer = self._renderers[tile.z]
        return [
            (f"{layer.id}/{theme}/{tile.z}/{tile.x}/{tile.y}", encode_overview_tile(image))
            for theme, image in renderer.render_tile(tile).items()
        ]


def write_bundle(
    output_directory: Path, layers: list[BundleLayer], entries: Iterable[ArchiveEntry]
) -> None:
    """Write tiles.zip and manifest.json. The same `entries` give the same bytes."""
    archive_path = output_directory / "tiles.zip"
    with (
        replace_atomically(archive_path) as temporary_path,
        zipfile.ZipFile(temporary_path, "w", zipfile.ZIP_STORED) as archive,
    ):
        for name, content in entries:
            archive.writestr(zipfile.ZipInfo(name), content)
    manifest = {
        "formatVersion": FORMAT_VERSION,
        "version": hashlib.sha256(archive_path.read_bytes()).hexdigest()[:16],
        "attribution": ATTRIBUTION,
        "layers": [
            {
                "id": layer.id,
                "tileSize": layer.size_pixels,
                "minZoom": layer.zooms[0],
                "maxZoom": layer.zooms[-1],
                "bounds": layer.bounds._asdict(),
            }
            for layer in layers
        ],
    }
    manifest_text = json.dumps(manifest, indent=2, ensure_ascii=False) + "\n"
    (output_directory / "manifest.json").write_text(manifest_text, encoding="utf-8")


def build_bundle(source_directory: Path, output_directory: Path, worker_count: int) -> None:
    layers = [WORLD_LAYER, ALBUQUERQUE_LAYER]
    extents = [(layer.bounds, zoom) for layer in layers for zoom in layer.zooms]
    tiles = chain.from_iterable(iterate_tiles(*extent) for extent in extents)
    tile_count = sum(count_tiles(*extent) for extent in extents)
    results = run_tasks(BundleJob(source_directory), tiles, tile_count, worker_count)
    write_bundle(output_directory, layers, chain.from_iterable(results))
