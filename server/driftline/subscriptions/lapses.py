"""What ends when premium does."""

from sqlmodel import col, select, update

from driftline.chase.models import ChaseLink
from driftline.chase.service import end_own_link
from driftline.clock import DAY_MILLIS
from driftline.realtime.models import LivePosition, LiveShare
from driftline.realtime.sharing import stop_live_shares
from driftline.transaction import Transaction
from driftline.users.models import User

GRACE_PERIOD_MILLIS = 4 * DAY_MILLIS
# A flight or a recovery counts as over once its newest position is this old.
MAX_POSITION_AGE_MILLIS = DAY_MILLIS


def lapse_subscriptions(transaction: Transaction) -> None:
    transaction.session.exec(
        update(User)
        .where(col(User.premium), col(User.premium_until) <= transaction.now)
        .values(premium=False)
    )


def stop_lapsed_sharing(transaction: Transaction) -> None:
    """End the live shares and the chase link of each lapsed pilot who is not on a flight."""
    cutoff = transaction.now - GRACE_PERIOD_MILLIS
    in_flight_user_ids = select(LivePosition.user_id).where(
        col(LivePosition.phase).in_(("flying", "landed")),
        LivePosition.received_at > transaction.now - MAX_POSITION_AGE_MILLIS,
    )
    lapsed_user_ids = select(User.id).where(
        col(User.premium_until) <= cutoff, col(User.id).not_in(in_flight_user_ids)
    )
    stop_live_shares(
        transaction, col(LiveShare.role) == "pilot", col(LiveShare.user_id).in_(lapsed_user_ids)
    )
    lapsed_pilot_ids = select(ChaseLink.pilot_id).where(
        ChaseLink.state != "ended", col(ChaseLink.pilot_id).in_(lapsed_user_ids)
    )
    for pilot_id in transaction.session.exec(lapsed_pilot_ids).all():
        end_own_link(transaction, pilot_id)
