"""The WebSocket endpoint. docs/realtime.md describes its protocol."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.exc import DatabaseError

from driftline.auth.tokens import decode_token_id, get_valid_token
from driftline.clock import Clock, convert_to_millis
from driftline.dependencies import (
    ClockDependency,
    DatabaseDependency,
    RateLimiterDependency,
    SettingsDependency,
)
from driftline.errors import ApiError, UnauthorizedError
from driftline.rate_limits import SOCKET_MESSAGES_PER_USER, RateLimiter
from driftline.realtime.connections import CloseCode, Connection
from driftline.realtime.events import AckEvent, ServerEvent, create_ack
from driftline.realtime.hub import Hub, load_state_events
from driftline.realtime.messages import Update, WatchGroupsMessage, find_message_id, parse_message
from driftline.realtime.router import HubDependency
from driftline.transaction import Transaction

CLOSE_TIMEOUT_S = 5
# A socket is read ahead of the commits up to this many messages, so that they share a batch.
MAX_PENDING_ACK_COUNT = 16

PendingAck = AckEvent | asyncio.Future[AckEvent]

router = APIRouter()


@router.websocket("/live")
async def serve_socket(
    websocket: WebSocket,
    settings: SettingsDependency,
    database: DatabaseDependency,
    hub: HubDependency,
    rate_limiter: RateLimiterDependency,
    clock: ClockDependency,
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
    except DatabaseError:
        await close_socket(websocket, CloseCode.TRY_AGAIN)
        return

    connection = Connection(user_id, token_id)
    hub.connections.add_connection(connection)
    for event in events:
        connection.enqueue_event(event)
    try:
        await SocketSession(websocket, connection, hub, rate_limiter, clock).run_until_closed()
    finally:
        hub.connections.remove_connection(connection)
        hub.group_feed.watch_groups(connection, [])
    await close_socket(websocket, connection.close_code)


def load_initial_state(transaction: Transaction, token_id: str) -> tuple[str, list[ServerEvent]]:
    user_id = get_valid_token(transaction, token_id).user_id
    return user_id, load_state_events(transaction, user_id)


async def close_socket(websocket: WebSocket, code: CloseCode) -> None:
    # Starlette raises RuntimeError when the peer has already gone.
    with anyio.move_on_after(CLOSE_TIMEOUT_S), suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)


@dataclass(frozen=True)
class SocketSession:
    websocket: WebSocket
    connection: Connection
    hub: Hub
    rate_limiter: RateLimiter
    clock: Clock
    pending_acks: asyncio.Queue[PendingAck] = field(
        default_factory=lambda: asyncio.Queue(MAX_PENDING_ACK_COUNT)
    )

    async def run_until_closed(self) -> None:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._send_events)
            tasks.start_soon(self._receive_messages)
            tasks.start_soon(self._send_acks)
            await self.connection.closed.wait()
            tasks.cancel_scope.cancel()

    async def _send_events(self) -> None:
        with suppress(WebSocketDisconnect, RuntimeError):
            while True:
                await self.websocket.send_text(await self.connection.dequeue_text())
        self.connection.close(CloseCode.NORMAL)

    async def _receive_messages(self) -> None:
        while (frame := await self.websocket.receive())["type"] == "websocket.receive":
            await self.pending_acks.put(self._handle_frame(frame.get("text") or ""))
        self.connection.close(CloseCode.NORMAL)

    async def _send_acks(self) -> None:
        while True:
            ack = await self.pending_acks.get()
            self.connection.enqueue_event(ack if isinstance(ack, AckEvent) else await ack)

    def _handle_frame(self, text: str) -> PendingAck:
        now = convert_to_millis(self.clock())
        try:
            self.rate_limiter.count_request(SOCKET_MESSAGES_PER_USER, self.connection.user_id)
            message = parse_message(text)
        except ApiError as error:
            return create_ack(find_message_id(text), now, error)
        if isinstance(message, Update):
            return self.hub.update_queue.submit_update(self.connection.user_id, message)
        if isinstance(message, WatchGroupsMessage):
            self.hub.group_feed.watch_groups(self.connection, message.group_ids)
        return create_ack(message.id, now)
