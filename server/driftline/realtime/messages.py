"""Messages from a phone. Each is answered by an `ack` event with the same `id`."""

from typing import Annotated, Literal

from pydantic import Field, SkipValidation, TypeAdapter, ValidationError
from typing_extensions import TypeAliasType

from driftline.chase.models import MessageKind
from driftline.errors import InvalidInputError
from driftline.field_types import EpochMillis, Id
from driftline.realtime.payloads import Position, SharedPlan, SharedPrediction, Track
from driftline.schema import Schema, describe_validation_errors

MAX_LIVE_SHARE_COUNT = 50
MAX_WATCHED_GROUP_COUNT = 10


class Message(Schema):
    id: Id


class PositionMessage(Message):
    """A group sees the position only if it is in `groupIds` and the server has a live share.

    A null `position` deletes the sender's live data.
    """

    type: Literal["position"]
    position: Position | None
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

ValidMessage = Annotated[Update | WatchGroupsMessage | PingMessage, Field(discriminator="type")]
# A request body leaves validation to `parse_message`, so one invalid message spoils no other.
ClientMessage = TypeAliasType("ClientMessage", SkipValidation[ValidMessage])

message_adapter: TypeAdapter[ValidMessage] = TypeAdapter(ValidMessage)


def parse_message(text: str) -> ValidMessage:
    try:
        return message_adapter.validate_json(text)
    except ValidationError as error:
        description = describe_validation_errors(error.errors())
        raise InvalidInputError("invalid_request", description) from error


def find_message_id(text: str) -> str | None:
    try:
        return Message.model_validate_json(text).id
    except ValidationError:
        return None
