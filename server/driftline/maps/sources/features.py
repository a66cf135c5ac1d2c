"""Classified map features and their spatial index."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

import shapely

from driftline.maps.tiling import Bounds


class Kind(StrEnum):
    # Polygons
    FARMLAND = auto()
    MEADOW = auto()
    PARK = auto()
    ORCHARD = auto()
    SCRUB = auto()
    FOREST = auto()
    WETLAND = auto()
    ROCK = auto()
    WATER = auto()
    OCEAN = auto()
    BUILT_UP = auto()
    INDUSTRIAL = auto()
    BUILDING = auto()
    MILITARY = auto()
    NATURE_RESERVE = auto()
    # A polygon, or a point where the outline is not mapped
    AIRFIELD = auto()
    # Lines
    MOTORWAY = auto()
    PRIMARY_ROAD = auto()
    SECONDARY_ROAD = auto()
    MINOR_ROAD = auto()
    SERVICE_ROAD = auto()
    TRACK = auto()
    PATH = auto()
    RAILWAY = auto()
    RUNWAY = auto()
    TAXIWAY = auto()
    RIVER = auto()
    STREAM = auto()
    COASTLINE = auto()
    TREE_ROW = auto()
    FENCE = auto()
    POWER_LINE = auto()
    MINOR_POWER_LINE = auto()
    CABLEWAY = auto()
    COUNTRY_BORDER = auto()
    STATE_BORDER = auto()
    # Points
    PYLON = auto()
    POLE = auto()
    MAST = auto()
    WIND_TURBINE = auto()
    TREE = auto()
    PEAK = auto()
    BALLOON_FIELD = auto()
    COUNTRY = auto()
    CITY = auto()
    TOWN = auto()
    VILLAGE = auto()
    SUBURB = auto()
    HAMLET = auto()


@dataclass(frozen=True, slots=True)
class Feature:
    kind: Kind
    # Valid, not empty, in degrees of longitude and latitude.
    geometry: shapely.Geometry
    name: str | None = None
    # A road's number, or an airfield's ICAO code.
    reference: str | None = None
    height_m: float | None = None
    # False where an access tag excludes the public's motor vehicles.
    is_public: bool = True
    population: int = 0
    # The lowest zoom at which a generalised source wants the feature drawn.
    min_zoom: float = 0


class FeatureIndex:
    def __init__(self, features: Iterable[Feature]) -> None:
        self._features: dict[Kind, list[Feature]] = defaultdict(list)
        for feature in features:
            self._features[feature.kind].append(feature)
        self._trees = {
            kind: shapely.STRtree([feature.geometry for feature in members])
            for kind, members in self._features.items()
        }

    def find_features(self, bounds: Bounds, *kinds: Kind) -> list[Feature]:
        """Return the features of `kinds` whose bounding box meets `bounds`, not clipped."""
        box = shapely.box(*bounds)
        return [
            self._features[kind][index]
            for kind in kinds
            if kind in self._trees
            for index in sorted(self._trees[kind].query(box))
        ]
