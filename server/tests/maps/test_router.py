import gzip
import shutil
from io import BytesIO
from pathlib import Path

import pytest
import shapely
from fastapi import FastAPI
from fastapi.testclient import TestClient
from PIL import Image

from driftline.error_handlers import add_error_handlers
from driftline.maps import service
from driftline.maps.router import router
from driftline.maps.schemas import MapBounds, MapRegion
from driftline.maps.storage.region_file import StoredTile, write_region_file
from driftline.maps.tiling import Bounds, Tile, iterate_tiles
from driftline.settings import Settings
from tests.maps.support import encode_image, write_mbtiles

TILE = Tile(12, 2162, 1388)
TILE_URL = "/maps/tiles/light/12/2162/1388"
GROUND_URL = "/maps/ground/12/2162/1388"
MBTILES_KEY = (12, 2162, 4095 - 1388)
BOUNDS = TILE.get_bounds()
WHITE_TILE = encode_image("white")
FORMAT_V1_PATH = Path(__file__).parents[1] / "fixtures" / "map_v1.region"


@pytest.fixture
def client(tmp_path):
    app = FastAPI()
    app.state.settings = Settings.model_construct(map_directory=tmp_path)
    add_error_handlers(app)
    app.include_router(router)
    return TestClient(app)


def write_region(path, bounds=BOUNDS, image=WHITE_TILE, ground=b"ground" * 100):
    region = MapRegion(
        id=path.name,
        name=path.stem,
        bounds=MapBounds(**bounds._asdict()),
        min_zoom=12,
        max_zoom=12,
        version="",
        attribution="© OpenStreetMap contributors",
        has_ground=True,
    )
    tiles = []
    for tile in iterate_tiles(bounds, 12):
        tiles += [StoredTile(theme, tile, len(image), image) for theme in ("light", "dark")]
        tiles.append(StoredTile("ground", tile, len(ground), gzip.compress(ground, mtime=0)))
    write_region_file(path, region, shapely.box(*bounds), tiles)


def get_regions(client):
    return client.get("/maps/regions").json()["regions"]


def get_area(client, bounds):
    return client.get("/maps/area", params=bounds._asdict())


def get_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def get_tile_url(tile):
    prefix = "/maps/ground" if tile["layer"] == "ground" else f"/maps/tiles/{tile['layer']}"
    return "{}/{z}/{x}/{y}".format(prefix, **tile)


def test_new_region_is_listed_without_a_restart(client, tmp_path):
    assert get_regions(client) == []
    write_region(tmp_path / "germany" / "valley.region")
    assert [region["id"] for region in get_regions(client)] == ["germany/valley.region"]


def test_replaced_region_has_a_new_version(client, tmp_path):
    write_region(tmp_path / "valley.region")
    [previous] = get_regions(client)
    write_region(tmp_path / "valley.region", image=encode_image("black"))
    assert get_regions(client)[0]["version"] != previous["version"]


def test_tile_is_served_with_cache_headers(client, tmp_path):
    write_region(tmp_path / "valley.region")
    response = client.get(TILE_URL)
    assert (response.content, response.headers["Content-Type"]) == (WHITE_TILE, "image/png")
    assert response.headers["Cache-Control"] == "public, max-age=86400"


def test_unchanged_tile_is_not_sent_again(client, tmp_path):
    write_region(tmp_path / "valley.region")
    headers = {"If-None-Match": client.get(TILE_URL).headers["ETag"]}
    assert client.get(TILE_URL, headers=headers).status_code == 304


@pytest.mark.parametrize("path", ["tiles/light/12/0/0", "tiles/dark/0/0/999999", "ground/12/0/0"])
def test_tile_outside_every_region_is_not_found(client, tmp_path, path):
    write_region(tmp_path / "valley.region")
    response = client.get(f"/maps/{path}")
    assert (response.status_code, response.json()["code"]) == (404, "tile_not_found")


@pytest.mark.parametrize("path", ["sepia/1/0/0", "light/-1/0/0", "light/9999/0/0", "light/1/a/0"])
def test_malformed_tile_address_is_refused(client, path):
    assert client.get(f"/maps/tiles/{path}").status_code == 422


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_ground_tile_is_compressed_when_the_client_accepts_it(client, tmp_path, accepted, expected):
    write_region(tmp_path / "valley.region", ground=b"fields")
    response = client.get(GROUND_URL, headers={"Accept-Encoding": accepted})
    assert (response.content, response.headers.get("Content-Encoding")) == (b"fields", expected)


def test_edge_band_does_not_hide_an_overlapping_region(client, tmp_path):
    write_region(tmp_path / "a.region", image=encode_image((0, 0, 0, 150)))
    write_region(tmp_path / "b.region", image=encode_image("red"))
    assert get_image(client, TILE_URL).getpixel((0, 0)) == (255, 0, 0, 255)


def test_region_that_covers_more_of_a_tile_supplies_its_ground_data(client, tmp_path):
    write_region(tmp_path / "a.region", TILE.get_bounds(margin=-0.4), ground=b"small")
    write_region(tmp_path / "b.region", ground=b"large")
    assert client.get(GROUND_URL).content == b"large"


