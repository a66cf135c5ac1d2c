from sqlmodel import Field

from driftline.table import Table, generate_id


class SignInCode(Table, table=True):
    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: int


class AccessToken(Table, table=True):
    """A JWT is valid only while the row that its `jti` claim names exists and has not expired."""

    __tablename__ = "access_token"

    id: str = Field(default_factory=generate_id, primary_key=True)
    user_id: str = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    expires_at: int
