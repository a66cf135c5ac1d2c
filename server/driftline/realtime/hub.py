"""The in-memory parts of the realtime service."""

import asyncio
from dataclasses import dataclass, field

from driftline.chase.state import get_chase_state
from driftline.realtime.connections import ConnectionRegistry
from driftline.realtime.events import ServerEvent
from driftline.realtime.group_feed import GroupFeed
from driftline.realtime.sharing import load_live_shares
from driftline.realtime.update_queue import UpdateQueue
from driftline.transaction import Transaction


@dataclass(frozen=True)
class Hub:
    connections: ConnectionRegistry
    group_feed: GroupFeed
    update_queue: UpdateQueue
    # Sockets take turns at the write lock, so that a mass reconnection does not delay updates.
    handshake_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def load_state_events(transaction: Transaction, user_id: str) -> list[ServerEvent]:
    """Load the events that bring a phone up to date after any absence."""
    return [
        get_chase_state(transaction, user_id),
        load_live_shares(transaction, [user_id])[user_id],
    ]
