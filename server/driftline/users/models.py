from typing import Literal

from sqlmodel import AutoString, Field

from driftline.table import Table, generate_id

Mode = Literal["hotAir", "gas", "driver"]
Units = Literal["metric", "imperial"]
Theme = Literal["system", "light", "dark"]


class User(Table, table=True):
    """An account, or an address that was invited or granted premium before its first sign-in."""

    id: str = Field(default_factory=generate_id, primary_key=True)
    email: str = Field(unique=True)
    display_name: str = "Balloonist"
    # `display_name` after `fold_text`.
    folded_name: str = "balloonist"
    mode: Mode = Field(default="hotAir", sa_type=AutoString)
    units: Units = Field(default="metric", sa_type=AutoString)
    theme: Theme = Field(default="system", sa_type=AutoString)
    premium: bool = False
    premium_until: int | None = None
    registered_at: int | None = None
