"""Refuses an oversize request body before it is buffered.

Starlette's own middleware answers in plain text, which the app cannot show as a refusal.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from driftline.media.formats import MAX_UPLOAD_BYTES, MEGABYTE

MAX_JSON_BYTES = MEGABYTE


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_UPLOAD_BYTES if scope["path"] == "/media" else MAX_JSON_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        message = f"This is too large to send. The limit is {max_bytes // MEGABYTE} MB."
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)
