"""Reads groups and members, in a number of queries that does not grow with the page."""

from collections import Counter
from collections.abc import Sequence

from sqlmodel import case, col, func, select

from driftline.flights.models import FlightShare
from driftline.groups.access import get_own_membership, is_expired, require_role
from driftline.groups.invite_codes import describe_invite
from driftline.groups.models import Group, Membership
from driftline.groups.schemas import GroupPreview, GroupView, Member, MemberQuery
from driftline.paging import Page, PageQuery, load_page
from driftline.settings import Settings
from driftline.transaction import Transaction
from driftline.users.models import User
from driftline.users.schemas import Person
from driftline.users.search import match_search


def list_groups(
    transaction: Transaction, settings: Settings, user: User, query: PageQuery
) -> Page[GroupView]:
    """List invitations first, and expired groups last."""
    statement = (
        select(Group, Membership)
        .join(Membership)
        .where(Membership.user_id == user.id, Membership.state != "removed")
        .order_by(
            col(Group.expires_at) <= transaction.now,
            col(Membership.state) != "invited",
            func.lower(Group.name),
            col(Group.id),
        )
    )
    page = load_page(transaction.session, statement, query, lambda row: row)
    return Page(
        items=describe_groups(transaction, settings, page.items),
        total_count=page.total_count,
        next_offset=page.next_offset,
    )


def get_group(transaction: Transaction, settings: Settings, user: User, group_id: str) -> GroupView:
    membership = get_own_membership(transaction, user, group_id)
    group = transaction.session.get_one(Group, group_id)
    return describe_groups(transaction, settings, [(group, membership)])[0]


def preview_group(group: Group, now: int) -> GroupPreview:
    status = "expired" if is_expired(group, now) else "active"
    return GroupPreview.model_validate(group.model_dump() | {"status": status})


def describe_groups(
    transaction: Transaction, settings: Settings, rows: Sequence[tuple[Group, Membership]]
) -> list[GroupView]:
    group_ids = [group.id for group, _ in rows]
    owners = load_owners(transaction, group_ids)
    member_counts = count_memberships(transaction, group_ids)
    flight_counts = count_flights(transaction, group_ids)
    views = []
    for group, membership in rows:
        is_admin = membership.role != "member"
        views.append(
            GroupView(
                **dict(preview_group(group, transaction.now)),
                time_zone=group.time_zone,
                expires_at=group.expires_at,
                image_id=group.image_id,
                owner=owners[group.id],
                role=membership.role,
                state=membership.state,
                member_count=member_counts[group.id, "active"],
                flight_count=flight_counts[group.id],
                request_count=member_counts[group.id, "requested"] if is_admin else 0,
                invite=describe_invite(settings, group) if is_admin else None,
            )
        )
    return views


def load_owners(transaction: Transaction, group_ids: list[str]) -> dict[str, Person]:
    rows = transaction.session.exec(
        select(Membership.group_id, User.id, User.display_name)
        .join(User)
        .where(col(Membership.group_id).in_(group_ids), Membership.role == "owner")
    )
    return {group_id: Person(id=user_id, display_name=name) for group_id, user_id, name in rows}


def count_memberships(transaction: Transaction, group_ids: list[str]) -> Counter[tuple[str, str]]:
    rows = transaction.session.exec(
        select(Membership.group_id, col(Membership.state), func.count())
        .where(col(Membership.group_id).in_(group_ids))
        .group_by(col(Membership.group_id), col(Membership.state))
    )
    return Counter({(group_id, state): count for group_id, state, count in rows})


def count_flights(transaction: Transaction, group_ids: list[str]) -> Counter[str]:
    rows = transaction.session.exec(
        select(FlightShare.group_id, func.count())
        .where(col(FlightShare.group_id).in_(group_ids))
        .group_by(col(FlightShare.group_id))
    )
    return Counter(dict(rows.all()))


def list_members(
    transaction: Transaction, user: User, group_id: str, query: MemberQuery
) -> Page[Member]:
    require_role(transaction, user, group_id, "member" if query.state == "active" else "admin")
    # An invitation must not reveal whether its address has an account.
    is_invited = query.state == "invited"
    name = col(User.email if is_invited else User.display_name)
    folded_name = col(User.email if is_invited else User.folded_name)
    statement = (
        select(Membership, name, col(User.mode))
        .join(User)
        .where(Membership.group_id == group_id, Membership.state == query.state)
        .where(match_search(folded_name, query.search))
        .order_by(
            case({"owner": 0, "admin": 1}, value=Membership.role, else_=2),
            folded_name,
            col(User.id),
        )
    )

    def convert_row(row: tuple[Membership, str, str]) -> Member:
        membership, display_name, mode = row
        return Member(
            user_id=membership.user_id,
            display_name=display_name,
            role=membership.role,
            state=membership.state,
            is_driver=mode == "driver" and not is_invited,
        )

    return load_page(transaction.session, statement, query, convert_row)
