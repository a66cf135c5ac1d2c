"""Scenes are laid out in metres east and south of the tile's top-left corner."""

from pathlib import Path

import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from driftline.maps.ground.elevation_patch import measure_slope_percent, sample_elevation_patch
from driftline.maps.ground.encoder import create_field_records, encode_ground_tile
from driftline.maps.ground.fields import MAX_OUTLINE_VERTEX_COUNT, derive_fields
from driftline.maps.ground.surface import rasterize_surface
from driftline.maps.ground.tile_features import collect_tile_features
from driftline.maps.ground.tile_format import (
    CHECKSUM,
    HEADER,
    NEAR_POWER_LINE_FLAG,
    NO_VALUE,
    RASTER_SIZE,
    Cover,
    FieldKind,
    RoadKind,
    compute_checksum,
)
from driftline.maps.ground.tile_frame import TileFrame
from driftline.maps.sources.elevation import ElevationGrid
from driftline.maps.sources.features import Feature, FeatureIndex, Kind
from driftline.maps.sources.osm import OsmExtract
from driftline.maps.tiling import Bounds, Tile

TILE = Tile(12, 2100, 1400)
FRAME = TileFrame(TILE)
SAMPLE_PATH = Path(__file__).parents[4] / "__tests__/fixtures/formats/v1/groundTile.bin"
MEADOW = shapely.box(500, 500, 900, 800)
# The scene of the app's sample tile, which __tests__/support/sampleGround.ts describes.
SAMPLE_SCENE = [
    (Kind.MEADOW, MEADOW),
    (Kind.TRACK, shapely.LineString([(300, 490), (950, 490)])),
    (Kind.POWER_LINE, shapely.LineString([(1000, 0), (1000, 4000)])),
    (Kind.FARMLAND, shapely.box(1500, 500, 1900, 800)),
    (Kind.MINOR_ROAD, shapely.LineString([(1200, 820), (2500, 820)])),
    (Kind.BUILT_UP, shapely.box(2500, 0, 4000, 2000)),
    (Kind.WIND_TURBINE, shapely.Point(2000, 1500)),
    (Kind.FOREST, shapely.box(0, 2000, 4000, 3000)),
    (Kind.WATER, shapely.box(1500, 2200, 2100, 2800)),
]


def convert_to_degrees(geometry):
    return shapely.transform(geometry, FRAME.unproject, interleaved=False)


def create_extract(scene, coverage=(0, 0, 1500, 1500)):
    features = [Feature(kind, convert_to_degrees(geometry)) for kind, geometry in scene]
    bounds = Bounds(*convert_to_degrees(shapely.box(*coverage)).bounds)
    return OsmExtract(bounds, FeatureIndex(features))


def collect_features(*scene):
    return collect_tile_features(create_extract(scene), FRAME)


def create_hillside(step_deg=1 / 1200):
    """300 m, rising southward at 20% from y = 3,000 m."""
    bounds = TILE.get_bounds(margin=0.25)
    latitudes = np.arange(bounds.north, bounds.south, -step_deg)
    y_m = FRAME.project(np.column_stack([np.zeros_like(latitudes), latitudes]))[:, 1]
    column_count = round((bounds.east - bounds.west) / step_deg)
    elevations_m = np.tile(300 + 0.2 * np.maximum(0, y_m - 3000)[:, np.newaxis], column_count)
    return ElevationGrid(
        elevations_m.astype(np.float32), bounds.west, bounds.north, step_deg, step_deg
    )


def get_surface_value(features, x_m, y_m):
    cell_m = FRAME.size_m / RASTER_SIZE
    return rasterize_surface(features, FRAME)[int(y_m / cell_m), int(x_m / cell_m)]


def get_meadow_values(*scene):
    records = create_field_records(collect_features((Kind.MEADOW, MEADOW), *scene), None, FRAME)
    return next(record.values for record in records if record.values[0] == FieldKind.MEADOW)


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        (Kind.MEADOW, Cover.OPEN),
        (Kind.ORCHARD, Cover.FOREST),
        (Kind.WETLAND, Cover.WATER),
        (Kind.PARK, Cover.BUILT_UP),
        (Kind.NATURE_RESERVE, Cover.UNMAPPED),
    ],
)
def test_surface_classifies_land_cover(kind, expected):
    assert get_surface_value(collect_features((kind, MEADOW)), 700, 650) == expected


def test_surface_separates_untagged_land_from_land_outside_the_region():
    features = collect_features()
    assert get_surface_value(features, 1400, 700) == Cover.UNMAPPED
    assert get_surface_value(features, 1600, 700) == Cover.OUTSIDE_REGION


def test_surface_flags_a_power_line_in_the_next_tile():
    features = collect_features((Kind.POWER_LINE, shapely.LineString([(-50, 0), (-50, 900)])))
    assert get_surface_value(features, 30, 500) & NEAR_POWER_LINE_FLAG
    assert not get_surface_value(features, 70, 500) & NEAR_POWER_LINE_FLAG


def test_tagged_parcel_becomes_one_field():
    fields = derive_fields(collect_features((Kind.MEADOW, MEADOW)), FRAME)
    (meadow,) = [field for field in fields if field.kind is FieldKind.MEADOW]
    assert meadow.outline.area == pytest.approx(MEADOW.area, rel=0.06)


def test_untagged_land_yields_unmapped_fields():
    assert {field.kind for field in derive_fields(collect_features(), FRAME)} == {
        FieldKind.UNMAPPED
    }


