"""Decides which actions need premium."""

from driftline.errors import ForbiddenError
from driftline.users.models import User


def has_premium(user: User, now: int) -> bool:
    return user.premium_until is not None and user.premium_until > now


def require_premium(user: User, now: int) -> None:
    if not has_premium(user, now):
        raise ForbiddenError("premium_required", "Groups and sharing for pilots need Premium.")


def require_premium_unless_driver(user: User, now: int) -> None:
    if user.mode != "driver":
        require_premium(user, now)
