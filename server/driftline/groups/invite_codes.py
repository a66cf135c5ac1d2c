"""The code behind a group's invite link and QR code."""

import re
import secrets

from sqlmodel import select

from driftline.errors import NotFoundError
from driftline.groups.models import Group
from driftline.groups.schemas import Invite
from driftline.settings import Settings
from driftline.transaction import Transaction

# Without 0, 1, I, L and O, which are confused when a code is typed.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def describe_invite(settings: Settings, group: Group) -> Invite:
    url = f"{settings.public_url.rstrip('/')}/join/{group.invite_code}"
    return Invite(code=group.invite_code, url=url)


def get_group_by_code(transaction: Transaction, typed_code: str) -> Group:
    """Find the group, ignoring case, spaces and punctuation in `typed_code`."""
    code = re.sub(r"\W", "", typed_code).upper()
    group = transaction.session.exec(select(Group).where(Group.invite_code == code)).first()
    if group is None:
        raise NotFoundError(
            "invite_not_found",
            "This invite code doesn't work. Check it, or ask the group's admin for a new one.",
        )
    return group
