"""Scheduled work: expiry, lapses, retention and mail retries."""

from contextlib import suppress

from driftline.auth.codes import delete_expired_codes
from driftline.auth.tokens import revoke_expired_tokens
from driftline.database import Database
from driftline.errors import StorageError
from driftline.groups.invitation_mail import delete_old_invitation_mails, send_invitation_mails
from driftline.idempotency import delete_old_idempotency_keys
from driftline.mail.sender import MailSender
from driftline.media.service import delete_unused_media
from driftline.rate_limits import RateLimiter
from driftline.realtime.retention import delete_old_live_data
from driftline.realtime.sharing import stop_expired_live_shares
from driftline.settings import Settings
from driftline.subscriptions.lapses import lapse_subscriptions, stop_lapsed_sharing
from driftline.telemetry.service import delete_old_telemetry
from driftline.users.deletion import delete_unused_addresses

JOB_INTERVAL_S = 60

DATABASE_JOBS = (
    delete_expired_codes,
    revoke_expired_tokens,
    lapse_subscriptions,
    stop_lapsed_sharing,
    stop_expired_live_shares,
    delete_old_live_data,
    delete_unused_media,
    delete_unused_addresses,
    delete_old_invitation_mails,
    delete_old_idempotency_keys,
    delete_old_telemetry,
)


async def run_jobs(
    database: Database, rate_limiter: RateLimiter, mail_sender: MailSender, settings: Settings
) -> None:
    rate_limiter.delete_expired_entries()
    for job in DATABASE_JOBS:
        # `database` logs the failure, and the next run tries again.
        with suppress(StorageError):
            await database.write(job)
    await send_invitation_mails(database, mail_sender, settings)
