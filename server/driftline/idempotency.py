"""Applies a write once, however often the app's queue sends it."""

from sqlmodel import Field, col, delete

from driftline.clock import DAY_MILLIS
from driftline.table import Table
from driftline.transaction import Transaction

KEY_RETENTION_MILLIS = 90 * DAY_MILLIS


class IdempotencyKey(Table, table=True):
    __tablename__ = "idempotency_key"

    user_id: str = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    key: str = Field(primary_key=True)
    created_at: int = Field(index=True)


class DuplicateWriteError(Exception):
    """A write with this key has already been committed."""


def claim_idempotency_key(transaction: Transaction, user_id: str, key: str) -> None:
    """Record `key` in the write's own transaction, so that a refused write leaves it unused."""
    if transaction.session.get(IdempotencyKey, (user_id, key)):
        raise DuplicateWriteError
    transaction.session.add(IdempotencyKey(user_id=user_id, key=key, created_at=transaction.now))


def delete_old_idempotency_keys(transaction: Transaction) -> None:
    cutoff = transaction.now - KEY_RETENTION_MILLIS
    transaction.session.exec(delete(IdempotencyKey).where(col(IdempotencyKey.created_at) < cutoff))
