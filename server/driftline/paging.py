"""Offset pagination."""

from collections.abc import Callable
from typing import Generic, TypeVar

from pydantic import Field
from sqlmodel import Session, func, select
from sqlmodel.sql.expression import Select, SelectOfScalar

from driftline.schema import Schema

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")


class PageQuery(Schema):
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
    next_offset: int | None


def load_page(
    session: Session,
    statement: Select[RowT] | SelectOfScalar[RowT],
    query: PageQuery,
    convert_row: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Load one page of an ordered `statement`, in two queries."""
    all_rows = statement.order_by(None).subquery()
    total_count = session.exec(select(func.count()).select_from(all_rows)).one()
    rows = session.exec(statement.offset(query.offset).limit(query.limit))
    end_offset = query.offset + query.limit
    return Page(
        items=[convert_row(row) for row in rows],
        total_count=total_count,
        next_offset=end_offset if end_offset < total_count else None,
    )
