import json
import zipfile
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from PIL import Image

from dev.demo_region import DEMO_REGION_PATH, prepare_demo_region
from driftline.maps.builder.bundle import WORLD_LAYER, write_bundle
from driftline.maps.render import palette
from driftline.maps.storage.catalog import list_tile_sets
from driftline.maps.tiling import THEMES, Bounds, iterate_tiles
from tests.maps.support import read_map_pixel

BUNDLE_DIRECTORY = Path(__file__).parents[3] / "assets" / "map"


def read_manifest(directory):
    return json.loads((directory / "manifest.json").read_text(encoding="utf-8"))


def test_bundle_has_every_tile_of_its_manifest_in_the_declared_size():
    expected_sizes = {
        f"{layer['id']}/{theme}/{z}/{x}/{y}": layer["tileSize"]
        for layer in read_manifest(BUNDLE_DIRECTORY)["layers"]
        for theme in THEMES
        for zoom in range(layer["minZoom"], layer["maxZoom"] + 1)
        for z, x, y in iterate_tiles(Bounds(**layer["bounds"]), zoom)
    }
    with zipfile.ZipFile(BUNDLE_DIRECTORY / "tiles.zip") as archive:
        sizes = {
            name: Image.open(archive.open(name), formats=("PNG", "JPEG")).width
            for name in archive.namelist()
        }
    assert sizes == expected_sizes


def test_bundle_version_follows_its_tiles(tmp_path):
    versions = []
    for content in (b"first", b"first", b"second"):
        write_bundle(tmp_path, [WORLD_LAYER], [("world/light/0/0/0", content)])
        versions.append(read_manifest(tmp_path)["version"])
    assert versions[0] == versions[1] != versions[2]


def test_demo_region_shows_lake_tollense(tmp_path):
    prepare_demo_region(tmp_path)
    [tile_set] = list_tile_sets(tmp_path)
    assert read_map_pixel(tile_set, "light", 14, 13.23, 53.53) == palette.WATER.light + "ff"


def test_concurrent_preparations_leave_one_complete_demo_region(tmp_path):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(prepare_demo_region, [tmp_path] * 4))
    [path] = tmp_path.iterdir()
    assert path.read_bytes() == DEMO_REGION_PATH.read_bytes()
