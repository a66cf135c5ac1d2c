"""The kinds of layer that a map style is made of. Widths and sizes are in points."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

import numpy as np
import shapely
from matplotlib.path import Path

from driftline.maps.render import palette
from driftline.maps.render.canvas import Canvas, create_paths, project_coordinates
from driftline.maps.render.palette import Color
from driftline.maps.sources.features import FeatureIndex, Kind
from driftline.maps.tiling import FloatArray, Tile

# Wider than any symbol or stroke, as a fraction of the tile.
TILE_MARGIN = 1 / 16
SYMBOL_HALO_WIDTH = 1.4


class TileGeometry:
    """The features around one tile, converted once for all layers and both themes."""

    def __init__(self, features: FeatureIndex, tile: Tile) -> None:
        self._features = features
        self._zoom = tile.z
        self._bounds = tile.get_bounds(TILE_MARGIN)
        self._paths: dict[Kind, list[Path]] = {}

    def _find_geometries(self, kind: Kind) -> list[shapely.Geometry]:
        features = self._features.find_features(self._bounds, kind)
        return [feature.geometry for feature in features if feature.min_zoom <= self._zoom]

    def get_paths(self, kind: Kind) -> list[Path]:
        if kind not in self._paths:
            clipped = shapely.clip_by_rect(self._find_geometries(kind), *self._bounds)
            self._paths[kind] = create_paths(clipped, self._zoom)
        return self._paths[kind]

    def get_positions(self, kind: Kind) -> FloatArray:
        points = shapely.point_on_surface(self._find_geometries(kind))
        return project_coordinates(shapely.get_coordinates(points), self._zoom)


class Layer(Protocol):
    @property
    def min_zoom(self) -> int: ...

    def draw(self, canvas: Canvas, geometry: TileGeometry, scale: float) -> None:
        """`scale` is the style's size factor at the tile's zoom."""


@dataclass(frozen=True)
class Fill:
    kind: Kind
    color: Color
    min_zoom: int = 0

    def draw(self, canvas: Canvas, geometry: TileGeometry, scale: float) -> None:
        for path in geometry.get_paths(self.kind):
            canvas.fill_path(path, self.color)


@dataclass(frozen=True)
class Stroke:
    kind: Kind
    color: Color
    width: float
    min_zoom: int = 0
    dashes: tuple[float, ...] = ()
    # Added to the width after scaling, for casings and for lines that must stay visible.
    fixed_width: float = 0

    def draw(self, canvas: Canvas, geometry: TileGeometry, scale: float) -> None:
        for path in geometry.get_paths(self.kind):
            canvas.stroke_path(path, self.color, self.width * scale + self.fixed_width, self.dashes)


@dataclass(frozen=True)
class Symbol:
    kind: Kind
    color: Color
    # Polylines around the feature's position, with y up.
    strokes: Sequence[Sequence[tuple[float, float]]]
    width: float
    min_zoom: int = 0

    def draw(self, canvas: Canvas, geometry: TileGeometry, scale: float) -> None:
        positions = geometry.get_positions(self.kind)
        if len(positions) == 0:
            return
        # Symbols shrink more slowly than lines, so that they stay recognisable.
        size = scale**0.6
        shape = Path.make_compound_path(*(Path(np.array(line) * size) for line in self.strokes))
        canvas.stroke_symbols(
            shape, positions, palette.HALO, (self.width + SYMBOL_HALO_WIDTH) * size
        )
        canvas.stroke_symbols(shape, positions, self.color, self.width * size)
