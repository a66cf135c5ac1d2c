"""The map's colours in both themes. The app's legend repeats the most important ones."""

from typing import NamedTuple

from matplotlib.colors import to_rgba

from driftline.maps.tiling import Theme


class Color(NamedTuple):
    light: str
    dark: str

    def get_rgba(self, theme: Theme) -> tuple[float, float, float, float]:
        return to_rgba(self.light if theme == "light" else self.dark)


UNTAGGED_LAND = Color("#f7f4ec", "#18212b")
FARMLAND = Color("#f8edc9", "#2c2d27")
MEADOW = Color("#e8f1cb", "#223026")
PARK = Color("#d9e8cf", "#1c2f2b")
ORCHARD = Color("#d3e6b4", "#1f3724")
SCRUB = Color("#d0e2bd", "#1a3329")
FOREST = Color("#b7d7ac", "#123a2c")
FOREST_EDGE = Color("#a2c898", "#184836")
WETLAND = Color("#cde5df", "#17343b")
ROCK = Color("#e2e0dc", "#2a2f35")
WATER = Color("#a5d0f0", "#17466b")
WATERWAY = Color("#6fb2e4", "#2a70a5")
BUILT_UP = Color("#e4dfdf", "#2b303c")
INDUSTRIAL = Color("#dcd8e1", "#302f40")
BUILDING = Color("#ada5a8", "#565c6e")
AIRFIELD_AREA = Color("#6a5fb01f", "#a79df024")
AIRFIELD = Color("#584da3", "#b5abf7")
RUNWAY = Color("#8f8aab", "#7c7a9e")
MILITARY_AREA = Color("#b0503c14", "#e08a7414")
MILITARY_EDGE = Color("#b0705f", "#a06f62")
NATURE_RESERVE = Color("#4d9160", "#4a9468")

CONTOUR = Color("#9a7b4a47", "#c4b08a2e")
INDEX_CONTOUR = Color("#9a7b4a8f", "#c4b08a5c")
CONTOUR_TEXT = Color("#7d6137", "#b3a482")
SHADOW = Color("#3b4252", "#000000")
HIGHLIGHT = Color("#ffffff", "#61758a")

MOTORWAY = Color("#f9c66b", "#a58a4e")
MOTORWAY_CASING = Color("#cf9a43", "#10161d")
PRIMARY_ROAD = Color("#fde7a4", "#837a5c")
PRIMARY_ROAD_CASING = Color("#c9ac63", "#10161d")
SECONDARY_ROAD = Color("#ffffff", "#6b7888")
MINOR_ROAD = Color("#ffffff", "#566271")
ROAD_CASING = Color("#b0a99f", "#10161d")
TRACK = Color("#9a8666", "#7a745f")
PATH = Color("#b9b1a5", "#46505c")
RAILWAY = Color("#757c85", "#8792a0")

POWER_LINE = Color("#c2185b", "#ff6fae")
OBSTACLE = Color("#8e1245", "#ff9cc8")

TEXT = Color("#222f3a", "#e3eaf1")
MINOR_TEXT = Color("#47545f", "#b3c0cd")
WATER_TEXT = Color("#1d5c8f", "#8cc4ef")
HALO = Color("#fbfaf6", "#121a22")
REGION_EDGE = Color("#566573", "#9cadbc")

OVERVIEW_LAND = Color("#e7ecf0", "#222e3a")
OVERVIEW_SEA = Color("#b7d7ee", "#0b1a2b")
OVERVIEW_COAST = Color("#93bbd9", "#28455f")
OVERVIEW_BUILT_UP = Color("#9c8f9638", "#9aa0b833")
OVERVIEW_ROAD = Color("#d9b36f", "#6d6244")
COUNTRY_BORDER = Color("#857c96", "#7d7f99")
STATE_BORDER = Color("#b3aebf", "#454d60")
COUNTRY_TEXT = Color("#5c5470", "#aaa9c4")
BALLOON_FIELD = Color("#b8400b", "#ff9a5c")
