from datetime import timedelta

from sqlalchemy import delete

from belfry.auth.models import MagicLink, StaffSession
from belfry.auth.service import SESSION_IDLE_TIMEOUT
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.rate_limits import delete_expired_counters
from belfry.core.settings import Settings


async def prune_expired_credentials(_: Settings, services: Services) -> None:
    now = get_now()
    # One transaction for each table: a request locks rows of several, and could deadlock with one.
    async with services.database.open_transaction() as session:
        is_idle = StaffSession.last_used_at < now - SESSION_IDLE_TIMEOUT
        await session.execute(delete(StaffSession).where(is_idle))
    async with services.database.open_transaction() as session:
        await session.execute(delete(MagicLink).where(MagicLink.expires_at <= now))
    async with services.database.open_transaction() as session:
        await delete_expired_counters(session)


JOBS = [Job("prune_expired_credentials", timedelta(minutes=15), prune_expired_credentials)]
