from datetime import date
from typing import Literal

from sqlmodel import AutoString, Field, ForeignKeyConstraint, Index, text

from driftline.table import Table

GroupType = Literal["team", "event"]
Role = Literal["owner", "admin", "member"]
MembershipState = Literal["invited", "requested", "active", "removed"]

MAX_MEMBERSHIP_COUNT = 15_000


class Group(Table, table=True):
    id: str = Field(primary_key=True)
    name: str
    type: GroupType = Field(sa_type=AutoString)
    start_date: date
    end_date: date
    time_zone: str
    # The midnight after `end_date` in `time_zone`.
    expires_at: int
    invite_code: str = Field(unique=True)
    image_id: str | None = Field(foreign_key="media.id", ondelete="SET NULL", index=True)


class Membership(Table, table=True):
    __table_args__ = (
        Index("uq_membership_owner", "group_id", unique=True, sqlite_where=text("role = 'owner'")),
    )

    group_id: str = Field(primary_key=True, foreign_key="group.id", ondelete="CASCADE")
    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE", index=True)
    role: Role = Field(default="member", sa_type=AutoString)
    state: MembershipState = Field(sa_type=AutoString)
    created_at: int


class InvitationMail(Table, table=True):
    """A mail that the mail server has not accepted yet."""

    __tablename__ = "invitation_mail"
    __table_args__ = (
        ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["membership.group_id", "membership.user_id"],
            ondelete="CASCADE",
        ),
    )

    group_id: str = Field(primary_key=True)
    user_id: str = Field(primary_key=True)
    inviter_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    created_at: int
    due_at: int
