"""The life cycle of a chase link. A user is in at most one active link, in either role."""

from collections.abc import Collection, Sequence

from sqlalchemy.orm import aliased
from sqlmodel import col, delete, select
from sqlmodel.sql.expression import SelectOfScalar

from driftline.chase.models import ChaseLink, EndReason
from driftline.chase.schemas import ChaseLinkCreation, ChaseRequestEvent
from driftline.chase.state import describe_link, publish_chase_states
from driftline.errors import ConflictError, ForbiddenError, NotFoundError
from driftline.groups.access import select_common_groups
from driftline.groups.models import Group, Membership
from driftline.realtime.models import LiveDocument
from driftline.realtime.retention import delete_unshared_live_data
from driftline.subscriptions.entitlement import require_premium
from driftline.transaction import Transaction
from driftline.users.models import User


def request_link(transaction: Transaction, pilot: User, creation: ChaseLinkCreation) -> None:
    """Ask a driver. An unanswered request to another driver is cancelled."""
    session = transaction.session
    if existing := session.get(ChaseLink, creation.id):
        if existing.pilot_id == pilot.id:
            return
        raise ConflictError("id_in_use", "This request already exists.")
    require_premium(pilot, transaction.now)
    common_groups = select_common_groups(pilot.id, creation.driver_id)
    common_group = session.exec(common_groups.where(Group.expires_at > transaction.now)).first()
    if common_group is None or creation.driver_id == pilot.id:
        raise NotFoundError("driver_not_found", "Choose a driver from one of your active groups.")
    require_no_active_link(transaction, pilot)
    end_own_link(transaction, pilot.id)

    link = ChaseLink(
        id=creation.id,
        pilot_id=pilot.id,
        driver_id=creation.driver_id,
        requested_at=transaction.now,
    )
    session.add(link)
    publish_chase_states(transaction, [link.pilot_id, link.driver_id])
    driver = session.get_one(User, link.driver_id)
    event = ChaseRequestEvent(link=describe_link(link, pilot.display_name, driver.display_name))
    transaction.publish_event([link.driver_id], event)


def accept_link(transaction: Transaction, driver: User, link_id: str) -> None:
    link = get_own_link(transaction, driver, link_id)
    if link.driver_id != driver.id:
        raise ForbiddenError("driver_required", "Only the driver can accept this request.")
    if link.state == "ended":
        raise ConflictError("link_ended", "This request is no longer open.")
    if link.state == "active":
        return
    require_no_active_link(transaction, driver)
    end_own_link(transaction, driver.id)
    link.state = "active"
    publish_chase_states(transaction, [link.pilot_id, link.driver_id])


def end_link(transaction: Transaction, user: User, link_id: str, is_recovered: bool) -> None:
    """Decline or cancel a request, or end an active link."""
    link = get_own_link(transaction, user, link_id)
    if link.state == "requested":
        reason: EndReason = "cancelled" if user.id == link.pilot_id else "declined"
        close_links(transaction, [link], reason, user.id)
    elif link.state == "active":
        close_links(transaction, [link], "recovered" if is_recovered else "ended", user.id)


def end_own_link(transaction: Transaction, user_id: str) -> None:
    """End the user's active link, or cancel their request. Requests to the user keep waiting."""
    for link in transaction.session.exec(select_open_links([user_id])).all():
        if link.state == "active":
            close_links(transaction, [link], "ended", user_id)
        elif link.pilot_id == user_id:
            close_links(transaction, [link], "cancelled", user_id)


def end_links_without_common_group(transaction: Transaction, user_ids: Collection[str]) -> None:
    """An expired group still counts, so that a crew does not lose its pilot at midnight."""
    pilot_membership, driver_membership = aliased(Membership), aliased(Membership)
    has_common_group = (
        select(pilot_membership)
        .join(driver_membership, col(driver_membership.group_id) == pilot_membership.group_id)
        .where(pilot_membership.user_id == ChaseLink.pilot_id, pilot_membership.state == "active")
        .where(
            driver_membership.user_id == ChaseLink.driver_id, driver_membership.state == "active"
        )
        .exists()
    )
    links = transaction.session.exec(select_open_links(user_ids).where(~has_common_group)).all()
    close_links(transaction, links, "leftGroup", None)


def select_open_links(user_ids: Collection[str]) -> SelectOfScalar[ChaseLink]:
    has_user = col(ChaseLink.pilot_id).in_(user_ids) | col(ChaseLink.driver_id).in_(user_ids)
    return select(ChaseLink).where(has_user, ChaseLink.state != "ended")


def get_own_link(transaction: Transaction, user: User, link_id: str) -> ChaseLink:
    link = transaction.session.get(ChaseLink, link_id)
    if link is None or user.id not in (link.pilot_id, link.driver_id):
        raise NotFoundError("link_not_found", "This chase no longer exists.")
    return link


def require_no_active_link(transaction: Transaction, user: User) -> None:
    if transaction.session.exec(select_open_links([user.id]).filter_by(state="active")).first():
        raise ConflictError("link_active", "End your current chase before you start another.")


def close_links(
    transaction: Transaction, links: Sequence[ChaseLink], reason: EndReason, ended_by: str | None
) -> None:
    if not links:
        return
    # A live share keeps the other live data, but the next driver must not get this landing.
    pilot_ids = [link.pilot_id for link in links if link.state == "active"]
    transaction.session.exec(delete(LiveDocument).where(col(LiveDocument.user_id).in_(pilot_ids)))
    for link in links:
        link.state = "ended"
        link.ended_at = transaction.now
        link.ended_by = ended_by
        link.end_reason = reason
    user_ids = {user_id for link in links for user_id in (link.pilot_id, link.driver_id)}
    delete_unshared_live_data(transaction, user_ids)
    publish_chase_states(transaction, user_ids)
