from typing import Annotated

from pydantic import BeforeValidator, Field

from driftline.field_types import EmailAddress
from driftline.schema import Schema
from driftline.users.schemas import Account


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]


class SignInResult(Schema):
    token: str
    account: Account
    is_new_account: bool
