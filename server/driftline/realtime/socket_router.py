"""The WebSocket endpoint. docs/realtime.md describes its protocol."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from driftline.auth.tokens import decode_token_id, get_valid_token, renew_token
from driftline.dependencies import (
    DatabaseDependency,
    SettingsDependency,
)
from driftline.errors import StorageError, UnauthorizedError
from driftline.realtime.connections import CloseCode, Connection
from driftline.realtime.events import AckEvent, ServerEvent
from driftline.realtime.hub import Hub, load_state_events
from driftline.realtime.router import HubDependency
from driftline.transaction import Transaction

CLOSE_TIMEOUT_S = 5
# A socket is read ahead of the commits up to this many messages, so that they share a batch.
MAX_PENDING_ACK_COUNT = 16

router = APIRouter()


@router.websocket("/live")
async def serve_socket(
    websocket: WebSocket,
    settings: SettingsDependency,
    database: DatabaseDependency,
    hub: HubDependency,
) -> None:
    # A phone cannot read the status of a refused handshake, but it can read a close code.
    await websocket.accept()
    _, encoded_token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    try:
        token_id = decode_token_id(settings, encoded_token)
        # Under the write lock, no event can fall between the state and the registration.
        async with hub.handshake_lock:
            user_id, events = await database.write(lambda each: load_initial_state(each, token_id))
    except UnauthorizedError:
        await close_socket(websocket, CloseCode.UNAUTHORIZED)
        return
    except StorageError:
        await close_socket(websocket, CloseCode.TRY_AGAIN)
        return

    connection = Connection(user_id, token_id)
    hub.connections.add_connection(connection)
    for event in events:
        connection.enqueue_event(event)
    try:
        await SocketSession(websocket, connection, hub).run_until_closed()
    finally:
        hub.connections.remove_connection(connection)
        hub.group_feed.watch_groups(connection, [])
    await close_socket(websocket, connection.close_code)


def load_initial_state(transaction: Transaction, token_id: str) -> tuple[str, list[ServerEvent]]:
    token = get_valid_token(transaction, token_id)
    renew_token(transaction, token)
    return token.user_id, load_state_events(transaction, token.user_id)


async def close_socket(websocket: WebSocket, code: CloseCode) -> None:
    # Starlette raises RuntimeError when the peer has already gone.
    with anyio.move_on_after(CLOSE_TIMEOUT_S), suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)


@dataclass(frozen=True)
class SocketSession:
    websocket: WebSocket
    connection: Connection
    hub: Hub
    pending_ack_limit: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_PENDING_ACK_COUNT)
    )

    async def run_until_closed(self) -> None:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._send_events)
            tasks.start_soon(self._receive_messages)
            await self.connection.closed.wait()
            tasks.cancel_scope.cancel()

    async def _send_events(self) -> None:
        with suppress(WebSocketDisconnect, RuntimeError):
            while True:
                await self.websocket.send_text(await self.connection.dequeue_text())
        self.connection.close(CloseCode.NORMAL)

    async def _receive_messages(self) -> None:
        while (frame := await self.websocket.receive())["type"] == "websocket.receive":
            await self.pending_ack_limit.acquire()
            text = frame.get("text") or ""
            ack = self.hub.submit_message(self.connection.user_id, text, self.connection)
            ack.add_done_callback(self._send_ack)
        self.connection.close(CloseCode.NORMAL)

    def _send_ack(self, ack: asyncio.Future[AckEvent]) -> None:
        self.connection.enqueue_event(ack.result())
        self.pending_ack_limit.release()
