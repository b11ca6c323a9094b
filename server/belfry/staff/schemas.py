from uuid import UUID

from pydantic import Field

from belfry.churches.schemas import ChurchSummary
from belfry.core.schemas import ApiModel, EmailAddress, RequestModel
from belfry.staff.models import StaffRole


class StaffChurch(ChurchSummary):
    time_zone: str
    role: StaffRole


class StaffAccount(ApiModel):
    id: UUID
    email: str
    display_name: str
    has_password: bool
    churches: list[StaffChurch]


class AccountUpdate(RequestModel):
    display_name: str = Field(min_length=1, max_length=80)


class StaffMember(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: StaffRole
    has_signed_in: bool


class Invitation(RequestModel):
    email: EmailAddress
    role: StaffRole = StaffRole.EDITOR


class RoleUpdate(RequestModel):
    role: StaffRole
