"""Draws a tile in both themes."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

import shapely
from PIL import Image

from driftline.maps.render import palette
from driftline.maps.render.canvas import Canvas
from driftline.maps.render.labels import PlacedLabels, project_geometries
from driftline.maps.render.layers import Layer, TileGeometry
from driftline.maps.render.relief import Relief
from driftline.maps.render.style import Style
from driftline.maps.render.text import HALO_WIDTH
from driftline.maps.sources.features import FeatureIndex
from driftline.maps.tiling import THEMES, Theme, Tile


@dataclass(frozen=True)
class TileRenderer:
    """Renders the tiles of the zoom for which `labels` and `relief` were prepared."""

    style: Style
    features: FeatureIndex
    coverage: shapely.Geometry
    labels: PlacedLabels
    relief: Relief | None
    size_pixels: int
    create_background: Callable[[Tile, Theme, int], Image.Image]

    def render_tile(self, tile: Tile) -> dict[Theme, Image.Image]:
        geometry = TileGeometry(self.features, tile)
        labels = self.labels.get_tile_labels(tile)
        relief = self.relief and self.relief.create_tile_relief(tile, self.size_pixels)
        if relief:
            visible_area = shapely.box(*tile.get_bounds()) & self.coverage
            [frame] = project_geometries([visible_area], tile.z)
            if contour_label := relief.place_contour_label(frame, self.labels):
                labels.append(contour_label)
        label_paths = [(label.create_path(), label.color) for label in labels]

        def draw_layers(canvas: Canvas, layers: Sequence[Layer]) -> None:
            for layer in layers:
                if tile.z >= layer.min_zoom:
                    layer.draw(canvas, geometry, self.style.get_scale(tile.z))

        images = {}
        for theme in THEMES:
            canvas = Canvas(tile, theme, self.create_background(tile, theme, self.size_pixels))
            draw_layers(canvas, self.style.land_layers)
            if relief:
                relief.draw_shading(canvas)
                relief.draw_contours(canvas)
            draw_layers(canvas, self.style.detail_layers)
            for path, _ in label_paths:
                canvas.stroke_path(path, palette.HALO, HALO_WIDTH)
            draw_layers(canvas, self.style.hazard_layers)
            for path, color in label_paths:
                canvas.fill_path(path, color)
            images[theme] = Image.fromarray(canvas.get_pixels().copy())
        return images
