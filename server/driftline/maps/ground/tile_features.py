"""The features around one ground tile, in its frame, grouped by what they mean for a landing."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from driftline.maps.ground.tile_frame import MARGIN_FRACTION, TileFrame
from driftline.maps.sources.features import Feature, Kind
from driftline.maps.sources.osm import OsmExtract

Geometries = NDArray[np.object_]

ROAD_KINDS = (Kind.PRIMARY_ROAD, Kind.SECONDARY_ROAD, Kind.MINOR_ROAD, Kind.SERVICE_ROAD)


@dataclass(frozen=True)
class TileFeatures:
    # The part of the tile and its margin in which the extract is complete.
    coverage: shapely.Polygon
    # Polygons
    meadows: Geometries
    farmland: Geometries
    forests: Geometries
    water: Geometries
    built_up: Geometries
    buildings: Geometries
    # Never offered as a field, whatever its land cover.
    excluded_areas: Geometries
    # Lines
    motorways: Geometries
    roads: Geometries
    public_roads: Geometries
    tracks: Geometries
    railways: Geometries
    runways: Geometries
    waterways: Geometries
    fences: Geometries
    tree_rows: Geometries
    power_lines: Geometries
    # Points
    masts: Geometries
    wind_turbines: Geometries
    trees: Geometries


def collect_tile_features(extract: OsmExtract, frame: TileFrame) -> TileFeatures:
    bounds = frame.tile.get_bounds(MARGIN_FRACTION)
    window = frame.get_box(frame.margin_m)

    def find_features(*kinds: Kind) -> list[Feature]:
        return extract.features.find_features(bounds, *kinds)

    def clip_features(features: list[Feature], dimension: int) -> Geometries:
        geometries = np.array([feature.geometry for feature in features], dtype=object)
        # Projection can make a polygon whose rings nearly touch invalid.
        projected = shapely.make_valid(shapely.transform(geometries, frame.project))
        return get_parts(shapely.intersection(projected, window), dimension)

    def find_polygons(*kinds: Kind) -> Geometries:
        return clip_features(find_features(*kinds), dimension=2)

    def find_lines(*kinds: Kind) -> Geometries:
        return clip_features(find_features(*kinds), dimension=1)

    def find_points(*kinds: Kind) -> Geometries:
        return clip_features(find_features(*kinds), dimension=0)

    public_roads = [road for road in find_features(*ROAD_KINDS) if road.is_public]
    return TileFeatures(
        coverage=shapely.transform(extract.coverage, frame.project) & window,
        meadows=find_polygons(Kind.MEADOW),
        farmland=find_polygons(Kind.FARMLAND),
        forests=find_polygons(Kind.FOREST, Kind.SCRUB, Kind.ORCHARD),
        water=find_polygons(Kind.WATER, Kind.WETLAND),
        built_up=find_polygons(Kind.BUILT_UP, Kind.INDUSTRIAL, Kind.PARK),
        buildings=find_polygons(Kind.BUILDING),
        excluded_areas=find_polygons(Kind.AIRFIELD, Kind.MILITARY, Kind.NATURE_RESERVE, Kind.ROCK),
        motorways=find_lines(Kind.MOTORWAY),
        roads=find_lines(*ROAD_KINDS),
        public_roads=clip_features(public_roads, dimension=1),
        tracks=find_lines(Kind.TRACK),
        railways=find_lines(Kind.RAILWAY),
        runways=find_lines(Kind.RUNWAY, Kind.TAXIWAY),
        waterways=find_lines(Kind.RIVER, Kind.STREAM),
        fences=find_lines(Kind.FENCE),
        tree_rows=find_lines(Kind.TREE_ROW),
        power_lines=find_lines(Kind.POWER_LINE, Kind.MINOR_POWER_LINE, Kind.CABLEWAY),
        masts=find_points(Kind.MAST, Kind.PYLON, Kind.POLE),
        wind_turbines=find_points(Kind.WIND_TURBINE),
        trees=find_points(Kind.TREE),
    )


def get_parts(geometry: shapely.Geometry | Geometries, dimension: int) -> Geometries:
    """Return the non-empty points (0), lines (1) or polygons (2) that `geometry` consists of."""
    # The second pass splits the multi-part members of a collection.
    parts = shapely.get_parts(shapely.get_parts(geometry))
    is_selected = (shapely.get_dimensions(parts) == dimension) & ~shapely.is_empty(parts)
    selected_parts: Geometries = parts[is_selected]
    return selected_parts
