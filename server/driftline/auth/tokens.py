"""Revocable bearer tokens."""

import jwt
from sqlmodel import bindparam, col, delete, select

from driftline.auth.models import AccessToken
from driftline.auth.schemas import SignInResult
from driftline.chase.service import end_own_link
from driftline.clock import DAY_MILLIS
from driftline.errors import UnauthorizedError
from driftline.realtime.models import LiveShare
from driftline.realtime.sharing import stop_live_shares
from driftline.settings import Settings
from driftline.transaction import Transaction
from driftline.users.service import describe_account, get_or_create_user

ALGORITHM = "HS256"
TOKEN_LIFETIME_MILLIS = 365 * DAY_MILLIS
RENEWAL_INTERVAL_MILLIS = 30 * DAY_MILLIS

SELECT_TOKEN = select(AccessToken).where(AccessToken.id == bindparam("token_id"))


def sign_in(transaction: Transaction, settings: Settings, email: str) -> SignInResult:
    """Issue a token for a verified address, registering its account on first use."""
    user = get_or_create_user(transaction, email)
    is_new_account = user.registered_at is None
    if is_new_account:
        user.registered_at = transaction.now
    token = AccessToken(user_id=user.id, expires_at=transaction.now + TOKEN_LIFETIME_MILLIS)
    transaction.session.add(token)
    return SignInResult(
        token=encode_token(settings, token.id),
        account=describe_account(user, transaction.now),
        is_new_account=is_new_account,
    )


def sign_out(transaction: Transaction, token: AccessToken) -> None:
    """Revoke the token, and stop showing the user to groups and to a chase partner."""
    revoke_token(transaction, token.id)
    stop_live_shares(transaction, col(LiveShare.user_id) == token.user_id)
    end_own_link(transaction, token.user_id)


def encode_token(settings: Settings, token_id: str) -> str:
    return jwt.encode({"jti": token_id}, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token_id(settings: Settings, encoded_token: str) -> str:
    try:
        claims = jwt.decode(
            encoded_token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return str(claims["jti"])


def get_valid_token(transaction: Transaction, token_id: str) -> AccessToken:
    token = transaction.session.exec(SELECT_TOKEN, params={"token_id": token_id}).first()
    if token is None or token.expires_at <= transaction.now:
        raise UnauthorizedError
    return token


def renew_token(transaction: Transaction, token: AccessToken) -> None:
    """Restart the lifetime of a token that is in use, so that it cannot expire during a chase."""
    expires_at = transaction.now + TOKEN_LIFETIME_MILLIS
    if expires_at - token.expires_at >= RENEWAL_INTERVAL_MILLIS:
        token.expires_at = expires_at


def revoke_token(transaction: Transaction, token_id: str) -> None:
    transaction.session.exec(delete(AccessToken).where(col(AccessToken.id) == token_id))
    transaction.effects.revoked_token_ids.add(token_id)


def revoke_expired_tokens(transaction: Transaction) -> None:
    expired = select(AccessToken.id).where(AccessToken.expires_at <= transaction.now)
    for token_id in transaction.session.exec(expired).all():
        revoke_token(transaction, token_id)
