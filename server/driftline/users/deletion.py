"""Deletes accounts. Foreign keys cascade to everything that an account owns."""

from sqlmodel import col, delete, select

from driftline.auth.models import AccessToken, SignInCode
from driftline.groups.departures import delete_group, leave_group
from driftline.groups.members import transfer_ownership
from driftline.groups.models import Membership
from driftline.transaction import Transaction
from driftline.users.models import User


def delete_account(transaction: Transaction, user: User) -> None:
    session = transaction.session
    memberships = select(Membership).where(
        Membership.user_id == user.id, Membership.state != "removed"
    )
    for membership in session.exec(memberships).all():
        if membership.role == "owner":
            release_owned_group(transaction, user, membership.group_id)
        else:
            leave_group(transaction, user, membership.group_id)

    token_ids = session.exec(select(AccessToken.id).where(AccessToken.user_id == user.id))
    transaction.effects.revoked_token_ids.update(token_ids)
    session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    session.delete(user)


def release_owned_group(transaction: Transaction, owner: User, group_id: str) -> None:
    """Pass the group to its earliest admin, else its earliest member, else delete it."""
    successor_id = transaction.session.exec(
        select(Membership.user_id)
        .where(Membership.group_id == group_id, Membership.state == "active")
        .where(Membership.user_id != owner.id)
        .order_by(col(Membership.role) != "admin", col(Membership.created_at))
    ).first()
    if successor_id is None:
        delete_group(transaction, owner, group_id)
    else:
        transfer_ownership(transaction, owner, group_id, successor_id)
        leave_group(transaction, owner, group_id)


def delete_unused_addresses(transaction: Transaction) -> None:
    """Forget addresses that never signed in and have no invitation or premium waiting."""
    transaction.session.exec(
        delete(User).where(
            col(User.registered_at).is_(None),
            ~col(User.premium),
            ~select(Membership).where(Membership.user_id == User.id).exists(),
        )
    )
