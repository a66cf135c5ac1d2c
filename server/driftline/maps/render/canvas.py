"""Draws on one tile. Coordinates are world points: (0, 0) is the north-west corner of the map."""

from collections.abc import Sequence
from typing import Any

import numpy as np
import shapely
from matplotlib.backend_bases import GraphicsContextBase
from matplotlib.backends.backend_agg import RendererAgg
from matplotlib.path import Path
from matplotlib.transforms import Affine2D
from numpy.typing import NDArray
from PIL import Image

from driftline.maps.render.palette import Color
from driftline.maps.tiling import (
    TILE_SIZE_POINTS,
    FloatArray,
    Theme,
    Tile,
    project_latitude,
    project_longitude,
)

POINTS_PER_INCH = 72
# Agg refuses a path that covers too many cells, so large layers are drawn in batches.
GEOMETRIES_PER_PATH = 2000
# Agg drops lines outside its buffer even where their width reaches inside, so the buffer is
# wider than the tile by more than half the widest stroke.
MARGIN_PIXELS = 26


def project_coordinates(coordinates: FloatArray, zoom: int) -> FloatArray:
    """Convert rows of longitude and latitude to world points at `zoom`."""
    x, y = project_longitude(coordinates[:, 0]), project_latitude(coordinates[:, 1])
    return np.column_stack([x, y]) * (TILE_SIZE_POINTS << zoom)


def create_paths(geometries: Sequence[shapely.Geometry], zoom: int) -> list[Path]:
    """Convert lines and polygons. Holes wind against their shell, as Agg's fill rule needs."""
    parts = shapely.get_parts(geometries)
    dimensions = shapely.get_dimensions(parts)
    paths = []
    for start in range(0, len(parts), GEOMETRIES_PER_PATH):
        batch = slice(start, start + GEOMETRIES_PER_PATH)
        rings = shapely.get_rings(shapely.orient_polygons(parts[batch][dimensions[batch] == 2]))
        lines = np.concatenate([rings, parts[batch][dimensions[batch] == 1]])
        coordinates, line_indexes = shapely.get_coordinates(lines, return_index=True)
        codes = np.where(np.diff(line_indexes, prepend=-1), Path.MOVETO, Path.LINETO)
        paths.append(Path(project_coordinates(coordinates, zoom), codes))
    return paths


class Canvas:
    def __init__(self, tile: Tile, theme: Theme, background: Image.Image) -> None:
        self.theme = theme
        scale = background.width / TILE_SIZE_POINTS
        buffer_size = background.width + 2 * MARGIN_PIXELS
        dpi = POINTS_PER_INCH * scale
        self._renderer: Any = RendererAgg(buffer_size, buffer_size, dpi)  # type: ignore[no-untyped-call]
        self._symbol_transform = Affine2D().scale(scale)
        self._transform = (
            Affine2D()
            .translate(-tile.x * TILE_SIZE_POINTS, -(tile.y + 1) * TILE_SIZE_POINTS)
            .scale(scale, -scale)
            .translate(MARGIN_PIXELS, MARGIN_PIXELS)
        )
        self.get_pixels()[:] = np.asarray(background)

    def get_pixels(self) -> NDArray[np.uint8]:
        """Return the tile's RGBA pixels as a writable view."""
        tile_extent = slice(MARGIN_PIXELS, -MARGIN_PIXELS)
        return np.asarray(self._renderer.buffer_rgba())[tile_extent, tile_extent]

    def _create_context(self, color: Color, width: float) -> GraphicsContextBase:
        context = GraphicsContextBase()
        context.set_foreground(color.get_rgba(self.theme))
        context.set_linewidth(width)
        context.set_capstyle("round")
        context.set_joinstyle("round")
        context.set_snap(False)
        return context

    def fill_path(self, path: Path, color: Color) -> None:
        context = self._create_context(color, 0)
        self._renderer.draw_path(context, path, self._transform, color.get_rgba(self.theme))

    def stroke_path(
        self, path: Path, color: Color, width: float, dashes: Sequence[float] = ()
    ) -> None:
        context = self._create_context(color, width)
        if dashes:
            context.set_capstyle("butt")
            context.set_dashes(0, dashes)
        self._renderer.draw_path(context, path, self._transform)

    def stroke_symbols(
        self, shape: Path, positions: FloatArray, color: Color, width: float
    ) -> None:
        """Draw `shape`, which is in points with y up, at each of `positions`."""
        context = self._create_context(color, width)
        self._renderer.draw_markers(
            context, shape, self._symbol_transform, Path(positions), self._transform
        )

    def blend_color(self, color: Color, opacity: Image.Image) -> None:
        image = Image.fromarray(self.get_pixels()).copy()
        image.paste(getattr(color, self.theme), mask=opacity)
        self.get_pixels()[:] = np.asarray(image)
