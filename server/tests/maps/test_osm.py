import pytest
import shapely

from driftline.maps.errors import MapFileError
from driftline.maps.sources import osm_tags
from driftline.maps.sources.features import Kind
from driftline.maps.sources.osm import read_osm_extract
from driftline.maps.tiling import Bounds
from tests.maps.support import create_ring, write_osm

BOUNDS = Bounds(10, 50, 10.02, 50.02)
POINT = [(10.01, 50.01)]
LINE = [(10.005, 50.005), (10.015, 50.015)]
RING = create_ring(10.005, 50.005, 10.015, 50.015)
ROAD = (LINE, {"highway": "track"})


def read_features(tmp_path, *elements):
    extract = read_osm_extract(write_osm(tmp_path / "area.osm", BOUNDS, *elements))
    return extract.features.find_features(BOUNDS, *Kind)


@pytest.mark.parametrize(
    ("positions", "tags", "expected_kinds"),
    [
        (LINE, {"power": "line"}, {Kind.POWER_LINE}),
        (RING, {"power": "minor_line"}, {Kind.MINOR_POWER_LINE}),
        (POINT, {"power": "tower"}, {Kind.PYLON}),
        (POINT, {"power": "generator", "generator:source": "wind"}, {Kind.WIND_TURBINE}),
        (RING, {"man_made": "chimney", "building": "yes"}, {Kind.BUILDING, Kind.MAST}),
        (RING, {"power": "plant", "landuse": "meadow"}, {Kind.INDUSTRIAL}),
        (RING, {"landuse": "military", "natural": "wood"}, {Kind.FOREST, Kind.MILITARY}),
        (RING, {"landuse": "meadow", "barrier": "hedge"}, {Kind.MEADOW, Kind.TREE_ROW}),
        (RING, {"landuse": "farmland", "crop": "hop"}, {Kind.ORCHARD}),
        (RING, {"man_made": "storage_tank"}, {Kind.INDUSTRIAL}),
        (POINT, {"natural": "tree"}, {Kind.TREE}),
        (RING, {"waterway": "riverbank"}, {Kind.WATER}),
        (LINE, {"aeroway": "runway"}, {Kind.RUNWAY, Kind.AIRFIELD}),
    ],
)
def test_tags_are_classified(tmp_path, positions, tags, expected_kinds):
    assert {
        feature.kind for feature in read_features(tmp_path, (positions, tags))
    } == expected_kinds


def test_building_mapped_as_a_node_gets_an_outline(tmp_path):
    [building] = read_features(tmp_path, (POINT, {"building": "barn"}))
    assert building.kind is Kind.BUILDING
    assert building.geometry.contains(shapely.Point(POINT[0]).buffer(0.00001))


def test_underground_power_line_is_omitted(tmp_path):
    features = read_features(tmp_path, ROAD, (LINE, {"power": "line", "location": "underground"}))
    assert [feature.kind for feature in features] == [Kind.TRACK]


def test_self_intersecting_polygon_keeps_both_lobes(tmp_path):
    bow_tie = [(10, 50), (10.02, 50.02), (10.02, 50), (10, 50.02), (10, 50)]
    [forest] = read_features(tmp_path, (bow_tie, {"landuse": "forest"}))
    assert forest.geometry.is_valid
    assert forest.geometry.area == pytest.approx(shapely.box(*BOUNDS).area / 2)


def test_sea_lies_on_the_right_of_the_coastline(tmp_path):
    northbound_coast = [(10.01, 49.99), (10.01, 50.03)]
    features = read_features(tmp_path, (northbound_coast, {"natural": "coastline"}))
    [sea] = [feature for feature in features if feature.kind is Kind.WATER]
    assert sea.geometry.bounds == pytest.approx((10.01, 50, 10.02, 50.02))


def test_island_is_a_hole_in_the_sea(tmp_path):
    features = read_features(tmp_path, (RING, {"natural": "coastline"}))
    [sea] = [feature for feature in features if feature.kind is Kind.WATER]
    assert sea.geometry.equals(shapely.box(*BOUNDS) - shapely.Polygon(RING))


def test_bounds_come_from_the_header(tmp_path):
    assert read_osm_extract(write_osm(tmp_path / "area.osm", BOUNDS, ROAD)).bounds == BOUNDS


def test_bounds_without_a_header_ignore_long_ways(tmp_path):
    power_line = ([(9, 49), (11, 51)], {"power": "line"})
    extract = read_osm_extract(write_osm(tmp_path / "area.osm", None, ROAD, power_line))
    assert extract.bounds == pytest.approx((10.005, 50.005, 10.015, 50.015))


def test_part_of_the_bounding_box_without_data_is_not_covered(tmp_path):
    western_road = ([(10.005, 50), (10.005, 50.05)], {"highway": "track"})
    extract = read_osm_extract(write_osm(tmp_path / "a.osm", (10, 50, 10.2, 50.05), western_road))
    assert extract.coverage.contains(shapely.Point(10.005, 50.02))
    assert not extract.coverage.contains(shapely.Point(10.05, 50.02))


def test_empty_land_enclosed_by_roads_is_covered(tmp_path):
    ring_road = (create_ring(10.001, 50.001, 10.199, 50.199), {"highway": "unclassified"})
    extract = read_osm_extract(write_osm(tmp_path / "a.osm", (10, 50, 10.2, 50.2), ring_road))
    assert extract.coverage.equals(shapely.box(*extract.bounds))


def test_requested_bounds_outside_the_extract_are_refused(tmp_path):
    with pytest.raises(MapFileError, match="does not overlap"):
        read_osm_extract(write_osm(tmp_path / "area.osm", BOUNDS, ROAD), Bounds(0, 0, 1, 1))


def test_file_of_another_format_is_refused(tmp_path):
    path = tmp_path / "area.osm.pbf"
    path.write_text("<html>Not found</html>")
    with pytest.raises(MapFileError, match="not a readable OpenStreetMap extract"):
        read_osm_extract(path)


@pytest.mark.parametrize(
    ("text", "expected_m"),
    [("150", 150), ("12,5 m", 12.5), ("100 ft", 30.48), ("100'", 30.48), ("tall", None)],
)
def test_height_is_parsed_in_metres(text, expected_m):
    assert osm_tags.parse_height_m({"height": text}) == pytest.approx(expected_m)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, True),
        ({"access": "private"}, False),
        ({"motor_vehicle": "agricultural;forestry"}, False),
        ({"access": "no", "motorcar": "yes"}, True),
    ],
)
def test_most_specific_access_tag_decides(tags, expected):
    assert osm_tags.has_public_access(tags) is expected


def test_name_in_an_unsupported_script_falls_back_to_english():
    assert osm_tags.get_display_name({"name": "佐賀市", "name:en": "Saga"}) == "Saga"
