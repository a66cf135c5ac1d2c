import pytest
from typer.testing import CliRunner

from driftline.maps.commands import commands
from driftline.maps.render import palette
from driftline.maps.sources.elevation import read_elevation_grid
from driftline.maps.sources.features import Kind
from driftline.maps.sources.osm import read_osm_extract
from driftline.maps.storage.catalog import list_tile_sets
from driftline.maps.tiling import THEMES, count_tiles
from tests.maps.support import read_map_pixel

AIRFIELD_POSITION = (11.64, 49.985)
FOREST_POSITION = (11.5265, 50.0033)
PYLON_POSITION = (11.57032, 49.98724)


def parse_rgb(color):
    return list(bytes.fromhex(color[1:7]))


@pytest.fixture(scope="module")
def bayreuth(reference_directory, tmp_path_factory):
    source_directory = reference_directory / "regions" / "bayreuth"
    map_directory = tmp_path_factory.mktemp("maps")
    arguments = [
        "build-map",
        f"--osm={source_directory / 'north_bayreuth.osm.pbf'}",
        f"--elevation={source_directory / 'srtm_3arcsec.tif'}",
        f"--output={map_directory}",
    ]
    result = CliRunner().invoke(commands, arguments)
    assert result.exit_code == 0, result.output
    [tile_set] = list_tile_sets(map_directory)
    return tile_set


def test_bayreuth_airfield_is_at_488_m(reference_directory):
    grid = read_elevation_grid(reference_directory / "regions" / "bayreuth" / "srtm_3arcsec.tif")
    assert grid.sample_elevations(*AIRFIELD_POSITION) == pytest.approx([488], abs=2)


def test_bayreuth_has_the_bounds_of_its_extract(bayreuth):
    assert bayreuth.coverage.bounds == pytest.approx((11.481, 49.972, 11.605, 50.047), abs=0.001)


@pytest.mark.parametrize(
    ("layer", "zooms"), [("light", range(8, 15)), ("dark", range(8, 15)), ("ground", [12])]
)
def test_bayreuth_has_every_tile(bayreuth, layer, zooms):
    bounds = bayreuth.region.get_bounds()
    tile_counts = [len(bayreuth.list_byte_counts(layer, zoom, bounds, 1000)) for zoom in zooms]
    assert tile_counts == [count_tiles(bounds, zoom) for zoom in zooms]


@pytest.mark.parametrize("theme", THEMES)
def test_bayreuth_forest_is_green(bayreuth, theme):
    red, green, blue = parse_rgb(read_map_pixel(bayreuth, theme, 14, *FOREST_POSITION))
    assert green > max(red, blue) + 8


@pytest.mark.parametrize("theme", THEMES)
@pytest.mark.parametrize("zoom", [12, 13, 14])
def test_bayreuth_pylon_has_the_power_line_colour(bayreuth, theme, zoom):
    pixel = read_map_pixel(bayreuth, theme, zoom, *PYLON_POSITION)
    assert parse_rgb(pixel) == parse_rgb(getattr(palette.POWER_LINE, theme))


def test_leipzig_keeps_its_buildings_and_power_lines(reference_directory):
    extract = read_osm_extract(reference_directory / "regions" / "leipzig" / "leipzig.osm.pbf")
    buildings = extract.features.find_features(extract.bounds, Kind.BUILDING)
    lines = extract.features.find_features(extract.bounds, Kind.POWER_LINE, Kind.MINOR_POWER_LINE)
    # GDAL's default configuration finds 77,523 outlines: 8 are `building=no` and 2 have no area.
    # Another 1,909 buildings are mapped as one node.
    assert len(buildings) == 77_513 + 1_909
    # The extract has 248 ways, of which 4 were cut to a single node at its edge.
    assert len(lines) == 244
