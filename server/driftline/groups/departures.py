"""How users leave a group, and what they take with them."""

from sqlmodel import col, delete, select

from driftline.chase.service import end_links_without_common_group
from driftline.flights.models import FlightShare
from driftline.groups.access import get_own_membership, require_role, require_writable_group
from driftline.groups.events import notify_admins, notify_members, notify_users
from driftline.groups.members import get_membership, require_not_owner
from driftline.groups.models import Group, Membership
from driftline.groups.schemas import GroupChange
from driftline.realtime.models import LiveShare
from driftline.realtime.sharing import stop_live_shares
from driftline.transaction import Transaction
from driftline.users.models import User


def leave_group(transaction: Transaction, user: User, group_id: str) -> None:
    """Leave, decline an invitation, or withdraw a request."""
    membership = get_own_membership(transaction, user, group_id)
    require_not_owner(membership)
    group = transaction.session.get_one(Group, group_id)
    end_membership(transaction, group, membership)
    notify_users(transaction, group, [user.id], "members")


def remove_member(transaction: Transaction, user: User, group_id: str, member_id: str) -> None:
    """Remove a member, reject a request, or withdraw an invitation."""
    group = require_writable_group(transaction, user, group_id, "admin")
    membership = get_membership(transaction, group, member_id)
    require_not_owner(membership)
    if membership.role == "admin":
        require_role(transaction, user, group_id, "owner")
    change: GroupChange = "rejected" if membership.state == "requested" else "removed"
    notify_users(transaction, group, [member_id], change)
    end_membership(transaction, group, membership)


def end_membership(transaction: Transaction, group: Group, membership: Membership) -> None:
    if membership.state != "active":
        transaction.session.delete(membership)
        notify_admins(transaction, group, "members")
        return

    user_id = membership.user_id
    membership.state = "removed"
    membership.role = "member"
    deletion = transaction.session.exec(
        delete(FlightShare).where(
            col(FlightShare.group_id) == group.id, col(FlightShare.user_id) == user_id
        )
    )
    if deletion.rowcount > 0:
        notify_members(transaction, group, "flights")
    stop_live_shares(
        transaction, col(LiveShare.group_id) == group.id, col(LiveShare.user_id) == user_id
    )
    end_links_without_common_group(transaction, [user_id])
    notify_members(transaction, group, "members")


def delete_group(transaction: Transaction, user: User, group_id: str) -> None:
    group = require_role(transaction, user, group_id, "owner")
    user_ids = transaction.session.exec(
        select(Membership.user_id).where(
            Membership.group_id == group_id, Membership.state != "removed"
        )
    ).all()
    notify_users(transaction, group, [each for each in user_ids if each != user.id], "removed")
    notify_users(transaction, group, [user.id], "members")
    stop_live_shares(transaction, col(LiveShare.group_id) == group_id)
    transaction.session.delete(group)
    end_links_without_common_group(transaction, user_ids)
