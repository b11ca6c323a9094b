from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, Uuid, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from belfry.core.clock import get_now

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
POOL_SIZE = 8
CONNECTION_ARGUMENTS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "options": "-c timezone=UTC",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_driver_url(database_url: str) -> URL:
    """Return the plain postgresql:// `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """The connection pools of one process. No connection opens before its first use."""

    def __init__(self, database_url: str) -> None:
        self.url = database_url
        pool_options: dict[str, Any] = {
            "connect_args": CONNECTION_ARGUMENTS,
            "pool_size": POOL_SIZE,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            # Bound values include device IDs and join codes, which must not reach the logs.
            "hide_parameters": True,
        }
        driver_url = build_driver_url(database_url)
        self.write_engine = create_async_engine(driver_url, pool_pre_ping=True, **pool_options)
        # Readers' queries need no transaction; autocommit saves the BEGIN and ROLLBACK round trips.
        self.read_engine = create_async_engine(
            driver_url,
            isolation_level="AUTOCOMMIT",
            pool_reset_on_return=None,
            skip_autocommit_rollback=True,
            **pool_options,
        )
        # The push job holds a row lock while it sends. Writes that wait for that lock could
        # otherwise take every connection, and the send would wait for them in turn.
        self.push_engine = create_async_engine(
            driver_url, pool_pre_ping=True, **pool_options | {"pool_size": 1}
        )
        self._create_session = async_sessionmaker(self.write_engine, expire_on_commit=False)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends, and rolls back when it raises."""
        async with self._create_session() as session:
            yield session
            await session.commit()

    async def close(self) -> None:
        for engine in (self.write_engine, self.read_engine, self.push_engine):
            await engine.dispose()
