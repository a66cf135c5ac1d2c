"""Test logins. These routes exist only on the development server."""

import asyncio

from fastapi import APIRouter, Request

from dev.stand_ins import ConsoleMailer
from driftline.auth.codes import hash_code
from driftline.auth.models import SignInCode
from driftline.auth.schemas import SignInResult
from driftline.auth.tokens import sign_in
from driftline.clock import DAY_MILLIS
from driftline.dependencies import DatabaseDependency, SettingsDependency, TransactionDependency
from driftline.errors import NotFoundError
from driftline.field_types import EmailAddress
from driftline.subscriptions.service import grant_premium
from driftline.users.schemas import AccountUpdate
from driftline.users.service import get_or_create_user, update_account

PREMIUM_DURATION_MILLIS = 365 * DAY_MILLIS
POLL_COUNT = 100
POLL_INTERVAL_S = 0.05

router = APIRouter(prefix="/dev", include_in_schema=False)


class Login(AccountUpdate):
    email: EmailAddress
    premium: bool | None = None


@router.post("/logins")
def create_login(
    transaction: TransactionDependency, settings: SettingsDependency, body: Login
) -> SignInResult:
    """Sign in without a code. `premium` grants a year when true, and lapses it when false."""
    user = get_or_create_user(transaction, body.email)
    update_account(user, AccountUpdate.model_validate(body.model_dump()))
    if body.premium is not None:
        grant_premium(transaction, user, transaction.now + body.premium * PREMIUM_DURATION_MILLIS)
    return sign_in(transaction, settings, body.email)


@router.get("/codes")
async def get_last_code(
    request: Request, database: DatabaseDependency, settings: SettingsDependency, email: str
) -> dict[str, str]:
    """Return the address's valid code, waiting up to 5 s for the app to request one."""
    mailer: ConsoleMailer = request.app.state.console_mailer
    address = email.strip().lower()
    for _ in range(POLL_COUNT):
        stored = await database.read(lambda each: each.session.get(SignInCode, address))
        code = mailer.last_codes.get(address, "")
        if stored and stored.code_hash == hash_code(settings, address, code):
            return {"code": code}
        await asyncio.sleep(POLL_INTERVAL_S)
    raise NotFoundError("no_code", f"No valid code was sent to {address}.")
