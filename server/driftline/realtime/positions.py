"""Stores each user's newest position."""

from collections.abc import Collection
from typing import NamedTuple

from sqlmodel import col, insert, select

from driftline.clock import SECOND_MILLIS
from driftline.realtime.audience import USER_IDS, Audience
from driftline.realtime.events import PositionEvent
from driftline.realtime.models import LivePosition, Phase
from driftline.realtime.payloads import Position
from driftline.transaction import Transaction

CLOCK_TOLERANCE_MILLIS = 30 * SECOND_MILLIS

# While one device reports a flight, the same pilot's idle second device is ignored.
FLIGHT_PRIORITY_MILLIS = 60 * SECOND_MILLIS

SELECT_STORED_POSITIONS = select(
    LivePosition.user_id, LivePosition.fixed_at, LivePosition.received_at, col(LivePosition.phase)
).where(col(LivePosition.user_id).in_(USER_IDS))
UPSERT_POSITIONS = insert(LivePosition).prefix_with("OR REPLACE")


class StoredPosition(NamedTuple):
    fixed_at: int
    received_at: int
    phase: Phase


class PositionWriter:
    """Collects the positions of one batch, and writes them in one statement."""

    def __init__(self, transaction: Transaction, user_ids: Collection[str]) -> None:
        self._transaction = transaction
        self._rows: dict[str, dict[str, object]] = {}
        parameters = {"user_ids": list(user_ids)}
        rows = transaction.session.connection().execute(SELECT_STORED_POSITIONS, parameters).all()
        self._stored = {user_id: StoredPosition(*values) for user_id, *values in rows}

    def add_position(
        self, user_id: str, audience: Audience, position: Position, group_ids: list[str]
    ) -> None:
        now = self._transaction.now
        if user_id in self._stored and is_superseded(position, self._stored[user_id], now):
            return
        fixed_at = position.t
        # A viewer computes the age from `t`, so it must not be in the future.
        position = position.model_copy(update={"t": min(fixed_at, now)})
        self._stored[user_id] = StoredPosition(fixed_at, now, position.phase)
        self._rows[user_id] = position.model_dump(by_alias=False) | {
            "user_id": user_id,
            "group_ids": group_ids,
            "fixed_at": fixed_at,
            "received_at": now,
        }
        if audience.partner_id:
            event = PositionEvent(user_id=user_id, position=position)
            self._transaction.publish_event([audience.partner_id], event)

    def write_positions(self) -> None:
        if self._rows:
            connection = self._transaction.session.connection()
            connection.execute(UPSERT_POSITIONS, list(self._rows.values()))

    def discard_position(self, user_id: str) -> None:
        self._rows.pop(user_id, None)
        self._stored.pop(user_id, None)


def is_superseded(position: Position, stored: StoredPosition, now: int) -> bool:
    is_idle = position.phase == "preparing" and position.flight_id is None
    if is_idle and stored.phase in ("flying", "landed"):
        return now - stored.received_at < FLIGHT_PRIORITY_MILLIS
    # A position from a wrong clock would otherwise hide every later one.
    was_in_future = stored.fixed_at > stored.received_at + CLOCK_TOLERANCE_MILLIS
    return position.t < stored.fixed_at and not was_in_future
