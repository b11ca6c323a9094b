"""Decides which lists a device may see. Every reader call for content goes through here."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.churches.models import Church
from belfry.churches.service import check_church_is_active
from belfry.core.errors import NotFoundError
from belfry.lists.models import ChurchList, ListVisibility
from belfry.subscriptions.models import Subscription

SELECT_ACCESS = (
    select(
        Church.status,
        Church.revision,
        Church.time_zone,
        ChurchList.id.label("list_id"),
        ChurchList.visibility,
        Subscription.list_id.is_not(None).label("is_subscribed"),
    )
    .outerjoin(ChurchList, (ChurchList.church_id == Church.id) & ChurchList.deleted_at.is_(None))
    .outerjoin(
        Subscription,
        (Subscription.list_id == ChurchList.id)
        & (Subscription.device_id == bindparam("device_id", type_=Uuid)),
    )
    .where(Church.id == bindparam("church_id"))
)


@dataclass(frozen=True)
class ReaderAccess:
    church_id: UUID
    revision: int
    time_zone: str
    visible_list_ids: list[UUID]


async def get_reader_access(
    connection: AsyncConnection, church_id: UUID, device_id: UUID | None
) -> ReaderAccess:
    """A device sees the lists that it subscribes to or, if there are none, the public lists.

    Raise NotFoundError for an unknown `church_id`, and GoneError for a hidden church.
    """
    parameters = {"church_id": church_id, "device_id": device_id}
    rows = (await connection.execute(SELECT_ACCESS, parameters)).all()
    if not rows:
        raise NotFoundError(f"No church with church_id={church_id}")
    church = rows[0]
    check_church_is_active(church_id, church.status)

    subscribed_ids = [row.list_id for row in rows if row.is_subscribed]
    public_ids = [row.list_id for row in rows if row.visibility == ListVisibility.PUBLIC]
    return ReaderAccess(
        church_id, church.revision, church.time_zone, sorted(subscribed_ids or public_ids)
    )
