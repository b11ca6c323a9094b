"""Keyset pagination cursors. Keys have a fixed width, so they sort as strings as their rows do."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from belfry.core.errors import InvalidInputError

Row = TypeVar("Row")


def build_sort_key(time: datetime, row_id: UUID) -> str:
    return f"{time.astimezone(UTC).isoformat(timespec='microseconds')[:-6]}Z_{row_id}"


def parse_sort_key(cursor: str) -> tuple[datetime, UUID]:
    time, _, row_id = cursor.partition("Z_")
    try:
        return datetime.fromisoformat(time).replace(tzinfo=UTC), UUID(row_id)
    except ValueError as error:
        raise InvalidInputError("cursor is not a sort key", fields={"cursor": "invalid"}) from error


def split_page(
    rows: Sequence[Row], page_size: int, get_sort_key: Callable[[Row], str]
) -> tuple[Sequence[Row], str | None]:
    """Return a page and the next cursor, from a query that has a limit of `page_size + 1`."""
    page_rows = rows[:page_size]
    return page_rows, get_sort_key(page_rows[-1]) if len(rows) > page_size else None
