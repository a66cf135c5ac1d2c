"""The open sockets, and their bounded send queues."""

import asyncio
from collections.abc import Collection
from enum import IntEnum

from driftline.schema import Schema

MAX_QUEUED_CHARACTER_COUNT = 2_000_000
MAX_CONNECTIONS_PER_USER = 8


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN = 1013
    UNAUTHORIZED = 4401
    REPLACED = 4409


class Connection:
    def __init__(self, user_id: str, token_id: str) -> None:
        self.user_id = user_id
        self.token_id = token_id
        self.close_code = CloseCode.NORMAL
        self.closed = asyncio.Event()
        self._queue: asyncio.Queue[str] = asyncio.Queue()
        self._queued_character_count = 0

    def enqueue_text(self, text: str) -> None:
        """Never waits. A receiver that falls too far behind is closed, and reconnects."""
        if self.closed.is_set():
            return
        if self._queued_character_count > MAX_QUEUED_CHARACTER_COUNT:
            self.close(CloseCode.TRY_AGAIN)
            return
        self._queued_character_count += len(text)
        self._queue.put_nowait(text)

    def enqueue_event(self, event: Schema) -> None:
        self.enqueue_text(event.model_dump_json())

    async def dequeue_text(self) -> str:
        text = await self._queue.get()
        self._queued_character_count -= len(text)
        return text

    def close(self, code: CloseCode) -> None:
        if not self.closed.is_set():
            self.close_code = code
            self.closed.set()


class ConnectionRegistry:
    def __init__(self) -> None:
        self._connections_by_user: dict[str, list[Connection]] = {}

    def add_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user.setdefault(connection.user_id, [])
        connections.append(connection)
        for oldest in connections[:-MAX_CONNECTIONS_PER_USER]:
            oldest.close(CloseCode.REPLACED)

    def remove_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user[connection.user_id]
        connections.remove(connection)
        if not connections:
            del self._connections_by_user[connection.user_id]

    def send_event(self, user_ids: Collection[str], event: Schema) -> None:
        text = event.model_dump_json()
        for user_id in user_ids:
            for connection in self._connections_by_user.get(user_id, ()):
                connection.enqueue_text(text)

    def close_revoked_connections(self, token_ids: Collection[str]) -> None:
        for connections in self._connections_by_user.values():
            for connection in connections:
                if connection.token_id in token_ids:
                    connection.close(CloseCode.UNAUTHORIZED)
