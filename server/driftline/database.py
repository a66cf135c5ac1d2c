"""SQLite connections and transactions."""

import asyncio
import logging
import sqlite3
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import TypeVar

from sqlalchemy import Connection, Engine, event
from sqlalchemy.exc import DatabaseError
from sqlmodel import Session, create_engine

from driftline.clock import Clock, convert_to_millis
from driftline.errors import StorageError
from driftline.transaction import Effects, Transaction

logger = logging.getLogger(__name__)

# Shorter than the time for which the app waits for an answer.
BUSY_TIMEOUT_S = 5

ResultT = TypeVar("ResultT")


def create_sqlite_engine(database_url: str) -> Engine:
    engine = create_engine(
        database_url,
        connect_args={"check_same_thread": False, "timeout": BUSY_TIMEOUT_S},
        # Statement parameters hold addresses and positions, which must not reach the log.
        hide_parameters=True,
        # A bounded pool deadlocks when its holders wait for the threads that wait for the pool.
        max_overflow=-1,
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        connection.isolation_level = None
        for pragma in (
            "journal_mode=WAL",
            "synchronous=FULL",
            "foreign_keys=ON",
            "secure_delete=ON",
        ):
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        is_writer = connection.get_execution_options().get("is_writer")
        connection.exec_driver_sql("BEGIN IMMEDIATE" if is_writer else "BEGIN")

    return engine


def create_write_engine(engine: Engine) -> Engine:
    """Its transactions hold SQLite's write lock from their first statement, reads included."""
    return engine.execution_options(is_writer=True)


@contextmanager
def open_transaction(engine: Engine, clock: Clock) -> Iterator[Transaction]:
    """Roll back unless the caller commits."""
    with Session(engine, expire_on_commit=False) as session:
        yield Transaction(session, now=convert_to_millis(clock()))


class Database:
    """Runs write transactions one at a time, and applies their effects in commit order.

    Every method logs a failure of the database and raises `StorageError` for it.
    """

    def __init__(self, engine: Engine, clock: Clock, apply_effects: Callable[[Effects], None]):
        self.engine = engine
        self._write_engine = create_write_engine(engine)
        self._clock = clock
        self._apply_effects = apply_effects
        # Writers queue here, in order, instead of polling SQLite's lock from worker threads.
        self._write_lock = asyncio.Lock()

    @asynccontextmanager
    async def begin_read(self) -> AsyncIterator[Transaction]:
        with self._open_transaction(self.engine) as transaction:
            yield transaction

    @asynccontextmanager
    async def begin_write(self) -> AsyncIterator[Transaction]:
        async with self._write_lock:
            with self._open_transaction(self._write_engine) as transaction:
                yield transaction
                await asyncio.to_thread(transaction.session.commit)
            self._apply_effects(transaction.effects)

    async def read(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        """Run `operation` in a worker thread, on a snapshot of the database."""

        def run_operation() -> ResultT:
            with self._open_transaction(self.engine) as transaction:
                return operation(transaction)

        return await asyncio.to_thread(run_operation)

    async def write(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        """Run `operation` in a worker thread, and commit."""

        def run_operation() -> tuple[ResultT, Effects]:
            with self._open_transaction(self._write_engine) as transaction:
                result = operation(transaction)
                transaction.session.commit()
                return result, transaction.effects

        async with self._write_lock:
            result, effects = await asyncio.to_thread(run_operation)
            self._apply_effects(effects)
        return result

    @contextmanager
    def _open_transaction(self, engine: Engine) -> Iterator[Transaction]:
        try:
            with open_transaction(engine, self._clock) as transaction:
                yield transaction
        except DatabaseError as error:
            logger.error("Database error: %s", error.orig)
            raise StorageError from error
