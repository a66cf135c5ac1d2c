from sqlmodel import col, delete, func, select

from driftline.clock import DAY_MILLIS
from driftline.telemetry.models import TelemetryCount
from driftline.telemetry.schemas import TelemetryReport
from driftline.transaction import Transaction

RETENTION_MILLIS = 90 * DAY_MILLIS
# Anyone can report, so the number of distinct counters is bounded.
MAX_COUNTERS_PER_DAY = 5000


def record_report(transaction: Transaction, report: TelemetryReport) -> None:
    session = transaction.session
    day_started_at = transaction.now - transaction.now % DAY_MILLIS
    row_count = session.exec(
        select(func.count()).where(TelemetryCount.day_started_at == day_started_at)
    ).one()
    for counter in report.counters:
        key = {
            "day_started_at": day_started_at,
            "platform": report.platform,
            "app_version": report.app_version,
            "kind": counter.kind,
            "name": counter.name,
        }
        if row := session.get(TelemetryCount, key):
            row.total += counter.count
        elif row_count < MAX_COUNTERS_PER_DAY:
            session.add(TelemetryCount.model_validate(key | {"total": counter.count}))
            row_count += 1


def delete_old_telemetry(transaction: Transaction) -> None:
    is_old = col(TelemetryCount.day_started_at) < transaction.now - RETENTION_MILLIS
    transaction.session.exec(delete(TelemetryCount).where(is_old))
