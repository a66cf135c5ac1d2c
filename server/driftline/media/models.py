from typing import Literal

from sqlmodel import JSON, AutoString, Field

from driftline.table import Table

MediaKind = Literal["image", "track"]


class Media(Table, table=True):
    id: str = Field(primary_key=True)
    user_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    kind: MediaKind = Field(sa_type=AutoString)
    size_bytes: int
    # The time of the upload, or of the last unshare. An unused file is kept for a while after it.
    used_at: int
    # The `lat` and `lon` of a track's simplified line. Empty for an image.
    outline: list[dict[str, float]] = Field(sa_type=JSON)


class MediaContent(Table, table=True):
    """Files live in the database, so that one transaction and one backup cover them."""

    __tablename__ = "media_content"

    media_id: str = Field(primary_key=True, foreign_key="media.id", ondelete="CASCADE")
    content: bytes
