from datetime import timedelta

from sqlalchemy import delete

from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.devices.models import Device

MAX_DEVICE_IDLE_TIME = timedelta(days=365)


async def prune_idle_devices(_: Settings, services: Services) -> None:
    """Follows and subscriptions cascade. Deliveries are pruned when their messages expire."""
    earliest_date = get_now().date() - MAX_DEVICE_IDLE_TIME
    async with services.database.open_transaction() as session:
        await session.execute(delete(Device).where(Device.last_seen_at < earliest_date))


JOBS = [Job("prune_idle_devices", timedelta(days=1), prune_idle_devices)]
