"""Errors that services raise. `belfry.web.error_handlers` serializes them.

`code` and the values of `fields` are stable identifiers that the app maps to its users' words.
`message` is for developers and must not contain a credential.
"""


class ApiError(Exception):
    status_code: int
    default_code: str

    def __init__(
        self, message: str, *, code: str | None = None, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class GoneError(ApiError):
    status_code = 410
    default_code = "gone"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"
