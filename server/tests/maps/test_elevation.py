import numpy as np
import pytest

from driftline.maps.errors import MapFileError
from driftline.maps.sources.elevation import ElevationGrid, merge_grids, read_elevation_grid
from driftline.maps.tiling import Bounds
from tests.maps.support import write_geotiff

ELEVATIONS = np.array([[100, 200, 300], [400, 500, 600], [700, 800, 900]], np.int16)


def test_geotiff_is_interpolated_between_cell_centres(tmp_path):
    grid = read_elevation_grid(write_geotiff(tmp_path / "grid.tif", ELEVATIONS, 10, 50, 0.1))
    assert grid.sample_elevations([10.05, 10.1], 49.95) == pytest.approx([100, 150])


def test_point_geotiff_has_its_tiepoint_at_a_cell_centre(tmp_path):
    path = write_geotiff(tmp_path / "grid.tif", ELEVATIONS, 10, 50, 0.1, raster_type=2)
    assert read_elevation_grid(path).sample_elevations(10.1, 49.9) == pytest.approx([500])


@pytest.mark.parametrize(("marker", "declared_marker"), [(0, 0), (-32768, None)])
def test_void_is_nan(tmp_path, marker, declared_marker):
    elevations = np.where(ELEVATIONS == 500, marker, ELEVATIONS)
    path = write_geotiff(tmp_path / "grid.tif", elevations, 10, 50, 0.1, nodata=declared_marker)
    assert np.isnan(read_elevation_grid(path).sample_elevations(10.15, 49.85)).all()


def test_position_outside_the_grid_is_nan(tmp_path):
    grid = read_elevation_grid(write_geotiff(tmp_path / "grid.tif", ELEVATIONS, 10, 50, 0.1))
    assert np.isnan(grid.sample_elevations(9.99, 49.85)).all()


@pytest.mark.parametrize(
    ("name", "west", "north"), [("N49E011.hgt", 11, 50), ("s34w071.HGT", -71, -33)]
)
def test_hgt_is_positioned_by_its_name(tmp_path, name, west, north):
    ELEVATIONS.astype(">i2").tofile(tmp_path / name)
    grid = read_elevation_grid(tmp_path / name)
    assert grid.sample_elevations([west, west + 1], [north, north - 1]) == pytest.approx([100, 900])


def test_cropped_grid_keeps_its_elevations(tmp_path):
    elevations = np.add.outer(np.arange(200), np.arange(200) * 10).astype(np.int16)
    path = write_geotiff(tmp_path / "grid.tif", elevations, 10, 50, 0.01)
    cropped = read_elevation_grid(path, Bounds(11, 49, 11.1, 49.1))
    assert cropped.elevations_m.size < elevations.size / 4
    assert cropped.sample_elevations(11.055, 49.045) == pytest.approx([1145])


def test_grid_outside_the_region_is_refused(tmp_path):
    path = write_geotiff(tmp_path / "grid.tif", ELEVATIONS, 10, 50, 0.1)
    with pytest.raises(MapFileError, match="outside"):
        read_elevation_grid(path, Bounds(0, 0, 1, 1))


def test_projected_geotiff_is_refused_with_the_conversion_command(tmp_path):
    path = write_geotiff(tmp_path / "grid.tif", ELEVATIONS, 600_000, 5_500_000, 30, model_type=1)
    with pytest.raises(MapFileError, match="gdalwarp"):
        read_elevation_grid(path)


@pytest.mark.parametrize(
    ("name", "message"),
    [("N49E011.hgt", "not a square"), ("grid.hgt", "south-west"), ("grid.tif", "not a readable")],
)
def test_damaged_file_is_refused(tmp_path, name, message):
    (tmp_path / name).write_bytes(b"truncated")
    with pytest.raises(MapFileError, match=message):
        read_elevation_grid(tmp_path / name)


def create_level_grid(elevation_m, west, north, step=0.5):
    return ElevationGrid(np.full((3, 3), elevation_m, np.float32), west, north, step, step)


def test_merged_grids_keep_their_positions():
    grid = merge_grids([create_level_grid(100, 11, 50), create_level_grid(200, 10, 51)])
    samples = grid.sample_elevations([11.7, 10.2, 10.2], [49.3, 50.8, 49.3])
    assert samples == pytest.approx([100, 200, np.nan], nan_ok=True)


def test_grids_of_different_cell_sizes_are_not_merged():
    with pytest.raises(MapFileError, match="different cell sizes"):
        merge_grids([create_level_grid(100, 11, 50), create_level_grid(200, 10, 51, step=0.25)])
