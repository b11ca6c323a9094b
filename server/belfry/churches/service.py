from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from belfry.churches.fields import ChurchFields
from belfry.churches.models import Church, ChurchStatus
from belfry.churches.revisions import increment_revision, lock_church
from belfry.churches.schemas import ChurchDetail, ChurchProfile, ReaderLink, ReaderList
from belfry.core.columns import list_schema_columns, select_json_rows
from belfry.core.errors import GoneError, NotFoundError
from belfry.events.models import Event
from belfry.links.models import Link
from belfry.lists.models import ChurchList, ListVisibility
from belfry.search.indexing import index_church
from belfry.staff.models import StaffMembership

DEFAULT_LIST_NAME = "General"

SELECT_CHURCH_DETAIL = select(
    *list_schema_columns(Church, ChurchProfile),
    exists().where(StaffMembership.church_id == Church.id).label("has_staff"),
    select_json_rows(
        ChurchList,
        ReaderList,
        ChurchList.church_id == Church.id,
        ChurchList.deleted_at.is_(None),
        order_by=ChurchList.sort_order,
    ).label("lists"),
    select_json_rows(Link, ReaderLink, Link.church_id == Church.id, order_by=Link.sort_order).label(
        "links"
    ),
).where(Church.id == bindparam("church_id"))


def check_church_is_active(church_id: UUID, status: ChurchStatus) -> None:
    if status == ChurchStatus.HIDDEN:
        raise GoneError(f"Church church_id={church_id} is hidden", code="church_hidden")


def build_church_detail(
    row: Row[*tuple[Any, ...]], visible_list_ids: Collection[UUID]
) -> ChurchDetail:
    """Omit the description of each private list that is not in `visible_list_ids`."""
    church = ChurchDetail.model_validate(row._asdict())
    for church_list in church.lists:
        is_private = church_list.visibility == ListVisibility.PRIVATE
        if is_private and church_list.id not in visible_list_ids:
            church_list.description = None
    return church


async def get_church_detail(
    connection: AsyncConnection, church_id: UUID, visible_list_ids: Collection[UUID]
) -> ChurchDetail:
    rows = await connection.execute(SELECT_CHURCH_DETAIL, {"church_id": church_id})
    return build_church_detail(rows.one(), visible_list_ids)


async def get_active_church(session: AsyncSession, church_id: UUID) -> Church:
    church = await session.get(Church, church_id)
    if church is None:
        raise NotFoundError(f"No church with church_id={church_id}")
    check_church_is_active(church_id, church.status)
    return church


async def create_church(
    session: AsyncSession, fields: ChurchFields, church_id: UUID | None = None
) -> Church:
    """Create a church with one public list."""
    church = Church(id=church_id or uuid4(), **fields.model_dump(by_alias=False))
    await index_church(session, church)
    session.add(church)
    await session.flush()
    session.add(ChurchList(church_id=church.id, name=DEFAULT_LIST_NAME))
    return church


async def update_church(session: AsyncSession, church_id: UUID, fields: ChurchFields) -> Church:
    revision = await increment_revision(session, church_id)
    church = await lock_church(session, church_id)
    if fields.time_zone != church.time_zone:
        # Events are stored in wall-clock time, so a new time zone changes every occurrence.
        await session.execute(
            update(Event).where(Event.church_id == church_id).values(revision=revision)
        )
    for name, value in fields:
        setattr(church, name, value)
    await index_church(session, church)
    return church
