"""Argon2 hashing. One call takes about 160 ms of CPU, so each runs in a thread."""

import asyncio

from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For `password_hash=None`, passlib verifies a dummy hash, so timing reveals no account."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
