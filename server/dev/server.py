"""The development entry point: the real server, with printed email and seed data."""

import asyncio
import signal
import sys
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from belfry.app import create_app
from belfry.core.settings import Settings
from belfry.migrations.commands import upgrade_database
from belfry.production import UVICORN_OPTIONS, create_services
from dev import fixtures
from dev.databases import create_database, drop_database, open_temporary_database
from dev.fakes import FakeEmailSender
from dev.seed.directory import seed_directory
from dev.seed.logins import EDITOR_EMAIL, OPERATOR_EMAIL, OWNER_EMAIL, PASSWORD
from dev.settings import build_development_settings

DEVELOPMENT_PORT = 8000
DATABASE_NAME = "belfry_development"
STORAGE_DIRECTORY = Path(__file__).parent.parent / ".storage"


def allow_browser_preview(app: FastAPI) -> None:
    """The preview runs on another origin. Phones send no preflight, so production has no CORS."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def create_development_app(settings: Settings) -> FastAPI:
    asyncio.run(seed_directory(create_services(settings)))
    app = create_app(settings, replace(create_services(settings), email_sender=FakeEmailSender()))
    allow_browser_preview(app)
    return app


@click.group()
def cli() -> None:
    pass


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the development database first.")
def prepare_database(reset: bool) -> None:
    """Create and migrate the development database."""
    if reset:
        drop_database(DATABASE_NAME)
    upgrade_database(create_database(DATABASE_NAME))


@cli.command("develop")
def serve_development() -> None:
    """Serve the development database to this machine and to the phones on its network."""
    settings = build_development_settings(create_database(DATABASE_NAME), STORAGE_DIRECTORY)
    app = create_development_app(settings)
    click.echo(f"Staff: {OWNER_EMAIL} (owner) and {EDITOR_EMAIL} (editor)")
    click.echo(f"Back office: {settings.public_url}/admin as {OPERATOR_EMAIL}")
    click.echo(f"Password for all three: {PASSWORD}")
    uvicorn.run(app, host="0.0.0.0", port=DEVELOPMENT_PORT, **UVICORN_OPTIONS)


@cli.command("end-to-end")
@click.option("--port", required=True, type=int)
def serve_end_to_end(port: int) -> None:
    """Serve a temporary database on loopback, with the routes that set up end-to-end tests."""
    # Uvicorn re-raises SIGTERM after its shutdown; as SystemExit, it lets the clean-up run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with open_temporary_database() as database_url, TemporaryDirectory() as storage_directory:
        settings = build_development_settings(
            database_url, Path(storage_directory), f"http://localhost:{port}"
        )
        app = create_development_app(settings)
        app.include_router(fixtures.router)
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", **UVICORN_OPTIONS)


if __name__ == "__main__":
    cli()
