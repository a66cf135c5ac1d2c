"""Stores each user's newest position."""

from collections.abc import Collection

from sqlmodel import col, insert, select

from driftline.clock import SECOND_MILLIS
from driftline.realtime.audience import USER_IDS, Audience
from driftline.realtime.events import PositionEvent
from driftline.realtime.messages import PositionMessage
from driftline.realtime.models import LivePosition
from driftline.transaction import Transaction

CLOCK_TOLERANCE_MILLIS = 30 * SECOND_MILLIS

SELECT_TIMESTAMPS = select(
    LivePosition.user_id, LivePosition.fixed_at, LivePosition.received_at
).where(col(LivePosition.user_id).in_(USER_IDS))
UPSERT_POSITIONS = insert(LivePosition).prefix_with("OR REPLACE")


class PositionWriter:
    """Collects the positions of one batch, and writes them in one statement."""

    def __init__(self, transaction: Transaction, user_ids: Collection[str]) -> None:
        self._transaction = transaction
        self._rows: dict[str, dict[str, object]] = {}
        parameters = {"user_ids": list(user_ids)}
        stored = transaction.session.connection().execute(SELECT_TIMESTAMPS, parameters).all()
        self._timestamps = {user_id: (fixed, received) for user_id, fixed, received in stored}

    def add_position(self, user_id: str, audience: Audience, message: PositionMessage) -> None:
        now = self._transaction.now
        fixed_at = message.position.t
        if self._is_superseded(user_id, fixed_at):
            return
        # A viewer computes the age from `t`, so it must not be in the future.
        position = message.position.model_copy(update={"t": min(fixed_at, now)})
        self._timestamps[user_id] = (fixed_at, now)
        self._rows[user_id] = position.model_dump(by_alias=False) | {
            "user_id": user_id,
            "group_ids": message.group_ids,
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

    def _is_superseded(self, user_id: str, fixed_at: int) -> bool:
        if user_id not in self._timestamps:
            return False
        stored_fixed_at, stored_received_at = self._timestamps[user_id]
        # A position from a wrong clock would otherwise hide every later one.
        was_in_future = stored_fixed_at > stored_received_at + CLOCK_TOLERANCE_MILLIS
        return fixed_at < stored_fixed_at and not was_in_future
