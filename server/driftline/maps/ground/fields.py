"""Candidate landing fields: the land that is left when everything mapped is taken away."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product

import numpy as np
import shapely

from driftline.maps.ground.tile_features import Geometries, TileFeatures, get_parts
from driftline.maps.ground.tile_format import FieldKind
from driftline.maps.ground.tile_frame import TileFrame

MIN_AREA_M2 = 8000
MIN_HALF_WIDTH_M = 20
MIN_CENTER_CLEARANCE_M = 30
MAX_OUTLINE_VERTEX_COUNT = 64
# Land too large to be one field is divided on this grid, which all tiles share.
GRID_CELLS_PER_TILE = 12


@dataclass(frozen=True)
class Field:
    kind: FieldKind
    outline: shapely.Polygon
    center: shapely.Point


def derive_fields(features: TileFeatures, frame: TileFrame) -> list[Field]:
    """Return the fields whose centre is in the tile. An outline can extend beyond the tile."""
    tile_box = frame.get_box()
    fields = []
    for kind, parcel in split_by_land_use(get_clear_land(features), features):
        for piece in split_oversized(parcel, frame):
            if not piece.intersects(tile_box):
                continue
            for outline in create_outlines(piece):
                radius = shapely.maximum_inscribed_circle(outline, tolerance=2)
                center = shapely.get_point(radius, 0)
                if radius.length >= MIN_CENTER_CLEARANCE_M and tile_box.contains(center):
                    fields.append(Field(kind, outline, center))
    return fields


def get_clear_land(features: TileFeatures) -> Geometries:
    clearances_m = [
        (features.buildings, 25),
        (features.power_lines, 50),
        (features.masts, 50),
        (features.wind_turbines, 150),
        (features.tree_rows, 8),
        (features.trees, 8),
        (features.motorways, 40),
        (features.railways, 25),
        (features.roads, 8),
        (features.tracks, 3),
        (features.runways, 100),
        (features.waterways, 5),
        (features.fences, 2),
    ]
    areas = np.concatenate(
        [features.forests, features.water, features.built_up, features.excluded_areas]
    )
    buffers = np.concatenate(
        [shapely.buffer(geometries, radius_m, quad_segs=2) for geometries, radius_m in clearances_m]
    )
    # Most buildings and streets lie within a built-up area; leaving them out shortens the union.
    _, redundant_indices = shapely.STRtree(buffers).query(areas, predicate="contains")
    blocked = shapely.union_all(np.concatenate([areas, np.delete(buffers, redundant_indices)]))
    return get_large_polygons(features.coverage.difference(blocked))


def split_by_land_use(
    clear_land: Geometries, features: TileFeatures
) -> Iterator[tuple[FieldKind, shapely.Polygon]]:
    """Divide the clear land along the edges of tagged parcels. The smaller of two parcels wins."""
    parcels = np.concatenate([features.meadows, features.farmland])
    parcel_index = shapely.STRtree(parcels)
    for land in clear_land:
        remainder = land
        indices = parcel_index.query(land, predicate="intersects")
        for index in indices[np.argsort(shapely.area(parcels[indices]), kind="stable")]:
            kind = FieldKind.MEADOW if index < len(features.meadows) else FieldKind.FARMLAND
            for polygon in get_large_polygons(remainder.intersection(parcels[index])):
                yield kind, polygon
            untagged = get_large_polygons(remainder.difference(parcels[index]))
            remainder = shapely.MultiPolygon(list(untagged))
        for polygon in get_large_polygons(remainder):
            yield FieldKind.UNMAPPED, polygon


def split_oversized(polygon: shapely.Polygon, frame: TileFrame) -> Geometries:
    """Divide a polygon wider than the margin, which a neighbouring tile cannot read whole."""
    left, top, right, bottom = polygon.bounds
    if max(right - left, bottom - top) < frame.margin_m:
        return get_large_polygons(polygon)
    cell_m = frame.size_m / GRID_CELLS_PER_TILE
    columns = range(math.floor(left / cell_m), math.ceil(right / cell_m))
    rows = range(math.floor(top / cell_m), math.ceil(bottom / cell_m))
    cells = [
        shapely.box(column * cell_m, row * cell_m, (column + 1) * cell_m, (row + 1) * cell_m)
        for column, row in product(columns, rows)
    ]
    return get_large_polygons(shapely.intersection(polygon, cells))


def split_at_holes(polygon: shapely.Polygon) -> Iterator[shapely.Polygon]:
    """Cut across the polygon's longer side through each hole, until no hole remains."""
    if not polygon.interiors:
        yield polygon
        return
    hole = shapely.Polygon(polygon.interiors[0]).point_on_surface()
    left, top, right, bottom = polygon.bounds
    if right - left > bottom - top:
        halves = [shapely.box(left, top, hole.x, bottom), shapely.box(hole.x, top, right, bottom)]
    else:
        halves = [shapely.box(left, top, right, hole.y), shapely.box(left, hole.y, right, bottom)]
    for half in get_large_polygons(shapely.intersection(polygon, halves)):
        yield from split_at_holes(half)


def create_outlines(polygon: shapely.Polygon) -> Iterator[shapely.Polygon]:
    """Return simplified outlines inside `polygon`, without its holes and narrow parts."""
    for solid in split_at_holes(polygon):
        for core in get_parts(solid.buffer(-MIN_HALF_WIDTH_M, quad_segs=4), dimension=2):
            for tolerance_m in (2, 4, 8, 16):
                # The inset exceeds the tolerance, so simplification stays inside the clear land.
                rounded = core.buffer(MIN_HALF_WIDTH_M - tolerance_m - 1, quad_segs=4)
                outline = shapely.Polygon(rounded.exterior).simplify(tolerance_m)
                is_compact = len(outline.exterior.coords) <= MAX_OUTLINE_VERTEX_COUNT
                if is_compact and solid.contains(outline):
                    yield from get_large_polygons(outline)
                    break


def get_large_polygons(geometry: shapely.Geometry | Geometries) -> Geometries:
    polygons = get_parts(geometry, dimension=2)
    large_polygons: Geometries = polygons[shapely.area(polygons) >= MIN_AREA_M2]
    return large_polygons
