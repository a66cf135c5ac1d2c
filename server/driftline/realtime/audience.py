"""Who may see a user's live data, by the server's own records."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from driftline.chase.models import ChaseLink
from driftline.chase.state import match_participants
from driftline.groups.models import Group
from driftline.realtime.models import LivePosition, LiveShare
from driftline.transaction import Transaction


@dataclass
class Audience:
    link_id: str | None = None
    partner_id: str | None = None
    has_driver: bool = False
    shares_as_pilot: bool = False


def load_audiences(transaction: Transaction, user_ids: Collection[str]) -> dict[str, Audience]:
    """The result has no entry for a user whom nobody may see."""
    audiences = {}
    links = select(ChaseLink.id, ChaseLink.pilot_id, ChaseLink.driver_id).where(
        match_participants(user_ids), ChaseLink.state == "active"
    )
    for link_id, pilot_id, driver_id in transaction.session.exec(links):
        audiences[pilot_id] = Audience(link_id, driver_id, has_driver=True)
        audiences[driver_id] = Audience(link_id, pilot_id)
    shares = (
        select(LiveShare.user_id, col(LiveShare.role))
        .join(Group)
        .where(col(LiveShare.user_id).in_(user_ids), Group.expires_at > transaction.now)
    )
    for user_id, role in transaction.session.exec(shares):
        audiences.setdefault(user_id, Audience()).shares_as_pilot |= role == "pilot"
    return audiences


def match_visible_shares(now: int) -> ColumnElement[bool]:
    """Match a `LiveShare` whose group is unexpired and named by the user's newest position."""
    group_is_unexpired = (
        select(Group).where(Group.id == LiveShare.group_id, Group.expires_at > now).exists()
    )
    is_named = func.instr(LivePosition.group_ids, func.json_quote(LiveShare.group_id)) > 0
    return (col(LivePosition.user_id) == LiveShare.user_id) & is_named & group_is_unexpired
