from uuid import UUID

from belfry.churches.models import ChurchStatus
from belfry.core.schemas import ApiModel
from belfry.lists.models import ListVisibility


class ChurchSummary(ApiModel):
    id: UUID
    name: str
    town: str
    suburb: str | None
    postcode: str | None
    address: str | None
    country: str
    logo_url: str | None
    status: ChurchStatus


class ChurchProfile(ChurchSummary):
    time_zone: str
    phone: str | None
    email: str | None
    website: str | None
    service_times: str | None
    latitude: float | None
    longitude: float | None


class ReaderChurch(ChurchProfile):
    has_staff: bool


class ReaderList(ApiModel):
    id: UUID
    name: str
    description: str | None
    visibility: ListVisibility
    sort_order: int


class ReaderLink(ApiModel):
    id: UUID
    title: str
    url: str
    sort_order: int


class ChurchDetail(ReaderChurch):
    lists: list[ReaderList]
    links: list[ReaderLink]
