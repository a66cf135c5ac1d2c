"""FastAPI dependencies on the objects that `create_app` receives, and shared path parameters."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Path, Request, params
from starlette.requests import HTTPConnection

from driftline.database import Database
from driftline.field_types import ID_PATTERN
from driftline.mail.sender import MailSender
from driftline.rate_limits import RateLimit, RateLimiter
from driftline.settings import Settings
from driftline.transaction import Transaction


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


async def get_mail_sender(connection: HTTPConnection) -> MailSender:
    mail_sender: MailSender = connection.app.state.mail_sender
    return mail_sender


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
MailSenderDependency = Annotated[MailSender, Depends(get_mail_sender)]


def limit_client_requests(limit: RateLimit) -> params.Depends:
    """Create a route dependency that applies `limit` to the client's network address."""

    async def count_request(rate_limiter: RateLimiterDependency, request: Request) -> None:
        rate_limiter.count_request(limit, request.client.host if request.client else "")

    return params.Depends(count_request)


async def begin_transaction(
    request: Request, database: DatabaseDependency
) -> AsyncIterator[Transaction]:
    begin = database.begin_read if request.method == "GET" else database.begin_write
    async with begin() as transaction:
        yield transaction


# The function scope commits before the response is sent.
TransactionDependency = Annotated[Transaction, Depends(begin_transaction, scope="function")]

GroupId = Annotated[str, Path(alias="groupId", pattern=ID_PATTERN)]
UserId = Annotated[str, Path(alias="userId", pattern=ID_PATTERN)]
FlightId = Annotated[str, Path(alias="flightId", pattern=ID_PATTERN)]
