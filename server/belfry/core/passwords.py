"""Argon2 hashing. One call takes about 160 ms of CPU, so each runs in a thread."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.rate_limits import RateLimit, clear_attempts, count_attempt

# A hash takes 64 MB. In the default executor, a burst of sign-ins would also delay file reads.
HASHING_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")

password_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_POOL, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For `password_hash=None`, passlib verifies a dummy hash, so timing reveals no account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        HASHING_POOL, password_context.verify, password, password_hash
    )


async def attempt_password(
    session: AsyncSession, limit: RateLimit, email: str, password: str, password_hash: str | None
) -> bool:
    """Verify `password` under `limit`. Commit `session`, so that hashing holds no connection.

    The attempt is counted before the result is known, so parallel guesses cannot exceed `limit`.
    """
    await count_attempt(session, limit, email)
    await session.commit()
    is_correct = await verify_password(password, password_hash)
    if is_correct:
        await clear_attempts(session, limit, email)
    return is_correct
