from typing import Literal

from sqlmodel import AutoString, Field

from driftline.table import Table


class TelemetryCount(Table, table=True):
    """A daily total over all phones. Single reports are not stored."""

    __tablename__ = "telemetry_count"

    day_started_at: int = Field(primary_key=True)
    platform: str = Field(primary_key=True)
    app_version: str = Field(primary_key=True)
    kind: Literal["usage", "error"] = Field(primary_key=True, sa_type=AutoString)
    name: str = Field(primary_key=True)
    total: int
