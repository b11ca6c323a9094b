from datetime import timedelta

from sqlalchemy import select

from belfry.churches.revisions import lock_church
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.events.models import Event
from belfry.events.pushes import reconcile_pushes
from belfry.events.schedule import build_schedule


async def queue_due_reminders(_: Settings, services: Services) -> None:
    is_due = Event.reminder_check_at <= get_now()
    async with services.database.read_engine.connect() as connection:
        church_ids = await connection.scalars(select(Event.church_id).where(is_due).distinct())

    for church_id in church_ids:
        async with services.database.open_transaction() as session:
            # The events are read under the lock: another process may have handled them first.
            church = await lock_church(session, church_id)
            events = await session.scalars(
                select(Event).where(Event.church_id == church_id, is_due)
            )
            for event in events.all():
                await reconcile_pushes(session, event, build_schedule(event, church.time_zone))


JOBS = [Job("queue_due_reminders", timedelta(seconds=1), queue_due_reminders)]
