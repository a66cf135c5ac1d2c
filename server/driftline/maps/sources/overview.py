"""Reads the public data sets that the bundled overview is drawn from."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pyogrio
import shapely

from driftline.maps.errors import MapFileError
from driftline.maps.sources.features import Feature, Kind
from driftline.maps.storage.tile_set import query_file
from driftline.maps.tiling import Bounds

# Each is a Natural Earth layer, its kind, and whether it has a `min_zoom` column.
GENERALISED_LAYERS = [
    ("ne_10m_ocean", Kind.OCEAN, False),
    ("ne_10m_coastline", Kind.COASTLINE, False),
    ("ne_10m_admin_0_boundary_lines_land", Kind.COUNTRY_BORDER, False),
    ("ne_50m_admin_1_states_provinces_lakes", Kind.STATE_BORDER, False),
    ("ne_10m_lakes", Kind.WATER, True),
    ("ne_10m_rivers_lake_centerlines", Kind.RIVER, True),
    ("ne_10m_urban_areas", Kind.BUILT_UP, True),
]
ROAD_KINDS = {
    "Freeway": Kind.MOTORWAY,
    "Tollway": Kind.MOTORWAY,
    "Primary": Kind.PRIMARY_ROAD,
    "Secondary": Kind.SECONDARY_ROAD,
    "Other Paved": Kind.MINOR_ROAD,
    "Unpaved": Kind.TRACK,
}
AIRPORT_MIN_ZOOMS = {"balloonport": 8, "large_airport": 8, "medium_airport": 8, "small_airport": 10}
# Natural Earth's place ranks run from 0 (world cities) to 10. This is each rank's lowest zoom.
PLACE_MIN_ZOOMS = (3, 3, 4, 4, 4, 5, 5, 5, 6, 6, 6)
CITY_MIN_POPULATION = 500_000


def find_source_file(source_directory: Path, name: str) -> Path:
    path = min(source_directory.rglob(name), default=None)
    if path is None:
        raise MapFileError(f"{source_directory} has no file named {name}. See docs/maps.md.")
    return path


def read_shapefile(
    source_directory: Path, layer: str, columns: list[str], bounds: Bounds | None = None
) -> Iterator[tuple[shapely.Geometry, dict[str, Any]]]:
    path = find_source_file(source_directory, f"{layer}.shp")
    metadata, _, wkb, values = pyogrio.raw.read(
        path, columns=columns, bbox=bounds and tuple(bounds)
    )
    for index, geometry in enumerate(shapely.from_wkb(wkb)):
        if geometry:
            row = (column[index] for column in values)
            yield geometry, dict(zip(metadata["fields"], row, strict=True))


def read_world_features(source_directory: Path) -> Iterator[Feature]:
    for layer, kind, has_min_zoom in GENERALISED_LAYERS:
        columns = ["name", "min_zoom"] if has_min_zoom else []
        for geometry, row in read_shapefile(source_directory, layer, columns):
            yield Feature(kind, geometry, row.get("name"), min_zoom=row.get("min_zoom", 0) - 1)
    for geometry, row in read_shapefile(source_directory, "ne_10m_roads", ["type", "min_zoom"]):
        if row["type"] in {"Major Highway", "Secondary Highway", "Road"}:
            yield Feature(Kind.PRIMARY_ROAD, geometry, min_zoom=row["min_zoom"])
    yield from read_place_features(source_directory)


def read_place_features(source_directory: Path) -> Iterator[Feature]:
    columns = ["NAME", "LABEL_X", "LABEL_Y", "MIN_LABEL", "POP_EST"]
    for _, row in read_shapefile(source_directory, "ne_10m_admin_0_countries", columns):
        yield Feature(
            Kind.COUNTRY,
            shapely.Point(row["LABEL_X"], row["LABEL_Y"]),
            row["NAME"],
            population=int(row["POP_EST"]),
            min_zoom=row["MIN_LABEL"],
        )
    columns = ["name", "scalerank", "pop_max"]
    for point, row in read_shapefile(source_directory, "ne_10m_populated_places_simple", columns):
        yield Feature(
            Kind.CITY if row["pop_max"] >= CITY_MIN_POPULATION else Kind.TOWN,
            point,
            row["name"],
            population=int(row["pop_max"]),
            min_zoom=PLACE_MIN_ZOOMS[row["scalerank"]],
        )


def read_north_american_routes(source_directory: Path, bounds: Bounds) -> Iterator[Feature]:
    columns = ["type", "prefix", "number"]
    for line, row in read_shapefile(
        source_directory, "ne_10m_roads_north_america", columns, bounds
    ):
        if kind := ROAD_KINDS.get(row["type"]):
            reference = " ".join(filter(None, [row["prefix"], row["number"]]))
            yield Feature(kind, line, reference=reference)
    for line, _ in read_shapefile(source_directory, "ne_10m_railroads", [], bounds):
        yield Feature(Kind.RAILWAY, line)


def read_airport_features(source_directory: Path, bounds: Bounds) -> Iterator[Feature]:
    path = find_source_file(source_directory, "airports.sqlite")
    is_inside = "longitude >= ? AND latitude >= ? AND longitude <= ? AND latitude <= ?"
    airports = f"SELECT name, type, longitude, latitude FROM airports WHERE {is_inside}"
    for name, airport_type, *position in query_file(path, airports, *bounds):
        if airport_type in AIRPORT_MIN_ZOOMS:
            yield Feature(
                Kind.BALLOON_FIELD if airport_type == "balloonport" else Kind.AIRFIELD,
                shapely.Point(position),
                name.removesuffix(" Airport"),
                min_zoom=AIRPORT_MIN_ZOOMS[airport_type],
            )
    runways = f"""
        SELECT a.longitude_deg, a.latitude_deg, b.longitude_deg, b.latitude_deg
        FROM airports JOIN runways ON runways.airport_id = airports.id
        JOIN runway_ends a ON a.runway_id = runways.id
        JOIN runway_ends b ON b.runway_id = runways.id AND b.id > a.id
        WHERE type != 'closed' AND {is_inside}
    """
    for ends in query_file(path, runways, *bounds):
        yield Feature(Kind.RUNWAY, shapely.LineString([ends[:2], ends[2:]]))
