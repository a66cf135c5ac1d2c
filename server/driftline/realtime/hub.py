"""The in-memory parts of the realtime service."""

import asyncio
from dataclasses import dataclass, field

from driftline.chase.state import get_chase_state
from driftline.clock import Clock, convert_to_millis
from driftline.errors import ApiError
from driftline.rate_limits import LIVE_MESSAGES_PER_USER, RateLimiter
from driftline.realtime.connections import Connection, ConnectionRegistry
from driftline.realtime.events import AckEvent, ServerEvent, create_ack
from driftline.realtime.group_feed import GroupFeed
from driftline.realtime.messages import Update, WatchGroupsMessage, find_message_id, parse_message
from driftline.realtime.sharing import load_live_shares
from driftline.realtime.update_queue import UpdateQueue
from driftline.transaction import Transaction


@dataclass(frozen=True)
class Hub:
    connections: ConnectionRegistry
    group_feed: GroupFeed
    update_queue: UpdateQueue
    rate_limiter: RateLimiter
    clock: Clock
    # Sockets take turns at the write lock, so that a mass reconnection does not delay updates.
    handshake_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    def submit_message(
        self, user_id: str, text: str, connection: Connection | None = None
    ) -> asyncio.Future[AckEvent]:
        """`connection` is None for a message that came over HTTP."""
        try:
            self.rate_limiter.count_request(LIVE_MESSAGES_PER_USER, user_id)
            message = parse_message(text)
        except ApiError as error:
            return self._acknowledge_now(find_message_id(text), error)
        if isinstance(message, Update):
            return self.update_queue.submit_update(user_id, message)
        if isinstance(message, WatchGroupsMessage) and connection:
            self.group_feed.watch_groups(connection, message.group_ids)
        return self._acknowledge_now(message.id, None)

    def _acknowledge_now(
        self, message_id: str | None, error: ApiError | None
    ) -> asyncio.Future[AckEvent]:
        ack: asyncio.Future[AckEvent] = asyncio.Future()
        ack.set_result(create_ack(message_id, convert_to_millis(self.clock()), error))
        return ack


def load_state_events(transaction: Transaction, user_id: str) -> list[ServerEvent]:
    """Load the events that bring a phone up to date after any absence."""
    return [
        get_chase_state(transaction, user_id),
        load_live_shares(transaction, [user_id])[user_id],
    ]
