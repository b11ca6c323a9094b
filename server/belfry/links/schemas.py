from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from belfry.core.ordering import SortIndex
from belfry.core.schemas import RequestModel
from belfry.core.urls import HOST_AND_PATH_PATTERN


def lowercase_scheme(url: str) -> str:
    scheme, separator, remainder = url.partition("://")
    return scheme.lower() + separator + remainder


LinkTitle = Annotated[str, Field(min_length=1, max_length=80)]
HttpsUrl = Annotated[
    str,
    Field(max_length=2000, pattern=f"^[Hh][Tt][Tt][Pp][Ss]://{HOST_AND_PATH_PATTERN}$"),
    AfterValidator(lowercase_scheme),
]


class LinkUpdate(RequestModel):
    """An omitted field keeps its value, so an edit does not undo another editor's change."""

    title: LinkTitle | None = None
    url: HttpsUrl | None = None
    sort_order: SortIndex = None


class LinkCreation(LinkUpdate):
    id: UUID = Field(default_factory=uuid4)
    title: LinkTitle
    url: HttpsUrl
