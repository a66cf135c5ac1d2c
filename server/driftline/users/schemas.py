from typing import Annotated

from pydantic import Field

from driftline.field_types import SingleLine
from driftline.schema import Schema
from driftline.users.models import Mode, Theme, Units

DisplayName = Annotated[str, Field(min_length=1, max_length=60), SingleLine]


class Account(Schema):
    id: str
    email: str
    display_name: str
    mode: Mode
    units: Units
    theme: Theme
    premium: bool
    premium_until: int | None


class AccountUpdate(Schema):
    """An omitted field keeps its value."""

    display_name: DisplayName | None = None
    mode: Mode | None = None
    units: Units | None = None
    theme: Theme | None = None


class Person(Schema):
    """What other users see of an account."""

    id: str
    display_name: str
