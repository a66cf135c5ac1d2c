"""Places the labels of one zoom for the whole map, so that no tile cuts or repeats one."""

import math
import textwrap
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import product
from typing import Literal

import numpy as np
import shapely

from driftline.maps.render.canvas import project_coordinates
from driftline.maps.render.palette import Color
from driftline.maps.render.text import DOT_RADIUS, Label, is_drawable, measure_text
from driftline.maps.sources.features import Feature, FeatureIndex, Kind
from driftline.maps.tiling import TILE_SIZE_POINTS, Bounds, Tile

MAX_LINE_LENGTH = 20
MAX_LINE_COUNT = 3
SYMBOL_RADIUS = 7
# The same text is not repeated within this many points.
REPEAT_DISTANCE = 300
# A line is straight enough for a label where its chord is this fraction of its length.
MIN_STRAIGHTNESS = 0.96
CANDIDATE_SPACING = 24
HAZARD_KINDS = (Kind.POWER_LINE, Kind.MINOR_POWER_LINE)
SYMBOL_KINDS = (Kind.AIRFIELD, Kind.BALLOON_FIELD, Kind.MAST, Kind.WIND_TURBINE)


@dataclass(frozen=True)
class LabelRule:
    kind: Kind
    color: Color
    size: float
    min_zoom: int = 0
    max_zoom: int = 99
    placement: Literal["centre", "beside", "dot", "area", "line"] = "centre"
    attribute: Literal["name", "reference", "height"] = "name"
    # Empty space that the label keeps around itself, in points.
    padding: float = 5
    symbol_radius: float = SYMBOL_RADIUS


