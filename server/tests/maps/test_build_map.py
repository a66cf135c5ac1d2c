import numpy as np
import pytest
from typer.testing import CliRunner

from driftline.maps.builder import region
from driftline.maps.commands import commands
from driftline.maps.render import palette
from driftline.maps.storage.catalog import list_tile_sets
from driftline.maps.tiling import THEMES, Bounds, Tile
from tests.maps.support import create_ring, read_map_pixel, write_geotiff, write_osm

BOUNDS = Bounds(10.03, 50.02, 10.05, 50.03)
FOREST = (create_ring(10.031, 50.021, 10.06, 50.024), {"landuse": "forest"})
POWER_LINE = ([(10.02, 50.027), (10.06, 50.027)], {"power": "line"})


def run_build(directory, *options):
    osm_path = write_osm(directory / "test_valley.osm", BOUNDS, FOREST, POWER_LINE)
    arguments = ["build-map", "--osm", osm_path, "--output", directory / "maps", *options]
    return CliRunner().invoke(commands, [str(argument) for argument in arguments])


def run_small_build(directory, *options):
    return run_build(directory, "--workers", 1, "--max-zoom", 12, *options)


@pytest.fixture(scope="module")
def built_region(tmp_path_factory):
    directory = tmp_path_factory.mktemp("build")
    result = run_build(directory, "--workers", 2)
    assert result.exit_code == 0, result.output
    [tile_set] = list_tile_sets(directory / "maps")
    return tile_set


def test_region_is_described_by_its_extract(built_region):
    description = built_region.region
    assert (description.name, description.get_bounds()) == ("Test Valley", BOUNDS)
    assert (description.min_zoom, description.max_zoom) == (8, 14)
    assert "OpenStreetMap" in description.attribution


@pytest.mark.parametrize("theme", THEMES)
@pytest.mark.parametrize(
    ("latitude", "color"),
    [(50.022, palette.FOREST), (50.027, palette.POWER_LINE), (50.029, palette.UNTAGGED_LAND)],
)
def test_feature_is_drawn_at_its_position(built_region, theme, latitude, color):
    assert read_map_pixel(built_region, theme, 14, 10.04, latitude) == getattr(color, theme) + "ff"


def test_map_is_transparent_outside_the_region(built_region):
    assert read_map_pixel(built_region, "light", 14, 10.055, 50.022).endswith("00")


def test_region_has_ground_data(built_region):
    assert list(built_region.list_byte_counts("ground", 12, BOUNDS, 10)) == [Tile(12, 2162, 1388)]


def test_tiles_far_from_any_data_are_omitted(tmp_path):
    track = ([(10.035, 50.02), (10.035, 50.03)], {"highway": "track"})
    wide_bounds = Bounds(10.03, 50.02, 10.3, 50.03)
    result = run_small_build(tmp_path, "--osm", write_osm(tmp_path / "a.osm", wide_bounds, track))
    assert result.exit_code == 0, result.output
    [tile_set] = list_tile_sets(tmp_path / "maps")
    assert list(tile_set.list_byte_counts("light", 12, wide_bounds, 10)) == [Tile(12, 2162, 1388)]


def test_elevation_with_voids_is_accepted(tmp_path):
    elevations = np.add.outer(np.arange(30), np.arange(30)).astype(np.int16) * 5
    elevations[10:15, 10:15] = -32768
    path = write_geotiff(tmp_path / "grid.tif", elevations, 10.025, 50.035, 0.001, nodata=-32768)
    result = run_small_build(tmp_path, "--elevation", path, "--elevation-credit", "NASA SRTM")
    assert result.exit_code == 0, result.output
    assert list_tile_sets(tmp_path / "maps")[0].region.attribution.endswith("NASA SRTM")


def test_parts_of_one_extract_with_different_names_are_both_kept(tmp_path):
    run_small_build(tmp_path, "--name", "West valley", "--bounds", 10.03, 50.02, 10.04, 50.03)
    run_small_build(tmp_path, "--name", "East valley", "--bounds", 10.04, 50.02, 10.05, 50.03)
    file_names = sorted(path.name for path in (tmp_path / "maps").iterdir())
    assert file_names == ["east-valley.region", "west-valley.region"]


@pytest.mark.parametrize(("file_count", "expected"), [(1, "50%"), (2, "100%")])
def test_build_reports_how_much_its_elevation_files_cover(tmp_path, file_count, expected):
    options = []
    for index, west in enumerate([10.025, 10.04][:file_count]):
        elevations = np.full((30, 15), 300, np.int16)
        path = write_geotiff(tmp_path / f"{index}.tif", elevations, west, 50.035, 0.001)
        options += ["--elevation", path]
    assert f"covers {expected} of the region" in run_small_build(tmp_path, *options).output


def test_rebuilding_the_same_extract_keeps_the_version(tmp_path):
    versions = []
    for _ in range(2):
        run_small_build(tmp_path)
        versions.append(list_tile_sets(tmp_path / "maps")[0].region.version)
    assert versions[0] == versions[1]


def test_failed_build_leaves_only_the_previous_region(tmp_path, monkeypatch):
    def raise_disk_full(_image):
        raise OSError("No space left on device")

    run_small_build(tmp_path)
    previous_files = {path: path.read_bytes() for path in (tmp_path / "maps").iterdir()}
    monkeypatch.setattr(region, "encode_png", raise_disk_full)

    result = run_small_build(tmp_path)

    assert (result.exit_code, "No space left" in result.output) == (1, True)
    assert {path: path.read_bytes() for path in (tmp_path / "maps").iterdir()} == previous_files
