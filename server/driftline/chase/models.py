from typing import Literal

from sqlmodel import AutoString, Field, Index, text

from driftline.table import Table

LinkState = Literal["requested", "active", "ended"]
EndReason = Literal["declined", "cancelled", "ended", "recovered", "leftGroup"]
MessageKind = Literal["launching", "landingSoon", "landed", "needHelp", "onMyWay", "atTheField"]


class ChaseLink(Table, table=True):
    __tablename__ = "chase_link"
    __table_args__ = (
        Index("uq_chase_link_open", "pilot_id", unique=True, sqlite_where=text("state != 'ended'")),
    )

    id: str = Field(primary_key=True)
    pilot_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    driver_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    state: LinkState = Field(default="requested", sa_type=AutoString)
    requested_at: int
    ended_at: int | None = None
    ended_by: str | None = None
    end_reason: EndReason | None = Field(default=None, sa_type=AutoString)


class ChaseMessage(Table, table=True):
    __tablename__ = "chase_message"

    link_id: str = Field(primary_key=True, foreign_key="chase_link.id", ondelete="CASCADE")
    sender_id: str = Field(primary_key=True)
    id: str = Field(primary_key=True)
    kind: MessageKind = Field(sa_type=AutoString)
    t: int
    received_at: int
