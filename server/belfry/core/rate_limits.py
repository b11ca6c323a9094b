"""Attempt counters in PostgreSQL, so that a limit holds across processes and restarts."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.clock import get_now
from belfry.core.database import Base
from belfry.core.errors import RateLimitedError
from belfry.core.tokens import hash_secret


@dataclass(frozen=True)
class RateLimit:
    """`max_attempts` within `window` lock the subject for one `window` from the last attempt."""

    name: str
    max_attempts: int
    window: timedelta


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class Allowance:
    """A row-locked counter. The lock serializes parallel attempts until the transaction ends."""

    limit: RateLimit
    counter: AttemptCounter

    @property
    def remaining_attempts(self) -> int:
        return self.limit.max_attempts - self.counter.attempt_count

    def record_attempt(self) -> None:
        """Count one attempt. A caller that then raises must commit first, or the count is lost."""
        self.counter.attempt_count += 1
        if self.counter.attempt_count == 1 or self.remaining_attempts == 0:
            self.counter.expires_at = get_now() + self.limit.window

    def reset(self) -> None:
        self.counter.attempt_count = 0

    def raise_if_exhausted(self) -> None:
        if self.remaining_attempts <= 0:
            raise RateLimitedError(
                f"Rate limit {self.limit.name} reached max_attempts={self.limit.max_attempts}",
                retry_after_seconds=math.ceil(
                    (self.counter.expires_at - get_now()).total_seconds()
                ),
            )


def build_counter_key(limit: RateLimit, subject: str) -> str:
    return hash_secret(f"{limit.name}:{subject}")


async def acquire_allowance(session: AsyncSession, limit: RateLimit, subject: str) -> Allowance:
    """Lock the counter of `subject`. Raise RateLimitedError if it has no attempt left."""
    now = get_now()
    key = build_counter_key(limit, subject)
    # The no-op update makes the statement lock and return an existing row.
    statement = (
        insert(AttemptCounter)
        .values(key=key, attempt_count=0, expires_at=now)
        .on_conflict_do_update(index_elements=[AttemptCounter.key], set_={"key": key})
        .returning(AttemptCounter)
    )
    allowance = Allowance(limit, (await session.scalars(statement)).one())
    if allowance.counter.expires_at <= now:
        allowance.reset()
    allowance.raise_if_exhausted()
    return allowance


async def count_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt of `subject`. Raise RateLimitedError if it has no attempt left."""
    (await acquire_allowance(session, limit, subject)).record_attempt()


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(delete(AttemptCounter).filter_by(key=build_counter_key(limit, subject)))


async def delete_expired_counters(session: AsyncSession) -> None:
    # A request can lock two counters, so waiting for one of them here could deadlock.
    expired_keys = (
        select(AttemptCounter.key)
        .where(AttemptCounter.expires_at < get_now())
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(AttemptCounter).where(AttemptCounter.key.in_(expired_keys)))
