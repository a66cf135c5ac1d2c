"""Publishes `group_changed` events."""

from collections.abc import Collection

from sqlmodel import select

from driftline.groups.models import Group, Membership
from driftline.groups.schemas import GroupChange, GroupChangedEvent
from driftline.transaction import Transaction


def notify_users(
    transaction: Transaction, group: Group, user_ids: Collection[str], change: GroupChange
) -> None:
    event = GroupChangedEvent(group_id=group.id, group_name=group.name, change=change)
    transaction.publish_event(user_ids, event)
    transaction.effects.changed_group_ids.add(group.id)


def notify_members(transaction: Transaction, group: Group, change: GroupChange) -> None:
    members = select(Membership.user_id).where(
        Membership.group_id == group.id, Membership.state == "active"
    )
    notify_users(transaction, group, transaction.session.exec(members).all(), change)


def notify_admins(transaction: Transaction, group: Group, change: GroupChange) -> None:
    admins = select(Membership.user_id).where(
        Membership.group_id == group.id, Membership.role != "member"
    )
    notify_users(transaction, group, transaction.session.exec(admins).all(), change)
