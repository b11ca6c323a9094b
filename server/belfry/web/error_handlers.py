"""Serializes every failure as an ErrorResponse."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from belfry.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    RateLimitedError,
    ServiceUnavailableError,
)
from belfry.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def build_json_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def build_error_response(error: ApiError) -> JSONResponse:
    headers = None
    if isinstance(error, RateLimitedError):
        headers = {"Retry-After": str(error.retry_after_seconds)}
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return build_json_response(error.status_code, body, headers)


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    """Key each problem by its field path. The input values are omitted: they can be secrets."""
    problems = {
        ".".join(str(part) for part in problem["loc"][1:]) or problem["loc"][0]: problem
        for problem in error.errors()
    }
    return InvalidInputError(
        "; ".join(f"{field}: {problem['msg']}" for field, problem in problems.items()),
        fields={field: problem["type"] for field, problem in problems.items()},
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an error that is raised while it reads the body in a 400.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_json_response(error.status_code, body, error.headers)

    @app.exception_handler(database_errors.IntegrityError)
    async def handle_integrity_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(ConflictError("The request conflicts with a stored row"))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", error)
        return build_error_response(ServiceUnavailableError("The database is unavailable"))
