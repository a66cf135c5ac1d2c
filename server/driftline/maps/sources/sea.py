"""Derives sea polygons, which OpenStreetMap stores only as coastlines with land on their left."""

import numpy as np
import shapely

from driftline.maps.tiling import Bounds

PROBE_OFFSET_DEGREES = 1e-7


def derive_sea_polygons(
    coastlines: list[shapely.Geometry], bounds: Bounds
) -> list[shapely.Geometry]:
    """Cut `bounds` along `coastlines`, and return the faces that lie mostly on their right."""
    if not coastlines:
        return []
    box = shapely.box(*bounds)
    network = shapely.union_all([box.exterior, *coastlines])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(network)))
    faces = faces[shapely.contains(box, shapely.point_on_surface(faces))]

    clipped = shapely.get_parts(shapely.clip_by_rect(coastlines, *bounds))
    vertices, line_indexes = shapely.get_coordinates(clipped, return_index=True)
    is_segment = (line_indexes[1:] == line_indexes[:-1]) & np.diff(vertices, axis=0).any(axis=1)
    starts, ends = vertices[:-1][is_segment], vertices[1:][is_segment]
    midpoints, directions = (starts + ends) / 2, ends - starts
    right_offsets = directions[:, ::-1] * [1, -1] * PROBE_OFFSET_DEGREES
    right_offsets /= np.linalg.norm(directions, axis=1, keepdims=True)

    right_probes = shapely.STRtree(shapely.points(midpoints + right_offsets))
    left_probes = shapely.STRtree(shapely.points(midpoints - right_offsets))
    # A coastline with a gap leaves land and sea in one face. A tie counts as sea, so that open
    # water is never offered as a landing field.
    return [
        face
        for face in faces
        if 0 < len(right_probes.query(face, "contains")) >= len(left_probes.query(face, "contains"))
    ]
