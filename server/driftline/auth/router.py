from fastapi import APIRouter

from driftline import rate_limits
from driftline.auth import codes, tokens
from driftline.auth.dependencies import CurrentToken
from driftline.auth.schemas import CodeRequest, CodeVerification, SignInResult
from driftline.dependencies import (
    DatabaseDependency,
    MailSenderDependency,
    RateLimiterDependency,
    SettingsDependency,
    TransactionDependency,
    limit_client_requests,
)
from driftline.errors import ApiError
from driftline.transaction import Transaction

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = APIRouter(prefix="/auth", tags=["auth"])


@public_router.post(
    "/request-code",
    status_code=204,
    dependencies=[limit_client_requests(rate_limits.CODES_PER_CLIENT)],
)
async def request_code(
    database: DatabaseDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    mail_sender: MailSenderDependency,
    body: CodeRequest,
) -> None:
    """Answer once the mail server has accepted the code, or with 503 when it has not."""
    code = codes.generate_code()
    with (
        rate_limiter.reserve_request(rate_limits.CODES_PER_ADDRESS, body.email),
        rate_limiter.reserve_request(rate_limits.DAILY_CODES_PER_ADDRESS, body.email),
    ):
        await mail_sender.send_mail(codes.compose_mail(body.email, code))
    # Stored only once mailed: an uncounted request must not create a code that can be guessed.
    await database.write(lambda each: codes.store_code(each, settings, body.email, code))


@public_router.post(
    "/verify-code", dependencies=[limit_client_requests(rate_limits.CODE_ATTEMPTS_PER_CLIENT)]
)
async def verify_code(
    database: DatabaseDependency, settings: SettingsDependency, body: CodeVerification
) -> SignInResult:
    def exchange_code(transaction: Transaction) -> SignInResult | None:
        is_valid = codes.consume_code(transaction, settings, body.email, body.code)
        return tokens.sign_in(transaction, settings, body.email) if is_valid else None

    result = await database.write(exchange_code)
    if result is None:
        raise ApiError(
            "invalid_code", "That code is wrong or has expired. Check it, or ask for a new one."
        )
    return result


@router.post("/sign-out", status_code=204)
def sign_out(transaction: TransactionDependency, token: CurrentToken) -> None:
    tokens.sign_out(transaction, token)
