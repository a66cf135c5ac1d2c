"""Builds the messages that a phone would send for a recorded point."""

from driftline.field_types import TimedPosition, TrackPoint
from driftline.realtime.messages import PositionMessage, TrackPointMessage
from driftline.realtime.models import Phase
from driftline.realtime.payloads import Position


def encode_position(point: TrackPoint, phase: Phase, flight_id: str | None, group_id: str) -> str:
    position = Position(**dict(point), vertical_speed_ms=None, phase=phase, flight_id=flight_id)
    message = PositionMessage(
        type="position", id=f"position-{point.t}", position=position, group_ids=[group_id]
    )
    return message.model_dump_json()


def encode_track_point(point: TimedPosition, flight_id: str) -> str:
    message = TrackPointMessage(
        type="track_point", id=f"track-{point.t}", flight_id=flight_id, points=[point]
    )
    return message.model_dump_json()
