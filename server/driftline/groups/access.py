"""Who may do what in a group."""

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from driftline.errors import ConflictError, ForbiddenError, NotFoundError
from driftline.groups.models import Group, Membership, Role
from driftline.transaction import Transaction
from driftline.users.models import User

ROLE_RANKS: dict[Role, int] = {"member": 0, "admin": 1, "owner": 2}


def get_own_membership(transaction: Transaction, user: User, group_id: str) -> Membership:
    """Return an active or pending membership. To anyone else the group does not exist."""
    membership = transaction.session.get(Membership, (group_id, user.id))
    if membership is None or membership.state == "removed":
        raise NotFoundError("group_not_found", "This group is gone, or you are no longer in it.")
    return membership


def require_role(transaction: Transaction, user: User, group_id: str, role: Role) -> Group:
    """Return the group if `user` is an active member with at least `role`."""
    membership = get_own_membership(transaction, user, group_id)
    if membership.state != "active":
        raise ForbiddenError("member_required", "You are not a member of this group yet.")
    if ROLE_RANKS[membership.role] < ROLE_RANKS[role]:
        who = "the group's owner" if role == "owner" else "the group's owner and admins"
        raise ForbiddenError(f"{role}_required", f"Only {who} can do this.")
    return transaction.session.get_one(Group, group_id)


def is_expired(group: Group, now: int) -> bool:
    return group.expires_at <= now


def require_unexpired(group: Group, now: int) -> None:
    if is_expired(group, now):
        raise ConflictError(
            "group_expired", "This group has expired. It is read-only until its owner extends it."
        )


def require_writable_group(
    transaction: Transaction, user: User, group_id: str, role: Role
) -> Group:
    group = require_role(transaction, user, group_id, role)
    require_unexpired(group, transaction.now)
    return group


def select_active_group_ids(user_id: str) -> SelectOfScalar[str]:
    """Select the groups in which `user_id` is an active member, expired groups included."""
    return (
        select(Membership.group_id)
        .where(Membership.user_id == user_id, Membership.state == "active")
        .correlate(None)
    )


def select_common_groups(first_user_id: str, second_user_id: str) -> SelectOfScalar[Group]:
    return select(Group).where(
        col(Group.id).in_(select_active_group_ids(first_user_id)),
        col(Group.id).in_(select_active_group_ids(second_user_id)),
    )
