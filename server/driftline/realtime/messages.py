"""Messages from a phone. Each is answered by an `ack` event with the same `id`."""

from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from driftline.chase.models import MessageKind
from driftline.field_types import EpochMillis, Id
from driftline.realtime.payloads import Position, SharedPlan, SharedPrediction, Track
from driftline.schema import Schema

MAX_LIVE_SHARE_COUNT = 50
MAX_WATCHED_GROUP_COUNT = 10


class Message(Schema):
    id: Id


class PositionMessage(Message):
    """A group sees the position only if it is in `groupIds` and the server has a live share."""

    type: Literal["position"]
    position: Position
    group_ids: list[Id] = Field(max_length=MAX_LIVE_SHARE_COUNT)


class TrackPointMessage(Message):
    type: Literal["track_point"]
    flight_id: Id
    points: Track


class PredictionMessage(Message):
    type: Literal["prediction"]
    prediction: SharedPrediction | None


class PlanMessage(Message):
    type: Literal["plan"]
    plan: SharedPlan | None


class CrewMessage(Message):
    """A one-tap message. It is delivered once for each `id`."""

    type: Literal["message"]
    link_id: Id
    kind: MessageKind
    t: EpochMillis


class WatchGroupsMessage(Message):
    """Replaces the groups whose live positions this socket receives."""

    type: Literal["watch_groups"]
    group_ids: list[Id] = Field(max_length=MAX_WATCHED_GROUP_COUNT)


class PingMessage(Message):
    type: Literal["ping"]


Update = PositionMessage | TrackPointMessage | PredictionMessage | PlanMessage | CrewMessage

ClientMessage = TypeAliasType(
    "ClientMessage",
    Annotated[Update | WatchGroupsMessage | PingMessage, Field(discriminator="type")],
)
