"""The base class of every database table."""

from uuid import uuid4

from sqlmodel import SQLModel

# SQLite migrations rebuild tables, which requires every constraint to have a name.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Table(SQLModel):
    """Columns named `t`, `*_at` and `*_until` hold milliseconds since the Unix epoch."""


def generate_id() -> str:
    return uuid4().hex
