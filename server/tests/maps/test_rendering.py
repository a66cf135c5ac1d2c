import random
from itertools import combinations

import numpy as np
import pytest
import shapely
from PIL import Image

from driftline.maps.builder.region import create_land_background
from driftline.maps.render import palette
from driftline.maps.render.labels import place_labels, project_geometries
from driftline.maps.render.quantize import quantize_image
from driftline.maps.render.region_style import REGION_STYLE
from driftline.maps.render.relief import Relief
from driftline.maps.render.tile_renderer import TileRenderer
from driftline.maps.sources.elevation import ElevationGrid
from driftline.maps.sources.features import Feature, FeatureIndex, Kind
from driftline.maps.tiling import Tile, iterate_tiles

WEST_TILE, EAST_TILE = Tile(14, 8648, 5552), Tile(14, 8649, 5552)
BOUNDS = Tile(12, 2162, 1388).get_bounds()
AREA = shapely.box(*BOUNDS)


def list_labels(features):
    labels = place_labels(FeatureIndex(features), REGION_STYLE.label_rules, AREA, 14)
    return {label for tile in iterate_tiles(BOUNDS, 14) for label in labels.get_tile_labels(tile)}


def render_light_pixels(features, tile):
    index = FeatureIndex(features)
    labels = place_labels(index, REGION_STYLE.label_rules, AREA, 14)
    renderer = TileRenderer(REGION_STYLE, index, AREA, labels, None, 768, create_land_background)
    return np.asarray(renderer.render_tile(tile)["light"])


def create_random_villages():
    generator = random.Random(1)
    longitudes = [generator.uniform(BOUNDS.west, BOUNDS.east) for _ in range(200)]
    latitudes = [generator.uniform(BOUNDS.south, BOUNDS.north) for _ in range(200)]
    points = shapely.points(longitudes, latitudes)
    return [Feature(Kind.VILLAGE, point, f"Village {index}") for index, point in enumerate(points)]


def create_slope_grid(east_rise_m):
    elevations_m = 500 + np.tile(np.arange(100, dtype=np.float32) * east_rise_m, (100, 1))
    return ElevationGrid(elevations_m, BOUNDS.west - 0.002, BOUNDS.north + 0.002, 0.001, 0.001)


def test_label_on_a_tile_edge_is_drawn_whole_and_once():
    _, south, edge, north = WEST_TILE.get_bounds()
    half_tile = (edge - BOUNDS.west) / 2
    on_edge, centred = (
        [Feature(Kind.VILLAGE, shapely.Point(longitude, (south + north) / 2), "Harsdorf")]
        for longitude in (edge, edge + half_tile)
    )
    joined = np.hstack([render_light_pixels(on_edge, tile) for tile in (WEST_TILE, EAST_TILE)])
    expected = render_light_pixels(centred, EAST_TILE)
    assert len(np.unique(expected)) > 10
    np.testing.assert_allclose(joined[:, 384:1152].astype(int), expected, atol=2)


def test_labels_do_not_collide():
    boxes = [label.create_box() for label in list_labels(create_random_villages())]
    assert len(boxes) > 100
    assert not any(first.intersects(second) for first, second in combinations(boxes, 2))


def test_labels_stay_inside_the_region():
    [frame] = project_geometries([AREA], 14)
    labels = list_labels(create_random_villages())
    assert all(frame.contains(label.create_box()) for label in labels)


def test_label_moves_off_a_power_line():
    centre = AREA.centroid
    line = shapely.LineString([(BOUNDS.west, centre.y), (BOUNDS.east, centre.y)])
    [label] = list_labels([Feature(Kind.VILLAGE, centre, "Euben"), Feature(Kind.POWER_LINE, line)])
    assert not label.create_box().intersects(project_geometries([line], 14)[0])


@pytest.mark.parametrize(("name", "expected_count"), [("$5 Ranch$", 1), ("佐賀市", 0), (" ", 0)])
def test_only_names_that_the_font_can_draw_are_labelled(name, expected_count):
    assert len(list_labels([Feature(Kind.VILLAGE, AREA.centroid, name)])) == expected_count


def test_clearing_in_a_forest_is_not_filled():
    clearing = shapely.box(*WEST_TILE.get_bounds(margin=-0.25))
    forest = shapely.Polygon(AREA.exterior, [clearing.exterior])
    pixels = render_light_pixels([Feature(Kind.FOREST, forest)], WEST_TILE)
    colors = ["#" + pixels[index, index, :3].tobytes().hex() for index in (100, 384)]
    assert colors == [palette.FOREST.light, palette.UNTAGGED_LAND.light]


@pytest.mark.parametrize(("east_rise_m", "is_shadowed"), [(-3, True), (3, False)])
def test_slope_that_faces_east_is_in_shadow(east_rise_m, is_shadowed):
    relief = Relief(create_slope_grid(east_rise_m), BOUNDS, 14).create_tile_relief(EAST_TILE, 768)
    assert (relief.shadow.getpixel((384, 384)) > 0) is is_shadowed


def test_contours_have_ten_metre_intervals_on_a_gentle_slope():
    relief = Relief(create_slope_grid(2), BOUNDS, 14).create_tile_relief(EAST_TILE, 768)
    assert [contour.elevation_m for contour in relief.contours] == [550, 560, 570, 580, 590]


def test_void_has_no_contours_or_shading():
    grid = create_slope_grid(-3)
    grid.elevations_m[:, :60] = np.nan
    relief = Relief(grid, BOUNDS, 14).create_tile_relief(EAST_TILE, 768)
    assert (relief.contours, relief.shadow.getbbox()) == ([], None)


def test_quantizing_keeps_large_areas_and_a_rare_strong_colour_exact():
    pixels = np.full((64, 64, 4), (247, 244, 236, 255), np.uint8)
    pixels[32:] = (248, 240, 230, 255)
    pixels[0, :, 0] = np.arange(184, 248)
    pixels[10, 10] = (194, 24, 91, 255)
    quantized = np.asarray(quantize_image(Image.fromarray(pixels), 8).convert("RGBA"))
    np.testing.assert_array_equal(quantized[1:], pixels[1:])
