"""Alembic's entry point."""

from typing import Literal

from alembic import context
from sqlmodel import AutoString, SQLModel

import driftline.app  # noqa: F401 (imports every table)
from driftline.database import create_sqlite_engine
from driftline.settings import Settings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep SQLModel out of the generated migrations."""
    return "sa.String()" if kind == "type" and isinstance(item, AutoString) else False


database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_sqlite_engine(database_url)
with engine.connect() as connection:
    # Batch mode rebuilds a table by dropping it, which would cascade to the rows that refer to it.
    connection.connection.cursor().execute("PRAGMA foreign_keys=OFF")
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        render_as_batch=True,
        render_item=render_item,
        transactional_ddl=True,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
