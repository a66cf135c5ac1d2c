"""The detailed map, drawn for choosing a landing field. Sizes are in points at zoom 14."""

from driftline.maps.render import palette, symbols
from driftline.maps.render.labels import LabelRule
from driftline.maps.render.layers import Fill, Layer, Stroke, Symbol
from driftline.maps.render.style import Style
from driftline.maps.sources.features import Kind

# Each road's colour, its casing's colour and its width.
ROAD_STROKES = {
    Kind.SERVICE_ROAD: (palette.MINOR_ROAD, palette.ROAD_CASING, 0.9),
    Kind.MINOR_ROAD: (palette.MINOR_ROAD, palette.ROAD_CASING, 1.8),
    Kind.SECONDARY_ROAD: (palette.SECONDARY_ROAD, palette.ROAD_CASING, 3.0),
    Kind.PRIMARY_ROAD: (palette.PRIMARY_ROAD, palette.PRIMARY_ROAD_CASING, 3.6),
    Kind.MOTORWAY: (palette.MOTORWAY, palette.MOTORWAY_CASING, 4.2),
}
ROAD_MIN_ZOOMS = {
    Kind.SERVICE_ROAD: 14,
    Kind.MINOR_ROAD: 12,
    Kind.SECONDARY_ROAD: 10,
    Kind.PRIMARY_ROAD: 0,
    Kind.MOTORWAY: 0,
}


def create_road_layers(min_zooms: dict[Kind, int]) -> list[Layer]:
    """All casings come before all surfaces, so that roads join at junctions."""
    casings: list[Layer] = []
    surfaces: list[Layer] = []
    for kind, min_zoom in min_zooms.items():
        color, casing_color, width = ROAD_STROKES[kind]
        casings.append(Stroke(kind, casing_color, width, min_zoom, fixed_width=0.8))
        surfaces.append(Stroke(kind, color, width, min_zoom))
    return casings + surfaces


# Cover that rules out a landing is drawn over open cover where the two overlap.
LAND_LAYERS: list[Layer] = [
    Fill(Kind.FARMLAND, palette.FARMLAND),
    Fill(Kind.MEADOW, palette.MEADOW),
    Fill(Kind.BUILT_UP, palette.BUILT_UP),
    Fill(Kind.INDUSTRIAL, palette.INDUSTRIAL),
    Fill(Kind.PARK, palette.PARK),
    Fill(Kind.ROCK, palette.ROCK),
    Fill(Kind.ORCHARD, palette.ORCHARD),
    Fill(Kind.SCRUB, palette.SCRUB),
    Fill(Kind.WETLAND, palette.WETLAND),
    Stroke(Kind.FOREST, palette.FOREST_EDGE, 1.0, min_zoom=13),
    Fill(Kind.FOREST, palette.FOREST),
    Stroke(Kind.TREE_ROW, palette.FOREST_EDGE, 1.6, min_zoom=13),
    Fill(Kind.AIRFIELD, palette.AIRFIELD_AREA),
    Fill(Kind.MILITARY, palette.MILITARY_AREA),
]

DETAIL_LAYERS: list[Layer] = [
    Stroke(Kind.STREAM, palette.WATERWAY, 0.8, min_zoom=12),
    Stroke(Kind.RIVER, palette.WATERWAY, 1.8, fixed_width=0.2),
    Stroke(Kind.WATER, palette.WATERWAY, 1.0, min_zoom=12),
    Fill(Kind.WATER, palette.WATER),
    Stroke(Kind.NATURE_RESERVE, palette.NATURE_RESERVE, 0.9, min_zoom=12, dashes=(4, 2)),
    Stroke(Kind.MILITARY, palette.MILITARY_EDGE, 0.9, min_zoom=12, dashes=(4, 2)),
    Stroke(Kind.AIRFIELD, palette.RUNWAY, 0.9, min_zoom=12, dashes=(4, 2)),
    Stroke(Kind.TAXIWAY, palette.RUNWAY, 1.6, min_zoom=12),
    Stroke(Kind.RUNWAY, palette.RUNWAY, 6),
    Fill(Kind.BUILDING, palette.BUILDING, min_zoom=12),
    Stroke(Kind.PATH, palette.PATH, 0.5, min_zoom=14, dashes=(1.2, 1.2)),
    Stroke(Kind.TRACK, palette.TRACK, 0.85, min_zoom=12, dashes=(3.5, 1.5)),
    *create_road_layers(ROAD_MIN_ZOOMS),
    Stroke(Kind.RAILWAY, palette.RAILWAY, 1.6, min_zoom=10),
    Stroke(Kind.RAILWAY, palette.HALO, 0.7, min_zoom=13, dashes=(4, 4)),
    Symbol(Kind.PEAK, palette.CONTOUR_TEXT, symbols.PEAK, 1.8, min_zoom=13),
]

