"""The operator's decisions on church requests."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.emails import build_church_added_email, build_church_rejected_email
from belfry.church_requests.models import ChurchRequest, ChurchRequestStatus
from belfry.churches.fields import ChurchFields
from belfry.churches.service import create_church
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.settings import Settings
from belfry.mail.service import queue_email
from belfry.staff.models import StaffRole
from belfry.staff.service import invite_staff_user


async def lock_open_request(session: AsyncSession, request_id: UUID) -> ChurchRequest:
    """The row lock lets only one of two simultaneous decisions succeed."""
    request = await session.get(ChurchRequest, request_id, with_for_update=True)
    if request is None:
        raise NotFoundError(f"No church request with request_id={request_id}")
    if request.status != ChurchRequestStatus.NEW:
        raise ConflictError(f"Church request request_id={request_id} has status={request.status}")
    return request


async def approve_owner(
    session: AsyncSession, settings: Settings, request: ChurchRequest, church_id: UUID
) -> None:
    """Make the requester an owner of `church_id`. The invitation tells them the decision."""
    await invite_staff_user(session, settings, church_id, request.email, StaffRole.OWNER)
    request.status = ChurchRequestStatus.ADDED
    request.church_id = church_id


async def add_church(
    session: AsyncSession,
    settings: Settings,
    request: ChurchRequest,
    fields: ChurchFields,
    *,
    invites_requester: bool,
) -> None:
    church = await create_church(session, fields)
    if invites_requester:
        await approve_owner(session, settings, request, church.id)
        return
    await queue_email(session, build_church_added_email(request, church))
    request.status = ChurchRequestStatus.ADDED
    request.church_id = church.id


async def reject_request(session: AsyncSession, request: ChurchRequest, reason: str) -> None:
    request.status = ChurchRequestStatus.REJECTED
    request.rejection_reason = reason
    await queue_email(session, build_church_rejected_email(request))
