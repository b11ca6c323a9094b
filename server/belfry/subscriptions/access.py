"""Decides which lists a device may see. Every reader call for content goes through here."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.churches.models import Church
from belfry.churches.service import check_church_is_active
from belfry.core.errors import NotFoundError
from belfry.lists.models import ChurchList, ListVisibility
from belfry.subscriptions.models import Subscription

LIST_IDS = func.array_agg(ChurchList.id)
SELECT_ACCESS = (
    select(
        Church.status,
        Church.revision,
        Church.time_zone,
        literal_column("churches.tableoid", Integer).label("table_oid"),
        func.coalesce(
            LIST_IDS.filter(Subscription.list_id.is_not(None)),
            LIST_IDS.filter(ChurchList.visibility == ListVisibility.PUBLIC),
        ).label("visible_list_ids"),
    )
    .outerjoin(ChurchList, (ChurchList.church_id == Church.id) & ChurchList.deleted_at.is_(None))
    .outerjoin(
        Subscription,
        (Subscription.list_id == ChurchList.id)
        & (Subscription.device_id == bindparam("device_id", type_=Uuid)),
    )
    .where(Church.id == bindparam("church_id"))
    .group_by(Church.id)
)


@dataclass(frozen=True)
class ReaderAccess:
    church_id: UUID
    revision: int
    time_zone: str
    # Changes when the database is restored from a dump, after which revisions repeat.
    table_oid: int
    visible_list_ids: list[UUID]


async def get_reader_access(
    connection: AsyncConnection, church_id: UUID, device_id: UUID | None
) -> ReaderAccess:
    """A device sees the lists that it subscribes to or, if there are none, the public lists.

    Raise NotFoundError for an unknown `church_id`, and GoneError for a hidden church.
    """
    parameters = {"church_id": church_id, "device_id": device_id}
    row = (await connection.execute(SELECT_ACCESS, parameters)).first()
    if row is None:
        raise NotFoundError(f"No church with church_id={church_id}")
    check_church_is_active(church_id, row.status)
    return ReaderAccess(
        church_id, row.revision, row.time_zone, row.table_oid, sorted(row.visible_list_ids or [])
    )
