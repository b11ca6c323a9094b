"""The logging configuration of `serve`. No log line may hold a token, device ID or join code."""

import logging
import traceback
from collections.abc import Iterator
from typing import Any

import psycopg
from aiosmtplib import SMTPException
from botocore.exceptions import BotoCoreError, ClientError

# These describe an external system. The message of any other exception can quote request data,
# as PostgreSQL's "Key (device_id)=(…) already exists" and a KeyError do.
INFRASTRUCTURE_ERRORS = (
    OSError,
    psycopg.OperationalError,
    SMTPException,
    BotoCoreError,
    ClientError,
)


def describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        first_line, _, _ = str(error).partition("\n")
        return f"{name}: {first_line}"
    if isinstance(error, psycopg.Error):
        return f"{name}: sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    return name


def format_exception_lines(error: BaseException) -> Iterator[str]:
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    yield f"{describe_exception(error)}\n"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in causes:
        if cause is not None and cause is not error:
            yield "Caused by:\n"
            yield from format_exception_lines(cause)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # Formatter prints `exc_text`, when it is set, in place of its own traceback.
        if record.exc_info and record.exc_info[1]:
            record.exc_text = "".join(format_exception_lines(record.exc_info[1])).rstrip()
        return super().format(record)


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, uvicorn logs the path and query of each WebSocket.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"belfry": {"level": "INFO"}},
}
