"""The interface through which mail leaves the server."""

from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str = field(repr=False)
    subject: str = field(repr=False)
    body: str = field(repr=False)


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Block until `mail` is accepted. Raise `OSError` when it is not."""
