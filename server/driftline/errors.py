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


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "You are signed out. Sign in again to continue.")


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class StorageError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__(
            "storage_unavailable", "The server can't reach its storage. Try again in a moment."
        )


class MailError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__(
            "mail_unavailable",
            "The email could not be sent. Check the address, or try again in a few minutes.",
        )
