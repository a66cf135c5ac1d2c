from fastapi import APIRouter

from driftline.dependencies import DatabaseDependency, limit_client_requests
from driftline.rate_limits import TELEMETRY_REPORTS_PER_CLIENT
from driftline.telemetry.schemas import TelemetryReport
from driftline.telemetry.service import record_report

public_router = APIRouter(prefix="/telemetry", tags=["telemetry"])


@public_router.post(
    "", status_code=204, dependencies=[limit_client_requests(TELEMETRY_REPORTS_PER_CLIENT)]
)
async def report_telemetry(database: DatabaseDependency, body: TelemetryReport) -> None:
    """Add anonymous usage and error counts to the day's totals. Send no token."""
    await database.write(lambda transaction: record_report(transaction, body))
