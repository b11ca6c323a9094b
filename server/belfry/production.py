"""The production entry point, which passes the real implementation of each service."""

from typing import Any

from fastapi import FastAPI

from belfry.adapters.email import SmtpEmailSender
from belfry.adapters.storage import create_file_storage
from belfry.app import create_app
from belfry.context import Services
from belfry.core.database import Database
from belfry.core.limits import MAX_WEBSOCKET_MESSAGE_BYTES
from belfry.core.settings import Settings
from belfry.logs import LOG_CONFIG
from belfry.push.sender import DatabasePushSender

UVICORN_OPTIONS: dict[str, Any] = {
    # This implementation, without compression, needs less than half the memory for each socket.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": MAX_WEBSOCKET_MESSAGE_BYTES,
    # Uvicorn's access log prints paths and queries, which contain device IDs and tokens.
    "access_log": False,
    # By default, uvicorn believes X-Forwarded-For from any client on 127.0.0.1.
    "proxy_headers": False,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
}


def build_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return UVICORN_OPTIONS | {
        "log_config": LOG_CONFIG,
        "proxy_headers": settings.trusted_proxies is not None,
        "forwarded_allow_ips": settings.trusted_proxies,
    }


def create_services(settings: Settings) -> Services:
    database = Database(settings.database_url)
    return Services(
        database=database,
        email_sender=SmtpEmailSender(settings.smtp_url, settings.mail_from),
        file_storage=create_file_storage(settings),
        push_sender=DatabasePushSender(database),
    )


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_services(settings))
