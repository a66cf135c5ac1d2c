from typing import Annotated

from fastapi import APIRouter, Query

from driftline.auth.dependencies import CurrentUser
from driftline.dependencies import FlightId, GroupId, TransactionDependency, UserId
from driftline.flights import queries, schemas, service
from driftline.paging import Page, PageQuery

router = APIRouter(tags=["flights"])


@router.put("/flights/{flightId}", status_code=204)
def save_flight(
    transaction: TransactionDependency,
    user: CurrentUser,
    flight_id: FlightId,
    body: schemas.FlightDetails,
) -> None:
    service.save_flight(transaction, user, flight_id, body)


@router.delete("/flights/{flightId}", status_code=204)
def delete_flight(
    transaction: TransactionDependency, user: CurrentUser, flight_id: FlightId
) -> None:
    service.delete_flight(transaction, user, flight_id)


@router.get("/flights/{flightId}/shares")
def get_flight_shares(
    transaction: TransactionDependency, user: CurrentUser, flight_id: FlightId
) -> schemas.FlightShares:
    return service.get_shares(transaction, user, flight_id)


@router.put("/flights/{flightId}/shares/{groupId}", status_code=204)
def share_flight(
    transaction: TransactionDependency, user: CurrentUser, flight_id: FlightId, group_id: GroupId
) -> None:
    service.share_flight(transaction, user, flight_id, group_id)


@router.delete("/flights/{flightId}/shares/{groupId}", status_code=204)
def unshare_flight(
    transaction: TransactionDependency, user: CurrentUser, flight_id: FlightId, group_id: GroupId
) -> None:
    service.unshare_flight(transaction, user, flight_id, group_id)


@router.get("/users/{userId}/flights/{flightId}")
def get_shared_flight(
    transaction: TransactionDependency, user: CurrentUser, pilot_id: UserId, flight_id: FlightId
) -> schemas.SharedFlight:
    return queries.get_shared_flight(transaction, user, pilot_id, flight_id)


@router.get("/groups/{groupId}/flights")
def list_group_flights(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    query: Annotated[schemas.FlightQuery, Query()],
) -> Page[schemas.SharedFlight]:
    return queries.list_group_flights(transaction, user, group_id, query)


@router.get("/groups/{groupId}/tracks")
def list_group_tracks(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    query: Annotated[schemas.FlightQuery, Query()],
) -> Page[schemas.SharedTrack]:
    return queries.list_group_tracks(transaction, user, group_id, query)


@router.get("/groups/{groupId}/pilots")
def list_group_pilots(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    query: Annotated[PageQuery, Query()],
) -> Page[schemas.SharingPilot]:
    return queries.list_group_pilots(transaction, user, group_id, query)
