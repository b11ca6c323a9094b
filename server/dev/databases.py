"""Creates the databases that development, tests and benchmarks use on the developer's server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from belfry.core.database import CONNECT_TIMEOUT_SECONDS
from belfry.migrations.commands import upgrade_database

# Only a connection for CREATE DATABASE is made to this address; its database is not modified.
SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")


class DatabaseUnreachableError(SystemExit):
    """Ends a command with one line and no traceback."""


def connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(SERVER_URL, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {make_url(SERVER_URL)}. "
            f"Start it, or set DATABASE_URL (see README.md). Cause: {cause}"
        ) from None


def create_database(name: str) -> str:
    """Create the database `name` unless it exists. Return its address."""
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)


def drop_database(name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def open_temporary_database(*, is_migrated: bool = True) -> Iterator[str]:
    """Yield the address of a new database, and drop the database afterwards."""
    name = f"belfry_temporary_{uuid4().hex[:12]}"
    database_url = create_database(name)
    try:
        if is_migrated:
            upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(name)
