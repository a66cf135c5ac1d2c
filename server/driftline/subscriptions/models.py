from sqlmodel import Field

from driftline.table import Table


class Subscription(Table, table=True):
    """One source of premium: a store purchase, or the operator's grant."""

    id: str = Field(primary_key=True)
    user_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    premium_until: int
