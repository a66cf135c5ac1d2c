"""Events from the server."""

from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType, TypedDict

from driftline.chase.schemas import ChaseMessageView, ChaseRequestEvent, ChaseStateEvent
from driftline.errors import ApiError, ErrorBody
from driftline.field_types import TimedPosition
from driftline.groups.schemas import GroupChangedEvent
from driftline.realtime.models import LiveRole, Phase
from driftline.realtime.payloads import Position, SharedPlan, SharedPrediction
from driftline.schema import Schema


class AckEvent(Schema):
    """Without a `refusal`, the message is on disk. `id` is null if it could not be read."""

    type: Literal["ack"] = "ack"
    id: str | None
    server_time: int
    refusal: ErrorBody | None


def create_ack(message_id: str | None, now: int, error: ApiError | None = None) -> AckEvent:
    refusal = ErrorBody(code=error.code, message=error.message) if error else None
    return AckEvent(id=message_id, server_time=now, refusal=refusal)


class PositionEvent(Schema):
    type: Literal["position"] = "position"
    user_id: str
    position: Position


class TrackPointEvent(Schema):
    type: Literal["track_point"] = "track_point"
    user_id: str
    flight_id: str
    points: list[TimedPosition]


class PredictionEvent(Schema):
    type: Literal["prediction"] = "prediction"
    user_id: str
    prediction: SharedPrediction | None


class PlanEvent(Schema):
    type: Literal["plan"] = "plan"
    user_id: str
    plan: SharedPlan | None


class CrewMessageEvent(Schema):
    type: Literal["message"] = "message"
    message: ChaseMessageView


class LiveShareView(Schema):
    group_id: str
    group_name: str
    role: LiveRole
    shared_at: int


class LiveSharesEvent(Schema):
    """Every group that may see the user's live position."""

    type: Literal["live_shares"] = "live_shares"
    shares: list[LiveShareView]


# Not models: a large group has thousands of each, and dictionaries are much faster to build.
class GroupSharer(TypedDict):
    user_id: str
    display_name: str
    role: LiveRole
    phase: Phase
    flight_id: str | None


class GroupPosition(TypedDict):
    user_id: str
    lat: float
    lon: float
    alt_m: float | None
    t: int


class GroupPositionsEvent(Schema):
    """What changed on a group's map. A snapshot replaces everything known about the group."""

    type: Literal["group_positions"] = "group_positions"
    group_id: str
    is_snapshot: bool
    sharers: list[GroupSharer]
    positions: list[GroupPosition]
    removed_user_ids: list[str]


ServerEvent = TypeAliasType(
    "ServerEvent",
    Annotated[
        AckEvent
        | ChaseRequestEvent
        | ChaseStateEvent
        | CrewMessageEvent
        | GroupChangedEvent
        | GroupPositionsEvent
        | LiveSharesEvent
        | PlanEvent
        | PositionEvent
        | PredictionEvent
        | TrackPointEvent,
        Field(discriminator="type"),
    ],
)
