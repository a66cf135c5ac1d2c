from typing import Literal

from sqlmodel import AutoString, Field, ForeignKeyConstraint

from driftline.table import Table

BalloonType = Literal["hotAir", "gas"]


class Flight(Table, table=True):
    """The shareable part of a flight. Its id is the phone's, and unique only for its pilot."""

    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    name: str
    balloon_name: str | None = None
    balloon_type: BalloonType | None = Field(default=None, sa_type=AutoString)
    started_at: int
    ended_at: int
    distance_m: float
    max_altitude_m: float | None = None
    track_id: str = Field(foreign_key="media.id", ondelete="CASCADE", index=True)


class FlightShare(Table, table=True):
    __tablename__ = "flight_share"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "flight_id"], ["flight.user_id", "flight.id"], ondelete="CASCADE"
        ),
    )

    user_id: str = Field(primary_key=True)
    flight_id: str = Field(primary_key=True)
    group_id: str = Field(primary_key=True, foreign_key="group.id", ondelete="CASCADE", index=True)
    shared_at: int
