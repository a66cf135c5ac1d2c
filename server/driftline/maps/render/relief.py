"""Hillshade and contours."""

import math
from dataclasses import dataclass, replace

import numpy as np
import shapely
from contourpy import contour_generator
from matplotlib.path import Path
from PIL import Image
from scipy import ndimage

from driftline.maps.render import palette
from driftline.maps.render.canvas import Canvas
from driftline.maps.render.labels import PlacedLabels, propose_line_labels
from driftline.maps.render.text import Label
from driftline.maps.sources.elevation import ElevationGrid
from driftline.maps.tiling import (
    EQUATOR_LENGTH_M,
    TILE_SIZE_POINTS,
    Bounds,
    FloatArray,
    Tile,
    unproject_x,
    unproject_y,
)

SAMPLE_SPACING_POINTS = 2
MARGIN_SAMPLE_COUNT = 2
MIN_SMOOTHING_CELLS = 0.6
# Each is a contour interval and the interval of the labelled index contours.
CONTOUR_INTERVALS_M = ((10, 50), (20, 100), (50, 250), (100, 500), (200, 1000), (500, 2500))
MIN_CONTOUR_SPACING_POINTS = 5
MIN_CONTOUR_ZOOM = 11
# Coarser grids miss whole hills, so their contours would mislead.
MAX_CONTOUR_RESOLUTION_M = 1000
CONTOUR_LABEL_SIZE = 7.5
MAX_SHADOW_OPACITY = 0.3
MAX_HIGHLIGHT_OPACITY = 0.3
# Few opacity steps keep the tile's palette, and so its file, small.
OPACITY_STEP = 4


@dataclass(frozen=True)
class Contour:
    elevation_m: int
    is_index: bool
    vertices: FloatArray


@dataclass(frozen=True)
class TileRelief:
    shadow: Image.Image
    highlight: Image.Image
    contours: list[Contour]

    def draw_shading(self, canvas: Canvas) -> None:
        canvas.blend_color(palette.SHADOW, self.shadow)
        canvas.blend_color(palette.HIGHLIGHT, self.highlight)

    def draw_contours(self, canvas: Canvas) -> None:
        for contour in self.contours:
            if contour.is_index:
                canvas.stroke_path(Path(contour.vertices), palette.INDEX_CONTOUR, 0.7)
            else:
                canvas.stroke_path(Path(contour.vertices), palette.CONTOUR, 0.45)

    def place_contour_label(self, frame: shapely.Polygon, labels: PlacedLabels) -> Label | None:
        """Label the longest index contour that has room inside `frame`."""
        index_contours = [contour for contour in self.contours if contour.is_index]
        for contour in sorted(index_contours, key=lambda contour: -len(contour.vertices)):
            text = f"{contour.elevation_m} m"
            template = Label(text, 0, 0, CONTOUR_LABEL_SIZE, palette.CONTOUR_TEXT)
            for label in propose_line_labels(shapely.LineString(contour.vertices), template):
                box = label.create_box(padding=12)
                if frame.contains(box) and not labels.find_labels(box):
                    return label
        return None


