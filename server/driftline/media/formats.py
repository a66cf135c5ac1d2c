"""Validates uploads, and rewrites them so that they carry nothing but their content."""

from dataclasses import dataclass, field
from io import BytesIO
from typing import IO, Literal

import numpy as np
import shapely
from PIL import Image, ImageOps
from pydantic import Field, ValidationError

from driftline.errors import InvalidInputError, TooLargeError
from driftline.field_types import TrackPoint
from driftline.media.models import MediaKind
from driftline.schema import Schema, describe_validation_errors

MEGABYTE = 1024 * 1024
MAX_UPLOAD_BYTES = 32 * MEGABYTE
# The app thins a track to 10,000 points. Validating one holds the GIL, which delays every socket.
MAX_TRACK_POINT_COUNT = 50_000
MAX_IMAGE_PIXEL_COUNT = 64_000_000
IMAGE_SIZE_PX = (1280, 1280)
MAX_OUTLINE_POINT_COUNT = 80
INITIAL_TOLERANCE_DEG = 0.00005

CONTENT_TYPES: dict[MediaKind, str] = {"image": "image/jpeg", "track": "application/json"}


class TrackFile(Schema):
    version: Literal[1]
    points: list[TrackPoint] = Field(min_length=1, max_length=MAX_TRACK_POINT_COUNT, fail_fast=True)


@dataclass(frozen=True)
class Upload:
    kind: MediaKind
    content: bytes
    outline: list[dict[str, float]] = field(default_factory=list)


def read_track(file: IO[bytes]) -> Upload:
    try:
        track = TrackFile.model_validate_json(file.read())
    except ValidationError as error:
        details = describe_validation_errors(error.errors())
        message = f"This flight's track can't be read ({details})."
        raise InvalidInputError("invalid_track", message) from error
    track.points.sort(key=lambda point: point.t)
    return Upload("track", track.model_dump_json().encode(), simplify_track(track.points))


def simplify_track(points: list[TrackPoint]) -> list[dict[str, float]]:
    """Keep at most `MAX_OUTLINE_POINT_COUNT` points, the first and the last among them."""
    # Unwrapped longitudes keep a track across the antimeridian continuous.
    longitudes = np.unwrap([point.lon for point in points], period=360)
    coordinates = np.column_stack([longitudes, [point.lat for point in points]])
    tolerance_deg = INITIAL_TOLERANCE_DEG
    while len(coordinates) > MAX_OUTLINE_POINT_COUNT:
        line = shapely.LineString(coordinates).simplify(tolerance_deg, preserve_topology=False)
        coordinates = shapely.get_coordinates(line)
        tolerance_deg *= 1.5
    return [
        {"lat": round(lat, 5), "lon": round((lon + 180) % 360 - 180, 5)}
        for lon, lat in coordinates.tolist()
    ]


def read_image(file: IO[bytes]) -> Upload:
    """Convert to an upright JPEG without metadata, which can hold the photo's position."""
    too_large_error = TooLargeError("too_large", "This picture is too large. Choose a smaller one.")
    try:
        with Image.open(file, formats=("JPEG", "PNG", "WEBP", "AVIF", "GIF")) as original:
            if original.width * original.height > MAX_IMAGE_PIXEL_COUNT:
                raise too_large_error
            original.thumbnail(IMAGE_SIZE_PX)
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "This picture can't be read. Choose a JPEG or PNG."
        raise InvalidInputError("invalid_image", message) from error
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=85)
    return Upload("image", output.getvalue())
