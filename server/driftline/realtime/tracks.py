"""Stores and reads the tracks of flights in progress."""

import sqlalchemy
from sqlmodel import col, func, insert, select

from driftline.errors import ConflictError, NotFoundError
from driftline.field_types import TimedPosition
from driftline.groups.access import select_active_group_ids
from driftline.realtime.audience import Audience, load_audiences, match_visible_shares
from driftline.realtime.events import TrackPointEvent
from driftline.realtime.messages import TrackPointMessage
from driftline.realtime.models import LivePosition, LiveShare, LiveTrackPoint
from driftline.schema import Schema
from driftline.transaction import Transaction
from driftline.users.models import User

MAX_POINTS_PER_USER = 200_000
PAGE_SIZE = 2000
PAGE_COLUMNS = (
    col(LiveTrackPoint.sequence),
    col(LiveTrackPoint.lat),
    col(LiveTrackPoint.lon),
    col(LiveTrackPoint.alt_m),
    col(LiveTrackPoint.t),
)

INSERT_NEW_POINTS = (
    insert(LiveTrackPoint)
    .prefix_with("OR IGNORE")
    .returning(col(LiveTrackPoint.user_id), col(LiveTrackPoint.flight_id), col(LiveTrackPoint.t))
)


class LiveTrackPage(Schema):
    """Points in their order of arrival. Pass `cursor` back to get those that arrive later."""

    points: list[TimedPosition]
    cursor: int
    has_more: bool


class TrackWriter:
    """Collects the track points of one batch, and writes them in one statement."""

    def __init__(self, transaction: Transaction) -> None:
        self._transaction = transaction
        self._events: list[tuple[Audience, TrackPointEvent]] = []

    def add_points(self, user_id: str, audience: Audience, message: TrackPointMessage) -> None:
        # Counting is too slow for every fix. The rate limit bounds the messages with one point.
        if len(message.points) > 1:
            self._require_capacity(user_id)
        points = {point.t: point for point in message.points}
        event = TrackPointEvent(
            user_id=user_id, flight_id=message.flight_id, points=[points[t] for t in sorted(points)]
        )
        self._events.append((audience, event))

    def discard_points(self, user_id: str) -> None:
        self._events = [pair for pair in self._events if pair[1].user_id != user_id]

    def write_points(self) -> None:
        """Store the points that are new, and forward only those."""
        transaction = self._transaction
        rows = [
            point.model_dump(by_alias=False)
            | {"user_id": event.user_id, "flight_id": event.flight_id}
            | {"received_at": transaction.now}
            for _, event in self._events
            for point in event.points
        ]
        if not rows:
            return
        inserted = transaction.session.connection().execute(INSERT_NEW_POINTS, rows)
        new_keys = {tuple(row) for row in inserted}
        for audience, event in self._events:
            track_key = (event.user_id, event.flight_id)
            event.points = [point for point in event.points if (*track_key, point.t) in new_keys]
            new_keys.difference_update((*track_key, point.t) for point in event.points)
            if event.points and audience.partner_id:
                transaction.publish_event([audience.partner_id], event)

    def _require_capacity(self, user_id: str) -> None:
        point_count = select(func.count()).where(LiveTrackPoint.user_id == user_id)
        if self._transaction.session.exec(point_count).one() >= MAX_POINTS_PER_USER:
            raise ConflictError("track_full", "This live track is too long to add to.")


def load_live_track(
    transaction: Transaction, viewer: User, pilot_id: str, flight_id: str, cursor: int
) -> LiveTrackPage:
    if not can_view_track(transaction, viewer, pilot_id, flight_id):
        raise NotFoundError("track_not_found", "This flight is not shared live with you.")
    rows = (
        transaction.session.connection()
        .execute(
            sqlalchemy.select(*PAGE_COLUMNS)
            .filter_by(user_id=pilot_id, flight_id=flight_id)
            .where(col(LiveTrackPoint.sequence) > cursor)
            .order_by(col(LiveTrackPoint.sequence))
            .limit(PAGE_SIZE)
        )
        .all()
    )
    return LiveTrackPage(
        points=[
            TimedPosition(lat=lat, lon=lon, alt_m=alt_m, t=t) for _, lat, lon, alt_m, t in rows
        ],
        cursor=rows[-1].sequence if rows else cursor,
        has_more=len(rows) == PAGE_SIZE,
    )


def can_view_track(transaction: Transaction, viewer: User, pilot_id: str, flight_id: str) -> bool:
    """Only the flight that the pilot's newest position names is visible."""
    position = transaction.session.get(LivePosition, pilot_id)
    if position is None or position.flight_id != flight_id:
        return False
    audience = load_audiences(transaction, [pilot_id]).get(pilot_id)
    if audience and audience.partner_id == viewer.id:
        return True
    common_shares = (
        select(LiveShare)
        .join(LivePosition, match_visible_shares(transaction.now))
        .where(LiveShare.user_id == pilot_id, LiveShare.role == "pilot")
        .where(col(LiveShare.group_id).in_(select_active_group_ids(viewer.id)))
    )
    return transaction.session.exec(common_shares).first() is not None
