from collections.abc import Callable, Sequence
from dataclasses import dataclass

from driftline.maps.render.labels import LabelRule
from driftline.maps.render.layers import Layer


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
    get_scale: Callable[[int], float]