HAZARD_LAYERS: list[Layer] = [
    Stroke(Kind.CABLEWAY, palette.OBSTACLE, 1.3, min_zoom=11, dashes=(6, 1.5)),
    Stroke(Kind.POWER_LINE, palette.HALO, 3.4, min_zoom=12),
    Stroke(Kind.MINOR_POWER_LINE, palette.POWER_LINE, 1.3, min_zoom=10, fixed_width=0.15),
    Stroke(Kind.POWER_LINE, palette.POWER_LINE, 1.9, fixed_width=0.3),
    Symbol(Kind.POLE, palette.POWER_LINE, symbols.DOT, 3.3, min_zoom=13),
    Symbol(Kind.PYLON, palette.POWER_LINE, symbols.DOT, 5.2, min_zoom=12),
    Symbol(Kind.MAST, palette.OBSTACLE, symbols.MAST, 1.1, min_zoom=12),
    Symbol(Kind.WIND_TURBINE, palette.OBSTACLE, symbols.WIND_TURBINE, 1.2, min_zoom=11),
    Symbol(Kind.AIRFIELD, palette.AIRFIELD, symbols.AIRFIELD, 1.8, min_zoom=9),
]

LABEL_RULES = [
    LabelRule(Kind.CITY, palette.TEXT, 14),
    LabelRule(Kind.TOWN, palette.TEXT, 10.5, min_zoom=8, max_zoom=10),
    LabelRule(Kind.TOWN, palette.TEXT, 13, min_zoom=11),
    LabelRule(Kind.AIRFIELD, palette.AIRFIELD, 9, min_zoom=11, placement="beside"),
    LabelRule(Kind.VILLAGE, palette.TEXT, 9, min_zoom=10, max_zoom=11, padding=12),
    LabelRule(Kind.VILLAGE, palette.TEXT, 10, min_zoom=12, max_zoom=12),
    LabelRule(Kind.VILLAGE, palette.TEXT, 11.5, min_zoom=13),
    LabelRule(Kind.WATER, palette.WATER_TEXT, 9.5, min_zoom=10, placement="area"),
    LabelRule(Kind.SUBURB, palette.MINOR_TEXT, 9, min_zoom=12, padding=10),
    LabelRule(Kind.HAMLET, palette.MINOR_TEXT, 8.5, min_zoom=12, max_zoom=12, padding=14),
    LabelRule(Kind.HAMLET, palette.MINOR_TEXT, 9.5, min_zoom=13),
    *(
        LabelRule(
            kind, palette.OBSTACLE, 8, 14, placement="beside", attribute="height", symbol_radius=1
        )
        for kind in (Kind.WIND_TURBINE, Kind.MAST)
    ),
    LabelRule(Kind.PEAK, palette.CONTOUR_TEXT, 8.5, 13, placement="beside", symbol_radius=3),
    *(
        LabelRule(kind, palette.MINOR_TEXT, 8, min_zoom, placement="line", attribute="reference")
        for kind, min_zoom in (
            (Kind.MOTORWAY, 11),
            (Kind.PRIMARY_ROAD, 12),
            (Kind.SECONDARY_ROAD, 13),
        )
    ),
    LabelRule(Kind.RIVER, palette.WATER_TEXT, 8.5, min_zoom=12, placement="line"),
    LabelRule(Kind.NATURE_RESERVE, palette.MINOR_TEXT, 8, min_zoom=14, placement="area"),
    LabelRule(Kind.SECONDARY_ROAD, palette.MINOR_TEXT, 8, min_zoom=15, placement="line"),
    LabelRule(Kind.MINOR_ROAD, palette.MINOR_TEXT, 8, min_zoom=15, placement="line"),
]

REGION_STYLE = Style(
    LAND_LAYERS, DETAIL_LAYERS, HAZARD_LAYERS, LABEL_RULES, reference_zoom=14, scale_ratio=0.75
)
