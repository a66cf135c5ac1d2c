"""Assesses landings with shapely, straight from the source files, for the app's reference tests.

It shares no code with the map builder: tags, projection and elevation are all read here.
Usage: `python ground_oracle.py OSM_FILE GEOTIFF < landings.json`.
"""

import json
import re
import sys
import warnings

import numpy as np
import pyogrio
import shapely
import tifffile
from scipy.interpolate import RegularGridInterpolator

METRES_PER_DEGREE = 111_195
TAGS = {
    "open": {"landuse": "farmland farm meadow grass pasture greenfield", "natural": "grassland"},
    "builtUp": {
        "landuse": "residential commercial retail farmyard garages industrial railway quarry "
        "landfill construction brownfield allotments cemetery recreation_ground village_green "
        "greenhouse_horticulture",
        "leisure": "park garden golf_course pitch playground sports_centre stadium",
        "amenity": "school university hospital parking",
        "aeroway": "apron",
    },
    "forest": {"landuse": "forest orchard vineyard plant_nursery", "natural": "wood scrub heath"},
    "water": {"natural": "water wetland", "landuse": "reservoir basin", "waterway": "riverbank"},
}


def read_layer(path, layer):
    with warnings.catch_warnings(action="ignore"):
        metadata, _, wkb, columns = pyogrio.raw.read(path, layer=layer)
    geometries = shapely.make_valid(shapely.from_wkb(wkb, on_invalid="fix"))
    tags = []
    for values in zip(*columns, strict=True):
        row = dict(zip(metadata["fields"], values, strict=True))
        tags.append(row | dict(re.findall(r'"([^"]*)"=>"([^"]*)"', row["other_tags"] or "")))
    return geometries, tags


def select_geometries(layer, selector):
    geometries, tags = layer
    return geometries[
        [any(row.get(key) in values.split() for key, values in selector.items()) for row in tags]
    ]


class Oracle:
    def __init__(self, osm_path, elevation_path, latitude):
        self.scale = np.array([np.cos(np.radians(latitude)), 1]) * METRES_PER_DEGREE
        areas, lines = read_layer(osm_path, "multipolygons"), read_layer(osm_path, "lines")
        layers = {name: select_geometries(areas, selector) for name, selector in TAGS.items()}
        layers["building"] = areas[0][[row["building"] not in (None, "no") for row in areas[1]]]
        layers["powerLine"] = select_geometries(lines, {"power": "line minor_line"})
        self.indexes = {
            name: shapely.STRtree(shapely.transform(geometries, lambda xy: xy * self.scale))
            for name, geometries in layers.items()
        }
        with tifffile.TiffFile(elevation_path) as tiff:
            keys, grid = tiff.geotiff_metadata, tiff.asarray().astype(float)
        grid[grid == -32768] = np.nan
        steps, corner = keys["ModelPixelScale"], keys["ModelTiepoint"][3:5]
        offset = 0 if keys["GTRasterTypeGeoKey"] == 2 else 0.5
        x_m = (corner[0] + (np.arange(grid.shape[1]) + offset) * steps[0]) * self.scale[0]
        y_m = (corner[1] - (np.arange(grid.shape[0]) + offset) * steps[1]) * self.scale[1]
        self.interpolate = RegularGridInterpolator((x_m, y_m), grid.T, bounds_error=False)

    def project(self, positions):
        return np.array([(position["lon"], position["lat"]) for position in positions]) * self.scale

    def is_within(self, name, geometries, distance_m=0):
        indices, _ = self.indexes[name].query(geometries, predicate="dwithin", distance=distance_m)
        return np.isin(np.arange(len(geometries)), indices)

    def measure_shares(self, runs):
        xy = self.project(runs)
        points = shapely.points(xy)
        covers = np.full(len(points), "unmapped")
        for name in ("open", "builtUp", "forest"):
            covers[self.is_within(name, points)] = name
        covers[self.is_within("building", points, 15)] = "builtUp"
        covers[self.is_within("water", points)] = "water"
        rises_m = [
            self.interpolate(xy + step) - self.interpolate(xy - step) for step in 30 * np.eye(2)
        ]
        return {
            **{name: np.mean(covers == name) for name in ("unmapped", *TAGS)},
            "nearPowerLine": self.is_within("powerLine", points, 100).mean(),
            "onSteepSlope": np.mean(np.hypot(*rises_m) / 60 >= 0.15),
        }

    def list_overlaps(self, outline, zone_outline):
        field = shapely.Polygon(self.project(outline))
        names = ("water", "forest", "building", "powerLine")
        overlaps = [name for name in names if self.is_within(name, [field])[0]]
        if field.intersects(shapely.Polygon(self.project(zone_outline))):
            overlaps.append("zone")
        return overlaps


def main():
    landings = json.load(sys.stdin)
    oracle = Oracle(sys.argv[1], sys.argv[2], latitude=landings[0]["runs"][0]["lat"])
    results = [
        {
            "shares": oracle.measure_shares(landing["runs"]),
            "overlaps": [
                overlap
                for outline in landing["outlines"]
                for overlap in oracle.list_overlaps(outline, landing["zoneOutline"])
            ],
        }
        for landing in landings
    ]
    json.dump(results, sys.stdout)


if __name__ == "__main__":
    main()
