from datetime import datetime, timedelta

from sqlalchemy import Select, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.auth.emails import build_password_changed_email
from belfry.auth.models import StaffSession
from belfry.auth.schemas import PasswordCredentials, PasswordUpdate, SignInResult
from belfry.core.clock import get_now
from belfry.core.errors import InvalidInputError, UnauthorizedError
from belfry.core.passwords import attempt_password, hash_password
from belfry.core.rate_limits import RateLimit
from belfry.core.tokens import create_token, hash_secret
from belfry.mail.service import queue_email
from belfry.staff.models import StaffUser
from belfry.staff.service import get_staff_account

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(days=1)
WRONG_PASSWORD_LIMIT = RateLimit("wrong_password", max_attempts=10, window=timedelta(minutes=10))


async def sign_in_with_password(
    session: AsyncSession, credentials: PasswordCredentials
) -> SignInResult:
    email = credentials.email
    password_hash = await session.scalar(select(StaffUser.password_hash).filter_by(email=email))
    if await attempt_password(
        session, WRONG_PASSWORD_LIMIT, email, credentials.password, password_hash
    ):
        # FOR SHARE: a concurrent password change either fails this match or ends this session.
        staff_user = await session.scalar(
            select(StaffUser)
            .filter_by(email=email, password_hash=password_hash)
            .with_for_update(read=True)
        )
        if staff_user is not None:
            return await create_staff_session(session, staff_user)
    raise UnauthorizedError("email or password is wrong", code="wrong_credentials")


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


def select_valid_session(token: str) -> Select[StaffSession]:
    return select(StaffSession).where(
        StaffSession.token_hash == hash_secret(token),
        StaffSession.last_used_at >= get_now() - SESSION_IDLE_TIMEOUT,
    )


async def authenticate_token(session: AsyncSession, token: str) -> StaffSession:
    now = get_now()
    staff_session = await session.scalar(select_valid_session(token))
    if staff_session is None:
        raise UnauthorizedError("The Bearer token is unknown or expired")
    if staff_session.last_used_at < now - LAST_USED_RESOLUTION:
        await session.execute(
            update(StaffSession)
            .filter_by(token_hash=staff_session.token_hash)
            .values(last_used_at=now)
        )
        # Releases the row lock, which must not be held while the request waits for its church's.
        await session.commit()
    return staff_session


async def change_password(
    session: AsyncSession, staff_session: StaffSession, passwords: PasswordUpdate
) -> None:
    """Set the password of the user of `staff_session`, and end that user's other sessions."""
    staff_user = await session.get_one(StaffUser, staff_session.staff_user_id)
    reset_deadline = staff_session.can_reset_password_until
    can_reset = reset_deadline is not None and get_now() < reset_deadline
    if not can_reset:
        await check_current_password(session, staff_user, passwords.current_password)
    # Returns the connection to the pool while the password is hashed.
    await session.commit()
    password_hash = await hash_password(passwords.new_password)
    await session.execute(
        update(StaffUser).filter_by(id=staff_user.id).values(password_hash=password_hash)
    )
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
    if not await attempt_password(
        session, WRONG_PASSWORD_LIMIT, staff_user.email, password, staff_user.password_hash
    ):
        raise InvalidInputError(
            "currentPassword is wrong", fields={"currentPassword": "wrong_password"}
        )
