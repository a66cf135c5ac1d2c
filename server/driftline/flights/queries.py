"""Flights as the members of a group see them."""

from sqlmodel import col, func, select
from sqlmodel.sql.expression import Select

from driftline.errors import NotFoundError
from driftline.flights.models import Flight, FlightShare
from driftline.flights.schemas import FlightQuery, SharedFlight, SharedTrack, SharingPilot
from driftline.groups.access import require_role, select_active_group_ids
from driftline.media.models import Media
from driftline.paging import Page, PageQuery, load_page
from driftline.transaction import Transaction
from driftline.users.models import User


def list_group_flights(
    transaction: Transaction, user: User, group_id: str, query: FlightQuery
) -> Page[SharedFlight]:
    require_role(transaction, user, group_id, "member")
    statement = select_shared_flights().where(FlightShare.group_id == group_id)
    if query.pilot_id:
        statement = statement.where(Flight.user_id == query.pilot_id)
    return load_page(transaction.session, statement, query, describe_flight)


def list_group_tracks(
    transaction: Transaction, user: User, group_id: str, query: FlightQuery
) -> Page[SharedTrack]:
    page = list_group_flights(transaction, user, group_id, query)
    track_ids = [flight.track_id for flight in page.items]
    rows = transaction.session.exec(
        select(Media.id, Media.outline).where(col(Media.id).in_(track_ids))
    )
    outlines = dict(rows.all())
    tracks = [
        SharedTrack.model_validate({"flight": flight, "outline": outlines[flight.track_id]})
        for flight in page.items
    ]
    return Page(items=tracks, total_count=page.total_count, next_offset=page.next_offset)


def list_group_pilots(
    transaction: Transaction, user: User, group_id: str, query: PageQuery
) -> Page[SharingPilot]:
    require_role(transaction, user, group_id, "member")
    statement = (
        select(User.id, User.display_name, func.count())
        .join(FlightShare, col(FlightShare.user_id) == User.id)
        .where(FlightShare.group_id == group_id)
        .group_by(col(User.id))
        .order_by(col(User.folded_name), col(User.id))
    )
    return load_page(
        transaction.session,
        statement,
        query,
        lambda row: SharingPilot(id=row[0], display_name=row[1], flight_count=row[2]),
    )


def get_shared_flight(
    transaction: Transaction, user: User, pilot_id: str, flight_id: str
) -> SharedFlight:
    row = transaction.session.exec(
        select_shared_flights()
        .where(Flight.user_id == pilot_id, Flight.id == flight_id)
        .where(col(FlightShare.group_id).in_(select_active_group_ids(user.id)))
    ).first()
    if row is None:
        raise NotFoundError("flight_not_found", "This flight is no longer shared with you.")
    return describe_flight(row)


def select_shared_flights() -> Select[tuple[Flight, str]]:
    return (
        select(Flight, User.display_name)
        .join(FlightShare)
        .join(User, col(User.id) == Flight.user_id)
        .order_by(col(Flight.started_at).desc(), col(Flight.user_id), col(Flight.id))
    )


def describe_flight(row: tuple[Flight, str]) -> SharedFlight:
    flight, pilot_name = row
    pilot = {"id": flight.user_id, "display_name": pilot_name}
    return SharedFlight.model_validate(flight.model_dump() | {"pilot": pilot})
