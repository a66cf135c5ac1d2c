"""Searching and sorting by name. SQLite's own case folding handles only ASCII letters."""

import unicodedata

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped


def fold_text(text: str) -> str:
    """Remove the case and the accents: "Émile" becomes "emile"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def match_search(folded_column: Mapped[str], search: str) -> ColumnElement[bool]:
    return folded_column.contains(fold_text(search.strip()), autoescape=True)
