"""Assembles the routers. An endpoint needs a token unless its router is listed as public."""

from fastapi import APIRouter, Depends
from sqlmodel import select

from driftline.auth import router as auth
from driftline.auth.dependencies import authenticate_request
from driftline.chase import router as chase
from driftline.dependencies import TransactionDependency, limit_client_requests
from driftline.flights import router as flights
from driftline.groups import invite_router as invites
from driftline.groups import router as groups
from driftline.maps import router as maps
from driftline.media import router as media
from driftline.rate_limits import FORECASTS_PER_CLIENT
from driftline.realtime import router as realtime
from driftline.realtime import socket_router
from driftline.subscriptions import router as subscriptions
from driftline.telemetry import router as telemetry
from driftline.users import router as users
from driftline.users.models import User
from driftline.winds import router as winds

public_router = APIRouter()
public_router.include_router(auth.public_router)
public_router.include_router(invites.public_router)
public_router.include_router(maps.router)
public_router.include_router(telemetry.public_router)
public_router.include_router(
    winds.router, dependencies=[limit_client_requests(FORECASTS_PER_CLIENT)]
)
# The socket checks its token itself, to answer with a close code.
public_router.include_router(socket_router.router)

protected_router = APIRouter(dependencies=[Depends(authenticate_request)])
for module in (auth, users, subscriptions, groups, invites, flights, media, chase, realtime):
    protected_router.include_router(module.router)


@public_router.get("/health")
def get_health(transaction: TransactionDependency) -> dict[str, str]:
    """Answer 200 when the database can be read, and 503 when it cannot."""
    transaction.session.exec(select(User.id).limit(1))
    return {"status": "ok"}
