"""Turns text into outlines, which are identical on both sides of a tile edge."""

import math
import pathlib
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
import shapely
from matplotlib.font_manager import FontProperties, get_font
from matplotlib.path import Path
from matplotlib.textpath import TextToPath
from matplotlib.transforms import Affine2D

from driftline.maps.render.palette import Color

FONT_PATH = pathlib.Path(__file__).parent / "fonts" / "Inter_600SemiBold.ttf"
# As fractions of the font size.
CAP_HEIGHT = 0.73
LINE_HEIGHT = 1.15
# In points.
HALO_WIDTH = 2.4
DOT_RADIUS = 1.6
CORNER_SIGNS = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)])


@cache
def get_supported_characters() -> frozenset[str]:
    return frozenset(map(chr, get_font(str(FONT_PATH)).get_charmap())) | {"\n"}


def is_drawable(text: str) -> bool:
    has_ink = all(line.strip() for line in text.split("\n"))
    return has_ink and get_supported_characters().issuperset(text)


@lru_cache(maxsize=8192)
def create_text_outline(text: str) -> Path:
    """Return centred lines at font size 1, with y down."""
    converter = TextToPath()
    font = FontProperties(fname=FONT_PATH)
    lines = text.split("\n")
    paths = []
    for index, line in enumerate(lines):
        outline, codes = converter.get_text_path(font, line)
        vertices = np.array(outline) * [1, -1] / converter.FONT_SCALE
        x = vertices[np.array(codes) != Path.CLOSEPOLY, 0]
        baseline = CAP_HEIGHT / 2 + (index - (len(lines) - 1) / 2) * LINE_HEIGHT
        paths.append(Path(vertices + np.array([-(x.min() + x.max()) / 2, baseline]), codes))
    return Path.make_compound_path(*paths)


@lru_cache(maxsize=8192)
def measure_text(text: str, size: float) -> tuple[float, float]:
    """Return the width and height with the halo, in points."""
    outline = create_text_outline(text)
    x = np.asarray(outline.vertices)[np.asarray(outline.codes) != Path.CLOSEPOLY, 0]
    height = (text.count("\n") + 1) * LINE_HEIGHT
    return float(np.ptp(x)) * size + HALO_WIDTH, height * size + HALO_WIDTH / 2


class Label(NamedTuple):
    """Text centred on a position in world points."""

    text: str
    x: float
    y: float
    size: float
    color: Color
    angle_rad: float = 0
    # The position of a dot that marks the labelled place.
    dot: tuple[float, float] | None = None

    def create_path(self) -> Path:
        transform = Affine2D().scale(self.size).rotate(self.angle_rad).translate(self.x, self.y)
        outline = create_text_outline(self.text).transformed(transform)
        if self.dot is None:
            return outline
        return Path.make_compound_path(outline, Path.circle(self.dot, DOT_RADIUS))

    def create_box(self, padding: float = 0) -> shapely.Polygon:
        width, height = measure_text(self.text, self.size)
        cos, sin = math.cos(self.angle_rad), math.sin(self.angle_rad)
        offsets = CORNER_SIGNS * (width / 2 + padding, height / 2 + padding)
        corners = offsets @ [(cos, sin), (-sin, cos)] + (self.x, self.y)
        if self.dot is not None:
            dot_corners = CORNER_SIGNS * (DOT_RADIUS + HALO_WIDTH / 2) + self.dot
            corners = np.concatenate([corners, dot_corners])
        return shapely.convex_hull(shapely.linestrings(corners))
