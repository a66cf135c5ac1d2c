from sqlalchemy.dialects.sqlite import insert
from sqlmodel import col, delete, func, select

from driftline.clock import DAY_MILLIS
from driftline.telemetry.models import TelemetryCount
from driftline.telemetry.schemas import TelemetryReport
from driftline.transaction import Transaction

RETENTION_MILLIS = 90 * DAY_MILLIS
# Anyone can report, so reports are dropped once a day has this many distinct counters.
MAX_COUNTERS_PER_DAY = 5000

INSERT_COUNTS = insert(TelemetryCount)
ADD_COUNTS = INSERT_COUNTS.on_conflict_do_update(
    index_elements=["day_started_at", "platform", "app_version", "kind", "name"],
    set_={"total": TelemetryCount.total + INSERT_COUNTS.excluded.total},
)


def record_report(transaction: Transaction, report: TelemetryReport) -> None:
    day_started_at = transaction.now - transaction.now % DAY_MILLIS
    row_count = transaction.session.exec(
        select(func.count()).where(TelemetryCount.day_started_at == day_started_at)
    ).one()
    rows = [
        {
            "day_started_at": day_started_at,
            "platform": report.platform,
            "app_version": report.app_version,
            "kind": counter.kind,
            "name": counter.name,
            "total": counter.count,
        }
        for counter in report.counters
    ]
    if rows and row_count < MAX_COUNTERS_PER_DAY:
        transaction.session.connection().execute(ADD_COUNTS, rows)


def delete_old_telemetry(transaction: Transaction) -> None:
    is_old = col(TelemetryCount.day_started_at) < transaction.now - RETENTION_MILLIS
    transaction.session.exec(delete(TelemetryCount).where(is_old))
