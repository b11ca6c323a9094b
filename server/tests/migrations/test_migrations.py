from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from belfry.core.database import Base, build_driver_url
from belfry.migrations.commands import build_alembic_config
from dev.databases import open_temporary_database


def test_migrations_from_an_empty_database_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with open_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
