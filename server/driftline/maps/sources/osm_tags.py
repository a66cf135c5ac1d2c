"""Maps OpenStreetMap tags to feature kinds and attributes."""

import re
from collections.abc import Mapping

from driftline.maps.sources.features import Kind

Tags = Mapping[str, str]
# Each rule is a kind, a tag key and the key's space-separated values. The first match wins.
Rules = list[tuple[Kind, str, str]]

AREA_RULES: Rules = [
    (Kind.WATER, "natural", "water bay"),
    (Kind.WATER, "landuse", "reservoir basin salt_pond aquaculture"),
    (Kind.WATER, "waterway", "riverbank dock"),
    (Kind.INDUSTRIAL, "power", "plant substation sub_station station generator"),
    (Kind.FOREST, "landuse", "forest"),
    (Kind.FOREST, "natural", "wood"),
    (Kind.WETLAND, "natural", "wetland marsh mud"),
    (Kind.SCRUB, "natural", "scrub heath"),
    (Kind.ROCK, "natural", "bare_rock scree glacier"),
    (Kind.ORCHARD, "landuse", "orchard vineyard plant_nursery"),
    # A hop garden is tagged as farmland, but stands under wires on 7 m poles.
    (Kind.ORCHARD, "crop", "hop hops"),
    (Kind.PARK, "leisure", "park garden golf_course pitch playground sports_centre stadium"),
    (Kind.PARK, "leisure", "track horse_riding recreation_ground"),
    (Kind.PARK, "amenity", "grave_yard"),
    (Kind.PARK, "landuse", "allotments cemetery recreation_ground village_green"),
    (Kind.PARK, "tourism", "camp_site caravan_site zoo theme_park"),
    (Kind.FARMLAND, "landuse", "farmland farm"),
    (Kind.MEADOW, "landuse", "meadow grass pasture greenfield"),
    (Kind.MEADOW, "natural", "grassland"),
    (Kind.BUILT_UP, "landuse", "residential commercial retail farmyard garages education"),
    (Kind.BUILT_UP, "amenity", "school university college hospital kindergarten prison parking"),
    (Kind.INDUSTRIAL, "landuse", "industrial railway quarry landfill construction port"),
    (Kind.INDUSTRIAL, "landuse", "brownfield greenhouse_horticulture"),
    (Kind.INDUSTRIAL, "man_made", "works wastewater_plant water_works"),
    (Kind.INDUSTRIAL, "man_made", "storage_tank silo bunker_silo gasometer"),
    (Kind.INDUSTRIAL, "aeroway", "apron runway taxiway"),
]
# These apply on top of the land cover: a military area can also be a forest.
DESIGNATION_RULES: Rules = [
    (Kind.AIRFIELD, "aeroway", "aerodrome airstrip"),
    (Kind.MILITARY, "landuse", "military"),
    (Kind.MILITARY, "military", "danger_area range training_area barracks"),
    (Kind.NATURE_RESERVE, "leisure", "nature_reserve"),
    (Kind.NATURE_RESERVE, "boundary", "national_park"),
]
LINE_RULES: Rules = [
    (Kind.POWER_LINE, "power", "line"),
    (Kind.MINOR_POWER_LINE, "power", "minor_line"),
    (Kind.CABLEWAY, "aerialway", "cable_car gondola mixed_lift chair_lift drag_lift t-bar j-bar"),
    (Kind.CABLEWAY, "aerialway", "platter rope_tow goods zip_line"),
    (Kind.MOTORWAY, "highway", "motorway motorway_link"),
    (Kind.PRIMARY_ROAD, "highway", "trunk trunk_link primary primary_link"),
    (Kind.SECONDARY_ROAD, "highway", "secondary secondary_link tertiary tertiary_link"),
    (Kind.MINOR_ROAD, "highway", "unclassified residential living_street road"),
    (Kind.SERVICE_ROAD, "highway", "service"),
    (Kind.TRACK, "highway", "track"),
    (Kind.PATH, "highway", "path footway cycleway bridleway pedestrian"),
    (Kind.RAILWAY, "railway", "rail light_rail narrow_gauge tram funicular preserved"),
    (Kind.RUNWAY, "aeroway", "runway"),
    (Kind.TAXIWAY, "aeroway", "taxiway"),
    (Kind.RIVER, "waterway", "river canal"),
    (Kind.STREAM, "waterway", "stream ditch drain"),
    (Kind.COASTLINE, "natural", "coastline"),
    (Kind.TREE_ROW, "natural", "tree_row"),
    (Kind.TREE_ROW, "barrier", "hedge"),
    (Kind.FENCE, "barrier", "fence wall"),
]
OBSTACLE_RULES: Rules = [
    (Kind.WIND_TURBINE, "generator:source", "wind"),
    (Kind.WIND_TURBINE, "power_source", "wind"),
    (Kind.PYLON, "power", "tower portal"),
    (Kind.POLE, "power", "pole"),
    (Kind.MAST, "man_made", "mast tower communications_tower chimney water_tower windmill crane"),
]
POINT_RULES: Rules = [
    *OBSTACLE_RULES,
    (Kind.AIRFIELD, "aeroway", "aerodrome airstrip"),
    (Kind.TREE, "natural", "tree"),
    (Kind.PEAK, "natural", "peak volcano"),
    (Kind.CITY, "place", "city"),
    (Kind.TOWN, "place", "town"),
    (Kind.VILLAGE, "place", "village"),
    (Kind.SUBURB, "place", "suburb"),
    (Kind.HAMLET, "place", "hamlet isolated_dwelling farm"),
]

# From the most specific key to the most general.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
RESTRICTED_ACCESS = {"no", "private", "agricultural", "forestry", "military", "emergency", "permit"}
HEIGHT_PATTERN = re.compile(r"(\d+(?:[.,]\d+)?) *(m|ft|')?")
# Latin, Greek and Cyrillic letters with punctuation: the scripts of the map's font.
SUPPORTED_NAME_PATTERN = re.compile(r"[\u0020-\u052f\u1e00-\u2122]+")
NAME_KEYS = ("name", "name:en", "int_name")
METRES_PER_FOOT = 0.3048


def match_kind(tags: Tags, rules: Rules) -> Kind | None:
    for kind, key, values in rules:
        if key in tags and tags[key] in values.split():
            return kind
    return None


def is_building(tags: Tags) -> bool:
    return tags.get("building", "no") != "no"


def classify_area(tags: Tags) -> list[Kind]:
    cover = Kind.BUILDING if is_building(tags) else match_kind(tags, AREA_RULES)
    return [kind for kind in (cover, match_kind(tags, DESIGNATION_RULES)) if kind]


def get_display_name(tags: Tags) -> str | None:
    names = (tags[key] for key in NAME_KEYS if key in tags)
    return next(filter(SUPPORTED_NAME_PATTERN.fullmatch, names), None)


def is_underground(tags: Tags) -> bool:
    is_tunnel = tags.get("tunnel", "no") not in {"no", "building_passage"}
    return is_tunnel or tags.get("location") in {"underground", "underwater"}


def has_public_access(tags: Tags) -> bool:
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), "yes")
    return not set(access.split(";")) <= RESTRICTED_ACCESS


def parse_height_m(tags: Tags) -> float | None:
    match = HEIGHT_PATTERN.fullmatch(tags.get("height", "").strip())
    if not match:
        return None
    height = float(match[1].replace(",", "."))
    return height * METRES_PER_FOOT if match[2] in {"ft", "'"} else height


def parse_population(tags: Tags) -> int:
    population = tags.get("population", "")
    return int(population) if population.isdecimal() else 0
