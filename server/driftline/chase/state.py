"""Reads a user's chase state."""

from collections.abc import Collection

from sqlalchemy.orm import aliased
from sqlmodel import String, bindparam, col, func, select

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
from driftline.users.search import match_search

MAX_MESSAGE_COUNT = 50

# These run for every handshake, and building a statement costs more than running it.
USER_ID = bindparam("user_id", type_=String)
Pilot, Driver = aliased(User), aliased(User)
SELECT_LINKS = (
    select(ChaseLink, Pilot.display_name, Driver.display_name)
    .join(Pilot, col(Pilot.id) == ChaseLink.pilot_id)
    .join(Driver, col(Driver.id) == ChaseLink.driver_id)
    .where((col(ChaseLink.pilot_id) == USER_ID) | (col(ChaseLink.driver_id) == USER_ID))
    .order_by(col(ChaseLink.requested_at))
)
SELECT_POSITION = select(LivePosition).where(col(LivePosition.user_id) == USER_ID)
SELECT_DOCUMENTS = select(col(LiveDocument.kind), LiveDocument.content).where(
    col(LiveDocument.user_id) == USER_ID
)
SELECT_NEWEST_MESSAGES = (
    select(ChaseMessage)
    .where(ChaseMessage.link_id == bindparam("link_id"))
    .order_by(col(ChaseMessage.t).desc())
    .limit(MAX_MESSAGE_COUNT)
)


def publish_chase_states(transaction: Transaction, user_ids: Collection[str]) -> None:
    for user_id in user_ids:
        transaction.publish_event([user_id], get_chase_state(transaction, user_id))


def get_chase_state(transaction: Transaction, user_id: str) -> ChaseStateEvent:
    rows = transaction.session.exec(SELECT_LINKS, params={"user_id": user_id})
    links = [describe_link(*row) for row in rows]
    open_links = [link for link in links if link.state != "ended"]
    ended_links = [link for link in links if link.state == "ended"]
    active_link = next((link for link in open_links if link.state == "active"), None)
    own_link = active_link or next((link for link in open_links if link.pilot.id == user_id), None)
    state = ChaseStateEvent(
        server_time=transaction.now,
        link=own_link,
        ended_link=max(ended_links, key=lambda link: link.ended_at or 0, default=None),
        requests=[link for link in open_links if link is not own_link],
    )
    if active_link:
        add_partner_data(transaction, state, active_link, user_id)
    return state


def add_partner_data(
    transaction: Transaction, state: ChaseStateEvent, link: ChaseLinkView, user_id: str
) -> None:
    session = transaction.session
    is_driver = user_id == link.driver.id
    partner = {"user_id": link.pilot.id if is_driver else link.driver.id}
    if position := session.exec(SELECT_POSITION, params=partner).first():
        state.partner_position = Position.model_validate(position.model_dump())
    if is_driver:
        documents = dict(session.exec(SELECT_DOCUMENTS, params=partner).all())
        if "prediction" in documents:
            state.partner_prediction = SharedPrediction.model_validate_json(documents["prediction"])
        if "plan" in documents:
            state.partner_plan = SharedPlan.model_validate_json(documents["plan"])
    newest_first = session.exec(SELECT_NEWEST_MESSAGES, params={"link_id": link.id}).all()
    state.messages = [describe_message(message) for message in reversed(newest_first)]


def describe_message(message: ChaseMessage) -> ChaseMessageView:
    return ChaseMessageView.model_validate(message.model_dump())


def describe_link(link: ChaseLink, pilot_name: str, driver_name: str) -> ChaseLinkView:
    pilot = Person(id=link.pilot_id, display_name=pilot_name)
    driver = Person(id=link.driver_id, display_name=driver_name)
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
        .where(match_search(col(User.folded_name), query.search))
        .group_by(col(User.id))
        .order_by(
            is_teammate.desc(),
            col(User.mode) != "driver",
            col(User.folded_name),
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
