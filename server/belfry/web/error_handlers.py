"""Answers every failure: with a page in the back office, and with an ErrorResponse elsewhere."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from belfry.admin.error_pages import is_admin_request, render_error_page
from belfry.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    RateLimitedError,
    ServiceUnavailableError,
)
from belfry.core.schemas import ErrorResponse
from belfry.logs import describe_exception

logger = logging.getLogger(__name__)


def build_response(
    request: Request,
    status_code: int,
    body: ErrorResponse,
    headers: Mapping[str, str] | None = None,
) -> Response:
    if is_admin_request(request):
        return render_error_page(request, status_code)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def build_error_response(request: Request, error: ApiError) -> Response:
    headers = None
    if isinstance(error, RateLimitedError):
        headers = {"Retry-After": str(error.retry_after_seconds)}
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return build_response(request, error.status_code, body, headers)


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
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return build_error_response(request, convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        # FastAPI wraps an error that is raised while it reads the body in a 400.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(request, error.__cause__)
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_response(request, error.status_code, body, error.headers)

    @app.exception_handler(database_errors.IntegrityError)
    async def handle_integrity_error(request: Request, _: Exception) -> Response:
        error = ConflictError("The request conflicts with a stored row")
        return build_error_response(request, error)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.warning("Database unavailable: %s", describe_exception(error.__cause__ or error))
        return build_error_response(request, ServiceUnavailableError("The database is unavailable"))

    # Starlette re-raises the exception after this response, and uvicorn then logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        body = ErrorResponse(code="internal_error", message="An unexpected error occurred")
        return build_response(request, HTTPStatus.INTERNAL_SERVER_ERROR, body)
