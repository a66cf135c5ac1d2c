"""Creates and edits groups."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import select

from driftline.clock import convert_to_millis
from driftline.errors import ConflictError, InvalidInputError
from driftline.groups.access import require_role, require_writable_group
from driftline.groups.events import notify_admins, notify_members
from driftline.groups.invite_codes import generate_invite_code
from driftline.groups.models import Group, Membership
from driftline.groups.schemas import GroupCreation, GroupUpdate
from driftline.media.service import get_own_media
from driftline.realtime.sharing import stop_expired_live_shares
from driftline.subscriptions.entitlement import require_premium, require_premium_unless_driver
from driftline.transaction import Transaction
from driftline.users.models import User

MAX_OWNED_GROUP_COUNT = 200


def create_group(transaction: Transaction, user: User, creation: GroupCreation) -> None:
    session = transaction.session
    owned_group_ids = session.exec(
        select(Membership.group_id).where(Membership.user_id == user.id, Membership.role == "owner")
    ).all()
    if creation.id in owned_group_ids:
        return
    require_premium(user, transaction.now)
    if session.get(Group, creation.id):
        raise ConflictError("id_in_use", "This group already exists.")
    if len(owned_group_ids) >= MAX_OWNED_GROUP_COUNT:
        raise ConflictError(
            "too_many_groups",
            f"You can own up to {MAX_OWNED_GROUP_COUNT} groups. Delete one first.",
        )
    if creation.image_id:
        get_own_media(transaction, user, creation.image_id, "image")

    group = Group(**creation.model_dump(by_alias=False), invite_code=generate_invite_code())
    set_dates(group, creation.start_date, creation.end_date)
    session.add(group)
    session.flush()
    session.add(
        Membership(
            group_id=group.id,
            user_id=user.id,
            role="owner",
            state="active",
            created_at=transaction.now,
        )
    )
    notify_members(transaction, group, "details")


def update_group(transaction: Transaction, user: User, group_id: str, update: GroupUpdate) -> None:
    group = require_writable_group(transaction, user, group_id, "admin")
    start_date = update.start_date or group.start_date
    end_date = update.end_date or group.end_date
    if (start_date, end_date) != (group.start_date, group.end_date):
        require_role(transaction, user, group_id, "owner")
    if end_date > group.end_date:
        require_premium_unless_driver(user, transaction.now)
    set_dates(group, start_date, end_date)
    group.name = update.name or group.name
    if "image_id" in update.model_fields_set and update.image_id != group.image_id:
        if update.image_id:
            get_own_media(transaction, user, update.image_id, "image")
        group.image_id = update.image_id
    stop_expired_live_shares(transaction)
    notify_members(transaction, group, "details")


def extend_group(transaction: Transaction, user: User, group_id: str, end_date: date) -> None:
    group = require_role(transaction, user, group_id, "owner")
    require_premium_unless_driver(user, transaction.now)
    if compute_expiry(end_date, group.time_zone) <= transaction.now:
        raise InvalidInputError("end_date_in_past", "Choose an end date of today or later.")
    if end_date < group.end_date:
        raise InvalidInputError("end_date_too_early", "Choose a date after the current end date.")
    # Sharing that the expiry stopped must not resume without its user.
    stop_expired_live_shares(transaction)
    set_dates(group, group.start_date, end_date)
    notify_members(transaction, group, "details")


def regenerate_invite_code(transaction: Transaction, user: User, group_id: str) -> None:
    group = require_writable_group(transaction, user, group_id, "admin")
    group.invite_code = generate_invite_code()
    notify_admins(transaction, group, "details")


def set_dates(group: Group, start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidInputError("invalid_dates", "The end date can't be before the start date.")
    group.start_date = start_date
    group.end_date = end_date
    group.expires_at = compute_expiry(end_date, group.time_zone)


def compute_expiry(end_date: date, time_zone: str) -> int:
    next_day = end_date + timedelta(days=1)
    return convert_to_millis(datetime.combine(next_day, time.min, ZoneInfo(time_zone)))
