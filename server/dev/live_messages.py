"""Builds the messages that a phone would send for recorded points."""

from collections.abc import Sequence

from driftline.field_types import TimedPosition, TrackPoint
from driftline.realtime.messages import PositionMessage, TrackPointMessage
from driftline.realtime.models import Phase
from driftline.realtime.payloads import Position


def create_position_message(
    point: TrackPoint, phase: Phase, flight_id: str | None, group_id: str
) -> PositionMessage:
    position = Position(
        **dict(point), vertical_speed_ms=None, phase=phase, flight_id=flight_id, landed_at=None
    )
    return PositionMessage(
        type="position", id=f"position-{point.t}", position=position, group_ids=[group_id]
    )


def create_track_message(points: Sequence[TimedPosition], flight_id: str) -> TrackPointMessage:
    return TrackPointMessage(
        type="track_point", id=f"track-{points[0].t}", flight_id=flight_id, points=list(points)
    )
