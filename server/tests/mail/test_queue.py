from datetime import UTC
from queue import Queue

import pytest
from apscheduler.schedulers.background import BackgroundScheduler

from driftline.mail.mailer import Mail
from driftline.mail.queue import MailQueue
from tests.support.server import TIMEOUT_S

MAIL = Mail("anna@example.com", "Your code", "It is 123456.")


class FailingMailer:
    def __init__(self, failure_count):
        self.remaining_failure_count = failure_count
        self.outcomes = Queue()

    def send_mail(self, mail):
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            self.outcomes.put("failed")
            raise OSError(f"Refused {mail.recipient}: {mail.body}")
        self.outcomes.put("sent")


@pytest.fixture
def scheduler():
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.start()
    yield scheduler
    scheduler.shutdown()


def collect_outcomes(scheduler, failure_count):
    mailer = FailingMailer(failure_count)
    MailQueue(mailer, scheduler).enqueue_mail(MAIL, delays_s=(0, 0, 0))
    return [mailer.outcomes.get(timeout=TIMEOUT_S) for _ in range(3)]


def test_failed_delivery_is_retried(scheduler):
    assert collect_outcomes(scheduler, failure_count=2) == ["failed", "failed", "sent"]


def test_failure_is_logged_without_address_or_code(scheduler, caplog):
    collect_outcomes(scheduler, failure_count=2)

    assert "Mail delivery failed with OSError" in caplog.text
    assert "anna" not in caplog.text
    assert "123456" not in caplog.text
