from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.columns import list_schema_columns
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.settings import Settings
from belfry.mail.service import queue_email
from belfry.staff.emails import build_invitation_email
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


async def invite_staff_user(
    session: AsyncSession, settings: Settings, church_id: UUID, email: str, role: StaffRole
) -> StaffUser:
    """Give `email` the `role` at once, creating its account if needed, and queue the invitation."""
    church = await lock_church(session, church_id)
    staff_user = await get_or_create_staff_user(session, email)
    if await session.get(StaffMembership, (staff_user.id, church_id)):
        await change_staff_role(session, church_id, staff_user.id, role)
    else:
        if not await has_staff(session, church_id):
            await increment_revision(session, church_id)
        session.add(StaffMembership(staff_user_id=staff_user.id, church_id=church_id, role=role))
    await queue_email(session, build_invitation_email(settings, church, staff_user.email, role))
    return staff_user


async def change_staff_role(
    session: AsyncSession, church_id: UUID, staff_user_id: UUID, role: StaffRole
) -> None:
    membership = await lock_membership(session, church_id, staff_user_id)
    if role != StaffRole.OWNER:
        await check_is_not_last_owner(session, membership)
    membership.role = role


async def remove_staff_member(
    session: AsyncSession, church_id: UUID, staff_user_id: UUID, *, allow_last_owner: bool
) -> None:
    membership = await lock_membership(session, church_id, staff_user_id)
    if not allow_last_owner:
        await check_is_not_last_owner(session, membership)
    await session.delete(membership)
    if not await has_staff(session, church_id):
        await increment_revision(session, church_id)


async def delete_staff_user(session: AsyncSession, staff_user: StaffUser) -> None:
    # The order gives parallel deletions the same lock order.
    church_ids = await session.scalars(
        select(StaffMembership.church_id)
        .where(StaffMembership.staff_user_id == staff_user.id)
        .order_by(StaffMembership.church_id)
    )
    for church_id in church_ids.all():
        await remove_staff_member(session, church_id, staff_user.id, allow_last_owner=False)
    await session.delete(staff_user)


async def get_or_create_staff_user(session: AsyncSession, email: str) -> StaffUser:
    # The no-op update makes the statement return an existing row.
    statement = (
        insert(StaffUser)
        .values(email=email, display_name=email.partition("@")[0])
        .on_conflict_do_update(index_elements=[StaffUser.email], set_={"email": email})
        .returning(StaffUser)
    )
    return (await session.scalars(statement)).one()


async def lock_membership(
    session: AsyncSession, church_id: UUID, staff_user_id: UUID
) -> StaffMembership:
    """Load the membership under the church's row lock, which guards the last-owner check."""
    await lock_church(session, church_id)
    membership = await session.get(
        StaffMembership, (staff_user_id, church_id), populate_existing=True
    )
    if membership is None:
        raise NotFoundError(f"No staff_user_id={staff_user_id} in church_id={church_id}")
    return membership


async def has_staff(session: AsyncSession, church_id: UUID) -> bool:
    is_staffed = exists().where(StaffMembership.church_id == church_id)
    return bool(await session.scalar(select(is_staffed)))


async def check_is_not_last_owner(session: AsyncSession, membership: StaffMembership) -> None:
    owner_ids = await session.scalars(
        select(StaffMembership.staff_user_id).filter_by(
            church_id=membership.church_id, role=StaffRole.OWNER
        )
    )
    if owner_ids.all() == [membership.staff_user_id]:
        raise ConflictError(
            f"staff_user_id={membership.staff_user_id} is the last owner "
            f"of church_id={membership.church_id}",
            code="last_owner",
        )
