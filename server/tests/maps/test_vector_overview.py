import json
import zipfile

import shapely

from driftline.maps.builder.vector_overview import write_vector_overview
from driftline.maps.sources.features import Feature, FeatureIndex, Kind


def read_tile(tmp_path, *features):
    write_vector_overview(FeatureIndex(features), tmp_path)
    with zipfile.ZipFile(tmp_path / "vectors.zip") as archive:
        return json.loads(archive.read("6/33/21"))


def test_connected_roads_become_one_path_of_differences(tmp_path):
    tile = read_tile(
        tmp_path,
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10, 50), (10.1, 50)])),
        Feature(Kind.PRIMARY_ROAD, shapely.LineString([(10.1, 50), (10.1, 50.2)])),
    )
    assert tile["shapes"] == [{"kind": "road", "paths": [[10_000, 50_000, 100, 0, 0, 200]]}]


def test_island_is_a_hole_in_the_water(tmp_path):
    lake = shapely.box(10, 50, 11, 51) - shapely.box(10.4, 50.4, 10.6, 50.6)
    [shape] = read_tile(tmp_path, Feature(Kind.WATER, lake))["shapes"]
    assert len(shape["paths"]) == 2
