from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church


async def seed_events(session: AsyncSession, church: Church, list_ids: dict[str, UUID]) -> None:
    pass
