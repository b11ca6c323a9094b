from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.auth.dependencies import CurrentStaffUser, Owner
from belfry.core.schemas import Page
from belfry.staff import editors, service
from belfry.staff.schemas import AccountUpdate, Invitation, RoleUpdate, StaffAccount, StaffMember
from belfry.web.dependencies import AppSettings, Transaction

router = APIRouter(prefix="/staff", tags=["staff"])

StaffUserId = Annotated[UUID, Path(alias="staffUserId")]


@router.get("/account")
async def get_account(staff_user: CurrentStaffUser, session: Transaction) -> StaffAccount:
    return await service.get_staff_account(session, staff_user)


@router.put("/account")
async def update_account(
    update: AccountUpdate, staff_user: CurrentStaffUser, session: Transaction
) -> StaffAccount:
    staff_user.display_name = update.display_name
    return await service.get_staff_account(session, staff_user)


@router.delete("/account", status_code=204)
async def delete_account(staff_user: CurrentStaffUser, session: Transaction) -> None:
    """Refused with `last_owner` while the user is the only owner of a church."""
    await service.delete_staff_user(session, staff_user)


@router.get("/churches/{churchId}/editors")
async def list_editors(owner: Owner, session: Transaction) -> Page[StaffMember]:
    return Page(items=await editors.list_staff_members(session, owner.church.id), next_cursor=None)


@router.post("/churches/{churchId}/editors", status_code=201)
async def invite_editor(
    invitation: Invitation, owner: Owner, session: Transaction, settings: AppSettings
) -> StaffMember:
    return await editors.invite_new_member(session, settings, owner.church.id, invitation)


@router.get("/churches/{churchId}/editors/{staffUserId}")
async def get_editor(staff_user_id: StaffUserId, owner: Owner, session: Transaction) -> StaffMember:
    return await editors.get_staff_member(session, owner.church.id, staff_user_id)


@router.put("/churches/{churchId}/editors/{staffUserId}")
async def update_editor(
    staff_user_id: StaffUserId, update: RoleUpdate, owner: Owner, session: Transaction
) -> StaffMember:
    await service.change_staff_role(session, owner.church.id, staff_user_id, update.role)
    return await editors.get_staff_member(session, owner.church.id, staff_user_id)


@router.delete("/churches/{churchId}/editors/{staffUserId}", status_code=204)
async def remove_editor(staff_user_id: StaffUserId, owner: Owner, session: Transaction) -> None:
    await service.remove_staff_member(
        session, owner.church.id, staff_user_id, allow_last_owner=False
    )
