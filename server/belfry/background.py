"""The work of a server process outside requests: scheduled jobs and the LISTEN connection."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC
from typing import Any
from uuid import UUID

import psycopg
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from belfry.context import Job, Services
from belfry.core.channels import Channel
from belfry.core.database import CONNECTION_ARGUMENTS
from belfry.core.settings import Settings
from belfry.live.hub import LiveHub

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The LISTEN connection never writes, so only TCP keepalives detect a database host that vanished.
KEEPALIVE_ARGUMENTS: dict[str, Any] = {
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


async def run_job_when_due(
    job: Job, is_due: asyncio.Event, settings: Settings, services: Services
) -> None:
    """A signal that arrives during a run causes one more run, so no signal is lost."""
    while True:
        await is_due.wait()
        is_due.clear()
        try:
            await job.run(settings, services)
        except Exception:
            logger.exception("Job name=%s failed", job.name)


async def dispatch_notification(
    notification: psycopg.Notify, hub: LiveHub, due_events: dict[str, asyncio.Event]
) -> None:
    match notification.channel:
        case Channel.JOB_DUE if notification.payload in due_events:
            due_events[notification.payload].set()
        case Channel.CHURCH_CHANGED:
            hub.schedule_church_change(UUID(notification.payload))
        case Channel.FOLLOWS_CHANGED:
            await hub.reload_follows(UUID(notification.payload))
        case Channel.PUSH_STORED:
            await hub.broadcast_push(UUID(notification.payload))


async def listen_for_notifications(
    database_url: str, hub: LiveHub, due_events: dict[str, asyncio.Event]
) -> None:
    """Signals sent during an outage are lost. Intervals cover the jobs, reconnects the sockets."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                database_url, autocommit=True, **CONNECTION_ARGUMENTS, **KEEPALIVE_ARGUMENTS
            ) as connection:
                for channel in Channel:
                    await connection.execute(f"LISTEN {channel}")
                with hub.admit_clients():
                    async for notification in connection.notifies():
                        await dispatch_notification(notification, hub, due_events)
        except Exception:
            logger.exception("The LISTEN connection failed")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_background_work(
    settings: Settings, services: Services, hub: LiveHub, jobs: Sequence[Job]
) -> AsyncIterator[None]:
    due_events = {job.name: asyncio.Event() for job in jobs}

    async def mark_job_due(name: str) -> None:
        due_events[name].set()

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    tasks = [asyncio.create_task(listen_for_notifications(services.database.url, hub, due_events))]
    for job in jobs:
        await mark_job_due(job.name)
        scheduler.add_job(
            mark_job_due, "interval", [job.name], seconds=job.interval.total_seconds()
        )
        tasks.append(
            asyncio.create_task(run_job_when_due(job, due_events[job.name], settings, services))
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
