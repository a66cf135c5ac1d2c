"""Sends each watched group's changed positions as one event, serialized once for all watchers."""

import asyncio
import logging
import time
from collections.abc import Collection
from dataclasses import dataclass, field

from driftline.database import Database
from driftline.realtime.connections import Connection
from driftline.realtime.group_map import GroupMap, describe_changes, load_group_maps

logger = logging.getLogger(__name__)

TICK_INTERVAL_S = 0.4
MIN_REFRESH_INTERVAL_S = 1
MAX_REFRESH_INTERVAL_S = 5
# Larger groups refresh less often, which bounds a watcher's data rate.
POSITIONS_PER_SECOND = 200


@dataclass
class Channel:
    watchers: set[Connection] = field(default_factory=set)
    new_watchers: set[Connection] = field(default_factory=set)
    sent_map: GroupMap = field(default_factory=GroupMap)
    refresh_at_s: float = 0


class GroupFeed:
    """Membership, consent and expiry are read from the database at every refresh."""

    def __init__(self) -> None:
        self._channels: dict[str, Channel] = {}
        self._changed_group_ids: set[str] = set()
        self._watched_group_ids: dict[Connection, set[str]] = {}

    def watch_groups(self, connection: Connection, group_ids: Collection[str]) -> None:
        for group_id in self._watched_group_ids.pop(connection, ()):
            if channel := self._channels.get(group_id):
                channel.watchers.discard(connection)
                channel.new_watchers.discard(connection)
        if group_ids:
            self._watched_group_ids[connection] = set(group_ids)
        for group_id in group_ids:
            self._channels.setdefault(group_id, Channel()).new_watchers.add(connection)
        self.request_refresh(group_ids)

    def request_refresh(self, group_ids: Collection[str]) -> None:
        self._changed_group_ids.update(group_ids)

    async def run_forever(self, database: Database) -> None:
        while True:
            await asyncio.sleep(TICK_INTERVAL_S)
            try:
                await self._refresh_due_channels(database)
            except Exception:
                # One failed read must not stop the loop that serves every group.
                logger.exception("Failed to refresh the live group maps.")
                await asyncio.sleep(MAX_REFRESH_INTERVAL_S)

    async def _refresh_due_channels(self, database: Database) -> None:
        self._channels = {
            group_id: channel
            for group_id, channel in self._channels.items()
            if channel.watchers or channel.new_watchers
        }
        now_s = time.monotonic()
        due_ids = [
            group_id
            for group_id, channel in self._channels.items()
            if channel.refresh_at_s <= now_s or group_id in self._changed_group_ids
        ]
        self._changed_group_ids.clear()
        if not due_ids:
            return
        watcher_ids = {connection.user_id for connection in self._watched_group_ids}
        maps = await database.read(lambda each: load_group_maps(each, due_ids, watcher_ids))
        for group_id, group_map in maps.items():
            refresh_channel(group_id, self._channels[group_id], group_map, watcher_ids)


def refresh_channel(
    group_id: str, channel: Channel, group_map: GroupMap, checked_user_ids: set[str]
) -> None:
    """A watcher who is not a member gets an empty snapshot, and nothing after it."""
    # One who arrived during the read is served at the next tick.
    unchecked = {each for each in channel.new_watchers if each.user_id not in checked_user_ids}
    checked = (channel.watchers | channel.new_watchers) - unchecked
    members = {each for each in checked if each.user_id in group_map.member_ids}
    send_changes(checked - members, group_id, None, GroupMap())
    send_changes(members & channel.new_watchers, group_id, None, group_map)
    send_changes(members - channel.new_watchers, group_id, channel.sent_map, group_map)

    interval_s = max(MIN_REFRESH_INTERVAL_S, len(group_map.positions) / POSITIONS_PER_SECOND)
    channel.refresh_at_s = time.monotonic() + min(interval_s, MAX_REFRESH_INTERVAL_S)
    channel.watchers = members
    channel.new_watchers = unchecked
    channel.sent_map = group_map


def send_changes(
    watchers: set[Connection], group_id: str, previous: GroupMap | None, current: GroupMap
) -> None:
    if not watchers:
        return
    event = describe_changes(group_id, previous, current)
    if event.is_snapshot or event.sharers or event.positions or event.removed_user_ids:
        text = event.model_dump_json()
        for connection in watchers:
            connection.enqueue_text(text)
