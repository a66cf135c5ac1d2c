import asyncio
import json
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from pydantic import Field
from starlette.requests import HTTPConnection

from driftline.auth.dependencies import CurrentToken, CurrentUser
from driftline.dependencies import (
    DatabaseDependency,
    FlightId,
    GroupId,
    TransactionDependency,
    UserId,
)
from driftline.realtime import sharing, tracks
from driftline.realtime.events import LiveSharesEvent, ServerEvent
from driftline.realtime.hub import Hub, load_state_events
from driftline.realtime.messages import ClientMessage
from driftline.realtime.models import LiveRole
from driftline.schema import Schema

router = APIRouter(prefix="/live", tags=["live"])


async def get_hub(connection: HTTPConnection) -> Hub:
    hub: Hub = connection.app.state.hub
    return hub


HubDependency = Annotated[Hub, Depends(get_hub)]


class MessageBatch(Schema):
    messages: list[ClientMessage] = Field(max_length=50)


class EventBatch(Schema):
    events: list[ServerEvent]


class LiveShareCreation(Schema):
    role: LiveRole


@router.post("/messages")
async def send_live_messages(
    database: DatabaseDependency,
    hub: HubDependency,
    token: CurrentToken,
    body: MessageBatch,
) -> EventBatch:
    """Send the WebSocket's messages over HTTP, and get their `ack` events and the current state.

    `ping` and `watch_groups` concern only a socket, and have no effect here.
    """
    acks = await asyncio.gather(
        *(hub.submit_message(token.user_id, json.dumps(message)) for message in body.messages)
    )
    state = await database.read(lambda transaction: load_state_events(transaction, token.user_id))
    return EventBatch(events=[*acks, *state])


@router.get("/shares")
def list_live_shares(transaction: TransactionDependency, user: CurrentUser) -> LiveSharesEvent:
    return sharing.load_live_shares(transaction, [user.id])[user.id]


@router.delete("/shares", status_code=204)
def stop_all_live_shares(transaction: TransactionDependency, user: CurrentUser) -> None:
    sharing.stop_own_live_shares(transaction, user, None)


@router.put("/shares/{groupId}", status_code=204)
def start_live_share(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    body: LiveShareCreation,
) -> None:
    sharing.start_live_share(transaction, user, group_id, body.role)


@router.delete("/shares/{groupId}", status_code=204)
def stop_live_share(
    transaction: TransactionDependency, user: CurrentUser, group_id: GroupId
) -> None:
    sharing.stop_own_live_shares(transaction, user, group_id)


@router.get("/tracks/{userId}/{flightId}")
def get_live_track(
    transaction: TransactionDependency,
    user: CurrentUser,
    pilot_id: UserId,
    flight_id: FlightId,
    cursor: Annotated[int, Query(ge=0, lt=2**53)] = 0,
) -> tracks.LiveTrackPage:
    return tracks.load_live_track(transaction, user, pilot_id, flight_id, cursor)
