from fastapi import APIRouter

from belfry.auth import service
from belfry.auth.dependencies import CurrentStaffSession, CurrentStaffUser
from belfry.auth.schemas import PasswordCredentials, SignInResult
from belfry.staff.schemas import StaffAccount
from belfry.staff.service import get_staff_account
from belfry.web.dependencies import Transaction

router = APIRouter(tags=["auth"])


@router.post("/auth/sessions")
async def create_session(credentials: PasswordCredentials, session: Transaction) -> SignInResult:
    return await service.sign_in_with_password(session, credentials)


@router.delete("/auth/sessions/current", status_code=204)
async def delete_session(staff_session: CurrentStaffSession, session: Transaction) -> None:
    await session.delete(staff_session)


@router.get("/staff/account")
async def get_account(staff_user: CurrentStaffUser, session: Transaction) -> StaffAccount:
    return await get_staff_account(session, staff_user)
