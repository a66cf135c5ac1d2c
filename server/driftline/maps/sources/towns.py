"""Reads the GeoNames towns that the vector overview labels."""

import json
from pathlib import Path

import numpy as np
import shapely

from driftline.maps.sources.features import Feature, Kind
from driftline.maps.sources.overview import find_source_file
from driftline.maps.tiling import project_latitude, project_longitude

# GeoNames' codes for a part of a town, and for historical, abandoned and destroyed places.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLCH", "PPLQ", "PPLW"}
CITY_MIN_POPULATION = 50_000
LABEL_ZOOMS = range(5, 13)
# A tile is divided into this many cells a side, and each cell gets at most one label.
CELLS_PER_TILE = 4


def assign_min_zooms(positions: list[tuple[float, float]]) -> list[int]:
    """Return the lowest zoom at which each of `positions` is the first one in its cell.

    `positions` are longitude and latitude, most populous first. A village in empty country thus
    appears at a lower zoom than a suburb of the same size.
    """
    longitudes, latitudes = np.transpose(positions)
    points = np.column_stack([project_longitude(longitudes), project_latitude(latitudes)])
    min_zooms = np.full(len(positions), LABEL_ZOOMS.stop)
    for zoom in reversed(LABEL_ZOOMS):
        cells = np.floor(points * CELLS_PER_TILE * 2**zoom)
        _, first_indexes = np.unique(cells, axis=0, return_index=True)
        min_zooms[first_indexes] = zoom
    return [int(zoom) for zoom in min_zooms]


def read_town_features(source_directory: Path) -> list[Feature]:
    """Return the towns, most populous first."""
    path = find_source_file(source_directory, "towns.json")
    towns = [
        town
        for town in json.loads(path.read_text(encoding="utf-8"))
        if town["featureCode"] not in EXCLUDED_FEATURE_CODES
    ]
    towns.sort(key=lambda town: town["population"], reverse=True)
    positions = [town["loc"]["coordinates"] for town in towns]
    return [
        Feature(
            Kind.CITY if town["population"] >= CITY_MIN_POPULATION else Kind.TOWN,
            shapely.Point(position),
            town["name"],
            population=town["population"],
            min_zoom=min_zoom,
        )
        for town, position, min_zoom in zip(
            towns, positions, assign_min_zooms(positions), strict=True
        )
    ]
