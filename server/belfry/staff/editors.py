"""What an owner sees of, and does to, the church's staff."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.revisions import lock_church
from belfry.core.columns import list_schema_columns
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.rate_limits import RateLimit, count_attempt
from belfry.core.settings import Settings
from belfry.staff.models import StaffMembership, StaffUser
from belfry.staff.schemas import Invitation, StaffMember
from belfry.staff.service import invite_staff_user

INVITATION_LIMIT = RateLimit("invitation", max_attempts=30, window=timedelta(hours=1))


async def list_staff_members(
    session: AsyncSession, church_id: UUID, *filters: ColumnElement[bool]
) -> list[StaffMember]:
    has_signed_in = StaffUser.email_verified_at.is_not(None) | StaffUser.password_hash.is_not(None)
    rows = await session.execute(
        select(
            *list_schema_columns(StaffUser, StaffMember),
            StaffMembership.role,
            has_signed_in.label("has_signed_in"),
        )
        .join_from(StaffUser, StaffMembership)
        .where(StaffMembership.church_id == church_id, *filters)
        .order_by(StaffMembership.created_at, StaffUser.email)
    )
    return [StaffMember.model_validate(row) for row in rows]


async def get_staff_member(
    session: AsyncSession, church_id: UUID, staff_user_id: UUID
) -> StaffMember:
    members = await list_staff_members(session, church_id, StaffUser.id == staff_user_id)
    if not members:
        raise NotFoundError(f"No staff_user_id={staff_user_id} in church_id={church_id}")
    return members[0]


async def invite_new_member(
    session: AsyncSession, settings: Settings, church_id: UUID, invitation: Invitation
) -> StaffMember:
    """Refuse a current member, whose role an invitation would otherwise change unnoticed."""
    await lock_church(session, church_id)
    if await list_staff_members(session, church_id, StaffUser.email == invitation.email):
        raise ConflictError(
            f"email is already staff of church_id={church_id}", fields={"email": "already_staff"}
        )
    await count_attempt(session, INVITATION_LIMIT, str(church_id))
    staff_user = await invite_staff_user(
        session, settings, church_id, invitation.email, invitation.role
    )
    return await get_staff_member(session, church_id, staff_user.id)
