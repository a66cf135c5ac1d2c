"""Six-digit sign-in codes."""

import hmac
import secrets

from sqlmodel import col, delete

from driftline.auth.models import SignInCode
from driftline.clock import MINUTE_MILLIS
from driftline.mail.mailer import Mail
from driftline.settings import Settings
from driftline.transaction import Transaction

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def store_code(transaction: Transaction, settings: Settings, email: str, code: str) -> None:
    """Replace the address's code, whether or not it has an account."""
    transaction.session.merge(
        SignInCode(
            email=email,
            code_hash=hash_code(settings, email, code),
            expires_at=transaction.now + CODE_LIFETIME_MINUTES * MINUTE_MILLIS,
        )
    )


def compose_mail(email: str, code: str) -> Mail:
    body = (
        f"Your Driftline sign-in code is {code}.\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return Mail(email, "Your Driftline sign-in code", body)


def consume_code(transaction: Transaction, settings: Settings, email: str, code: str) -> bool:
    """Return whether `code` is valid. The caller must commit either way, to count the attempt."""
    stored = transaction.session.get(SignInCode, email)
    if stored is None or stored.expires_at <= transaction.now:
        return False
    stored.attempt_count += 1
    is_valid = hmac.compare_digest(stored.code_hash, hash_code(settings, email, code))
    if is_valid or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        transaction.session.delete(stored)
    return is_valid


def delete_expired_codes(transaction: Transaction) -> None:
    expired = col(SignInCode.expires_at) <= transaction.now
    transaction.session.exec(delete(SignInCode).where(expired))
