from typing import Annotated

from fastapi import APIRouter, Path, Query

from driftline.auth.dependencies import CurrentUser
from driftline.chase import schemas, service, state
from driftline.dependencies import TransactionDependency
from driftline.field_types import ID_PATTERN
from driftline.paging import Page

router = APIRouter(prefix="/chase", tags=["chase"])

LinkId = Annotated[str, Path(alias="linkId", pattern=ID_PATTERN)]


@router.get("")
def get_chase_state(
    transaction: TransactionDependency, user: CurrentUser
) -> schemas.ChaseStateEvent:
    return state.get_chase_state(transaction, user.id)


@router.get("/candidates")
def list_driver_candidates(
    transaction: TransactionDependency,
    user: CurrentUser,
    query: Annotated[schemas.CandidateQuery, Query()],
) -> Page[schemas.DriverCandidate]:
    return state.list_driver_candidates(transaction, user, query)


@router.post("/links", status_code=204)
def request_chase_link(
    transaction: TransactionDependency, user: CurrentUser, body: schemas.ChaseLinkCreation
) -> None:
    service.request_link(transaction, user, body)


@router.post("/links/{linkId}/accept", status_code=204)
def accept_chase_link(
    transaction: TransactionDependency, user: CurrentUser, link_id: LinkId
) -> None:
    service.accept_link(transaction, user, link_id)


@router.post("/links/{linkId}/end", status_code=204)
def end_chase_link(
    transaction: TransactionDependency,
    user: CurrentUser,
    link_id: LinkId,
    body: schemas.ChaseLinkEnding,
) -> None:
    """Decline or cancel a request, or end an active link."""
    service.end_link(transaction, user, link_id, body.is_recovered)
