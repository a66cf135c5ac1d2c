"""Scheduled work: expiry, lapses and retention."""

import logging

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.exc import DatabaseError

from driftline.auth.codes import delete_expired_codes
from driftline.auth.tokens import revoke_expired_tokens
from driftline.database import Database
from driftline.idempotency import delete_old_idempotency_keys
from driftline.media.service import delete_unused_media
from driftline.rate_limits import RateLimiter
from driftline.realtime.retention import delete_old_live_data
from driftline.realtime.sharing import stop_expired_live_shares
from driftline.subscriptions.service import lapse_subscriptions
from driftline.telemetry.service import delete_old_telemetry
from driftline.users.deletion import delete_unused_addresses

logger = logging.getLogger(__name__)

INTERVAL_S = 60

DATABASE_JOBS = (
    delete_expired_codes,
    revoke_expired_tokens,
    lapse_subscriptions,
    stop_expired_live_shares,
    delete_old_live_data,
    delete_unused_media,
    delete_unused_addresses,
    delete_old_idempotency_keys,
    delete_old_telemetry,
)


async def run_jobs(database: Database, rate_limiter: RateLimiter) -> None:
    rate_limiter.delete_expired_entries()
    for job in DATABASE_JOBS:
        try:
            await database.write(job)
        except DatabaseError as error:
            logger.error("Job %s failed: %s", job.__name__, error.orig)


def schedule_jobs(
    scheduler: AsyncIOScheduler, database: Database, rate_limiter: RateLimiter
) -> None:
    scheduler.add_job(
        run_jobs,
        "interval",
        args=(database, rate_limiter),
        seconds=INTERVAL_S,
        misfire_grace_time=None,
    )
