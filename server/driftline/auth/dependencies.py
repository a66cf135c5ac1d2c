"""Identifies the caller of a request."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from driftline.auth.models import AccessToken
from driftline.auth.tokens import decode_token_id, get_valid_token
from driftline.dependencies import (
    DatabaseDependency,
    RateLimiterDependency,
    SettingsDependency,
    TransactionDependency,
)
from driftline.errors import UnauthorizedError
from driftline.idempotency import claim_idempotency_key
from driftline.rate_limits import REQUESTS_PER_USER
from driftline.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(
    credentials: Credentials,
    settings: SettingsDependency,
    database: DatabaseDependency,
    rate_limiter: RateLimiterDependency,
) -> AccessToken:
    """Check the token outside the request's transaction, so that a stranger takes no write lock."""
    if credentials is None:
        raise UnauthorizedError
    token_id = decode_token_id(settings, credentials.credentials)
    token = await database.read(lambda transaction: get_valid_token(transaction, token_id))
    rate_limiter.count_request(REQUESTS_PER_USER, token.user_id)
    return token


CurrentToken = Annotated[AccessToken, Depends(authenticate_request)]


def load_current_user(
    request: Request,
    token: CurrentToken,
    transaction: TransactionDependency,
    idempotency_key: Annotated[str | None, Header(max_length=128, include_in_schema=False)] = None,
) -> User:
    user = transaction.session.get(User, token.user_id)
    if user is None:
        raise UnauthorizedError
    # A response without a body needs no stored copy. The other writes are safe to repeat.
    if idempotency_key and request.scope["route"].status_code == HTTPStatus.NO_CONTENT:
        claim_idempotency_key(transaction, user.id, idempotency_key)
        transaction.session.flush()
    return user


CurrentUser = Annotated[User, Depends(load_current_user)]
