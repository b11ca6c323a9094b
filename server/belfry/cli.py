import signal
import sys
from pathlib import Path
from tempfile import TemporaryFile

import click
import uvicorn
from alembic.util import CommandError

from belfry.admin import commands as admin_commands
from belfry.command_support import (
    check_database_is_migrated,
    convert_database_errors,
    load_settings,
)
from belfry.core.settings import DatabaseSettings, Settings
from belfry.imports.command import import_church_file
from belfry.migrations.commands import get_newest_revision, upgrade_database
from belfry.production import build_uvicorn_options


@click.group()
def cli() -> None:
    """Operate a Belfry server. Settings come from the environment."""


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    try:
        with convert_database_errors():
            upgrade_database(load_settings(DatabaseSettings).database_url)
    except CommandError as error:
        raise click.ClickException(f"The database is newer than this version: {error}") from None
    click.echo(f"The database is at migration {get_newest_revision()}.")


def check_directory_is_writable(storage_directory: Path) -> None:
    try:
        storage_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=storage_directory).close()
    except OSError as error:
        raise click.ClickException(f"STORAGE_DIRECTORY is not writable: {error}") from None


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, type=click.IntRange(1, 65535), show_default=True)
@click.option("--workers", default=1, type=click.IntRange(min=1), show_default=True)
def serve_api(host: str, port: int, workers: int) -> None:
    """Run the server and its scheduler."""
    settings = load_settings(Settings)
    check_database_is_migrated(settings)
    if settings.storage_directory is not None:
        check_directory_is_writable(settings.storage_directory)

    # Uvicorn re-raises SIGTERM after its graceful shutdown, which would give exit status 143.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    click.echo(f"Starting Belfry on {host}:{port}, workers={workers}", err=True)
    uvicorn.run(
        "belfry.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **build_uvicorn_options(settings),
    )


cli.add_command(import_church_file)
cli.add_command(admin_commands.create_operator)
cli.add_command(admin_commands.delete_operator)
cli.add_command(admin_commands.invite_owner)
