"""Builds the overview that the app draws as shapes, at zooms where the world tiles would blur."""

import io
import json
import math
import zipfile
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, product
from pathlib import Path

import numpy as np
import shapely
from PIL import Image

from driftline.maps.builder.bundle import WORLD_LAYER, ArchiveEntry
from driftline.maps.ground.tile_features import get_parts
from driftline.maps.render import palette
from driftline.maps.sources import overview
from driftline.maps.sources.features import FeatureIndex, Kind
from driftline.maps.sources.towns import read_town_features
from driftline.maps.storage.atomic_file import replace_atomically
from driftline.maps.storage.tile_images import encode_png
from driftline.maps.tiling import THEMES, WORLD_BOUNDS, Bounds, Tile, iterate_tiles

FORMAT_VERSION = 1
# Tiles are grouped into one inner archive for each tile of this zoom, so that the app finds one
# without reading a directory of all of them.
GROUP_ZOOM = 4
UNITS_PER_DEGREE = 1000


@dataclass(frozen=True)
class Level:
    tile_zoom: int
    # The level has the places whose `min_zoom` is in this range.
    place_zooms: range
    # The level has the shapes whose `min_zoom` is at most this.
    max_shape_zoom: float
    simplify_tolerance_deg: float = 0


# The app draws the first level up to zoom 8, and then the second; from zoom 10 it adds the third.
LEVELS = [
    Level(5, range(8), max_shape_zoom=4, simplify_tolerance_deg=0.01),
    Level(6, range(10), max_shape_zoom=math.inf, simplify_tolerance_deg=0.003),
    Level(8, range(10, 14), max_shape_zoom=-math.inf),
]

# The app's name for each kind of shape, with its dimension and its source kinds.
SHAPE_KINDS = {
    "builtUp": (2, [Kind.BUILT_UP]),
    "water": (2, [Kind.OCEAN, Kind.WATER]),
    "river": (1, [Kind.RIVER]),
    "road": (1, [Kind.PRIMARY_ROAD]),
    "border": (1, [Kind.COUNTRY_BORDER]),
}
PLACE_KINDS = {
    Kind.CITY: "city",
    Kind.TOWN: "town",
    Kind.AIRFIELD: "airfield",
    Kind.BALLOON_FIELD: "airfield",
}


def encode_path(path: shapely.Geometry) -> list[int]:
    """Return x and y of each vertex as the difference from the previous one, in integer units."""
    vertices = np.round(shapely.get_coordinates(path) * UNITS_PER_DEGREE).astype(int)
    return [int(delta) for delta in np.diff(vertices, axis=0, prepend=0).flat]


def encode_shapes(
    features: FeatureIndex, bounds: Bounds, level: Level
) -> Iterator[dict[str, object]]:
    for name, (dimension, kinds) in SHAPE_KINDS.items():
        geometries = [
            feature.geometry
            for feature in features.find_features(bounds, *kinds)
            if feature.min_zoom <= level.max_shape_zoom
        ]
        if not geometries:
            continue
        parts = get_parts(shapely.clip_by_rect(geometries, *bounds), dimension)
        if dimension == 1:
            # Each shape is a native view on the phone, so connected lines become one.
            parts = get_parts(shapely.line_merge(shapely.MultiLineString(list(parts))), dimension)
        for part in shapely.simplify(parts, level.simplify_tolerance_deg):
            paths = shapely.get_rings(part) if dimension == 2 else [part]
            yield {"kind": name, "paths": [encode_path(path) for path in paths]}


def encode_places(
    features: FeatureIndex, bounds: Bounds, level: Level
) -> Iterator[dict[str, object]]:
    for place in features.find_features(bounds, *PLACE_KINDS):
        if place.min_zoom in level.place_zooms:
            [(longitude, latitude)] = shapely.get_coordinates(place.geometry).round(3)
            yield {
                "kind": PLACE_KINDS[place.kind],
                "lat": latitude,
                "lon": longitude,
                "minZoom": place.min_zoom,
                "name": place.name,
            }


def encode_group(features: FeatureIndex, group: Tile) -> Iterator[ArchiveEntry]:
    for level in LEVELS:
        side_count = 2 ** (level.tile_zoom - group.z)
        for column, row in product(range(side_count), repeat=2):
            tile = Tile(level.tile_zoom, group.x * side_count + column, group.y * side_count + row)
            places = list(encode_places(features, tile.get_bounds(), level))
            shapes = list(encode_shapes(features, tile.get_bounds(), level))
            if places or shapes:
                content = {"formatVersion": FORMAT_VERSION, "places": places, "shapes": shapes}
                text = json.dumps(content, ensure_ascii=False, separators=(",", ":"))
                yield f"{tile.z}/{tile.x}/{tile.y}", text.encode()


def encode_archive(entries: Iterable[ArchiveEntry], compression: int) -> bytes:
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name, content in entries:
            archive.writestr(zipfile.ZipInfo(name), content, compression)
    return buffer.getvalue()


def encode_entries(features: FeatureIndex) -> Iterator[ArchiveEntry]:
    size = (WORLD_LAYER.size_pixels, WORLD_LAYER.size_pixels)
    for theme in THEMES:
        color = getattr(palette.OVERVIEW_LAND, theme)
        yield f"land/{theme}", encode_png(Image.new("RGB", size, color))
    for group in iterate_tiles(WORLD_BOUNDS, GROUP_ZOOM):
        content = encode_archive(encode_group(features, group), zipfile.ZIP_DEFLATED)
        yield f"{group.z}/{group.x}/{group.y}", content


def write_vector_overview(features: FeatureIndex, output_directory: Path) -> None:
    with replace_atomically(output_directory / "vectors.zip") as temporary_path:
        temporary_path.write_bytes(encode_archive(encode_entries(features), zipfile.ZIP_STORED))


def build_vector_overview(source_directory: Path, output_directory: Path) -> None:
    world_features = overview.read_world_features(source_directory)
    features = chain(
        (feature for feature in world_features if feature.kind not in PLACE_KINDS),
        read_town_features(source_directory),
        overview.read_airport_features(source_directory, WORLD_BOUNDS),
    )
    write_vector_overview(FeatureIndex(features), output_directory)
