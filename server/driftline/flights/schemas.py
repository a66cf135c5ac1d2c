from pydantic import Field
from typing_extensions import TypedDict

from driftline.field_types import EpochMillis, Id, Label
from driftline.flights.models import BalloonType
from driftline.paging import PageQuery
from driftline.schema import Schema
from driftline.users.schemas import Person


class FlightDetails(Schema):
    """Everything that the server keeps of a flight. Notes stay on the phone."""

    name: Label
    balloon_name: Label | None
    balloon_type: BalloonType | None
    started_at: EpochMillis
    ended_at: EpochMillis
    distance_m: float = Field(ge=0)
    max_altitude_m: float | None
    track_id: Id


class SharedFlight(FlightDetails):
    id: str
    pilot: Person


class OutlinePoint(TypedDict):
    # Not a model: a page of tracks has 16,000 points, and dictionaries are much faster to build.
    lat: float
    lon: float


class SharedTrack(Schema):
    flight: SharedFlight
    outline: list[OutlinePoint]


class SharingPilot(Person):
    flight_count: int


class FlightShares(Schema):
    """`trackId` is null when the server has no copy of the flight."""

    group_ids: list[str]
    track_id: str | None


class FlightQuery(PageQuery):
    pilot_id: Id | None = None
