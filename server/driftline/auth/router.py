from fastapi import APIRouter

from driftline import rate_limits
from driftline.auth import codes, tokens
from driftline.auth.dependencies import CurrentToken
from driftline.auth.schemas import CodeRequest, CodeVerification, SignInResult
from driftline.dependencies import (
    DatabaseDependency,
    RateLimiterDependency,
    SettingsDependency,
    TransactionDependency,
    limit_client_requests,
)
from driftline.errors import ApiError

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
    body: CodeRequest,
) -> None:
    rate_limiter.count_request(rate_limits.CODES_PER_ADDRESS, body.email)
    rate_limiter.count_request(rate_limits.DAILY_CODES_PER_ADDRESS, body.email)
    await database.write(lambda transaction: codes.send_code(transaction, settings, body.email))


@public_router.post(
    "/verify-code", dependencies=[limit_client_requests(rate_limits.CODE_ATTEMPTS_PER_CLIENT)]
)
async def verify_code(
    database: DatabaseDependency, settings: SettingsDependency, body: CodeVerification
) -> SignInResult:
    is_valid = await database.write(
        lambda transaction: codes.consume_code(transaction, settings, body.email, body.code)
    )
    if not is_valid:
        raise ApiError(
            "invalid_code", "That code is wrong or has expired. Check it, or ask for a new one."
        )
    return await database.write(
        lambda transaction: tokens.sign_in(transaction, settings, body.email)
    )


@router.post("/sign-out", status_code=204)
def sign_out(transaction: TransactionDependency, token: CurrentToken) -> None:
    tokens.sign_out(transaction, token)
