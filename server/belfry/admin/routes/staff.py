from uuid import UUID

from fastapi import APIRouter, Response

from belfry.admin.churches import invite_owner
from belfry.admin.errors import InvalidFormError
from belfry.admin.forms import PostedValues, parse_form
from belfry.admin.pages import Notice, Pages
from belfry.admin.routes.churches import redirect_to_church, render_church
from belfry.admin.schemas import OwnerInvitation
from belfry.staff.service import remove_staff_member
from belfry.web.dependencies import AppSettings, ChurchId, Transaction

router = APIRouter(prefix="/admin/churches/{churchId}")


@router.post("/owners")
async def invite_church_owner(
    church_id: ChurchId,
    values: PostedValues,
    pages: Pages,
    session: Transaction,
    settings: AppSettings,
) -> Response:
    try:
        invitation = parse_form(OwnerInvitation, values)
    except InvalidFormError as error:
        return await render_church(pages, church_id, values, error.errors)
    await invite_owner(session, settings, church_id, invitation)
    return redirect_to_church(church_id, Notice.OWNER_INVITED)


@router.post("/staff/{staff_user_id}/remove")
async def remove_church_staff_member(
    church_id: ChurchId, staff_user_id: UUID, session: Transaction
) -> Response:
    await remove_staff_member(session, church_id, staff_user_id, allow_last_owner=True)
    return redirect_to_church(church_id, Notice.STAFF_REMOVED)
