from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.core.columns import list_schema_columns
from belfry.core.errors import NotFoundError
from belfry.staff.models import StaffMembership, StaffRole, StaffUser
from belfry.staff.schemas import StaffAccount, StaffChurch


@dataclass(frozen=True)
class StaffAccess:
    """Proof that `staff_user` has `role` in `church`."""

    staff_user: StaffUser
    church: Church
    role: StaffRole


async def get_staff_access(
    session: AsyncSession, staff_user: StaffUser, church_id: UUID
) -> StaffAccess:
    """Raise the same NotFoundError whether `church_id` is unknown or another user's church."""
    result = await session.execute(
        select(Church, StaffMembership.role)
        .join(StaffMembership)
        .where(Church.id == church_id, StaffMembership.staff_user_id == staff_user.id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"No church with church_id={church_id}")
    return StaffAccess(staff_user, row.Church, row.role)


async def get_staff_account(session: AsyncSession, staff_user: StaffUser) -> StaffAccount:
    churches = await session.execute(
        select(*list_schema_columns(Church, StaffChurch), StaffMembership.role)
        .join_from(Church, StaffMembership)
        .where(StaffMembership.staff_user_id == staff_user.id)
        .order_by(Church.name)
    )
    return StaffAccount(
        id=staff_user.id,
        email=staff_user.email,
        display_name=staff_user.display_name,
        has_password=staff_user.password_hash is not None,
        churches=[StaffChurch.model_validate(church) for church in churches],
    )
