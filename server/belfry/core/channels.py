"""Signals between server processes, sent with NOTIFY and delivered when the sender commits."""

from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession


class Channel(StrEnum):
    CHURCH_CHANGED = "belfry_church_changed"
    """Payload: the church ID."""
    FOLLOWS_CHANGED = "belfry_follows_changed"
    """Payload: the device ID."""
    PUSH_STORED = "belfry_push_stored"
    """Payload: the push message ID."""
    JOB_DUE = "belfry_job_due"
    """Payload: the job name."""


async def notify_channel(
    transaction: AsyncSession | AsyncConnection, channel: Channel, payload: object
) -> None:
    await transaction.execute(select(func.pg_notify(channel.value, str(payload))))
