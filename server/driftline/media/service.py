from sqlmodel import col, delete, func, select

from driftline.clock import DAY_MILLIS
from driftline.errors import ConflictError, NotFoundError
from driftline.flights.models import Flight, FlightShare
from driftline.groups.access import select_active_group_ids
from driftline.groups.models import Group, Membership
from driftline.media.formats import MEGABYTE, Upload
from driftline.media.models import Media, MediaContent, MediaKind
from driftline.subscriptions.entitlement import require_premium, require_premium_unless_driver
from driftline.transaction import Transaction
from driftline.users.models import User

MAX_BYTES_PER_USER = 1024 * MEGABYTE
# The write that uses an upload can wait in the phone's queue for days.
UNUSED_MEDIA_RETENTION_MILLIS = 30 * DAY_MILLIS


def save_media(transaction: Transaction, user: User, media_id: str, upload: Upload) -> None:
    session = transaction.session
    existing = session.get(Media, media_id)
    if existing and existing.user_id == user.id:
        return
    if upload.kind == "track":
        require_premium(user, transaction.now)
    else:
        require_premium_unless_driver(user, transaction.now)
    if existing:
        raise ConflictError("id_in_use", "This file already exists.")
    used_bytes = session.exec(select(func.total(Media.size_bytes)).where(Media.user_id == user.id))
    if used_bytes.one() + len(upload.content) > MAX_BYTES_PER_USER:
        raise ConflictError(
            "storage_full", "Your account's storage is full. Stop sharing some older flights."
        )
    session.add(
        Media(
            id=media_id,
            user_id=user.id,
            kind=upload.kind,
            size_bytes=len(upload.content),
            used_at=transaction.now,
            outline=upload.outline,
        )
    )
    session.flush()
    session.add(MediaContent(media_id=media_id, content=upload.content))


def get_own_media(transaction: Transaction, user: User, media_id: str, kind: MediaKind) -> Media:
    media = transaction.session.get(Media, media_id)
    if media is None or media.user_id != user.id or media.kind != kind:
        raise NotFoundError("media_not_found", "The file was not uploaded. Try again.")
    return media


def load_media(transaction: Transaction, user: User, media_id: str) -> tuple[MediaKind, bytes]:
    media = transaction.session.get(Media, media_id)
    if media is None or not can_read_media(transaction, user, media):
        raise NotFoundError("media_not_found", "This file is no longer shared with you.")
    return media.kind, transaction.session.get_one(MediaContent, media_id).content


def can_read_media(transaction: Transaction, user: User, media: Media) -> bool:
    if media.user_id == user.id:
        return True
    if media.kind == "image":
        granting_groups = (
            select(Group.id)
            .join(Membership)
            .where(Group.image_id == media.id)
            .where(Membership.user_id == user.id, Membership.state != "removed")
        )
    else:
        granting_groups = (
            select(FlightShare.group_id)
            .join(Flight)
            .where(Flight.track_id == media.id)
            .where(col(FlightShare.group_id).in_(select_active_group_ids(user.id)))
        )
    return transaction.session.exec(granting_groups).first() is not None


def delete_unused_media(transaction: Transaction) -> None:
    """Delete old files that no group shows. An unshared flight goes with its track."""
    transaction.session.exec(
        delete(Media).where(
            col(Media.used_at) < transaction.now - UNUSED_MEDIA_RETENTION_MILLIS,
            ~select(Flight).join(FlightShare).where(Flight.track_id == Media.id).exists(),
            ~select(Group).where(Group.image_id == Media.id).exists(),
        )
    )