class PlacedLabels:
    """Labels of one zoom, indexed by the tiles that they touch."""

    def __init__(self) -> None:
        self._cells: dict[tuple[int, int], list[tuple[Label, shapely.Polygon]]] = defaultdict(list)
        self._positions_by_text: dict[str, list[tuple[float, float]]] = defaultdict(list)

    def _list_cells(self, box: shapely.Polygon) -> Iterator[tuple[int, int]]:
        left, top, right, bottom = (int(edge // TILE_SIZE_POINTS) for edge in box.bounds)
        return product(range(left, right + 1), range(top, bottom + 1))

    def add_label(self, label: Label) -> None:
        self._positions_by_text[label.text].append((label.x, label.y))
        box = label.create_box()
        for cell in self._list_cells(box):
            self._cells[cell].append((label, box))

    def find_labels(self, area: shapely.Polygon) -> list[Label]:
        entries = (entry for cell in self._list_cells(area) for entry in self._cells.get(cell, []))
        return [label for label, box in entries if area.intersects(box)]

    def is_repeated(self, label: Label) -> bool:
        positions = self._positions_by_text.get(label.text, [])
        return any(math.dist(other, (label.x, label.y)) < REPEAT_DISTANCE for other in positions)

    def get_tile_labels(self, tile: Tile) -> list[Label]:
        return [label for label, _ in self._cells.get((tile.x, tile.y), [])]


def get_label_text(feature: Feature, rule: LabelRule) -> str:
    if rule.attribute == "height":
        return f"{feature.height_m:.0f} m" if feature.height_m else ""
    if rule.attribute == "reference":
        return (feature.reference or "").split(";")[0].strip()
    name = " ".join((feature.name or "").split())
    if rule.placement == "line":
        return name
    lines = textwrap.wrap(name, MAX_LINE_LENGTH, break_long_words=False)
    return "\n".join(lines) if len(lines) <= MAX_LINE_COUNT else ""


def project_geometries(geometries: Sequence[shapely.Geometry], zoom: int) -> list[shapely.Geometry]:
    return list(shapely.transform(geometries, lambda points: project_coordinates(points, zoom)))


def propose_line_labels(line: shapely.LineString, template: Label) -> Iterator[Label]:
    """Yield `template` on the straight parts of `line`, from the middle outwards."""
    width, _ = measure_text(template.text, template.size)
    starts = np.arange(0, line.length - width, CANDIDATE_SPACING)
    for start in sorted(starts, key=lambda start: abs(2 * start + width - line.length)):
        points = shapely.line_interpolate_point(line, [start, start + width])
        (left, left_y), (right, right_y) = sorted(shapely.get_coordinates(points).tolist())
        if math.hypot(right - left, right_y - left_y) >= MIN_STRAIGHTNESS * width:
            angle_rad = math.atan2(right_y - left_y, right - left)
            yield template._replace(
                x=(left + right) / 2, y=(left_y + right_y) / 2, angle_rad=angle_rad
            )


def propose_point_labels(geometry: shapely.Geometry, text: str, rule: LabelRule) -> list[Label]:
    width, height = measure_text(text, rule.size)
    if rule.placement == "area" and geometry.area < width * height:
        return []
    anchor = geometry.point_on_surface()
    dot = (anchor.x, anchor.y) if rule.placement == "dot" else None
    if rule.placement in {"beside", "dot"}:
        radius = DOT_RADIUS if dot else rule.symbol_radius
        dx, dy = width / 2 + radius, height / 2 + radius
        offsets = [(0.0, dy), (dx, 0.0), (-dx, 0.0), (0.0, -dy)]
    else:
        offsets = [(0, 0), (0, -height), (0, height), (width / 2, 0), (-width / 2, 0)]
    return [
        Label(text, anchor.x + dx, anchor.y + dy, rule.size, rule.color, dot=dot)
        for dx, dy in offsets
    ]


class LabelPlacer:
    def __init__(self, features: FeatureIndex, coverage: shapely.Geometry, zoom: int) -> None:
        self.labels = PlacedLabels()
        self._features = features
        self._bounds = bounds = Bounds(*coverage.bounds)
        self._zoom = zoom
        [self._frame] = project_geometries([coverage], zoom)
        shapely.prepare(self._frame)
        lines = [feature.geometry for feature in features.find_features(bounds, *HAZARD_KINDS)]
        positions = [
            feature.geometry.point_on_surface()
            for feature in features.find_features(bounds, *SYMBOL_KINDS)
            if feature.min_zoom <= zoom
        ]
        symbols = shapely.buffer(
            project_geometries(positions, zoom), SYMBOL_RADIUS - 1, quad_segs=2
        )
        self._hazards = shapely.STRtree([*project_geometries(lines, zoom), *symbols])

    def _is_free(self, label: Label, rule: LabelRule) -> bool:
        if not self._frame.contains(label.create_box()):
            return False
        if self.labels.find_labels(label.create_box(rule.padding)):
            return False
        # One airfield or lake is often mapped as several features. Heights may repeat.
        return rule.attribute == "height" or not self.labels.is_repeated(label)

    def _covers_hazard(self, label: Label) -> bool:
        return len(self._hazards.query(label.create_box(), "intersects")) > 0

    def _place_point_label(self, geometry: shapely.Geometry, text: str, rule: LabelRule) -> None:
        candidates = sorted(propose_point_labels(geometry, text, rule), key=self._covers_hazard)
        if label := next((label for label in candidates if self._is_free(label, rule)), None):
            self.labels.add_label(label)

    def _place_line_labels(self, lines: list[shapely.Geometry], text: str, rule: LabelRule) -> None:
        merged = shapely.line_merge(shapely.multilinestrings(shapely.get_parts(lines)))
        for line in sorted(shapely.get_parts(merged), key=lambda line: -line.length):
            for label in propose_line_labels(line, Label(text, 0, 0, rule.size, rule.color)):
                if self._is_free(label, rule) and not self._covers_hazard(label):
                    self.labels.add_label(label)

    def apply_rule(self, rule: LabelRule) -> None:
        features = sorted(
            self._features.find_features(self._bounds, rule.kind),
            key=lambda feature: (feature.min_zoom, -feature.population, -feature.geometry.area),
        )
        lines_by_text = defaultdict(list)
        for feature in features:
            text = get_label_text(feature, rule)
            if feature.min_zoom > self._zoom or not is_drawable(text):
                continue
            [geometry] = project_geometries([feature.geometry], self._zoom)
            if rule.placement == "line":
                lines_by_text[text].append(geometry)
            else:
                self._place_point_label(geometry, text, rule)
        for text, lines in lines_by_text.items():
            self._place_line_labels(lines, text, rule)


def place_labels(
    features: FeatureIndex, rules: Sequence[LabelRule], coverage: shapely.Geometry, zoom: int
) -> PlacedLabels:
    """Place labels wholly inside `coverage`. Earlier `rules` take precedence."""
    placer = LabelPlacer(features, coverage, zoom)
    for rule in rules:
        if rule.min_zoom <= zoom <= rule.max_zoom:
            placer.apply_rule(rule)
    return placer.labels
