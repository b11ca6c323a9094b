from fastapi import APIRouter, Response

from belfry.auth import magic_links, page, service
from belfry.auth.dependencies import CurrentStaffSession
from belfry.auth.schemas import (
    MagicLinkCredentials,
    MagicLinkRequest,
    PasswordCredentials,
    PasswordUpdate,
    SignInResult,
)
from belfry.web.dependencies import AppSettings, ClientAddress, Transaction

router = APIRouter(tags=["auth"])
router.include_router(page.router)


@router.post("/auth/sessions")
async def create_session(credentials: PasswordCredentials, session: Transaction) -> SignInResult:
    return await service.sign_in_with_password(session, credentials)


@router.delete("/auth/sessions/current", status_code=204)
async def delete_session(staff_session: CurrentStaffSession, session: Transaction) -> None:
    await session.delete(staff_session)


@router.post("/auth/magic-links", status_code=202, response_class=Response)
async def request_magic_link(
    request: MagicLinkRequest,
    client_address: ClientAddress,
    session: Transaction,
    settings: AppSettings,
) -> None:
    """The response is the same whether or not the address has an account."""
    await magic_links.issue_magic_link(session, settings, request, client_address)


@router.post("/auth/magic-links/redeem")
async def redeem_magic_link(
    credentials: MagicLinkCredentials, session: Transaction
) -> SignInResult:
    return await magic_links.redeem_magic_link(session, credentials)


@router.put("/staff/account/password", status_code=204)
async def update_password(
    update: PasswordUpdate, staff_session: CurrentStaffSession, session: Transaction
) -> None:
    """Ends the account's other sessions."""
    await service.change_password(session, staff_session, update)
