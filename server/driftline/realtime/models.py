from typing import Literal

from sqlmodel import JSON, AutoString, Field, UniqueConstraint

from driftline.table import Table

LiveRole = Literal["pilot", "driver"]
Phase = Literal["preparing", "flying", "landed", "driving"]


class LiveShare(Table, table=True):
    """A user's consent to show their live position to a group."""

    __tablename__ = "live_share"

    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    group_id: str = Field(primary_key=True, foreign_key="group.id", ondelete="CASCADE", index=True)
    role: LiveRole = Field(sa_type=AutoString)
    shared_at: int


class LivePosition(Table, table=True):
    """A user's newest position."""

    __tablename__ = "live_position"

    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    lat: float
    lon: float
    alt_m: float | None
    speed_ms: float | None
    heading_deg: float | None
    vertical_speed_ms: float | None
    accuracy_m: float | None
    phase: Phase = Field(sa_type=AutoString)
    flight_id: str | None
    landed_at: int | None
    group_ids: list[str] = Field(sa_type=JSON)
    # `fixed_at` is by the phone's clock. `t` is the same, but never later than `received_at`.
    fixed_at: int
    t: int
    received_at: int


class LiveTrackPoint(Table, table=True):
    __tablename__ = "live_track_point"
    __table_args__ = (UniqueConstraint("user_id", "flight_id", "t"), {"sqlite_autoincrement": True})

    # The order of arrival, which a viewer uses as a cursor. A backlog arrives out of time order.
    sequence: int = Field(primary_key=True)
    user_id: str = Field(foreign_key="user.id", ondelete="CASCADE")
    flight_id: str
    t: int
    lat: float
    lon: float
    alt_m: float
    received_at: int = Field(index=True)


class LiveDocument(Table, table=True):
    """A pilot's newest `SharedPlan` or `SharedPrediction`, as JSON."""

    __tablename__ = "live_document"

    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    kind: Literal["plan", "prediction"] = Field(primary_key=True, sa_type=AutoString)
    content: str
    received_at: int
