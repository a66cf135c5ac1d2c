"""Small map sources and tile sets for tests."""

import sqlite3
from contextlib import closing
from io import BytesIO
from itertools import count
from xml.sax.saxutils import quoteattr

import tifffile
from PIL import Image

from driftline.maps.tiling import TILE_SIZE_PIXELS, Tile, project_latitude, project_longitude


def write_osm(path, bounds, *elements):
    """Each element is a list of (longitude, latitude) and its tags. One position makes a node."""
    node_ids = count(1)
    nodes, ways = [], []
    for way_id, (positions, tags) in enumerate(elements, 1):
        tag_xml = "".join(f"<tag k={quoteattr(k)} v={quoteattr(v)}/>" for k, v in tags.items())
        ids = {position: next(node_ids) for position in dict.fromkeys(positions)}
        node_tags = tag_xml if len(positions) == 1 else ""
        nodes += [f'<node id="{ids[p]}" lon="{p[0]}" lat="{p[1]}">{node_tags}</node>' for p in ids]
        if len(positions) > 1:
            references = "".join(f'<nd ref="{ids[position]}"/>' for position in positions)
            ways.append(f'<way id="{way_id}">{references}{tag_xml}</way>')
    header = '<bounds minlon="{}" minlat="{}" maxlon="{}" maxlat="{}"/>'
    body = (header.format(*bounds) if bounds else "") + "".join(nodes + ways)
    path.write_text(f'<?xml version="1.0"?>\n<osm version="0.6">{body}</osm>', encoding="utf-8")
    return path


def create_ring(west, south, east, north):
    return [(west, south), (east, south), (east, north), (west, north), (west, south)]


def write_geotiff(path, elevations, west, north, step, *, nodata=None, model_type=2, raster_type=1):
    geo_keys = [1, 1, 0, 2, 1024, 0, 1, model_type, 1025, 0, 1, raster_type]
    tags = [
        (33550, "d", 3, (step, step, 0)),
        (33922, "d", 6, (0, 0, 0, west, north, 0)),
        (34735, "H", len(geo_keys), geo_keys),
    ]
    if nodata is not None:
        tags.append((42113, "s", 0, str(nodata)))
    tifffile.imwrite(path, elevations, extratags=tags)
    return path


def encode_image(color, size=TILE_SIZE_PIXELS, image_format="PNG"):
    buffer = BytesIO()
    Image.new("RGBA" if image_format == "PNG" else "RGB", (size, size), color).save(
        buffer, image_format
    )
    return buffer.getvalue()


def write_mbtiles(path, tiles, **metadata):
    """`tiles` maps (zoom, column, row counted from the south) to content."""
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        rows = [(*key, content) for key, content in tiles.items()]
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)


def read_map_pixel(tile_set, theme, zoom, longitude, latitude):
    """Return the pixel at a position as #rrggbbaa."""
    x, column = divmod(int(project_longitude(longitude) * (768 << zoom)), 768)
    y, row = divmod(int(project_latitude(latitude) * (768 << zoom)), 768)
    image = Image.open(BytesIO(tile_set.read_tile(theme, Tile(zoom, x, y))))
    return "#" + bytes(image.convert("RGBA").getpixel((column, row))).hex()
