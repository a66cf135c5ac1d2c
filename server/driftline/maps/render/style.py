from collections.abc import Sequence
from dataclasses import dataclass

from driftline.maps.render.labels import LabelRule
from driftline.maps.render.layers import Layer

MIN_SCALE = 0.3


@dataclass(frozen=True)
class Style:
    """Each sequence of layers is drawn in order."""

    # Below the hillshade.
    land_layers: Sequence[Layer]
    # Above the hillshade and the contours.
    detail_layers: Sequence[Layer]
    # Above the labels' halos, so that no label interrupts a hazard.
    hazard_layers: Sequence[Layer]
    label_rules: Sequence[LabelRule]
    # Sizes apply as written at `reference_zoom`, and shrink by `scale_ratio` per zoom below it.
    reference_zoom: int
    scale_ratio: float

    def get_scale(self, zoom: int) -> float:
        return max(MIN_SCALE, self.scale_ratio ** (self.reference_zoom - zoom))
