from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.auth.models import StaffSession
from belfry.auth.schemas import PasswordCredentials, SignInResult
from belfry.core.clock import get_now
from belfry.core.errors import UnauthorizedError
from belfry.core.passwords import verify_password
from belfry.core.rate_limits import RateLimit, acquire_allowance
from belfry.core.tokens import create_token, hash_secret
from belfry.staff.models import StaffUser
from belfry.staff.service import get_staff_account

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(days=1)
WRONG_PASSWORD_LIMIT = RateLimit("wrong_password", max_attempts=10, window=timedelta(minutes=10))


async def sign_in_with_password(
    session: AsyncSession, credentials: PasswordCredentials
) -> SignInResult:
    allowance = await acquire_allowance(session, WRONG_PASSWORD_LIMIT, credentials.email)
    staff_user = await session.scalar(select(StaffUser).where(StaffUser.email == credentials.email))
    password_hash = staff_user.password_hash if staff_user else None
    is_password_correct = await verify_password(credentials.password, password_hash)
    if staff_user is None or not is_password_correct:
        allowance.record_attempt()
        await session.commit()
        raise UnauthorizedError("email or password is wrong", code="wrong_credentials")
    allowance.reset()
    return await create_staff_session(session, staff_user)


async def create_staff_session(session: AsyncSession, staff_user: StaffUser) -> SignInResult:
    token = create_token()
    session.add(StaffSession(token_hash=hash_secret(token), staff_user_id=staff_user.id))
    return SignInResult(token=token, staff_user=await get_staff_account(session, staff_user))


async def authenticate_token(session: AsyncSession, token: str) -> StaffSession:
    now = get_now()
    staff_session = await session.get(StaffSession, hash_secret(token))
    if staff_session is None or staff_session.last_used_at < now - SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("The Bearer token is unknown or expired")
    if staff_session.last_used_at < now - LAST_USED_RESOLUTION:
        staff_session.last_used_at = now
    return staff_session
