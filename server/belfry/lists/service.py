from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.columns import list_schema_columns
from belfry.lists.models import ChurchList
from belfry.lists.schemas import StaffList
from belfry.subscriptions.models import Subscription


async def list_staff_lists(session: AsyncSession, church_id: UUID) -> list[StaffList]:
    subscriber_count = select(func.count()).where(Subscription.list_id == ChurchList.id)
    rows = await session.execute(
        select(
            *list_schema_columns(ChurchList, StaffList),
            subscriber_count.scalar_subquery().label("subscriber_count"),
        )
        .where(ChurchList.church_id == church_id, ChurchList.deleted_at.is_(None))
        .order_by(ChurchList.sort_order)
    )
    return [StaffList.model_validate(row) for row in rows]
