from pathlib import Path
from typing import Self

from pydantic import model_validator
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    database_url: str


class Settings(DatabaseSettings):
    """The server's settings. Each field is read from the environment variable of its name."""

    public_url: str
    smtp_url: str
    mail_from: str
    storage_directory: Path | None = None
    s3_bucket: str | None = None

    @model_validator(mode="after")
    def check_storage(self) -> Self:
        if (self.storage_directory is None) == (self.s3_bucket is None):
            raise ValueError("Set exactly one of STORAGE_DIRECTORY and S3_BUCKET")
        return self
