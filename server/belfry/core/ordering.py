"""The manual order of a church's lists and of its links."""

from collections.abc import Sequence
from typing import Annotated, Protocol

from pydantic import Field

SortIndex = Annotated[
    int | None,
    Field(ge=0, description="The index to move to. An index past the end moves it to the end."),
]


class SortableRow(Protocol):
    sort_order: int


def move_row(rows: Sequence[SortableRow], moved_row: SortableRow, index: int) -> None:
    """Put `moved_row` at `index` among `rows`, and renumber every `sort_order` from 0."""
    ordered_rows = sorted(
        (row for row in rows if row is not moved_row), key=lambda row: row.sort_order
    )
    ordered_rows.insert(min(index, len(ordered_rows)), moved_row)
    for sort_order, row in enumerate(ordered_rows):
        row.sort_order = sort_order
