"""SQLite connections and transactions."""

import asyncio
import sqlite3
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from sqlalchemy import Connection, Engine, event
from sqlmodel import Session, create_engine

from driftline.clock import Clock, convert_to_millis
from driftline.transaction import Effects, Transaction

BUSY_TIMEOUT_S = 10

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


def open_write_session(engine: Engine) -> Session:
    """Open a session that holds SQLite's write lock from its first statement, reads included."""
    return Session(engine.execution_options(is_writer=True), expire_on_commit=False)


class Database:
    """Runs write transactions one at a time, and applies their effects in commit order."""

    def __init__(self, engine: Engine, clock: Clock, apply_effects: Callable[[Effects], None]):
        self.engine = engine
        self._clock = clock
        self._apply_effects = apply_effects
        # Writers queue here, in order, instead of polling SQLite's lock from worker threads.
        self._write_lock = asyncio.Lock()

    @asynccontextmanager
    async def begin_read(self) -> AsyncIterator[Transaction]:
        with Session(self.engine) as session:
            yield self._create_transaction(session)

    @asynccontextmanager
    async def begin_write(self) -> AsyncIterator[Transaction]:
        async with self._write_lock:
            with open_write_session(self.engine) as session:
                transaction = self._create_transaction(session)
                yield transaction
                await asyncio.to_thread(session.commit)
            self._apply_effects(transaction.effects)

    async def read(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        """Run `operation` in a worker thread, on a snapshot of the database."""

        def run_operation() -> ResultT:
            with Session(self.engine) as session:
                return operation(self._create_transaction(session))

        return await asyncio.to_thread(run_operation)

    async def write(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        """Run `operation` in a worker thread, and commit."""

        def run_operation() -> tuple[ResultT, Effects]:
            with open_write_session(self.engine) as session:
                transaction = self._create_transaction(session)
                result = operation(transaction)
                session.commit()
                return result, transaction.effects

        async with self._write_lock:
            result, effects = await asyncio.to_thread(run_operation)
            self._apply_effects(effects)
        return result

    def _create_transaction(self, session: Session) -> Transaction:
        return Transaction(session, now=convert_to_millis(self._clock()))
