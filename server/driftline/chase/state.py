"""Reads a user's chase state."""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from driftline.chase.models import ChaseLink, ChaseMessage
from driftline.chase.schemas import (
    CandidateQuery,
    ChaseLinkView,
    ChaseMessageView,
    ChaseStateEvent,
    DriverCandidate,
)
from driftline.groups.access import select_active_group_ids
from driftline.groups.models import Group, Membership
from driftline.paging import Page, load_page
from driftline.realtime.models import LiveDocument, LivePosition
from driftline.realtime.payloads import Position, SharedPlan, SharedPrediction
from driftline.transaction import Transaction
from driftline.users.models import User
from driftline.users.schemas import Person

MAX_MESSAGE_COUNT = 50


def match_participants(user_ids: Collection[str]) -> ColumnElement[bool]:
    return col(ChaseLink.pilot_id).in_(user_ids) | col(ChaseLink.driver_id).in_(user_ids)


def list_open_links(transaction: Transaction, user_ids: Collection[str]) -> Sequence[ChaseLink]:
    return transaction.session.exec(
        select(ChaseLink)
        .where(match_participants(user_ids), ChaseLink.state != "ended")
        .order_by(col(ChaseLink.requested_at))
    ).all()


def get_partner_id(link: ChaseLink, user_id: str) -> str:
    return link.driver_id if link.pilot_id == user_id else link.pilot_id


def publish_chase_states(transaction: Transaction, link: ChaseLink) -> None:
    for user_id in (link.pilot_id, link.driver_id):
        transaction.publish_event([user_id], get_chase_state(transaction, user_id))


def get_chase_state(transaction: Transaction, user_id: str) -> ChaseStateEvent:
    open_links = list_open_links(transaction, [user_id])
    active_link = next((link for link in open_links if link.state == "active"), None)
    own_link = active_link or next((link for link in open_links if link.pilot_id == user_id), None)
    ended_link = transaction.session.exec(
        select(ChaseLink)
        .where(match_participants([user_id]), ChaseLink.state == "ended")
        .order_by(col(ChaseLink.ended_at).desc())
        .limit(1)
    ).first()
    state = ChaseStateEvent(
        server_time=transaction.now,
        link=describe_link(transaction, own_link) if own_link else None,
        ended_link=describe_link(transaction, ended_link) if ended_link else None,
        requests=[describe_link(transaction, link) for link in open_links if link is not own_link],
    )
    if active_link:
        add_partner_data(transaction, state, active_link, user_id)
    return state


def add_partner_data(
    transaction: Transaction, state: ChaseStateEvent, link: ChaseLink, user_id: str
) -> None:
    session = transaction.session
    if position := session.get(LivePosition, get_partner_id(link, user_id)):
        state.partner_position = Position.model_validate(position.model_dump())
    if user_id == link.driver_id:
        if prediction := session.get(LiveDocument, (link.pilot_id, "prediction")):
            state.partner_prediction = SharedPrediction.model_validate_json(prediction.content)
        if plan := session.get(LiveDocument, (link.pilot_id, "plan")):
            state.partner_plan = SharedPlan.model_validate_json(plan.content)
    newest_first = session.exec(
        select(ChaseMessage)
        .where(ChaseMessage.link_id == link.id)
        .order_by(col(ChaseMessage.t).desc())
        .limit(MAX_MESSAGE_COUNT)
    ).all()
    state.messages = [describe_message(message) for message in reversed(newest_first)]


def describe_message(message: ChaseMessage) -> ChaseMessageView:
    return ChaseMessageView.model_validate(message.model_dump())


def describe_link(transaction: Transaction, link: ChaseLink) -> ChaseLinkView:
    pilot, driver = (
        Person.model_validate(transaction.session.get_one(User, user_id).model_dump())
        for user_id in (link.pilot_id, link.driver_id)
    )
    return ChaseLinkView.model_validate(link.model_dump() | {"pilot": pilot, "driver": driver})


def list_driver_candidates(
    transaction: Transaction, user: User, query: CandidateQuery
) -> Page[DriverCandidate]:
    """List the other members of the user's unexpired groups: teammates, then drivers, first."""
    is_teammate = func.max(col(Group.type) == "team")
    statement = (
        # SQLite takes `Group.name` from the row that gives the maximum.
        select(User, Group.name, is_teammate)
        .join(Membership, col(Membership.user_id) == User.id)
        .join(Group)
        .where(col(Group.id).in_(select_active_group_ids(user.id)))
        .where(Group.expires_at > transaction.now, Membership.state == "active", User.id != user.id)
        .where(col(User.display_name).icontains(query.search.strip(), autoescape=True))
        .group_by(col(User.id))
        .order_by(
            is_teammate.desc(),
            col(User.mode) != "driver",
            func.lower(User.display_name),
            col(User.id),
        )
    )

    def convert_row(row: tuple[User, str, bool]) -> DriverCandidate:
        candidate, group_name, _ = row
        return DriverCandidate(
            id=candidate.id,
            display_name=candidate.display_name,
            is_driver=candidate.mode == "driver",
            group_name=group_name,
        )

    return load_page(transaction.session, statement, query, convert_row)
