"""Sliding-window rate limits, kept in memory."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from threading import Lock

from pyrate_limiter import InMemoryBucket, Rate, RateItem

from driftline.clock import DAY_MILLIS, HOUR_MILLIS, MINUTE_MILLIS, Clock, convert_to_millis
from driftline.errors import ApiError, RateLimitError


@dataclass(frozen=True, eq=False)
class RateLimit:
    count: int
    window_millis: int
    message: str = "Too many requests. Wait a minute and try again."


CODES_PER_ADDRESS = RateLimit(
    5, 15 * MINUTE_MILLIS, "Too many codes were sent to this address. Try again in 15 minutes."
)
DAILY_CODES_PER_ADDRESS = RateLimit(
    20, DAY_MILLIS, "Too many codes were sent to this address today. Try again tomorrow."
)
# A launch field's Wi-Fi or a mobile carrier puts many phones behind one client address.
CODES_PER_CLIENT = RateLimit(
    200, HOUR_MILLIS, "Too many sign-ins from this network. Try again later or switch networks."
)
CODE_ATTEMPTS_PER_CLIENT = RateLimit(600, HOUR_MILLIS, CODES_PER_CLIENT.message)
INVITE_LOOKUPS_PER_CLIENT = RateLimit(1200, MINUTE_MILLIS)
TELEMETRY_REPORTS_PER_CLIENT = RateLimit(60, MINUTE_MILLIS)
FORECASTS_PER_CLIENT = RateLimit(300, MINUTE_MILLIS)
REQUESTS_PER_USER = RateLimit(600, MINUTE_MILLIS)
LIVE_MESSAGES_PER_USER = RateLimit(1200, MINUTE_MILLIS)
UPLOADS_PER_USER = RateLimit(60, MINUTE_MILLIS)
INVITATIONS_PER_USER = RateLimit(
    1500, DAY_MILLIS, "You have sent the most invitations allowed in a day. Share the link instead."
)
INVITATIONS_PER_ADDRESS = RateLimit(
    20, DAY_MILLIS, "This address was invited too often today. Share the link instead."
)


class RateLimiter:
    def __init__(self, clock: Clock, factor: int) -> None:
        self._clock = clock
        self._factor = factor
        self._buckets: dict[tuple[RateLimit, str], InMemoryBucket] = {}
        self._lock = Lock()

    def count_request(self, limit: RateLimit, key: str) -> RateItem:
        """Return the counted item. Raise `RateLimitError` when `key` has used up `limit`."""
        with self._lock:
            if (limit, key) not in self._buckets:
                rate = Rate(limit.count * self._factor, limit.window_millis)
                self._buckets[limit, key] = InMemoryBucket([rate])
            item = RateItem(key, convert_to_millis(self._clock()))
            if not self._buckets[limit, key].put(item):
                raise RateLimitError("rate_limited", limit.message)
            return item

    @contextmanager
    def reserve_request(self, limit: RateLimit, key: str) -> Iterator[None]:
        """Like `count_request`, but undo the count when the block raises an `ApiError`."""
        item = self.count_request(limit, key)
        try:
            yield
        except ApiError:
            # The item can have expired while the block ran.
            with self._lock, suppress(KeyError, ValueError):
                self._buckets[limit, key].items.remove(item)
            raise

    def delete_expired_entries(self) -> None:
        with self._lock:
            now = convert_to_millis(self._clock())
            for bucket in self._buckets.values():
                bucket.leak(now)
            self._buckets = {key: bucket for key, bucket in self._buckets.items() if bucket.count()}
