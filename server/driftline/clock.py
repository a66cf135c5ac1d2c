"""The source of the current time, injected so that tests control it."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]

SECOND_MILLIS = 1000
MINUTE_MILLIS = 60 * SECOND_MILLIS
HOUR_MILLIS = 60 * MINUTE_MILLIS
DAY_MILLIS = 24 * HOUR_MILLIS


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def convert_to_millis(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)
