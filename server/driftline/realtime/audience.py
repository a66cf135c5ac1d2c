"""Who may see a user's live data, by the server's own records."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import BindParameter, ColumnElement
from sqlmodel import bindparam, col, func, select

from driftline.chase.models import ChaseLink
from driftline.groups.models import Group
from driftline.realtime.models import LivePosition, LiveShare
from driftline.transaction import Transaction

# These run for every batch of updates, and building a statement costs more than running it.
USER_IDS: BindParameter[list[str]] = bindparam("user_ids", expanding=True)
SELECT_LINKS = select(ChaseLink.id, ChaseLink.pilot_id, ChaseLink.driver_id).where(
    col(ChaseLink.pilot_id).in_(USER_IDS) | col(ChaseLink.driver_id).in_(USER_IDS),
    ChaseLink.state == "active",
)
SELECT_SHARES = (
    select(LiveShare.user_id, col(LiveShare.role))
    .join(Group)
    .where(col(LiveShare.user_id).in_(USER_IDS), col(Group.expires_at) > bindparam("now"))
)


@dataclass
class Audience:
    link_id: str | None = None
    partner_id: str | None = None
    has_driver: bool = False
    shares_as_pilot: bool = False


def load_audiences(transaction: Transaction, user_ids: Collection[str]) -> dict[str, Audience]:
    """The result has no entry for a user whom nobody may see."""
    audiences = {}
    # Statements on the connection do not flush the session first.
    transaction.session.flush()
    connection = transaction.session.connection()
    parameters = {"user_ids": list(user_ids), "now": transaction.now}
    for link_id, pilot_id, driver_id in connection.execute(SELECT_LINKS, parameters).all():
        audiences[pilot_id] = Audience(link_id, driver_id, has_driver=True)
        audiences[driver_id] = Audience(link_id, pilot_id)
    for user_id, role in connection.execute(SELECT_SHARES, parameters).all():
        audiences.setdefault(user_id, Audience()).shares_as_pilot |= role == "pilot"
    return audiences


def match_visible_shares(now: int) -> ColumnElement[bool]:
    """Match a `LiveShare` whose group is unexpired and named by the user's newest position."""
    group_is_unexpired = (
        select(Group).where(Group.id == LiveShare.group_id, Group.expires_at > now).exists()
    )
    is_named = func.instr(LivePosition.group_ids, func.json_quote(LiveShare.group_id)) > 0
    return (col(LivePosition.user_id) == LiveShare.user_id) & is_named & group_is_unexpired
