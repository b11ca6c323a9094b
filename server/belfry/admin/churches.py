"""The changes to a church that only an operator can make."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.errors import InvalidFormError
from belfry.admin.schemas import OwnerInvitation
from belfry.churches.models import Church, ChurchStatus
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.errors import NotFoundError
from belfry.core.settings import Settings
from belfry.staff.models import StaffMembership, StaffRole, StaffUser
from belfry.staff.service import invite_staff_user, remove_staff_member


async def get_church(session: AsyncSession, church_id: UUID) -> Church:
    """Return the church even if it is hidden."""
    church = await session.get(Church, church_id)
    if church is None:
        raise NotFoundError(f"No church with church_id={church_id}")
    return church


async def list_churches(session: AsyncSession, church_ids: list[UUID]) -> list[Church]:
    return list(await session.scalars(select(Church).where(Church.id.in_(church_ids))))


async def list_staff(session: AsyncSession, church_id: UUID) -> list[Row[Any]]:
    return list(
        await session.execute(
            select(StaffUser.id, StaffUser.email, StaffUser.display_name, StaffMembership.role)
            .join_from(StaffUser, StaffMembership)
            .where(StaffMembership.church_id == church_id)
            .order_by(StaffMembership.role != StaffRole.OWNER, StaffUser.email)
        )
    )


async def set_church_status(session: AsyncSession, church_id: UUID, status: ChurchStatus) -> None:
    await increment_revision(session, church_id)
    (await lock_church(session, church_id)).status = status


async def set_link_scheme(session: AsyncSession, church_id: UUID, link_scheme: str | None) -> None:
    """Two apps with one scheme would receive each other's sign-in links."""
    church = await lock_church(session, church_id)
    is_in_use = exists().where(Church.link_scheme == link_scheme, Church.id != church_id)
    if link_scheme is not None and await session.scalar(select(is_in_use)):
        raise InvalidFormError({"link_scheme": "Another church’s app uses this scheme."})
    church.link_scheme = link_scheme


async def invite_owner(
    session: AsyncSession, settings: Settings, church_id: UUID, invitation: OwnerInvitation
) -> None:
    owner = await invite_staff_user(
        session, settings, church_id, invitation.owner_email, StaffRole.OWNER
    )
    replaced_owner_id = invitation.replaced_owner_id
    if replaced_owner_id is not None and replaced_owner_id != owner.id:
        await remove_staff_member(session, church_id, replaced_owner_id, allow_last_owner=False)
