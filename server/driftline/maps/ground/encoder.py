"""Builds one ground tile from an OpenStreetMap extract and an optional elevation grid."""

import numpy as np
import shapely

from driftline.maps.ground.elevation_patch import measure_slope_percent, sample_elevation_patch
from driftline.maps.ground.fields import derive_fields
from driftline.maps.ground.surface import rasterize_surface
from driftline.maps.ground.tile_features import (
    Geometries,
    TileFeatures,
    collect_tile_features,
    get_parts,
)
from driftline.maps.ground.tile_format import (
    AREA_UNIT_M2,
    NO_VALUE,
    GroundTile,
    ObstacleKind,
    PathRecord,
    RoadKind,
    serialize_tile,
)
from driftline.maps.ground.tile_frame import TileFrame
from driftline.maps.sources.elevation import ElevationGrid
from driftline.maps.sources.osm import OsmExtract
from driftline.maps.tiling import Tile

PATH_TOLERANCE_M = 3
# A pylon or a pole this close to a power line is part of that line.
POWER_LINE_SUPPORT_RADIUS_M = 5


def encode_ground_tile(extract: OsmExtract, elevation: ElevationGrid | None, tile: Tile) -> bytes:
    """`tile` is at `GROUND_TILE_ZOOM`."""
    frame = TileFrame(tile)
    features = collect_tile_features(extract, frame)
    obstacles = {
        ObstacleKind.POWER_LINE: features.power_lines,
        ObstacleKind.MAST: get_standalone_masts(features),
        ObstacleKind.WIND_TURBINE: features.wind_turbines,
        ObstacleKind.TREE_ROW: features.tree_rows,
        ObstacleKind.RAILWAY: merge_lines(features.railways),
        ObstacleKind.MOTORWAY: merge_lines(features.motorways),
    }
    return serialize_tile(
        GroundTile(
            surface=rasterize_surface(features, frame),
            elevation=sample_elevation_patch(elevation, frame),
            fields=create_field_records(features, elevation, frame),
            obstacles=[
                create_obstacle_record(kind, path, frame)
                for kind, paths in obstacles.items()
                for path in paths
            ],
        )
    )


def get_standalone_masts(features: TileFeatures) -> Geometries:
    support_indices, _ = shapely.STRtree(features.power_lines).query(
        features.masts, predicate="dwithin", distance=POWER_LINE_SUPPORT_RADIUS_M
    )
    return np.delete(features.masts, support_indices)


def merge_lines(lines: Geometries) -> Geometries:
    return get_parts(shapely.line_merge(shapely.MultiLineString(list(lines))), dimension=1)


def create_obstacle_record(
    kind: ObstacleKind, path: shapely.Geometry, frame: TileFrame
) -> PathRecord:
    vertices = frame.quantize(path.simplify(PATH_TOLERANCE_M))
    return PathRecord([kind, *vertices.min(axis=0), *vertices.max(axis=0)], vertices)


def create_field_records(
    features: TileFeatures, elevation: ElevationGrid | None, frame: TileFrame
) -> list[PathRecord]:
    power_line_index = shapely.STRtree(features.power_lines)
    road_index = shapely.STRtree(np.concatenate([features.public_roads, features.tracks]))

    def get_power_line_distance_m(outline: shapely.Polygon) -> int:
        _, distances_m = power_line_index.query_nearest(
            outline, max_distance=frame.margin_m, return_distance=True
        )
        return round(distances_m[0]) if len(distances_m) else NO_VALUE

    def get_access_values(outline: shapely.Polygon, center: shapely.Point) -> list[int]:
        indices = road_index.query(outline, predicate="dwithin", distance=frame.margin_m)
        if not len(indices):
            return [NO_VALUE] * 4
        roads = road_index.geometries[indices]
        # Ground outside the field counts three times: it can be a ditch, a crop or a forest.
        costs = 2 * shapely.distance(roads, outline) + shapely.distance(roads, center)
        best = np.argmin(costs)
        access = shapely.get_point(shapely.shortest_line(roads[best], center), 0)
        kind = RoadKind.ROAD if indices[best] < len(features.public_roads) else RoadKind.TRACK
        return [kind, *frame.quantize(access)[0], round(access.distance(outline))]

    records = []
    for field in derive_fields(features, frame):
        slope_percent = measure_slope_percent(field.outline, field.center, elevation, frame)
        values = [
            field.kind,
            *frame.quantize(field.center)[0],
            round(field.outline.area / AREA_UNIT_M2),
            NO_VALUE if slope_percent is None else round(slope_percent),
            get_power_line_distance_m(field.outline),
            *get_access_values(field.outline, field.center),
        ]
        records.append(PathRecord(values, frame.quantize(field.outline)[:-1]))
    return records
