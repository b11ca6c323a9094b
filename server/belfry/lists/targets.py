from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.errors import InvalidInputError
from belfry.lists.models import ChurchList


async def check_target_lists(
    session: AsyncSession, church_id: UUID, list_ids: Collection[UUID], *, needs_readers: bool
) -> None:
    """Refuse a list of another church. With `needs_readers`, require one that is not deleted."""
    church_lists = (
        await session.scalars(
            select(ChurchList).where(ChurchList.church_id == church_id, ChurchList.id.in_(list_ids))
        )
    ).all()
    if len(church_lists) != len(set(list_ids)):
        raise InvalidInputError(
            f"listIds names a list outside church_id={church_id}",
            fields={"listIds": "unknown_list"},
        )
    if needs_readers and all(church_list.deleted_at for church_list in church_lists):
        raise InvalidInputError(
            "listIds must name at least one list that is not deleted",
            fields={"listIds": "too_short"},
        )
