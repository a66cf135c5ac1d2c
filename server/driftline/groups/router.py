from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query

from driftline.auth.dependencies import CurrentUser
from driftline.dependencies import (
    DatabaseDependency,
    GroupId,
    MailSenderDependency,
    RateLimiterDependency,
    SettingsDependency,
    TransactionDependency,
    UserId,
)
from driftline.groups import departures, members, queries, schemas, service
from driftline.groups.invitation_mail import send_invitation_mails
from driftline.paging import Page, PageQuery
from driftline.rate_limits import INVITATIONS_PER_ADDRESS, INVITATIONS_PER_USER

router = APIRouter(prefix="/groups", tags=["groups"])


@router.get("")
def list_groups(
    transaction: TransactionDependency,
    settings: SettingsDependency,
    user: CurrentUser,
    query: Annotated[PageQuery, Query()],
) -> Page[schemas.GroupView]:
    return queries.list_groups(transaction, settings, user, query)


@router.post("", status_code=204)
def create_group(
    transaction: TransactionDependency, user: CurrentUser, body: schemas.GroupCreation
) -> None:
    service.create_group(transaction, user, body)


@router.get("/{groupId}")
def get_group(
    transaction: TransactionDependency,
    settings: SettingsDependency,
    user: CurrentUser,
    group_id: GroupId,
) -> schemas.GroupView:
    return queries.get_group(transaction, settings, user, group_id)


@router.patch("/{groupId}", status_code=204)
def update_group(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    body: schemas.GroupUpdate,
) -> None:
    service.update_group(transaction, user, group_id, body)


@router.delete("/{groupId}", status_code=204)
def delete_group(transaction: TransactionDependency, user: CurrentUser, group_id: GroupId) -> None:
    departures.delete_group(transaction, user, group_id)


@router.post("/{groupId}/extend", status_code=204)
def extend_group(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    body: schemas.GroupExtension,
) -> None:
    service.extend_group(transaction, user, group_id, body.end_date)


@router.post("/{groupId}/transfer", status_code=204)
def transfer_ownership(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    body: schemas.OwnershipTransfer,
) -> None:
    members.transfer_ownership(transaction, user, group_id, body.user_id)


@router.post("/{groupId}/regenerate-code", status_code=204)
def regenerate_invite_code(
    transaction: TransactionDependency, user: CurrentUser, group_id: GroupId
) -> None:
    service.regenerate_invite_code(transaction, user, group_id)


@router.post("/{groupId}/invitations", status_code=204)
def invite_address(
    transaction: TransactionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    database: DatabaseDependency,
    mail_sender: MailSenderDependency,
    background_tasks: BackgroundTasks,
    user: CurrentUser,
    group_id: GroupId,
    body: schemas.Invitation,
) -> None:
    rate_limiter.count_request(INVITATIONS_PER_USER, user.id)
    members.invite_address(transaction, user, group_id, body.email)
    # Counted last, so that only a group's admin can use up the limit of an address.
    rate_limiter.count_request(INVITATIONS_PER_ADDRESS, body.email)
    background_tasks.add_task(send_invitation_mails, database, mail_sender, settings)


@router.post("/{groupId}/accept", status_code=204)
def accept_invitation(
    transaction: TransactionDependency, user: CurrentUser, group_id: GroupId
) -> None:
    members.accept_invitation(transaction, user, group_id)


@router.post("/{groupId}/leave", status_code=204)
def leave_group(transaction: TransactionDependency, user: CurrentUser, group_id: GroupId) -> None:
    """Leave, decline an invitation, or withdraw a request."""
    departures.leave_group(transaction, user, group_id)


@router.get("/{groupId}/members")
def list_members(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    query: Annotated[schemas.MemberQuery, Query()],
) -> Page[schemas.Member]:
    return queries.list_members(transaction, user, group_id, query)


@router.post("/{groupId}/members/{userId}/approve", status_code=204)
def approve_request(
    transaction: TransactionDependency, user: CurrentUser, group_id: GroupId, member_id: UserId
) -> None:
    members.approve_request(transaction, user, group_id, member_id)


@router.post("/{groupId}/approvals", status_code=204)
def approve_requests(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    body: schemas.Approvals,
) -> None:
    """Approve the listed users' requests. A user without an open request is skipped."""
    members.approve_requests(transaction, user, group_id, body.user_ids)


@router.patch("/{groupId}/members/{userId}", status_code=204)
def change_role(
    transaction: TransactionDependency,
    user: CurrentUser,
    group_id: GroupId,
    member_id: UserId,
    body: schemas.RoleChange,
) -> None:
    members.change_role(transaction, user, group_id, member_id, body.role)


@router.delete("/{groupId}/members/{userId}", status_code=204)
def remove_member(
    transaction: TransactionDependency, user: CurrentUser, group_id: GroupId, member_id: UserId
) -> None:
    """Remove a member, reject a request, or withdraw an invitation."""
    departures.remove_member(transaction, user, group_id, member_id)
