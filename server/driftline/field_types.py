"""Constrained types that the request and response bodies share."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from driftline.schema import Schema

ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"
MAX_EPOCH_MILLIS = 253_402_300_799_999
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def normalize_line(value: object) -> object:
    """Collapse whitespace and control characters, including bidirectional overrides."""
    if not isinstance(value, str):
        return value
    return " ".join(CONTROL_CHARACTERS.sub(" ", value).split())


SingleLine = BeforeValidator(normalize_line)

Id = Annotated[str, Field(pattern=ID_PATTERN)]
EmailAddress = Annotated[EmailStr, SingleLine, AfterValidator(str.lower)]
Label = Annotated[str, Field(max_length=200), SingleLine]
EpochMillis = Annotated[int, Field(ge=0, le=MAX_EPOCH_MILLIS)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class LatLon(Schema):
    lat: Latitude
    lon: Longitude


class TimedPosition(LatLon):
    alt_m: float
    t: EpochMillis


class TrackPoint(TimedPosition):
    speed_ms: float | None
    heading_deg: float | None
    accuracy_m: float | None
