"""What the commands share. Each expected failure ends the command with one line."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import click
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.database import Database
from belfry.core.errors import ApiError
from belfry.core.settings import DatabaseSettings
from belfry.migrations.commands import get_database_revision, get_newest_revision

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)
Result = TypeVar("Result")


def describe_setting_problem(problem: ErrorDetails) -> str:
    message = problem["msg"].removeprefix("Value error, ")
    if not problem["loc"]:
        return message
    variable_name = str(problem["loc"][0]).upper()
    return f"{variable_name} {'is not set' if problem['type'] == 'missing' else message}"


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        causes = [describe_setting_problem(problem) for problem in error.errors()]
        raise click.ClickException("; ".join(causes)) from None


@contextmanager
def convert_database_errors() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        cause, _, _ = str(error.orig).partition("\n")
        raise click.ClickException(f"Cannot use the database at DATABASE_URL: {cause}") from None


def check_database_is_migrated(settings: DatabaseSettings) -> None:
    with convert_database_errors():
        revision = get_database_revision(settings.database_url)
    if revision != get_newest_revision():
        raise click.ClickException(
            f"The database is at migration {revision or 'none'}, but this version needs "
            f"{get_newest_revision()}. Run: python -m belfry migrate"
        )


def run_in_transaction(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[Result]]
) -> Result:
    async def run_operation() -> Result:
        database = Database(settings.database_url)
        try:
            async with database.open_transaction() as session:
                return await operation(session)
        finally:
            await database.close()

    check_database_is_migrated(settings)
    try:
        with convert_database_errors():
            return asyncio.run(run_operation())
    except ApiError as error:
        raise click.ClickException(error.message) from None
