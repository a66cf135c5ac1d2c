"""A pilot's own flights and their shares."""

from collections.abc import Sequence

from sqlmodel import col, delete, select

from driftline.errors import InvalidInputError, NotFoundError
from driftline.flights.models import Flight, FlightShare
from driftline.flights.schemas import FlightDetails, FlightShares
from driftline.groups.access import require_writable_group
from driftline.groups.events import notify_members
from driftline.groups.models import Group
from driftline.media.models import Media
from driftline.media.service import get_own_media
from driftline.subscriptions.entitlement import require_premium
from driftline.transaction import Transaction
from driftline.users.models import User


def save_flight(
    transaction: Transaction, user: User, flight_id: str, details: FlightDetails
) -> None:
    require_premium(user, transaction.now)
    if details.ended_at < details.started_at:
        raise InvalidInputError("invalid_times", "This flight ends before it starts.")
    get_own_media(transaction, user, details.track_id, "track")
    transaction.session.merge(
        Flight(user_id=user.id, id=flight_id, **details.model_dump(by_alias=False))
    )
    for group in list_sharing_groups(transaction, user, flight_id):
        notify_members(transaction, group, "flights")


def delete_flight(transaction: Transaction, user: User, flight_id: str) -> None:
    session = transaction.session
    flight = session.get(Flight, (user.id, flight_id))
    if flight is None:
        return
    for group in list_sharing_groups(transaction, user, flight_id):
        notify_members(transaction, group, "flights")
    session.delete(flight)
    session.exec(
        delete(Media).where(
            col(Media.id) == flight.track_id,
            ~select(Flight).where(Flight.track_id == Media.id).exists(),
        )
    )


def get_shares(transaction: Transaction, user: User, flight_id: str) -> FlightShares:
    flight = transaction.session.get(Flight, (user.id, flight_id))
    return FlightShares(
        group_ids=[group.id for group in list_sharing_groups(transaction, user, flight_id)],
        track_id=flight.track_id if flight else None,
    )


def share_flight(transaction: Transaction, user: User, flight_id: str, group_id: str) -> None:
    session = transaction.session
    group = require_writable_group(transaction, user, group_id, "member")
    require_premium(user, transaction.now)
    if session.get(Flight, (user.id, flight_id)) is None:
        raise NotFoundError("flight_not_found", "This flight was not uploaded. Share it again.")
    if session.get(FlightShare, (user.id, flight_id, group_id)) is None:
        session.add(
            FlightShare(
                user_id=user.id, flight_id=flight_id, group_id=group_id, shared_at=transaction.now
            )
        )
        notify_members(transaction, group, "flights")


def unshare_flight(transaction: Transaction, user: User, flight_id: str, group_id: str) -> None:
    """Always allowed, also in an expired group and without premium."""
    session = transaction.session
    share = session.get(FlightShare, (user.id, flight_id, group_id))
    if share:
        session.delete(share)
        track_id = session.get_one(Flight, (user.id, flight_id)).track_id
        session.get_one(Media, track_id).used_at = transaction.now
        notify_members(transaction, session.get_one(Group, group_id), "flights")


def list_sharing_groups(transaction: Transaction, user: User, flight_id: str) -> Sequence[Group]:
    return transaction.session.exec(
        select(Group)
        .join(FlightShare)
        .where(FlightShare.user_id == user.id, FlightShare.flight_id == flight_id)
        .order_by(col(Group.id))
    ).all()
