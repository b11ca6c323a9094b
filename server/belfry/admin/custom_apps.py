"""The operator's decisions on custom app requests."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.churches import set_link_scheme
from belfry.admin.emails import build_custom_app_approved_email, build_custom_app_rejected_email
from belfry.churches.revisions import lock_church
from belfry.core.errors import ConflictError
from belfry.custom_apps.models import CustomAppRequest, CustomAppRequestStatus
from belfry.custom_apps.service import find_custom_app_request
from belfry.mail.service import queue_email


async def lock_open_request(session: AsyncSession, church_id: UUID) -> CustomAppRequest:
    await lock_church(session, church_id)
    request = await find_custom_app_request(session, church_id)
    if request is None or request.status != CustomAppRequestStatus.NEW:
        raise ConflictError(f"church_id={church_id} has no custom app request with status=new")
    return request


async def approve_request(
    session: AsyncSession, request: CustomAppRequest, link_scheme: str
) -> None:
    await set_link_scheme(session, request.church_id, link_scheme)
    request.status = CustomAppRequestStatus.APPROVED
    await queue_email(session, build_custom_app_approved_email(request))


async def reject_request(session: AsyncSession, request: CustomAppRequest, reason: str) -> None:
    request.status = CustomAppRequestStatus.REJECTED
    request.rejection_reason = reason
    await queue_email(session, build_custom_app_rejected_email(request))
