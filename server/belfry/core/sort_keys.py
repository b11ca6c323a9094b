"""Keyset pagination cursors. Keys have a fixed width, so they sort as strings as their rows do."""

from datetime import UTC, datetime
from uuid import UUID

from belfry.core.errors import InvalidInputError


def build_sort_key(time: datetime, row_id: UUID) -> str:
    return f"{time.astimezone(UTC).isoformat(timespec='microseconds')[:-6]}Z_{row_id}"


def parse_sort_key(cursor: str) -> tuple[datetime, UUID]:
    time, _, row_id = cursor.partition("Z_")
    try:
        return datetime.fromisoformat(time).replace(tzinfo=UTC), UUID(row_id)
    except ValueError as error:
        raise InvalidInputError("cursor is not a sort key", fields={"cursor": "invalid"}) from error
