import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from driftline.maps.tiling import WORLD_BOUNDS, Bounds, Tile, count_tiles, iterate_tiles

tiles = st.integers(0, 16).flatmap(
    lambda z: st.builds(Tile, st.just(z), st.integers(0, 2**z - 1), st.integers(0, 2**z - 1))
)


def test_north_east_tile_spans_from_the_equator_to_the_map_limit():
    assert Tile(1, 1, 0).get_bounds() == pytest.approx((0, 0, 180, 85.0511), abs=1e-4)


def test_world_has_four_to_the_power_of_zoom_tiles():
    assert count_tiles(WORLD_BOUNDS, 5) == 1024


@settings(derandomize=True, deadline=None)
@given(tiles)
def test_tile_bounds_overlap_only_that_tile(tile):
    assert list(iterate_tiles(tile.get_bounds(), tile.z)) == [tile]


def test_bounds_that_only_touch_do_not_intersect():
    assert Bounds(0, 0, 1, 1).intersect(Bounds(1, 0, 2, 1)) is None
