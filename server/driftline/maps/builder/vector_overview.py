"""Builds the overview that the app draws as shapes, at zooms where the world tiles would blur."""

import json
import zipfile
from collections.abc import Iterator
from itertools import chain
from pathlib import Path

import numpy as np
import shapely
from PIL import Image

from driftline.maps.builder.bundle import WORLD_LAYER, ArchiveEntry
from driftline.maps.ground.tile_features import get_parts
from driftline.maps.render import palette
from driftline.maps.sources import overview
from driftline.maps.sources.features import FeatureIndex, Kind
from driftline.maps.storage.atomic_file import replace_atomically
from driftline.maps.storage.tile_images import encode_png
from driftline.maps.tiling import THEMES, WORLD_BOUNDS, Bounds, iterate_tiles

FORMAT_VERSION = 1
TILE_ZOOM = 6
UNITS_PER_DEGREE = 1000
SIMPLIFY_TOLERANCE_DEG = 0.003

# The app's name for each kind of shape, with its dimension and its source kinds.
SHAPE_KINDS = {
    "builtUp": (2, [Kind.BUILT_UP]),
    "water": (2, [Kind.OCEAN, Kind.WATER]),
    "river": (1, [Kind.RIVER]),
    "road": (1, [Kind.PRIMARY_ROAD]),
    "border": (1, [Kind.COUNTRY_BORDER]),
}
PLACE_KINDS = {
    Kind.CITY: "town",
    Kind.TOWN: "town",
    Kind.AIRFIELD: "airfield",
    Kind.BALLOON_FIELD: "airfield",
}


def encode_path(path: shapely.Geometry) -> list[int]:
    """Return x and y of each vertex as the difference from the previous one, in integer units."""
    vertices = np.round(shapely.get_coordinates(path) * UNITS_PER_DEGREE).astype(int)
    return [int(delta) for delta in np.diff(vertices, axis=0, prepend=0).flat]


def encode_shapes(features: FeatureIndex, bounds: Bounds) -> Iterator[dict[str, object]]:
    for name, (dimension, kinds) in SHAPE_KINDS.items():
        geometries = [feature.geometry for feature in features.find_features(bounds, *kinds)]
        if not geometries:
            continue
        parts = get_parts(shapely.clip_by_rect(geometries, *bounds), dimension)
        if dimension == 1:
            # Each shape is a native view on the phone, so connected lines become one.
            parts = get_parts(shapely.line_merge(shapely.MultiLineString(list(parts))), dimension)
        for part in shapely.simplify(parts, SIMPLIFY_TOLERANCE_DEG):
            paths = shapely.get_rings(part) if dimension == 2 else [part]
            yield {"kind": name, "paths": [encode_path(path) for path in paths]}


def encode_places(features: FeatureIndex, bounds: Bounds) -> Iterator[dict[str, object]]:
    for place in features.find_features(bounds, *PLACE_KINDS):
        [(longitude, latitude)] = shapely.get_coordinates(place.geometry).round(3)
        yield {
            "kind": PLACE_KINDS[place.kind],
            "lat": latitude,
            "lon": longitude,
            "minZoom": place.min_zoom,
            "name": place.name,
        }


def encode_entries(features: FeatureIndex) -> Iterator[ArchiveEntry]:
    size = (WORLD_LAYER.size_pixels, WORLD_LAYER.size_pixels)
    for theme in THEMES:
        color = getattr(palette.OVERVIEW_LAND, theme)
        yield f"land/{theme}", encode_png(Image.new("RGB", size, color))
    for tile in iterate_tiles(WORLD_BOUNDS, TILE_ZOOM):
        bounds = tile.get_bounds()
        places = list(encode_places(features, bounds))
        shapes = list(encode_shapes(features, bounds))
        if places or shapes:
            content = {"formatVersion": FORMAT_VERSION, "places": places, "shapes": shapes}
            text = json.dumps(content, ensure_ascii=False, separators=(",", ":"))
            yield f"{tile.z}/{tile.x}/{tile.y}", text.encode()


def write_vector_overview(features: FeatureIndex, output_directory: Path) -> None:
    with (
        replace_atomically(output_directory / "vectors.zip") as temporary_path,
        zipfile.ZipFile(temporary_path, "w") as archive,
    ):
        for name, content in encode_entries(features):
            archive.writestr(zipfile.ZipInfo(name), content, zipfile.ZIP_DEFLATED)


def build_vector_overview(source_directory: Path, output_directory: Path) -> None:
    features = chain(
        overview.read_world_features(source_directory),
        overview.read_airport_features(source_directory, WORLD_BOUNDS),
    )
    write_vector_overview(FeatureIndex(features), output_directory)
