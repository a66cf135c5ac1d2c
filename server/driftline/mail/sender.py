"""Calls a `Mailer` from the event loop."""

import logging

import anyio

from driftline.errors import MailError
from driftline.mail.mailer import Mail, Mailer

logger = logging.getLogger(__name__)

MAX_CONCURRENT_MAIL_COUNT = 8


class MailSender:
    def __init__(self, mailer: Mailer) -> None:
        self._mailer = mailer
        # With a limiter of its own, a slow mail server does not use up the requests' threads.
        self._limiter = anyio.CapacityLimiter(MAX_CONCURRENT_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        """Raise `MailError` unless the mail server accepts `mail`."""
        try:
            await anyio.to_thread.run_sync(self._mailer.send_mail, mail, limiter=self._limiter)
        except OSError as error:
            # The text of an SMTP error can quote the recipient, so only its type is logged.
            logger.warning("Mail delivery failed with %s.", type(error).__name__)
            raise MailError from error
