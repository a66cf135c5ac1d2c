"""Tints the overview's land with Natural Earth's shaded relief."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from driftline.maps.render import palette
from driftline.maps.tiling import Theme, Tile, unproject_y

# The source's luminance on level ground, which maps to the theme's land colour.
LEVEL_GROUND_LUMINANCE = 198
LUMINANCE_GAINS: dict[Theme, float] = {"light": 0.55, "dark": 0.26}
CHROMA_GAINS: dict[Theme, float] = {"light": 0.24, "dark": 0.12}
# Rows are resampled evenly in latitude at this density, then picked for the Mercator rows.
ROW_OVERSAMPLING = 3


class OverviewBackground:
    def __init__(self, relief_path: Path) -> None:
        """`relief_path` is a plate carrée image of the whole world."""
        self._image = Image.open(relief_path).convert("RGB")

    def _reproject_tile(self, tile: Tile, size_pixels: int) -> NDArray[np.float32]:
        west, south, east, north = tile.get_bounds()
        box = np.array([west + 180, 90 - north, east + 180, 90 - south]) * self._image.width / 360
        row_count = size_pixels * ROW_OVERSAMPLING
        window = self._image.resize((size_pixels, row_count), Image.Resampling.BICUBIC, tuple(box))
        latitudes = unproject_y((tile.y + (np.arange(size_pixels) + 0.5) / size_pixels) / 2**tile.z)
        rows = ((north - latitudes) / (north - south) * row_count).astype(int)
        return np.asarray(np.asarray(window)[rows], np.float32)

    def __call__(self, tile: Tile, theme: Theme, size_pixels: int) -> Image.Image:
        colors = self._reproject_tile(tile, size_pixels)
        luminance = colors.mean(axis=-1, keepdims=True)
        tinted = (
            np.array(palette.OVERVIEW_LAND.get_rgba(theme)[:3]) * 255
            + (luminance - LEVEL_GROUND_LUMINANCE) * LUMINANCE_GAINS[theme]
            + (colors - luminance) * CHROMA_GAINS[theme]
        )
        return Image.fromarray(np.clip(tinted, 0, 255).astype(np.uint8)).convert("RGBA")
