"""Finds where an extract has data. One that was cut to a polygon fills only part of its box."""

import math

import numpy as np
import shapely
from scipy import ndimage

from driftline.maps.sources.features import Feature, Kind
from driftline.maps.tiling import METRES_PER_DEGREE, Bounds

# These are short, so unlike a power line or a forest they end near the extract's outline.
LOCAL_KINDS = {Kind.BUILDING, Kind.MINOR_ROAD, Kind.SERVICE_ROAD, Kind.TRACK, Kind.PATH}
CELL_SIZE_M = 1000
# An empty strip up to twice this wide between cells with data is ordinary countryside.
CLOSING_RADIUS_CELLS = 2


def get_local_geometries(features: list[Feature]) -> list[shapely.Geometry]:
    return [feature.geometry for feature in features if feature.kind in LOCAL_KINDS]


def estimate_bounds(features: list[Feature]) -> Bounds | None:
    geometries = get_local_geometries(features)
    return Bounds(*shapely.total_bounds(geometries).tolist()) if geometries else None


def find_data_gaps(features: list[Feature], bounds: Bounds) -> shapely.Geometry:
    """Return the land that reaches the edge of `bounds` and has no building or local road."""
    geometries = get_local_geometries(features)
    if not geometries:
        return shapely.Polygon()
    latitude_step = CELL_SIZE_M / METRES_PER_DEGREE
    longitude_step = latitude_step / math.cos(math.radians((bounds.south + bounds.north) / 2))
    column_count = math.ceil((bounds.east - bounds.west) / longitude_step)
    row_count = math.ceil((bounds.north - bounds.south) / latitude_step)
    x_edges = np.linspace(bounds.west, bounds.east, column_count + 1)
    y_edges = np.linspace(bounds.south, bounds.north, row_count + 1)
    vertices = shapely.get_coordinates(shapely.segmentize(geometries, latitude_step / 2))
    vertex_counts, _, _ = np.histogram2d(vertices[:, 0], vertices[:, 1], (x_edges, y_edges))

    neighbourhood = np.ones((2 * CLOSING_RADIUS_CELLS + 1,) * 2)
    dilated = ndimage.binary_dilation(vertex_counts > 0, neighbourhood)
    closed = ndimage.binary_erosion(dilated, neighbourhood, border_value=1)
    columns, rows = np.nonzero(~ndimage.binary_fill_holes(closed))
    if len(columns) == 0:
        return shapely.Polygon()
    cells = shapely.box(x_edges[columns], y_edges[rows], x_edges[columns + 1], y_edges[rows + 1])
    gaps = shapely.coverage_union_all(cells).simplify(0)
    water = shapely.STRtree(
        [feature.geometry for feature in features if feature.kind is Kind.WATER]
    )
    return gaps - shapely.union_all(water.geometries[water.query(gaps, "intersects")])
