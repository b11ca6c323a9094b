from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from belfry.churches.schemas import ReaderList
from belfry.core.ordering import SortIndex
from belfry.core.schemas import BlankAsNone, RequestModel
from belfry.lists.models import ListVisibility

ListName = Annotated[str, Field(min_length=1, max_length=40)]


class StaffList(ReaderList):
    join_code: str | None
    subscriber_count: int


class ListUpdate(RequestModel):
    """An omitted field keeps its value, so an edit does not undo another editor's change."""

    name: ListName | None = None
    description: Annotated[str | None, Field(max_length=200), BlankAsNone] = None
    visibility: ListVisibility | None = None
    join_code: Annotated[
        str | None,
        Field(min_length=6, max_length=32, description="Generated if a private list has none."),
    ] = None
    sort_order: SortIndex = None


class ListCreation(ListUpdate):
    id: UUID = Field(default_factory=uuid4)
    name: ListName
    visibility: ListVisibility = ListVisibility.PUBLIC
    subscribe_followers: bool = Field(
        default=False,
        description="Subscribe each device that has a subscription in the church. Public only.",
    )


class JoinCodeReplacement(RequestModel):
    remove_subscribers: bool = False
