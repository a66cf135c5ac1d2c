from datetime import date
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from driftline.field_types import EmailAddress, Id, SingleLine
from driftline.groups.models import MAX_MEMBERSHIP_COUNT, GroupType, MembershipState, Role
from driftline.paging import PageQuery
from driftline.schema import Schema
from driftline.users.schemas import Person

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("expected an IANA time zone name, such as America/Denver")
    return name


GroupName = Annotated[str, Field(min_length=3, max_length=40), SingleLine]
GroupDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]
GroupStatus = Literal["active", "expired"]


class GroupCreation(Schema):
    id: Id
    name: GroupName
    type: GroupType
    start_date: GroupDate
    end_date: GroupDate
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    image_id: Id | None = None


class GroupUpdate(Schema):
    """An omitted field keeps its value. A null `imageId` removes the image."""

    name: GroupName | None = None
    start_date: GroupDate | None = None
    end_date: GroupDate | None = None
    image_id: Id | None = None


class GroupExtension(Schema):
    end_date: GroupDate


class GroupPreview(Schema):
    """What an invite code reveals."""

    id: str
    name: str
    type: GroupType
    start_date: date
    end_date: date
    status: GroupStatus


class Invite(Schema):
    code: str
    url: str


class GroupView(GroupPreview):
    """A group as one user sees it. `invite` and `requestCount` are for admins and the owner."""

    time_zone: str
    expires_at: int
    image_id: str | None
    owner: Person
    role: Role
    state: MembershipState
    member_count: int
    flight_count: int
    request_count: int
    invite: Invite | None


class Member(Schema):
    """Until an invitation is accepted, `displayName` is the address that it was sent to."""

    user_id: str
    display_name: str
    role: Role
    state: MembershipState
    is_driver: bool


class MemberQuery(PageQuery):
    state: Literal["active", "invited", "requested"] = "active"
    search: str = Field(default="", max_length=60)


class Invitation(Schema):
    email: EmailAddress


class Approvals(Schema):
    user_ids: list[Id] = Field(min_length=1, max_length=MAX_MEMBERSHIP_COUNT)


class RoleChange(Schema):
    role: Literal["admin", "member"]


class OwnershipTransfer(Schema):
    user_id: Id


GroupChange = Literal[
    "details", "members", "flights", "requested", "invited", "approved", "rejected", "removed"
]


class GroupChangedEvent(Schema):
    """`requested` goes to admins; the last four values describe the recipient's own membership."""

    type: Literal["group_changed"] = "group_changed"
    group_id: str
    group_name: str
    change: GroupChange
