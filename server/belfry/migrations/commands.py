from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, NullPool, create_engine

from belfry.core.database import CONNECTION_ARGUMENTS, build_driver_url

MIGRATIONS_DIRECTORY = Path(__file__).parent


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    # Alembic interpolates percent signs in option values.
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    return config


def create_migration_engine(database_url: str) -> Engine:
    return create_engine(
        build_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_ARGUMENTS
    )


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def get_database_revision(database_url: str) -> str | None:
    with create_migration_engine(database_url).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def get_newest_revision() -> str | None:
    return ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
