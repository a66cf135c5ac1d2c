"""What a phone shares live. The pilot's phone computes it, and the server only relays it."""

from typing import Annotated, Literal

from pydantic import Field

from driftline.field_types import EpochMillis, Id, Label, LatLon, TimedPosition
from driftline.realtime.models import Phase
from driftline.schema import Schema

MAX_POINT_COUNT = 500

Track = Annotated[list[TimedPosition], Field(max_length=MAX_POINT_COUNT)]


class Position(LatLon):
    """A null field is unknown. `flightId` names the live track that belongs to the position."""

    t: EpochMillis
    alt_m: float | None
    speed_ms: float | None
    heading_deg: float | None
    vertical_speed_ms: float | None
    accuracy_m: float | None
    phase: Phase
    flight_id: Id | None
    landed_at: EpochMillis | None


class Ellipse(LatLon):
    bearing_deg: float
    semi_major_m: float = Field(ge=0)
    semi_minor_m: float = Field(ge=0)


class LandingEstimate(Schema):
    """`landing.t` is the expected time of touchdown."""

    landing: TimedPosition
    track: Track
    nominal_ellipse: Ellipse | None
    calibrated_ellipse: Ellipse | None


class FieldAccess(LatLon):
    """The point on a road from which the crew reaches the field."""

    distance_m: float = Field(ge=0)
    kind: Literal["road", "track"]


class SharedField(LatLon):
    id: Label
    kind: Literal["meadow", "farmland", "unmapped"]
    area_m2: float = Field(ge=0)
    chosen_at: EpochMillis
    outline: list[LatLon] = Field(max_length=MAX_POINT_COUNT)
    access: FieldAccess | None


class SharedPrediction(Schema):
    """`estimate` is null while the phone has no winds. `basis` is what its landing time assumes."""

    computed_at: EpochMillis
    basis: Literal["pilotTime", "intendedField", "descendNow"]
    estimate: LandingEstimate | None
    intended_field: SharedField | None


class SharedPlan(Schema):
    """`launch.t` is the planned launch time. `estimate` is null while the plan has no winds."""

    updated_at: EpochMillis
    balloon_name: Label | None
    launch: TimedPosition
    duration_min: float = Field(ge=0)
    estimate: LandingEstimate | None
