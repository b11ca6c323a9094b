"""A temporary table that holds the valid rows until the whole file has been checked."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import cast

from psycopg import AsyncConnection
from sqlalchemy import Column, Integer, MetaData, Table, Text, Uuid, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from belfry.churches.fields import ChurchFields
from belfry.churches.models import Church
from belfry.churches.service import DEFAULT_LIST_NAME
from belfry.imports.header import COLUMN_HEADINGS
from belfry.imports.rows import build_import_key
from belfry.lists.models import ChurchList

RowWriter = Callable[[int, ChurchFields, list[str]], Awaitable[None]]

staged_rows = Table(
    "staged_rows",
    MetaData(),
    Column("line_number", Integer, primary_key=True, autoincrement=False),
    Column("import_key", Text),
    # Space-separated: the driver serializes a string much faster than a list.
    Column("search_terms", Text),
    *(Column(name, Church.__table__.c[name].type) for name in COLUMN_HEADINGS),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)


@asynccontextmanager
async def open_row_writer(session: AsyncSession) -> AsyncIterator[RowWriter]:
    """Create the table, and stream rows into it. `session` is unusable inside the block."""
    await session.execute(CreateTable(staged_rows))
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor().copy("COPY staged_rows FROM STDIN") as copy:

        async def write_row(line_number: int, fields: ChurchFields, terms: list[str]) -> None:
            values = (getattr(fields, name) for name in COLUMN_HEADINGS)
            await copy.write_row((line_number, build_import_key(fields), " ".join(terms), *values))

        yield write_row


async def list_repeated_lines(session: AsyncSession) -> list[int]:
    """Return the line number of each row that has the import key of an earlier row."""
    line_number = staged_rows.c.line_number
    first_line = func.min(line_number).over(partition_by=staged_rows.c.import_key)
    lines = select(line_number, first_line.label("first_line")).subquery()
    return list(
        await session.scalars(
            select(lines.c.line_number)
            .where(lines.c.line_number > lines.c.first_line)
            .order_by(lines.c.line_number)
        )
    )


async def count_new_churches(session: AsyncSession) -> int:
    statement = select(func.count(staged_rows.c.import_key.distinct())).where(
        ~exists().where(Church.import_key == staged_rows.c.import_key)
    )
    return (await session.scalars(statement)).one()


async def insert_churches(session: AsyncSession, line_numbers: range) -> int:
    """Add the new churches of `line_numbers`, each with its default list. Return their count."""
    copied_columns = ["import_key", *COLUMN_HEADINGS]
    rows = (
        select(
            func.gen_random_uuid(),
            func.string_to_array(staged_rows.c.search_terms, " "),
            *(staged_rows.c[name] for name in copied_columns),
        )
        .where(staged_rows.c.line_number.between(line_numbers[0], line_numbers[-1]))
        .order_by(staged_rows.c.line_number)
    )
    church_ids = (
        await session.scalars(
            insert(Church)
            .from_select(["id", "search_terms", *copied_columns], rows)
            .on_conflict_do_nothing(index_elements=[Church.import_key])
            .returning(Church.id)
        )
    ).all()
    default_lists = select(
        func.gen_random_uuid(),
        func.unnest(literal(church_ids, ARRAY(Uuid))),
        literal(DEFAULT_LIST_NAME),
    )
    await session.execute(
        insert(ChurchList).from_select(["id", "church_id", "name"], default_lists)
    )
    return len(church_ids)
