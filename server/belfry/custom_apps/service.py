from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.revisions import lock_church
from belfry.core.clock import get_now
from belfry.core.errors import ConflictError
from belfry.custom_apps.models import CustomAppRequest, CustomAppRequestStatus
from belfry.custom_apps.schemas import CustomAppRequestInput
from belfry.staff.service import StaffAccess


async def find_custom_app_request(
    session: AsyncSession, church_id: UUID
) -> CustomAppRequest | None:
    return await session.scalar(select(CustomAppRequest).filter_by(church_id=church_id))


async def save_custom_app_request(
    session: AsyncSession, owner: StaffAccess, request_input: CustomAppRequestInput
) -> CustomAppRequest:
    """Create the church's request, or replace one that is not approved."""
    church = await lock_church(session, owner.church.id)
    request = await find_custom_app_request(session, church.id)
    if request is None:
        request = CustomAppRequest(church_id=church.id)
        session.add(request)
    if request.status == CustomAppRequestStatus.APPROVED:
        raise ConflictError(
            f"The request of church_id={church.id} is approved", code="already_approved"
        )
    if request.status != CustomAppRequestStatus.NEW:
        request.created_at = get_now()
    request.status = CustomAppRequestStatus.NEW
    request.rejection_reason = None
    request.email = owner.staff_user.email
    request.app_name = request_input.app_name
    request.message = request_input.message
    return request
