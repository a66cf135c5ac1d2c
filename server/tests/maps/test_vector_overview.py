import json

import shapely

from driftline.maps.builder.vector_overview import encode_group
from driftline.maps.sources.features import Feature, FeatureIndex, Kind
from driftline.maps.sources.towns import assign_min_zooms
from driftline.maps.tiling import Tile


def read_tile(*features, name="6/33/21"):
    entries = dict(encode_group(FeatureIndex(features), Tile(4, 8, 5)))
    return json.loads(entries[name])


def test_connected_roads_become_one_path_of_differences():
    tile = read_tile(
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10, 50), (10.1, 50)])),
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10.1, 50), (10.1, 50.2)])),
    )
    assert tile["shapes"] == [{"kind": "road", "paths": [[10_000, 50_000, 100, 0, 0, 200]]}]


def test_island_is_a_hole_in_the_water():
    lake = shapely.box(10, 50, 11, 51) - shapely.box(10.4, 50.4, 10.6, 50.6)
    [shape] = read_tile(Feature(Kind.WATER, lake))["shapes"]
    assert len(shape["paths"]) == 2


def test_coarsest_level_leaves_out_minor_roads():
    tile = read_tile(
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10, 50), (11, 50)]), min_zoom=3),
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10, 51), (11, 51)]), min_zoom=7),
        name="5/16/10",
    )
    assert tile["shapes"] == [{"kind": "road", "paths": [[10_000, 50_000, 1000, 0]]}]


def test_remote_village_is_labelled_at_a_lower_zoom_than_a_larger_suburb():
    city_zoom, suburb_zoom, village_zoom = assign_min_zooms([(10, 50), (10.05, 50), (20, 50)])
    assert city_zoom == village_zoom < suburb_zoom
