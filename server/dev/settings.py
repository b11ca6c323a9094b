from pathlib import Path

from belfry.core.settings import Settings


def build_development_settings(
    database_url: str, storage_directory: Path, public_url: str = "http://localhost:8000"
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        smtp_url="smtp://localhost:1025",
        mail_from="Belfry <belfry@example.org>",
        storage_directory=storage_directory,
        s3_bucket=None,
    )
