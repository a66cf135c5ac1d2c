from typing import Literal

from pydantic import Field

from driftline.chase.models import EndReason, LinkState, MessageKind
from driftline.field_types import Id
from driftline.paging import PageQuery
from driftline.realtime.payloads import Position, SharedPlan, SharedPrediction
from driftline.schema import Schema
from driftline.users.schemas import Person


class ChaseLinkCreation(Schema):
    id: Id
    driver_id: Id


class ChaseLinkEnding(Schema):
    is_recovered: bool


class ChaseLinkView(Schema):
    id: str
    pilot: Person
    driver: Person
    state: LinkState
    requested_at: int
    ended_at: int | None
    ended_by: str | None
    end_reason: EndReason | None


class ChaseMessageView(Schema):
    id: str
    link_id: str
    sender_id: str
    kind: MessageKind
    t: int


class CandidateQuery(PageQuery):
    search: str = Field(default="", max_length=60)


class DriverCandidate(Person):
    is_driver: bool
    group_name: str


class ChaseStateEvent(Schema):
    """The user's whole chase state. It replaces the previous one."""

    type: Literal["chase_state"] = "chase_state"
    server_time: int
    link: ChaseLinkView | None = Field(description="The active link, else the user's own request.")
    ended_link: ChaseLinkView | None = Field(description="The link that ended most recently.")
    requests: list[ChaseLinkView] = Field(description="Requests that wait for the user's answer.")
    partner_position: Position | None = None
    partner_prediction: SharedPrediction | None = None
    partner_plan: SharedPlan | None = None
    messages: list[ChaseMessageView] = Field(default_factory=list)


class ChaseRequestEvent(Schema):
    type: Literal["chase_request"] = "chase_request"
    link: ChaseLinkView
