"""The events part of a sync."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.core.clock import convert_to_utc
from belfry.events.models import Event
from belfry.events.schemas import Occurrence, ReaderEvent
from belfry.subscriptions.access import ReaderAccess

SELECT_CHANGES = select(Event.__table__).where(
    Event.church_id == bindparam("church_id"), Event.revision > bindparam("since_revision")
)


@dataclass(frozen=True)
class EventChanges:
    events: list[ReaderEvent]
    removed_ids: list[UUID]


async def list_event_changes(
    connection: AsyncConnection, access: ReaderAccess, since_revision: int | None
) -> EventChanges:
    """Return the changes after `since_revision`, or every visible event if it is None."""
    parameters = {
        "church_id": access.church_id,
        "since_revision": -1 if since_revision is None else since_revision,
    }
    changes = EventChanges(events=[], removed_ids=[])
    for row in await connection.execute(SELECT_CHANGES, parameters):
        if row.deleted_at is None and set(row.list_ids) & set(access.visible_list_ids):
            occurrence = Occurrence(
                start=convert_to_utc(row.local_start, access.time_zone).isoformat(),
                end=convert_to_utc(row.local_end, access.time_zone).isoformat(),
                cancelled=False,
            )
            changes.events.append(ReaderEvent(**row._asdict(), occurrences=[occurrence]))
        elif since_revision is not None:
            changes.removed_ids.append(row.id)
    return changes
