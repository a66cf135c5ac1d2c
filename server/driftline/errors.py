"""Refusals that services raise. `error_handlers` translates them to HTTP."""

from http import HTTPStatus

from driftline.schema import Schema


class ErrorBody(Schema):
    code: str
    message: str


class ApiError(Exception):
    """`code` is stable for programs. `message` is shown to the user."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