class Relief:
    """An elevation grid, smoothed for one zoom."""

    def __init__(self, grid: ElevationGrid, bounds: Bounds, zoom: int) -> None:
        self._grid = grid
        latitude = math.radians((bounds.south + bounds.north) / 2)
        self._metres_per_point = EQUATOR_LENGTH_M * math.cos(latitude) / (TILE_SIZE_POINTS << zoom)
        nearest_cells = ndimage.distance_transform_edt(
            np.isnan(grid.elevations_m), return_distances=False, return_indices=True
        )
        sigma = max(MIN_SMOOTHING_CELLS, self._metres_per_point / grid.resolution_m)
        smoothed = ndimage.gaussian_filter(grid.elevations_m[tuple(nearest_cells)], sigma)
        self._smoothed_grid = replace(grid, elevations_m=smoothed)
        rises_m = np.abs(np.diff(smoothed, axis=0, prepend=smoothed[:1]))
        steep_slope = float(np.percentile(rises_m, 90)) / grid.resolution_m
        # Gentle country is exaggerated, but not so far that a plain looks like hills.
        self._exaggeration = 0.6 / max(steep_slope, 0.1 * min(1, 300 / grid.resolution_m) ** 0.5)
        has_contours = zoom >= MIN_CONTOUR_ZOOM and grid.resolution_m <= MAX_CONTOUR_RESOLUTION_M
        min_interval_m = steep_slope * self._metres_per_point * MIN_CONTOUR_SPACING_POINTS
        self._contour_intervals_m = next(
            (pair for pair in CONTOUR_INTERVALS_M if has_contours and pair[0] >= min_interval_m),
            None,
        )

    def create_tile_relief(self, tile: Tile, size_pixels: int) -> TileRelief:
        sample_count = TILE_SIZE_POINTS // SAMPLE_SPACING_POINTS
        indexes: FloatArray = np.arange(
            0.5 - MARGIN_SAMPLE_COUNT, sample_count + MARGIN_SAMPLE_COUNT
        )
        x = tile.x * TILE_SIZE_POINTS + indexes * SAMPLE_SPACING_POINTS
        y = tile.y * TILE_SIZE_POINTS + indexes * SAMPLE_SPACING_POINTS
        world_size = TILE_SIZE_POINTS << tile.z
        longitudes, latitudes = unproject_x(x / world_size), unproject_y(y / world_size)[:, None]
        elevations_m = ndimage.map_coordinates(
            self._smoothed_grid.elevations_m,
            self._grid.get_cell_coordinates(longitudes, latitudes),
            output=np.float64,
            mode="nearest",
            prefilter=False,
        )
        elevations_m[np.isnan(self._grid.sample_elevations(longitudes, latitudes))] = np.nan

        south_slope, east_slope = np.gradient(
            elevations_m, SAMPLE_SPACING_POINTS * self._metres_per_point
        )
        # The light comes from the north-west, so ground that rises to the south-east is lit.
        light = np.nan_to_num(np.tanh((south_slope + east_slope) * self._exaggeration / 2**0.5))
        return TileRelief(
            shadow=create_opacity_mask(-light * MAX_SHADOW_OPACITY, size_pixels),
            highlight=create_opacity_mask(light * MAX_HIGHLIGHT_OPACITY, size_pixels),
            contours=self._trace_contours(x, y, elevations_m),
        )

    def _trace_contours(
        self, x: FloatArray, y: FloatArray, elevations_m: FloatArray
    ) -> list[Contour]:
        if self._contour_intervals_m is None or np.isnan(elevations_m).all():
            return []
        interval_m, index_interval_m = self._contour_intervals_m
        generator = contour_generator(x, y, elevations_m, line_type="Separate")
        lowest_m = math.ceil(np.nanmin(elevations_m) / interval_m) * interval_m
        return [
            # The offset keeps a lake or sea at exactly `level_m` from tracing rounding noise.
            Contour(level_m, level_m % index_interval_m == 0, np.asarray(vertices))
            for level_m in range(lowest_m, math.ceil(np.nanmax(elevations_m)), interval_m)
            for vertices in generator.lines(level_m + 0.01)
        ]


def create_opacity_mask(opacities: FloatArray, size_pixels: int) -> Image.Image:
    samples = Image.fromarray(np.round(np.clip(opacities, 0, 1) * 255).astype(np.uint8))
    start, stop = MARGIN_SAMPLE_COUNT, samples.width - MARGIN_SAMPLE_COUNT
    mask = samples.resize(
        (size_pixels, size_pixels), Image.Resampling.BILINEAR, box=(start, start, stop, stop)
    )
    return mask.point(lambda opacity: opacity // OPACITY_STEP * OPACITY_STEP)
