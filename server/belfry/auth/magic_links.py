from datetime import timedelta
from secrets import compare_digest

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.auth.emails import build_magic_link_email
from belfry.auth.models import MagicLink
from belfry.auth.schemas import MagicLinkCredentials, MagicLinkRequest, SignInResult
from belfry.auth.service import create_staff_session
from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.core.errors import UnauthorizedError
from belfry.core.rate_limits import RateLimit, count_attempt
from belfry.core.settings import Settings
from belfry.core.tokens import create_token, hash_secret
from belfry.core.typed_codes import create_typed_code
from belfry.mail.service import queue_email
from belfry.staff.emails import build_sign_in_page_url, get_app_name
from belfry.staff.models import StaffUser

MAGIC_LINK_LIFETIME = timedelta(minutes=15)
PASSWORD_RESET_WINDOW = timedelta(minutes=30)
EMAIL_LIMIT = RateLimit("magic_links_by_email", max_attempts=5, window=timedelta(hours=1))
# Higher, since the staff at a training day share one wi-fi address.
ADDRESS_LIMIT = RateLimit("magic_links_by_address", max_attempts=100, window=timedelta(hours=1))
MAX_WRONG_CODES = 5


def hash_code(email: str, code: str) -> str:
    normalized_code = "".join(filter(str.isalnum, code)).upper()
    return hash_secret(f"{email}:{normalized_code}")


def select_valid_link(**column_values: str | None) -> Select[MagicLink]:
    return select(MagicLink).filter_by(**column_values).where(MagicLink.expires_at > get_now())


async def find_staff_user(session: AsyncSession, email: str) -> StaffUser | None:
    return await session.scalar(select(StaffUser).filter_by(email=email))


async def find_link_by_token(session: AsyncSession, token: str) -> MagicLink | None:
    return await session.scalar(select_valid_link(token_hash=hash_secret(token)))


async def issue_magic_link(
    session: AsyncSession, settings: Settings, request: MagicLinkRequest, client_address: str
) -> None:
    """Replace the link of `request.email`, and email it if that address has an account."""
    await count_attempt(session, ADDRESS_LIMIT, client_address)
    await count_attempt(session, EMAIL_LIMIT, request.email)
    church = await session.get(Church, request.church_id) if request.church_id else None
    token, code = create_token(), create_typed_code()
    link = {
        "email": request.email,
        "token_hash": hash_secret(token),
        "code_hash": hash_code(request.email, code),
        "wrong_code_count": 0,
        "purpose": request.purpose,
        "church_id": church.id if church else None,
        "expires_at": get_now() + MAGIC_LINK_LIFETIME,
    }
    await session.execute(
        insert(MagicLink)
        .values(link)
        .on_conflict_do_update(index_elements=[MagicLink.email], set_=link)
    )
    if await find_staff_user(session, request.email) is None:
        return

    email = build_magic_link_email(
        request.email,
        request.purpose,
        app_name=get_app_name(church),
        page_url=build_sign_in_page_url(settings, {"token": token}),
        code=code,
        lifetime=MAGIC_LINK_LIFETIME,
    )
    await queue_email(
        session, email, lifetime=MAGIC_LINK_LIFETIME, replacement_key=f"magic_link:{request.email}"
    )


async def redeem_magic_link(
    session: AsyncSession, credentials: MagicLinkCredentials
) -> SignInResult:
    """The row lock lets only one of several parallel requests redeem a link."""
    statement = (
        select_valid_link(token_hash=hash_secret(credentials.token))
        if credentials.token
        else select_valid_link(email=credentials.email)
    )
    link = await session.scalar(statement.with_for_update())
    if link and not credentials.token:
        await check_code(session, link, credentials.code or "")
    staff_user = await find_staff_user(session, link.email) if link else None
    if staff_user is None:
        raise UnauthorizedError("The magic link is unknown, used or expired", code="link_expired")

    await session.delete(link)
    now = get_now()
    staff_user.email_verified_at = now
    return await create_staff_session(session, staff_user, now + PASSWORD_RESET_WINDOW)


async def check_code(session: AsyncSession, link: MagicLink, code: str) -> None:
    """Wrong codes lock only the code, so a stranger's guesses do not disable the token."""
    if link.wrong_code_count < MAX_WRONG_CODES:
        if compare_digest(link.code_hash, hash_code(link.email, code)):
            return
        link.wrong_code_count += 1
        await session.commit()
    if link.wrong_code_count < MAX_WRONG_CODES:
        raise UnauthorizedError("code is wrong", code="wrong_code", fields={"code": "wrong_code"})
    raise UnauthorizedError(f"Reached MAX_WRONG_CODES={MAX_WRONG_CODES}", code="code_locked")
