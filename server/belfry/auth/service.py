from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.auth.emails import build_password_changed_email
from belfry.auth.models import StaffSession
from belfry.auth.schemas import PasswordCredentials, PasswordUpdate, SignInResult
from belfry.core.clock import get_now
from belfry.core.errors import InvalidInputError, UnauthorizedError
from belfry.core.passwords import hash_password, verify_password
from belfry.core.rate_limits import RateLimit, acquire_allowance
from belfry.core.tokens import create_token, hash_secret
from belfry.mail.service import queue_email
from belfry.staff.models import StaffUser
from belfry.staff.service import get_staff_account

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(days=1)
WRONG_PASSWORD_LIMIT = RateLimit("wrong_password", max_attempts=10, window=timedelta(minutes=10))


async def find_staff_user(session: AsyncSession, email: str) -> StaffUser | None:
    return await session.scalar(select(StaffUser).where(StaffUser.email == email))


async def attempt_password(
    session: AsyncSession, email: str, password: str, password_hash: str | None
) -> bool:
    """Verify `password` under WRONG_PASSWORD_LIMIT. A wrong attempt is committed at once."""
    allowance = await acquire_allowance(session, WRONG_PASSWORD_LIMIT, email)
    if await verify_password(password, password_hash):
        allowance.reset()
        return True
    allowance.record_attempt()
    await session.commit()
    return False


async def sign_in_with_password(
    session: AsyncSession, credentials: PasswordCredentials
) -> SignInResult:
    staff_user = await find_staff_user(session, credentials.email)
    password_hash = staff_user.password_hash if staff_user else None
    is_correct = await attempt_password(
        session, credentials.email, credentials.password, password_hash
    )
    if staff_user is None or not is_correct:
        raise UnauthorizedError("email or password is wrong", code="wrong_credentials")
    return await create_staff_session(session, staff_user)


async def create_staff_session(
    session: AsyncSession, staff_user: StaffUser, can_reset_password_until: datetime | None = None
) -> SignInResult:
    token = create_token()
    session.add(
        StaffSession(
            token_hash=hash_secret(token),
            staff_user_id=staff_user.id,
            can_reset_password_until=can_reset_password_until,
        )
    )
    return SignInResult(token=token, staff_user=await get_staff_account(session, staff_user))


async def authenticate_token(session: AsyncSession, token: str) -> StaffSession:
    now = get_now()
    staff_session = await session.get(StaffSession, hash_secret(token))
    if staff_session is None or staff_session.last_used_at < now - SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("The Bearer token is unknown or expired")
    if staff_session.last_used_at < now - LAST_USED_RESOLUTION:
        staff_session.last_used_at = now
    return staff_session


async def change_password(
    session: AsyncSession, staff_session: StaffSession, update: PasswordUpdate
) -> None:
    """Set the password of the user of `staff_session`, and end that user's other sessions."""
    staff_user = await session.get_one(StaffUser, staff_session.staff_user_id)
    reset_deadline = staff_session.can_reset_password_until
    can_reset = reset_deadline is not None and get_now() < reset_deadline
    if not can_reset:
        await check_current_password(session, staff_user, update.current_password)

    staff_user.password_hash = await hash_password(update.new_password)
    await session.execute(
        delete(StaffSession).where(
            StaffSession.staff_user_id == staff_user.id,
            StaffSession.token_hash != staff_session.token_hash,
        )
    )
    await queue_email(session, build_password_changed_email(staff_user.email))


async def check_current_password(
    session: AsyncSession, staff_user: StaffUser, password: str | None
) -> None:
    if password is None:
        raise InvalidInputError(
            "currentPassword is required unless the session is a fresh magic-link sign-in",
            code="fresh_sign_in_required",
        )
    if not await attempt_password(session, staff_user.email, password, staff_user.password_hash):
        raise InvalidInputError(
            "currentPassword is wrong", fields={"currentPassword": "wrong_password"}
        )
