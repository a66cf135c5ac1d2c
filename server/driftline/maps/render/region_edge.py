"""Ends a region in a hatched band, so that land without data never looks like open land."""

import numpy as np
from PIL import Image

from driftline.maps.render import palette
from driftline.maps.render.canvas import project_coordinates
from driftline.maps.tiling import TILE_SIZE_POINTS, Bounds, Theme, Tile

BORDER_WIDTH_POINTS = 0.8
BAND_WIDTH_POINTS = 8
# Divides the tile size, so the pattern continues across tiles.
HATCH_PERIOD_PIXELS = 16
HATCH_WIDTH_PIXELS = 3
# Below full opacity: where regions overlap, the server keeps the most opaque pixel.
BORDER_ALPHA = 230
HATCH_ALPHA = 150
BAND_ALPHA = 30


def mask_region_edge(image: Image.Image, tile: Tile, theme: Theme, bounds: Bounds) -> Image.Image:
    """Replace the pixels outside `bounds` by the band, and beyond it by transparency."""
    corners = np.array([[bounds.west, bounds.north], [bounds.east, bounds.south]])
    origin = np.array([tile.x, tile.y]) * TILE_SIZE_POINTS
    (left, top), (right, bottom) = project_coordinates(corners, tile.z) - origin
    if max(left, top) <= 0 and min(right, bottom) >= TILE_SIZE_POINTS:
        return image
    indexes = np.arange(image.width)
    centres = (indexes + 0.5) * TILE_SIZE_POINTS / image.width
    distances = np.maximum.outer(
        np.maximum(top - centres, centres - bottom), np.maximum(left - centres, centres - right)
    )
    is_hatch = np.add.outer(indexes, indexes) % HATCH_PERIOD_PIXELS < HATCH_WIDTH_PIXELS
    alphas = np.select(
        [distances > BAND_WIDTH_POINTS, distances <= BORDER_WIDTH_POINTS, is_hatch],
        [0, BORDER_ALPHA, HATCH_ALPHA],
        BAND_ALPHA,
    )
    edge = Image.new("RGBA", image.size, getattr(palette.REGION_EDGE, theme))
    edge.putalpha(Image.fromarray(alphas.astype(np.uint8)))
    return Image.composite(edge, image, Image.fromarray(distances > 0))
