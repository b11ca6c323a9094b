from alembic import context
from sqlalchemy import NullPool, create_engine

import belfry.features  # noqa: F401  Importing the features registers their tables.
from belfry.core.database import CONNECTION_ARGUMENTS, Base, build_driver_url
from belfry.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    build_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_ARGUMENTS
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
