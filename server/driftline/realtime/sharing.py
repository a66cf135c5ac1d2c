"""Starts and stops live sharing with groups."""

from collections.abc import Collection

from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, delete, func, select

from driftline.errors import ConflictError
from driftline.groups.access import require_writable_group
from driftline.groups.models import Group
from driftline.realtime.audience import USER_IDS
from driftline.realtime.events import LiveSharesEvent, LiveShareView
from driftline.realtime.messages import MAX_LIVE_SHARE_COUNT
from driftline.realtime.models import LiveRole, LiveShare
from driftline.realtime.retention import delete_unshared_live_data
from driftline.subscriptions.entitlement import require_premium
from driftline.transaction import Transaction
from driftline.users.models import User

SELECT_NAMED_SHARES = (
    select(LiveShare, Group.name)
    .join(Group)
    .where(col(LiveShare.user_id).in_(USER_IDS), col(Group.expires_at) > bindparam("now"))
    .order_by(func.lower(Group.name))
)


def start_live_share(transaction: Transaction, user: User, group_id: str, role: LiveRole) -> None:
    """Premium is checked only here, so that a lapse does not interrupt a flight."""
    session = transaction.session
    require_writable_group(transaction, user, group_id, "member")
    existing = session.get(LiveShare, (user.id, group_id))
    if existing and existing.role == role:
        return
    if role == "pilot":
        require_premium(user, transaction.now)
    share_count = session.exec(select(func.count()).where(LiveShare.user_id == user.id)).one()
    if share_count >= MAX_LIVE_SHARE_COUNT:
        raise ConflictError(
            "too_many_shares", f"You can share live with up to {MAX_LIVE_SHARE_COUNT} groups."
        )
    session.merge(
        LiveShare(user_id=user.id, group_id=group_id, role=role, shared_at=transaction.now)
    )
    transaction.effects.changed_group_ids.add(group_id)
    publish_live_shares(transaction, [user.id])


def stop_own_live_shares(transaction: Transaction, user: User, group_id: str | None) -> None:
    """Stop sharing with one group, or with all of them when `group_id` is None."""
    conditions = [col(LiveShare.user_id) == user.id]
    if group_id:
        conditions.append(col(LiveShare.group_id) == group_id)
    stop_live_shares(transaction, *conditions)


def stop_expired_live_shares(transaction: Transaction) -> None:
    expired_group_ids = select(Group.id).where(Group.expires_at <= transaction.now)
    stop_live_shares(transaction, col(LiveShare.group_id).in_(expired_group_ids))


def stop_live_shares(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    shares = transaction.session.exec(select(LiveShare).where(*conditions)).all()
    if not shares:
        return
    user_ids = {share.user_id for share in shares}
    transaction.effects.changed_group_ids.update(share.group_id for share in shares)
    transaction.session.exec(delete(LiveShare).where(*conditions))
    delete_unshared_live_data(transaction, user_ids)
    publish_live_shares(transaction, user_ids)


def load_live_shares(
    transaction: Transaction, user_ids: Collection[str]
) -> dict[str, LiveSharesEvent]:
    events = {user_id: LiveSharesEvent(shares=[]) for user_id in user_ids}
    parameters = {"user_ids": list(user_ids), "now": transaction.now}
    rows = transaction.session.exec(SELECT_NAMED_SHARES, params=parameters)
    for share, group_name in rows:
        view = LiveShareView.model_validate(share.model_dump() | {"group_name": group_name})
        events[share.user_id].shares.append(view)
    return events


def publish_live_shares(transaction: Transaction, user_ids: Collection[str]) -> None:
    for user_id, event in load_live_shares(transaction, user_ids).items():
        transaction.publish_event([user_id], event)
