"""How users enter a group, and their roles in it."""

from sqlmodel import col, func, select, update

from driftline.errors import ConflictError, NotFoundError
from driftline.groups.access import (
    get_own_membership,
    require_role,
    require_unexpired,
    require_writable_group,
)
from driftline.groups.events import notify_admins, notify_members, notify_users
from driftline.groups.invitation_mail import delete_mail, store_mail
from driftline.groups.models import MAX_MEMBERSHIP_COUNT, Group, Membership, MembershipState, Role
from driftline.subscriptions.entitlement import require_premium_unless_driver
from driftline.transaction import Transaction
from driftline.users.models import User
from driftline.users.service import get_or_create_user


def join_group(transaction: Transaction, user: User, group: Group) -> None:
    """Request membership with the group's code, or accept a waiting invitation."""
    membership = transaction.session.get(Membership, (group.id, user.id))
    if membership and membership.state == "active":
        return
    require_unexpired(group, transaction.now)
    require_premium_unless_driver(user, transaction.now)
    if membership is None or membership.state == "removed":
        add_pending_membership(transaction, group, user, "requested")
        notify_admins(transaction, group, "requested")
    elif membership.state == "invited":
        activate_membership(transaction, group, membership)
        delete_mail(transaction, group.id, user.id)


def invite_address(transaction: Transaction, user: User, group_id: str, email: str) -> None:
    group = require_writable_group(transaction, user, group_id, "admin")
    require_premium_unless_driver(user, transaction.now)
    invitee = get_or_create_user(transaction, email)
    membership = transaction.session.get(Membership, (group.id, invitee.id))
    if membership is None or membership.state == "removed":
        add_pending_membership(transaction, group, invitee, "invited")
        notify_users(transaction, group, [invitee.id], "invited")
        notify_admins(transaction, group, "members")
        store_mail(transaction, group.id, invitee.id, inviter_id=user.id)
    elif membership.state == "requested":
        approve_request(transaction, user, group_id, invitee.id)
    elif membership.state == "active":
        raise ConflictError("already_member", "This person is already in the group.")


def accept_invitation(transaction: Transaction, user: User, group_id: str) -> None:
    if get_own_membership(transaction, user, group_id).state == "requested":
        raise ConflictError("approval_pending", "An admin still has to approve your request.")
    join_group(transaction, user, transaction.session.get_one(Group, group_id))


def approve_request(transaction: Transaction, user: User, group_id: str, member_id: str) -> None:
    group = require_writable_group(transaction, user, group_id, "admin")
    membership = get_membership(transaction, group, member_id)
    if membership.state == "invited":
        raise ConflictError("invitation_pending", "This person has not accepted the invitation.")
    if membership.state == "requested":
        activate_membership(transaction, group, membership)
        notify_users(transaction, group, [member_id], "approved")


def approve_requests(
    transaction: Transaction, user: User, group_id: str, member_ids: list[str]
) -> None:
    group = require_writable_group(transaction, user, group_id, "admin")
    approval = (
        update(Membership)
        .filter_by(group_id=group.id, state="requested")
        .where(col(Membership.user_id).in_(member_ids))
        .values(state="active")
        .returning(col(Membership.user_id))
    )
    if approved_ids := transaction.session.exec(approval).scalars().all():
        notify_members(transaction, group, "members")
        notify_users(transaction, group, approved_ids, "approved")


def change_role(
    transaction: Transaction, user: User, group_id: str, member_id: str, role: Role
) -> None:
    group = require_writable_group(transaction, user, group_id, "owner")
    membership = get_active_membership(transaction, group, member_id)
    require_not_owner(membership)
    membership.role = role
    notify_members(transaction, group, "members")


def transfer_ownership(transaction: Transaction, user: User, group_id: str, member_id: str) -> None:
    """Make the previous owner an admin. An expired group allows it, so that its owner can leave."""
    group = require_role(transaction, user, group_id, "owner")
    successor = get_active_membership(transaction, group, member_id)
    get_own_membership(transaction, user, group_id).role = "admin"
    # The unique index on owners is checked row by row.
    transaction.session.flush()
    successor.role = "owner"
    notify_members(transaction, group, "members")


def get_membership(transaction: Transaction, group: Group, member_id: str) -> Membership:
    membership = transaction.session.get(Membership, (group.id, member_id))
    if membership is None or membership.state == "removed":
        raise NotFoundError("member_not_found", "This person is no longer in the group.")
    return membership


def get_active_membership(transaction: Transaction, group: Group, member_id: str) -> Membership:
    membership = get_membership(transaction, group, member_id)
    if membership.state != "active":
        raise ConflictError("member_not_active", "This person has not joined the group yet.")
    return membership


def require_not_owner(membership: Membership) -> None:
    if membership.role == "owner":
        raise ConflictError(
            "transfer_required", "The owner has to hand the group to another member first."
        )


def add_pending_membership(
    transaction: Transaction, group: Group, user: User, state: MembershipState
) -> None:
    count = select(func.count()).where(
        Membership.group_id == group.id, Membership.state != "removed"
    )
    if transaction.session.exec(count).one() >= MAX_MEMBERSHIP_COUNT:
        raise ConflictError("group_full", f"A group holds up to {MAX_MEMBERSHIP_COUNT:,} people.")
    transaction.session.merge(
        Membership(group_id=group.id, user_id=user.id, state=state, created_at=transaction.now)
    )


def activate_membership(transaction: Transaction, group: Group, membership: Membership) -> None:
    membership.state = "active"
    notify_members(transaction, group, "members")
