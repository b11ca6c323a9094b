from typing import Annotated
from uuid import UUID

from pydantic import Field

from belfry.church_requests.models import ChurchRequestStatus
from belfry.churches.fields import ChurchName, CountryCode, TownName
from belfry.core.schemas import ApiModel, BlankAsNone, EmailAddress, RequestModel


class ChurchRequestInput(RequestModel):
    # Set when the requester asks to manage a church that is already listed.
    church_id: UUID | None = None
    church_name: ChurchName
    town: TownName
    country: CountryCode
    contact_name: Annotated[str | None, Field(max_length=120), BlankAsNone] = None
    email: EmailAddress
    message: Annotated[str | None, Field(max_length=2000), BlankAsNone] = None


class ChurchRequestReceipt(ApiModel):
    id: UUID
    status: ChurchRequestStatus
