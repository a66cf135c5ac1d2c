"""Background delivery with retries.

The queue is in memory because a sign-in mail holds its code, which is never stored in clear text.
"""

import logging
from collections.abc import Sequence
from datetime import timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.base import BaseScheduler

from driftline.clock import get_utc_now
from driftline.mail.mailer import Mail, Mailer

logger = logging.getLogger(__name__)

EXECUTOR_NAME = "mail"
THREAD_COUNT = 4
# The last attempt is made within the lifetime of a sign-in code.
ATTEMPT_DELAYS_S = (0, 2, 10, 30, 120, 300)


class MailQueue:
    def __init__(self, mailer: Mailer, scheduler: BaseScheduler) -> None:
        self._mailer = mailer
        self._scheduler = scheduler
        scheduler.add_executor(ThreadPoolExecutor(THREAD_COUNT), EXECUTOR_NAME)

    def enqueue_mail(self, mail: Mail, delays_s: Sequence[float] = ATTEMPT_DELAYS_S) -> None:
        self._scheduler.add_job(
            self._deliver_mail,
            args=(mail, delays_s[1:]),
            executor=EXECUTOR_NAME,
            run_date=get_utc_now() + timedelta(seconds=delays_s[0]),
            misfire_grace_time=None,
        )

    def _deliver_mail(self, mail: Mail, retry_delays_s: Sequence[float]) -> None:
        try:
            self._mailer.send_mail(mail)
        except OSError as error:
            # The text of an SMTP error can quote the recipient, so only its type is logged.
            logger.warning(
                "Mail delivery failed with %s; %d attempts remain.",
                type(error).__name__,
                len(retry_delays_s),
            )
            if retry_delays_s:
                self.enqueue_mail(mail, retry_delays_s)
