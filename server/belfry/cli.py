import click
import uvicorn

from belfry.core.settings import DatabaseSettings
from belfry.migrations.commands import upgrade_database
from belfry.production import UVICORN_OPTIONS


@click.group()
def cli() -> None:
    """Operate a Belfry server. Settings come from the environment."""


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
def serve_api(host: str, port: int, workers: int) -> None:
    """Run the server and its scheduler."""
    uvicorn.run(
        "belfry.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )
