"""Live data is deleted when nobody may see it any more, and after four days in any case."""

from collections.abc import Collection

from sqlmodel import col, delete

from driftline.chase.models import ChaseLink, ChaseMessage
from driftline.clock import DAY_MILLIS
from driftline.realtime.audience import load_audiences
from driftline.realtime.models import LiveDocument, LivePosition, LiveTrackPoint
from driftline.transaction import Transaction

# Longer than a gas flight.
RETENTION_MILLIS = 4 * DAY_MILLIS
LIVE_TABLES = (LivePosition, LiveTrackPoint, LiveDocument)


def delete_unshared_live_data(transaction: Transaction, user_ids: Collection[str]) -> None:
    delete_live_data(transaction, set(user_ids) - load_audiences(transaction, user_ids).keys())


def delete_live_data(transaction: Transaction, user_ids: Collection[str]) -> None:
    for table in LIVE_TABLES:
        transaction.session.exec(delete(table).where(col(table.user_id).in_(user_ids)))


def delete_old_live_data(transaction: Transaction) -> None:
    cutoff = transaction.now - RETENTION_MILLIS
    for table in (*LIVE_TABLES, ChaseMessage):
        transaction.session.exec(delete(table).where(col(table.received_at) < cutoff))
    transaction.session.exec(delete(ChaseLink).where(col(ChaseLink.ended_at) < cutoff))
