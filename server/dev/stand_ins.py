"""Stand-ins for the mail server, the app store and the phone's WebSocket headers."""

import re
from urllib.parse import parse_qs

from starlette.types import ASGIApp, Receive, Scope, Send

from driftline.mail.mailer import Mail
from driftline.subscriptions.verifier import VerifiedReceipt


class ConsoleMailer:
    """Prints each mail, and remembers the last sign-in code of each address."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    def send_mail(self, mail: Mail) -> None:
        if match := re.match(r"Your Driftline sign-in code is (\d{6})", mail.body):
            self.last_codes[mail.recipient] = match[1]
            print(f"Sign-in code for {mail.recipient}: {match[1]}", flush=True)
        else:
            print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


class FakeReceiptVerifier:
    """Accepts receipts of the form `dev:<premiumUntil in epoch milliseconds>:<purchase id>`."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        match = re.fullmatch(r"dev:([0-9]{1,15}):(.+)", receipt)
        return VerifiedReceipt(match[2], premium_until=int(match[1])) if match else None


class QueryTokenMiddleware:
    """Turns a socket's `token` query parameter into the header that a browser cannot send."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            for token in parse_qs(scope["query_string"]).get(b"token", []):
                scope["headers"] = [*scope["headers"], (b"authorization", b"Bearer " + token)]
        await self._app(scope, receive, send)
