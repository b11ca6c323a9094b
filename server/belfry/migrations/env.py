from importlib import import_module

from alembic import context
from sqlalchemy import func, select

from belfry.core.database import Base
from belfry.core.settings import DatabaseSettings
from belfry.migrations.commands import create_migration_engine

MIGRATION_LOCK_ID = int.from_bytes(b"belfry")

# Importing the features registers their tables.
import_module("belfry.features")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_migration_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Machines that migrate at the same time run one after another.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()
