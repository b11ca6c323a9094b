"""Runs Alembic's model comparison against a temporary database at the newest revision."""

from pathlib import Path

import click
from alembic import command

from belfry.migrations import commands
from belfry.migrations.commands import build_alembic_config
from dev.databases import open_temporary_database

VERSIONS_DIRECTORY = Path(commands.__file__).parent / "versions"


@click.group()
def cli() -> None:
    pass


@cli.command("check")
def check_migrations() -> None:
    """Fail if the models and the migrations disagree."""
    with open_temporary_database() as database_url:
        command.check(build_alembic_config(database_url))


@cli.command("create")
@click.argument("message")
def create_migration(message: str) -> None:
    """Write a migration for the changes to the models."""
    revision_number = len(list(VERSIONS_DIRECTORY.glob("[0-9]*.py"))) + 1
    with open_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.revision(config, message, autogenerate=True, rev_id=f"{revision_number:04}")


if __name__ == "__main__":
    cli()
