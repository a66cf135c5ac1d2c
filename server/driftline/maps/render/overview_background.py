"""Tints the overview's land with Natural Earth's shaded relief."""

from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage

from driftline.maps.render import palette
from driftline.maps.tiling import Theme, Tile, unproject_x, unproject_y

# The source's luminance on level ground, which maps to the theme's land colour.
LEVEL_GROUND_LUMINANCE = 215
LUMINANCE_GAINS: dict[Theme, float] = {"light": 0.6, "dark": 0.3}
CHROMA_GAINS: dict[Theme, float] = {"light": 0.35, "dark": 0.12}


class OverviewBackground:
    def __init__(self, relief_path: Path) -> None:
        """`relief_path` is a plate carrée image of the whole world."""
        self._pixels = np.asarray(Image.open(relief_path).convert("RGB"))

    def __call__(self, tile: Tile, theme: Theme, size_pixels: int) -> Image.Image:
        fractions = (np.arange(size_pixels) + 0.5) / size_pixels
        pixels_per_degree = self._pixels.shape[1] / 360
        columns = (unproject_x((tile.x + fractions) / 2**tile.z) + 180) * pixels_per_degree
        rows = (90 - unproject_y((tile.y + fractions) / 2**tile.z)) * pixels_per_degree
        coordinates = np.meshgrid(rows - 0.5, columns - 0.5, indexing="ij")
        channels = [
            ndimage.map_coordinates(channel, coordinates, np.float32, 2, "nearest", prefilter=False)
            for channel in np.moveaxis(self._pixels, -1, 0)
        ]
        colors = np.stack(channels, axis=-1)
        luminance = colors.mean(axis=-1, keepdims=True)
        tinted = (
            np.array(palette.OVERVIEW_LAND.get_rgba(theme)[:3]) * 255
            + (luminance - LEVEL_GROUND_LUMINANCE) * LUMINANCE_GAINS[theme]
            + (colors - luminance) * CHROMA_GAINS[theme]
        )
        return Image.fromarray(np.clip(tinted, 0, 255).astype(np.uint8)).convert("RGBA")
