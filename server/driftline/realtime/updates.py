"""Stores a batch of updates from many phones, and addresses each to its audience."""

from collections.abc import Sequence

from sqlmodel import col, delete, insert

from driftline.chase.models import ChaseMessage
from driftline.chase.state import describe_message
from driftline.errors import ApiError, ConflictError, ForbiddenError
from driftline.realtime.audience import Audience, load_audiences
from driftline.realtime.events import (
    AckEvent,
    CrewMessageEvent,
    PlanEvent,
    PredictionEvent,
    create_ack,
)
from driftline.realtime.messages import (
    CrewMessage,
    PlanMessage,
    PositionMessage,
    PredictionMessage,
    TrackPointMessage,
    Update,
)
from driftline.realtime.models import LiveDocument
from driftline.realtime.payloads import Position
from driftline.realtime.positions import PositionWriter
from driftline.realtime.retention import delete_live_data
from driftline.realtime.tracks import TrackWriter
from driftline.transaction import Transaction

UPSERT_DOCUMENT = insert(LiveDocument).prefix_with("OR REPLACE")


def store_updates(
    transaction: Transaction, updates: Sequence[tuple[str, Update]]
) -> list[AckEvent]:
    """Take pairs of a sender's id and an update, and return their acknowledgements in order."""
    user_ids = {user_id for user_id, _ in updates}
    audiences = load_audiences(transaction, user_ids)
    position_writer = PositionWriter(transaction, user_ids)
    track_writer = TrackWriter(transaction)
    acks = []
    for user_id, update in updates:
        try:
            audience = require_audience(audiences.get(user_id), update)
            match update:
                case PositionMessage(position=None):
                    position_writer.discard_position(user_id)
                    track_writer.discard_points(user_id)
                    delete_live_data(transaction, [user_id])
                case PositionMessage(position=Position() as position):
                    position_writer.add_position(user_id, audience, position, update.group_ids)
                case TrackPointMessage():
                    track_writer.add_points(user_id, audience, update)
                case CrewMessage():
                    store_crew_message(transaction, user_id, audience, update)
                case PlanMessage() | PredictionMessage():
                    store_document(transaction, user_id, audience, update)
        except ApiError as error:
            acks.append(create_ack(update.id, transaction.now, error))
        else:
            acks.append(create_ack(update.id, transaction.now))
    position_writer.write_positions()
    track_writer.write_points()
    return acks


def require_audience(audience: Audience | None, update: Update) -> Audience:
    if isinstance(update, CrewMessage) and (audience is None or audience.link_id != update.link_id):
        raise ConflictError("link_ended", "This chase has ended, so the message was not sent.")
    if audience is None:
        if isinstance(update, PositionMessage) and update.position is None:
            return Audience()
        raise ConflictError("no_audience", "You are not sharing your position with anyone.")
    is_pilot = audience.has_driver or audience.shares_as_pilot
    if not is_pilot and not isinstance(update, PositionMessage | CrewMessage):
        raise ForbiddenError("pilot_required", "Only a pilot can share a flight.")
    return audience


def store_crew_message(
    transaction: Transaction, user_id: str, audience: Audience, update: CrewMessage
) -> None:
    if transaction.session.get(ChaseMessage, (update.link_id, user_id, update.id)):
        return
    message = ChaseMessage(
        link_id=update.link_id,
        sender_id=user_id,
        id=update.id,
        kind=update.kind,
        t=min(update.t, transaction.now),
        received_at=transaction.now,
    )
    transaction.session.add(message)
    if audience.partner_id:
        event = CrewMessageEvent(message=describe_message(message))
        transaction.publish_event([audience.partner_id], event)


def store_document(
    transaction: Transaction,
    user_id: str,
    audience: Audience,
    update: PlanMessage | PredictionMessage,
) -> None:
    """Replace or clear the pilot's plan or prediction. Only the pilot's driver receives it."""
    document = update.plan if isinstance(update, PlanMessage) else update.prediction
    event = (
        PlanEvent(user_id=user_id, plan=update.plan)
        if isinstance(update, PlanMessage)
        else PredictionEvent(user_id=user_id, prediction=update.prediction)
    )
    if document:
        row = {
            "user_id": user_id,
            "kind": update.type,
            "content": document.model_dump_json(),
            "received_at": transaction.now,
        }
        transaction.session.connection().execute(UPSERT_DOCUMENT, row)
    else:
        transaction.session.exec(
            delete(LiveDocument).where(
                col(LiveDocument.user_id) == user_id, col(LiveDocument.kind) == update.type
            )
        )
    if audience.has_driver and audience.partner_id:
        transaction.publish_event([audience.partner_id], event)
