"""The bundled overview. Its land is a cool grey, unlike the open land of a detailed region."""

from driftline.maps.render import palette, symbols
from driftline.maps.render.labels import LabelRule
from driftline.maps.render.layers import Fill, Stroke, Symbol
from driftline.maps.render.region_style import create_road_layers
from driftline.maps.render.style import Style
from driftline.maps.sources.features import Kind

WORLD_STYLE = Style(
    land_layers=[Fill(Kind.BUILT_UP, palette.OVERVIEW_BUILT_UP, min_zoom=5)],
    detail_layers=[
        Stroke(Kind.STATE_BORDER, palette.STATE_BORDER, 0.5, min_zoom=3),
        Stroke(Kind.PRIMARY_ROAD, palette.OVERVIEW_ROAD, 0.6, min_zoom=5),
        Stroke(Kind.RIVER, palette.OVERVIEW_COAST, 0.6, min_zoom=3),
        Stroke(Kind.COASTLINE, palette.OVERVIEW_COAST, 1.0, min_zoom=2),
        Fill(Kind.OCEAN, palette.OVERVIEW_SEA),
        Fill(Kind.WATER, palette.OVERVIEW_SEA),
        Stroke(Kind.COUNTRY_BORDER, palette.COUNTRY_BORDER, 0.8, min_zoom=1),
    ],
    hazard_layers=[],
    label_rules=[
        LabelRule(Kind.COUNTRY, palette.COUNTRY_TEXT, 10, min_zoom=2, max_zoom=3),
        LabelRule(Kind.COUNTRY, palette.COUNTRY_TEXT, 12, min_zoom=4, max_zoom=4),
        LabelRule(Kind.CITY, palette.TEXT, 9.5, min_zoom=3, placement="dot", padding=7),
        LabelRule(Kind.COUNTRY, palette.COUNTRY_TEXT, 12, min_zoom=5),
        LabelRule(Kind.TOWN, palette.MINOR_TEXT, 8.5, min_zoom=4, placement="dot", padding=9),
    ],
    reference_zoom=5,
    scale_ratio=0.9,
)

AREA_STYLE = Style(
    land_layers=[Fill(Kind.BUILT_UP, palette.OVERVIEW_BUILT_UP)],
    detail_layers=[
        Stroke(Kind.STATE_BORDER, palette.STATE_BORDER, 0, fixed_width=0.8),
        Stroke(Kind.RIVER, palette.WATERWAY, 2, fixed_width=0.2),
        Fill(Kind.WATER, palette.WATER),
        Stroke(Kind.COUNTRY_BORDER, palette.COUNTRY_BORDER, 0, fixed_width=1),
        Stroke(Kind.RAILWAY, palette.RAILWAY, 0.9, min_zoom=8),
        Stroke(Kind.TRACK, palette.TRACK, 0.9, min_zoom=9, dashes=(3.5, 1.5)),
        *create_road_layers(
            {Kind.MINOR_ROAD: 8, Kind.SECONDARY_ROAD: 7, Kind.PRIMARY_ROAD: 0, Kind.MOTORWAY: 0}
        ),
        Stroke(Kind.RUNWAY, palette.RUNWAY, 2.6, min_zoom=10),
    ],
    hazard_layers=[
        Symbol(Kind.AIRFIELD, palette.AIRFIELD, symbols.AIRFIELD, 1.8),
        Symbol(Kind.BALLOON_FIELD, palette.BALLOON_FIELD, symbols.BALLOON, 1.1),
    ],
    label_rules=[
        LabelRule(Kind.CITY, palette.TEXT, 11, max_zoom=7, placement="dot"),
        LabelRule(Kind.CITY, palette.TEXT, 13, min_zoom=8),
        LabelRule(Kind.TOWN, palette.TEXT, 10, placement="dot"),
        LabelRule(Kind.BALLOON_FIELD, palette.BALLOON_FIELD, 10, min_zoom=9, placement="beside"),
        LabelRule(Kind.AIRFIELD, palette.AIRFIELD, 9, min_zoom=9, placement="beside"),
        LabelRule(Kind.RIVER, palette.WATER_TEXT, 9, min_zoom=8, placement="line"),
        *(
            LabelRule(kind, palette.MINOR_TEXT, 8.5, zoom, placement="line", attribute="reference")
            for kind, zoom in (
                (Kind.MOTORWAY, 7),
                (Kind.PRIMARY_ROAD, 8),
                (Kind.SECONDARY_ROAD, 9),
                (Kind.MINOR_ROAD, 10),
            )
        ),
    ],
    reference_zoom=11,
    scale_ratio=0.8,
)