def test_narrow_strip_is_no_field():
    fields = derive_fields(collect_features((Kind.MEADOW, shapely.box(100, 100, 700, 140))), FRAME)
    assert FieldKind.MEADOW not in {field.kind for field in fields}


@pytest.mark.parametrize("kind", [Kind.AIRFIELD, Kind.MILITARY, Kind.NATURE_RESERVE])
def test_designated_area_is_no_field(kind):
    fields = derive_fields(collect_features((Kind.MEADOW, MEADOW), (kind, MEADOW)), FRAME)
    assert not any(field.outline.intersects(MEADOW) for field in fields)


def test_field_leaves_out_a_single_tree():
    tree = shapely.Point(700, 650)
    fields = derive_fields(collect_features((Kind.MEADOW, MEADOW), (Kind.TREE, tree)), FRAME)
    assert min(field.outline.distance(tree) for field in fields) > 5


def test_field_across_a_tile_edge_is_whole_and_in_one_tile():
    meadow = shapely.box(-100, 500, 300, 800)
    extract = create_extract([(Kind.MEADOW, meadow)], coverage=(-1000, 0, 1000, 1000))
    areas_m2 = [
        field.outline.area
        for frame in (FRAME, TileFrame(TILE._replace(x=TILE.x - 1)))
        for field in derive_fields(collect_tile_features(extract, frame), frame)
        if field.kind is FieldKind.MEADOW
    ]
    assert areas_m2 == [pytest.approx(meadow.area, rel=0.06)]


points = st.tuples(st.integers(0, 1500), st.integers(0, 1500))
areas = st.tuples(
    st.sampled_from([Kind.FOREST, Kind.WATER, Kind.BUILDING]),
    st.builds(lambda xy, radius: shapely.Point(xy).buffer(radius), points, st.integers(2, 200)),
)
lines = st.tuples(
    st.sampled_from([Kind.MINOR_POWER_LINE, Kind.MINOR_ROAD, Kind.RAILWAY, Kind.STREAM]),
    st.builds(shapely.LineString, st.lists(points, min_size=2, max_size=4, unique=True)),
)


@settings(max_examples=25, deadline=None, derandomize=True)
@given(st.lists(areas | lines, min_size=1, max_size=12))
def test_fields_are_simple_outlines_that_touch_no_obstacle(scene):
    obstacles = [geometry for _, geometry in scene]
    for field in derive_fields(collect_features(*scene), FRAME):
        assert not shapely.intersects(field.outline, obstacles).any()
        assert not field.outline.interiors
        assert len(field.outline.exterior.coords) <= MAX_OUTLINE_VERTEX_COUNT


def test_field_records_the_distance_to_a_track():
    values = get_meadow_values((Kind.TRACK, shapely.LineString([(0, 400), (1500, 400)])))
    assert (values[6], values[9]) == (RoadKind.TRACK, pytest.approx(103, abs=3))


def test_motorway_gives_no_access():
    values = get_meadow_values((Kind.MOTORWAY, shapely.LineString([(0, 400), (1500, 400)])))
    assert values[6] == NO_VALUE


def test_railway_is_an_obstacle_and_a_pylon_on_its_line_is_not():
    scene = [
        (Kind.RAILWAY, shapely.LineString([(0, 400), (1500, 400)])),
        (Kind.POWER_LINE, shapely.LineString([(0, 900), (1500, 900)])),
        (Kind.PYLON, shapely.Point(700, 900)),
    ]
    *_, obstacle_count, _ = HEADER.unpack_from(
        encode_ground_tile(create_extract(scene), None, TILE)
    )
    assert obstacle_count == 2


def test_slope_is_measured_on_a_fine_grid():
    outline = shapely.box(500, 3500, 900, 3800)
    slope_percent = measure_slope_percent(outline, outline.centroid, create_hillside(), FRAME)
    assert slope_percent == pytest.approx(20, abs=0.5)


def test_slope_is_unknown_on_a_coarse_grid():
    grid = create_hillside(step_deg=1 / 120)
    assert measure_slope_percent(MEADOW, MEADOW.centroid, grid, FRAME) is None


def test_tile_outside_the_elevation_grid_has_no_elevation():
    patch = sample_elevation_patch(create_hillside(), TileFrame(TILE._replace(x=TILE.x + 3)))
    assert patch.elevations_m.size == 0


def encode_sample_tile():
    extract = create_extract(SAMPLE_SCENE, coverage=(0, 0, 4000, 4000))
    return encode_ground_tile(extract, create_hillside(), TILE)


def test_encoded_tile_and_sample_end_with_their_checksums():
    for tile in (encode_sample_tile(), SAMPLE_PATH.read_bytes()):
        content, trailer = tile[: -CHECKSUM.size], tile[-CHECKSUM.size :]
        assert CHECKSUM.unpack(trailer) == (compute_checksum(content),)


def test_encoder_writes_the_layout_of_the_sample_that_the_app_opens():
    encoded, sample = encode_sample_tile(), SAMPLE_PATH.read_bytes()
    # The header up to the run count, and the row offsets. Field outlines vary with GEOS.
    row_offsets = slice(HEADER.size, HEADER.size + 4 * (RASTER_SIZE + 1))
    assert HEADER.unpack_from(encoded)[:6] == HEADER.unpack_from(sample)[:6]
    assert encoded[row_offsets] == sample[row_offsets]
