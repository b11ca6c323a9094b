from email.utils import parseaddr
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


def check_database_url(value: str) -> str:
    if not value.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql://")
    try:
        make_url(value)
    except ValueError:
        raise ValueError("has a port that is not a number") from None
    return value


def normalize_public_url(value: str) -> str:
    url = urlsplit(value)
    origin = f"{url.scheme}://{url.netloc}"
    if url.scheme not in {"http", "https"} or not url.hostname or value.rstrip("/") != origin:
        raise ValueError("must be an address with no path, such as https://belfry.example.org")
    return origin


def check_smtp_url(value: str) -> str:
    url = urlsplit(value)
    try:
        is_valid = url.scheme in {"smtp", "smtps"} and bool(url.hostname) and url.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise ValueError("must have the form smtp://USER:PASSWORD@HOST:PORT, or smtps://")
    return value


def check_mail_from(value: str) -> str:
    if "@" not in parseaddr(value)[1]:
        raise ValueError("must be an email address, such as Belfry <belfry@example.org>")
    return value


def check_networks(value: str) -> str:
    for network in value.split(","):
        ip_network(network.strip())
    return value


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    # Addresses contain passwords, so errors omit the values.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(check_database_url)]


class Settings(DatabaseSettings):
    """The server's settings. Each field is read from the environment variable of its name."""

    public_url: Annotated[str, AfterValidator(normalize_public_url)]
    smtp_url: Annotated[str, AfterValidator(check_smtp_url)]
    mail_from: Annotated[str, AfterValidator(check_mail_from)]
    storage_directory: Path | None = None
    s3_bucket: str | None = None
    # Comma-separated IP addresses and networks whose X-Forwarded-For header is believed.
    trusted_proxies: Annotated[str, AfterValidator(check_networks)] | None = None

    @model_validator(mode="after")
    def check_storage(self) -> Self:
        if (self.storage_directory is None) == (self.s3_bucket is None):
            raise ValueError("Set exactly one of STORAGE_DIRECTORY and S3_BUCKET")
        return self
