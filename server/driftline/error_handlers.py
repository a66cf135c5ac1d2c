"""Translates exceptions to responses with an `ErrorBody`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from driftline.errors import ApiError, ErrorBody


def create_error_response(status: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(f"{issue['loc'][-1]}: {issue['msg']}" for issue in error.errors())
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)
