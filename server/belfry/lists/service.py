from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.revisions import increment_revision
from belfry.core.clock import get_now
from belfry.core.columns import list_schema_columns
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.core.ordering import move_row
from belfry.core.typed_codes import create_typed_code
from belfry.lists.models import ChurchList, ListVisibility
from belfry.lists.schemas import JoinCodeReplacement, ListCreation, ListUpdate, StaffList
from belfry.lists.subscribers import remove_subscribers, subscribe_followers
from belfry.subscriptions.models import Subscription

AnyList = TypeVar("AnyList", ChurchList, StaffList)

SELECT_STAFF_LISTS = select(
    *list_schema_columns(ChurchList, StaffList),
    select(func.count())
    .where(Subscription.list_id == ChurchList.id)
    .scalar_subquery()
    .label("subscriber_count"),
).order_by(ChurchList.sort_order)


def is_current_list(church_id: UUID) -> ColumnElement[bool]:
    return (ChurchList.church_id == church_id) & ChurchList.deleted_at.is_(None)


def get_list_by_id(church_lists: Sequence[AnyList], list_id: UUID) -> AnyList:
    for church_list in church_lists:
        if church_list.id == list_id:
            return church_list
    raise NotFoundError(f"No list with list_id={list_id}")


async def list_staff_lists(session: AsyncSession, church_id: UUID) -> list[StaffList]:
    rows = await session.execute(SELECT_STAFF_LISTS.where(is_current_list(church_id)))
    return [StaffList.model_validate(row) for row in rows]


async def get_staff_list(session: AsyncSession, church_id: UUID, list_id: UUID) -> StaffList:
    return get_list_by_id(await list_staff_lists(session, church_id), list_id)


async def lock_lists(session: AsyncSession, church_id: UUID) -> Sequence[ChurchList]:
    """Lock in ID order, as readers' subscription writes do, so that the two cannot deadlock."""
    statement = select(ChurchList).where(is_current_list(church_id)).order_by(ChurchList.id)
    return (await session.scalars(statement.with_for_update())).all()


async def insert_list(session: AsyncSession, church_id: UUID, creation: ListCreation) -> ChurchList:
    list_count, last_sort_order = (
        await session.execute(
            select(func.count(), func.coalesce(func.max(ChurchList.sort_order), -1)).where(
                is_current_list(church_id)
            )
        )
    ).one()
    if list_count >= MAX_LISTS_PER_CHURCH:
        raise ConflictError(
            f"The church has reached MAX_LISTS_PER_CHURCH={MAX_LISTS_PER_CHURCH}",
            code="too_many_lists",
        )
    church_list = ChurchList(
        id=creation.id, church_id=church_id, name=creation.name, sort_order=last_sort_order + 1
    )
    session.add(church_list)
    await session.flush()
    return church_list


async def create_list(session: AsyncSession, church_id: UUID, creation: ListCreation) -> None:
    """A known `creation.id` is a retry after a lost response, and may carry corrections."""
    await increment_revision(session, church_id)
    church_list = await session.get(ChurchList, creation.id)
    if church_list is None:
        church_list = await insert_list(session, church_id, creation)
    elif church_list.church_id != church_id or church_list.deleted_at:
        raise ConflictError(f"list_id={creation.id} is in use")

    if creation.subscribe_followers and creation.visibility == ListVisibility.PUBLIC:
        await subscribe_followers(session, church_list)
    await apply_update(session, church_id, creation.id, creation)


async def update_list(
    session: AsyncSession, church_id: UUID, list_id: UUID, update: ListUpdate
) -> None:
    await increment_revision(session, church_id)
    await apply_update(session, church_id, list_id, update)


async def apply_update(
    session: AsyncSession, church_id: UUID, list_id: UUID, update: ListUpdate
) -> None:
    church_lists = await lock_lists(session, church_id)
    church_list = get_list_by_id(church_lists, list_id)

    church_list.name = update.name or church_list.name
    if "description" in update.model_fields_set:
        church_list.description = update.description
    if update.sort_order is not None:
        move_row(church_lists, church_list, update.sort_order)

    was_public = church_list.visibility == ListVisibility.PUBLIC
    church_list.visibility = update.visibility or church_list.visibility
    if church_list.visibility == ListVisibility.PUBLIC:
        church_list.join_code = None
    else:
        church_list.join_code = update.join_code or church_list.join_code or create_typed_code()
        if was_public:
            await remove_subscribers(session, church_list)


async def replace_join_code(
    session: AsyncSession, church_id: UUID, list_id: UUID, replacement: JoinCodeReplacement
) -> None:
    await increment_revision(session, church_id)
    church_list = get_list_by_id(await lock_lists(session, church_id), list_id)
    if church_list.visibility == ListVisibility.PUBLIC:
        raise ConflictError(f"List list_id={list_id} is public", code="list_not_private")
    church_list.join_code = create_typed_code()
    if replacement.remove_subscribers:
        await remove_subscribers(session, church_list)


async def delete_list(session: AsyncSession, church_id: UUID, list_id: UUID) -> None:
    """Keep the row, because posts and events still name it."""
    await increment_revision(session, church_id)
    church_lists = await lock_lists(session, church_id)
    church_list = get_list_by_id(church_lists, list_id)
    if len(church_lists) == 1:
        raise ConflictError(f"list_id={list_id} is the church's only list", code="last_list")
    church_list.deleted_at = get_now()
    church_list.join_code = None
    await remove_subscribers(session, church_list)