def test_area_size_equals_the_downloaded_size(client, tmp_path):
    write_region(tmp_path / "valley.region", TILE.get_bounds(margin=1))
    area = get_area(client, BOUNDS).json()
    byte_counts = [len(client.get(get_tile_url(tile)).content) for tile in area["tiles"]]
    assert len(byte_counts) == 3
    assert (area["byteCount"], area["isByteCountExact"]) == (sum(byte_counts), True)


def test_area_counts_overlapping_regions_once(client, tmp_path):
    western_half = BOUNDS._replace(east=(BOUNDS.west + BOUNDS.east) / 2)
    write_region(tmp_path / "a.region", western_half)
    write_region(tmp_path / "b.region", western_half)
    area = get_area(client, BOUNDS).json()
    assert (len(area["tiles"]), area["coveredFraction"]) == (3, 0.5)


def test_area_without_a_region_is_empty(client):
    area = get_area(client, BOUNDS).json()
    assert (area["tiles"], area["byteCount"], area["coveredFraction"]) == ([], 0, 0)


def test_area_across_the_antimeridian_has_both_sides(client, tmp_path):
    write_region(tmp_path / "west.region", Bounds(179.95, -17.02, 180, -17.01))
    write_region(tmp_path / "east.region", Bounds(-180, -17.02, -179.95, -17.01))
    area = get_area(client, Bounds(179.99, -17.02, -179.99, -17.01)).json()
    assert {tile["x"] for tile in area["tiles"]} == {0, 4095}


def test_area_with_too_many_tiles_is_refused(client, tmp_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_AREA_TILE_COUNT", 2)
    write_region(tmp_path / "valley.region")
    assert get_area(client, BOUNDS).json()["code"] == "area_too_large"


@pytest.mark.parametrize(
    "bounds", [(0, 2, 1, 1), (1, 0, 1, 1), (180, 0, -180, 1), (0, 0, 181, 1), ("nan", 0, 1, 1)]
)
def test_invalid_area_is_refused(client, bounds):
    assert get_area(client, Bounds(*bounds)).status_code == 422


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_mbtiles_tile_is_served_in_the_common_size(client, tmp_path, image_format):
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: encode_image("white", 256, image_format)})
    image = get_image(client, TILE_URL)
    assert (image.format, image.size) == ("JPEG", (768, 768))


def test_mbtiles_tile_is_dimmed_for_the_dark_theme(client, tmp_path):
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: WHITE_TILE})
    assert max(get_image(client, TILE_URL.replace("light", "dark")).getpixel((0, 0))) < 150


def test_mbtiles_without_bounds_is_described_by_its_tiles(client, tmp_path):
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: WHITE_TILE})
    [region] = get_regions(client)
    assert (region["bounds"], region["maxZoom"]) == (pytest.approx(BOUNDS._asdict()), 12)


def test_mbtiles_attribution_is_plain_text(client, tmp_path):
    attribution = '<a href="https://example.org">&copy; Survey</a>'
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: WHITE_TILE}, attribution=attribution)
    assert get_regions(client)[0]["attribution"] == "© Survey"


def test_mbtiles_area_lists_both_themes_with_an_estimated_size(client, tmp_path):
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: WHITE_TILE})
    area = get_area(client, BOUNDS).json()
    assert [get_tile_url(tile) for tile in area["tiles"]] == [
        TILE_URL,
        TILE_URL.replace("light", "dark"),
    ]
    assert area["isByteCountExact"] is False


def test_damaged_mbtiles_tile_is_not_found(client, tmp_path):
    write_mbtiles(tmp_path / "a.mbtiles", {(12, 0, 0): WHITE_TILE, MBTILES_KEY: b"damaged"})
    assert client.get(TILE_URL).status_code == 404


def test_built_region_takes_precedence_over_mbtiles(client, tmp_path):
    write_mbtiles(tmp_path / "a.mbtiles", {MBTILES_KEY: encode_image("black")})
    write_region(tmp_path / "z.region")
    assert client.get(TILE_URL).content == WHITE_TILE


def test_unusable_files_are_logged_and_skipped(client, tmp_path, caplog):
    write_mbtiles(tmp_path / "vector.mbtiles", {MBTILES_KEY: b"\x1f\x8b"}, format="pbf")
    (tmp_path / "damaged.region").write_text("This is not an SQLite file.")
    assert get_regions(client) == []
    assert "vector tiles" in caplog.text
    assert "damaged.region" in caplog.text


def test_format_version_1_is_served_whole(client, tmp_path):
    shutil.copy(FORMAT_V1_PATH, tmp_path)
    [region] = get_regions(client)
    tiles = get_area(client, Bounds(**region["bounds"])).json()["tiles"]
    assert {tile["layer"] for tile in tiles} == {"light", "dark", "ground"}
    for tile in tiles:
        assert len(client.get(get_tile_url(tile)).content) == tile["byteCount"]
