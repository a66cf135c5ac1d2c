"""Invitation mails. Each stays in the database until the mail server has accepted it."""

from contextlib import suppress
from functools import partial

from sqlmodel import col, delete, select

from driftline.clock import DAY_MILLIS, MINUTE_MILLIS
from driftline.database import Database
from driftline.errors import MailError, StorageError
from driftline.groups.invite_codes import describe_invite
from driftline.groups.models import Group, InvitationMail
from driftline.mail.mailer import Mail
from driftline.mail.sender import MailSender
from driftline.settings import Settings
from driftline.transaction import Transaction
from driftline.users.models import User

MIN_RETRY_DELAY_MILLIS = MINUTE_MILLIS
MAX_RETRY_DELAY_MILLIS = 30 * MINUTE_MILLIS
RETENTION_MILLIS = 3 * DAY_MILLIS


def store_mail(transaction: Transaction, group_id: str, user_id: str, inviter_id: str) -> None:
    transaction.session.add(
        InvitationMail(
            group_id=group_id,
            user_id=user_id,
            inviter_id=inviter_id,
            created_at=transaction.now,
            due_at=transaction.now,
        )
    )


async def send_invitation_mails(
    database: Database, mail_sender: MailSender, settings: Settings
) -> None:
    """Stop at the first failure, so that an outage costs each call only one timeout."""
    with suppress(MailError, StorageError):
        while claim := await database.write(partial(claim_due_mail, settings=settings)):
            group_id, user_id, mail = claim
            await mail_sender.send_mail(mail)
            await database.write(partial(delete_mail, group_id=group_id, user_id=user_id))


def claim_due_mail(transaction: Transaction, settings: Settings) -> tuple[str, str, Mail] | None:
    """Return a group id, a user id and their mail, and postpone it so that nobody else sends it."""
    stored = transaction.session.exec(
        select(InvitationMail)
        .where(InvitationMail.due_at <= transaction.now)
        # Newest first, so that addresses that are always refused do not delay a new mail.
        .order_by(col(InvitationMail.created_at).desc())
    ).first()
    if stored is None:
        return None
    age_millis = transaction.now - stored.created_at
    delay_millis = min(max(age_millis, MIN_RETRY_DELAY_MILLIS), MAX_RETRY_DELAY_MILLIS)
    stored.due_at = transaction.now + delay_millis
    return stored.group_id, stored.user_id, compose_mail(transaction, settings, stored)


def compose_mail(transaction: Transaction, settings: Settings, stored: InvitationMail) -> Mail:
    group = transaction.session.get_one(Group, stored.group_id)
    inviter = transaction.session.get_one(User, stored.inviter_id)
    email = transaction.session.get_one(User, stored.user_id).email
    body = (
        f"{inviter.display_name} invited you to the group “{group.name}” on Driftline.\n\n"
        f"Open this link on your phone, and sign in with {email}:\n"
        f"{describe_invite(settings, group).url}\n\n"
        "If you don't want to join, you can ignore this email.\n"
    )
    return Mail(email, "You are invited to a group on Driftline", body)


def delete_mail(transaction: Transaction, group_id: str, user_id: str) -> None:
    transaction.session.exec(delete(InvitationMail).filter_by(group_id=group_id, user_id=user_id))


def delete_old_invitation_mails(transaction: Transaction) -> None:
    is_old = col(InvitationMail.created_at) < transaction.now - RETENTION_MILLIS
    transaction.session.exec(delete(InvitationMail).where(is_old))
