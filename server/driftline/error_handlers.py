"""Translates exceptions to responses with an `ErrorBody`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from driftline.errors import ApiError, ErrorBody, StorageError
from driftline.idempotency import DuplicateWriteError
from driftline.schema import describe_validation_errors

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}


def create_error_response(status: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    @app.exception_handler(HTTPException)
    def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failure to spool an upload as a 400, which the app would not retry.
        if isinstance(error.__cause__, OSError):
            logger.error("Failed to write an upload to a temporary file: %s", error.__cause__)
            return handle_api_error(request, StorageError())
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return create_error_response(error.status_code, code, error.detail)

    @app.exception_handler(DuplicateWriteError)
    def handle_duplicate_write(_request: Request, _error: DuplicateWriteError) -> Response:
        return Response(status_code=HTTPStatus.NO_CONTENT)
