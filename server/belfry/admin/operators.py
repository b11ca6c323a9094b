"""Operator accounts and their sessions."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.models import Operator, OperatorSession
from belfry.auth.schemas import PasswordCredentials
from belfry.core.clock import get_now
from belfry.core.errors import ConflictError, NotFoundError, UnauthorizedError
from belfry.core.passwords import attempt_password, hash_password
from belfry.core.rate_limits import RateLimit, clear_attempts, count_attempt
from belfry.core.tokens import create_token, hash_secret

SESSION_LIFETIME = timedelta(hours=12)
ACCOUNT_LIMIT = RateLimit("operator_account", max_attempts=10, window=timedelta(minutes=10))
ADDRESS_LIMIT = RateLimit("operator_address", max_attempts=30, window=timedelta(minutes=10))


async def find_operator(session: AsyncSession, email: str) -> Operator | None:
    return await session.scalar(select(Operator).filter_by(email=email))


async def create_operator(session: AsyncSession, email: str, password: str) -> None:
    if await find_operator(session, email):
        raise ConflictError(f"An operator with email={email} exists. Run delete-operator first.")
    session.add(Operator(email=email, password_hash=await hash_password(password)))


async def delete_operator(session: AsyncSession, email: str) -> None:
    operator = await find_operator(session, email)
    if operator is None:
        raise NotFoundError(f"No operator with email={email}")
    await session.delete(operator)


async def create_session(
    session: AsyncSession, credentials: PasswordCredentials, client_address: str
) -> str:
    """Return the token of a new session. A failed attempt is committed before the error."""
    await count_attempt(session, ADDRESS_LIMIT, client_address)
    operator = await find_operator(session, credentials.email)
    password_hash = operator.password_hash if operator else None
    is_correct = await attempt_password(
        session, ACCOUNT_LIMIT, credentials.email, credentials.password, password_hash
    )
    if operator is None or not is_correct:
        raise UnauthorizedError("email or password is wrong", code="wrong_credentials")
    # Ends the transaction that holds the account's counter: the address's must be locked first.
    await session.commit()
    await clear_attempts(session, ADDRESS_LIMIT, client_address)
    token = create_token()
    expires_at = get_now() + SESSION_LIFETIME
    session.add(
        OperatorSession(
            token_hash=hash_secret(token), operator_id=operator.id, expires_at=expires_at
        )
    )
    return token


async def authenticate_token(session: AsyncSession, token: str) -> Operator:
    operator = await session.scalar(
        select(Operator)
        .join(OperatorSession)
        .where(
            OperatorSession.token_hash == hash_secret(token),
            OperatorSession.expires_at > get_now(),
        )
    )
    if operator is None:
        raise UnauthorizedError("The session cookie is missing, unknown or expired")
    return operator


async def delete_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(OperatorSession).filter_by(token_hash=hash_secret(token)))
