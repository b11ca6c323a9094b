from sqlalchemy.ext.asyncio import AsyncSession


async def seed_back_office(session: AsyncSession) -> None:
    pass
