from uuid import UUID

from belfry.churches.schemas import ChurchSummary
from belfry.core.schemas import ApiModel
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
