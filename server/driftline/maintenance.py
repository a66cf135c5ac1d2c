"""Migrations and backups."""

import sqlite3
from contextlib import closing
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import make_url

from driftline.database import create_sqlite_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
OWNER_ONLY_MODE = 0o600


def get_database_path(database_url: str) -> Path:
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite" or not url.database:
        raise ValueError("DATABASE_URL must name a SQLite file, as in sqlite:///data/app.sqlite.")
    return Path(url.database)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    database_path = get_database_path(database_url)
    database_path.parent.mkdir(parents=True, exist_ok=True)
    if database_path.exists():
        check_integrity(database_path)
    else:
        # SQLite gives the `-wal` and `-shm` files the same mode.
        database_path.touch(mode=OWNER_ONLY_MODE)
    command.upgrade(create_alembic_config(database_url), "head")


def check_integrity(database_path: Path) -> None:
    with closing(sqlite3.connect(database_path)) as connection:
        [finding] = connection.execute("PRAGMA quick_check(1)").fetchone()
    if finding != "ok":
        raise sqlite3.DatabaseError(" ".join(finding.split()))


def is_database_current(database_url: str) -> bool:
    if not get_database_path(database_url).exists():
        return False
    head = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    engine = create_sqlite_engine(database_url)
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    engine.dispose()
    return revision == head


def back_up_database(database_url: str, output_path: Path) -> None:
    """Write a consistent copy while the server runs. `output_path` appears only when complete."""
    if output_path.exists():
        raise FileExistsError(f"{output_path} already exists.")
    output_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = output_path.with_name(f"{output_path.name}.partial")
    partial_path.unlink(missing_ok=True)
    try:
        partial_path.touch(mode=OWNER_ONLY_MODE)
        with closing(sqlite3.connect(get_database_path(database_url))) as connection:
            connection.execute("VACUUM INTO ?", (str(partial_path),))
        partial_path.rename(output_path)
    finally:
        partial_path.unlink(missing_ok=True)
