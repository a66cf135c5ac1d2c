"""Map regions and tiles. No route needs a sign-in."""

import gzip
import hashlib
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Path, Query, Request, Response

from driftline.dependencies import SettingsDependency
from driftline.maps import service
from driftline.maps.ground.tile_format import GROUND_TILE_ZOOM
from driftline.maps.schemas import MapArea, MapBounds, MapRegionList
from driftline.maps.storage.catalog import list_tile_sets
from driftline.maps.storage.tile_set import TileSet
from driftline.maps.tiling import TILE_SIZE_PIXELS, Theme, Tile

TILE_CACHE_CONTROL = "public, max-age=86400"
PNG_SIGNATURE = b"\x89PNG"
MAX_REQUEST_ZOOM = 30

router = APIRouter(prefix="/maps", tags=["maps"])

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_REQUEST_ZOOM)]


def get_tile_sets(settings: SettingsDependency) -> list[TileSet]:
    return list_tile_sets(settings.map_directory)


async def get_requested_tile(
    z: Annotated[int, Path(ge=0, le=MAX_REQUEST_ZOOM)], x: TileIndex, y: TileIndex
) -> Tile:
    if max(x, y) >= 2**z:
        raise service.create_tile_not_found_error()
    return Tile(z, x, y)


TileSetsDependency = Annotated[list[TileSet], Depends(get_tile_sets)]
TileDependency = Annotated[Tile, Depends(get_requested_tile)]


def describe_binary_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, schema)}}


def create_tile_response(
    request: Request, content: bytes, media_type: str, headers: dict[str, str]
) -> Response:
    entity_tag = f'"{hashlib.sha256(content).hexdigest()[:16]}"'
    headers = {**headers, "Cache-Control": TILE_CACHE_CONTROL, "ETag": entity_tag}
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(content, media_type=media_type, headers=headers)


@router.get("/regions")
def list_map_regions(tile_sets: TileSetsDependency, response: Response) -> MapRegionList:
    response.headers["Cache-Control"] = "no-cache"
    return MapRegionList(
        tile_size=TILE_SIZE_PIXELS,
        ground_zoom=GROUND_TILE_ZOOM,
        regions=[tile_set.region for tile_set in tile_sets],
    )


@router.get("/area")
def get_map_area(bounds: Annotated[MapBounds, Query()], tile_sets: TileSetsDependency) -> MapArea:
    """List the tiles of an area with their sizes, for an offline download."""
    return service.describe_area(tile_sets, bounds.split_at_antimeridian())


@router.get(
    "/tiles/{theme}/{z}/{x}/{y}", responses=describe_binary_response("image/png", "image/jpeg")
)
def get_map_tile(
    theme: Theme, tile: TileDependency, tile_sets: TileSetsDependency, request: Request
) -> Response:
    content = service.read_map_tile(tile_sets, theme, tile)
    media_type = "image/png" if content.startswith(PNG_SIGNATURE) else "image/jpeg"
    return create_tile_response(request, content, media_type, {})


@router.get("/ground/{z}/{x}/{y}", responses=describe_binary_response("application/octet-stream"))
def get_ground_tile(
    tile: TileDependency, tile_sets: TileSetsDependency, request: Request
) -> Response:
    content = service.read_ground_tile(tile_sets, tile)
    headers = {"Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(content)
    return create_tile_response(request, content, "application/octet-stream", headers)
