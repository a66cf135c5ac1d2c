"""Ends a region in a hatched band, so that land without data never looks like open land."""

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image

from driftline.maps.render import palette
from driftline.maps.render.canvas import Canvas, create_paths
from driftline.maps.render.layers import TILE_MARGIN
from driftline.maps.render.palette import Color
from driftline.maps.tiling import Theme, Tile

BORDER_WIDTH_POINTS = 0.8
BAND_WIDTH_POINTS = 8
# Divides the tile size, so the pattern continues across tiles.
HATCH_PERIOD_PIXELS = 16
HATCH_WIDTH_PIXELS = 3
# Below full opacity: where regions overlap, the server keeps the most opaque pixel.
BORDER_ALPHA = 230
HATCH_ALPHA = 150
BAND_ALPHA = 30
MASK_COLOR = Color("white", "white")


def mask_region_edge(
    image: Image.Image, tile: Tile, theme: Theme, coverage: shapely.Geometry
) -> Image.Image:
    """Replace the pixels outside `coverage` by the band, and beyond it by transparency."""
    if coverage.contains(shapely.box(*tile.get_bounds())):
        return image
    paths = create_paths([shapely.clip_by_rect(coverage, *tile.get_bounds(TILE_MARGIN))], tile.z)

    def create_mask(distance_points: float) -> NDArray[np.bool_]:
        canvas = Canvas(tile, theme, Image.new("RGBA", image.size, "black"))
        for path in paths:
            canvas.fill_path(path, MASK_COLOR)
            canvas.stroke_path(path, MASK_COLOR, 2 * distance_points)
        return canvas.get_pixels()[..., 0] > 127

    indexes = np.arange(image.width)
    is_hatch = np.add.outer(indexes, indexes) % HATCH_PERIOD_PIXELS < HATCH_WIDTH_PIXELS
    alphas = np.select(
        [create_mask(BORDER_WIDTH_POINTS), ~create_mask(BAND_WIDTH_POINTS), is_hatch],
        [BORDER_ALPHA, 0, HATCH_ALPHA],
        BAND_ALPHA,
    )
    edge = Image.new("RGBA", image.size, getattr(palette.REGION_EDGE, theme))
    edge.putalpha(Image.fromarray(alphas.astype(np.uint8)))
    return Image.composite(image, edge, Image.fromarray(create_mask(0)))
