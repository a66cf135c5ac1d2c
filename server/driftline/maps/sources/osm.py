"""Reads an OpenStreetMap extract into classified features."""

import json
import warnings
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cached_property
from pathlib import Path

import numpy as np
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from driftline.maps.errors import MapFileError
from driftline.maps.sources import osm_tags
from driftline.maps.sources.coverage import estimate_bounds, find_data_gaps
from driftline.maps.sources.features import Feature, FeatureIndex, Kind
from driftline.maps.sources.osm_tags import Tags
from driftline.maps.sources.sea import derive_sea_polygons
from driftline.maps.tiling import WORLD_BOUNDS, Bounds

AIRFIELD_RADIUS_DEGREES = 0.02
# 11 m
POINT_BUILDING_SIZE_DEGREES = 0.0001
DRIVER_OPTIONS = {
    "CONFIG_FILE": str(Path(__file__).with_name("osmconf.ini")),
    "TAGS_FORMAT": "JSON",
}


@dataclass(frozen=True)
class OsmExtract:
    # Features can extend beyond these.
    bounds: Bounds
    features: FeatureIndex
    # The parts of `bounds` for which the extract has no data.
    gaps: shapely.Geometry = field(default_factory=shapely.Polygon)

    @cached_property
    def coverage(self) -> shapely.Geometry:
        """The area in which the extract is complete."""
        return shapely.box(*self.bounds) - self.gaps


def read_osm_extract(path: Path, bounds: Bounds | None = None) -> OsmExtract:
    """Read a .osm.pbf or .osm file. `bounds` restricts the area that the file declares."""
    try:
        features = [*read_points(path), *read_lines(path), *read_areas(path)]
        file_bounds = read_declared_bounds(path) or bounds or estimate_bounds(features)
    except (DataLayerError, DataSourceError) as error:
        raise MapFileError(
            f"{path} is not a readable OpenStreetMap extract; expected a whole .osm.pbf file or "
            f"an uncompressed .osm file. {error}"
        ) from error
    if not features:
        raise MapFileError(f"{path} contains no map features.")
    if file_bounds is None:
        raise MapFileError(
            f"{path} declares no bounding box. Pass --bounds WEST SOUTH EAST NORTH "
            "with the area in which the extract is complete."
        )
    region_bounds = file_bounds.intersect(bounds or WORLD_BOUNDS)
    if region_bounds is None:
        raise MapFileError(f"{path} covers {file_bounds}, which does not overlap {bounds}.")
    coastlines = [feature.geometry for feature in features if feature.kind is Kind.COASTLINE]
    features += [Feature(Kind.WATER, sea) for sea in derive_sea_polygons(coastlines, region_bounds)]
    features += derive_missing_airfields(features)
    gaps = find_data_gaps(features, region_bounds)
    extract = OsmExtract(region_bounds, FeatureIndex(features), gaps)
    if extract.coverage.is_empty:
        raise MapFileError(f"{path} has no roads or buildings inside {region_bounds}.")
    return extract


def derive_missing_airfields(features: list[Feature]) -> list[Feature]:
    """Mark runways whose aerodrome is not mapped, or was cut off at the extract's edge."""
    airfields = [feature for feature in features if feature.kind is Kind.AIRFIELD]
    mapped_count = len(airfields)
    runways = [feature.geometry for feature in features if feature.kind is Kind.RUNWAY]
    for runway in sorted(runways, key=lambda runway: -runway.length):
        if not any(runway.dwithin(other.geometry, AIRFIELD_RADIUS_DEGREES) for other in airfields):
            airfields.append(Feature(Kind.AIRFIELD, runway.centroid))
    return airfields[mapped_count:]


def read_declared_bounds(path: Path) -> Bounds | None:
    extent = pyogrio.read_info(path, layer="points", **DRIVER_OPTIONS)["total_bounds"]
    return None if extent is None else Bounds(*(round(edge, 7) for edge in extent))


def read_layer(path: Path, layer: str) -> Iterator[tuple[shapely.Geometry, Tags]]:
    with warnings.catch_warnings():
        # GDAL warns about each broken polygon. They are repaired below.
        warnings.filterwarnings("ignore", "Non closed ring|organizePolygons")
        _, _, wkb, (tag_documents,) = pyogrio.raw.read(
            path, layer=layer, columns=["all_tags"], **DRIVER_OPTIONS
        )
    geometries = shapely.from_wkb(wkb, on_invalid="fix")
    is_invalid = ~shapely.is_valid(geometries)
    geometries[is_invalid] = shapely.make_valid(
        geometries[is_invalid], method="structure", keep_collapsed=False
    )
    for index in np.flatnonzero(shapely.get_num_coordinates(geometries)):
        yield geometries[index], json.loads(tag_documents[index] or "{}")


def create_feature(kind: Kind, geometry: shapely.Geometry, tags: Tags) -> Feature:
    return Feature(
        kind,
        geometry,
        name=osm_tags.get_display_name(tags),
        reference=tags.get("icao") or tags.get("ref"),
        height_m=osm_tags.parse_height_m(tags),
        is_public=osm_tags.has_public_access(tags),
        population=osm_tags.parse_population(tags),
    )


def create_building_outline(point: shapely.Geometry) -> shapely.Polygon:
    """Return a square of typical size for a building that is mapped as one node."""
    [(longitude, latitude)] = shapely.get_coordinates(point)
    half_height = POINT_BUILDING_SIZE_DEGREES / 2
    half_width = half_height / np.cos(np.radians(latitude))
    return shapely.box(
        longitude - half_width,
        latitude - half_height,
        longitude + half_width,
        latitude + half_height,
    )


def read_points(path: Path) -> Iterator[Feature]:
    for geometry, tags in read_layer(path, "points"):
        if kind := osm_tags.match_kind(tags, osm_tags.POINT_RULES):
            yield create_feature(kind, geometry, tags)
        if osm_tags.is_building(tags):
            yield create_feature(Kind.BUILDING, create_building_outline(geometry), tags)


def read_lines(path: Path) -> Iterator[Feature]:
    for geometry, tags in read_layer(path, "lines"):
        kind = osm_tags.match_kind(tags, osm_tags.LINE_RULES)
        if kind and not osm_tags.is_underground(tags):
            yield create_feature(kind, geometry, tags)


def read_areas(path: Path) -> Iterator[Feature]:
    for geometry, tags in read_layer(path, "multipolygons"):
        for kind in osm_tags.classify_area(tags):
            yield create_feature(kind, geometry, tags)
        # Large towers and chimneys are mapped by their outline.
        if obstacle_kind := osm_tags.match_kind(tags, osm_tags.OBSTACLE_RULES):
            yield create_feature(obstacle_kind, geometry.centroid, tags)
        # GDAL turns a closed hedge, fence or island coast into a polygon.
        if line_kind := osm_tags.match_kind(tags, osm_tags.LINE_RULES):
            for ring in shapely.get_rings(shapely.get_parts(geometry)):
                yield create_feature(line_kind, shapely.LineString(ring), tags)
