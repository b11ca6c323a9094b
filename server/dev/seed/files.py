from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.churches.models import Church
from belfry.posts.models import Post


async def seed_logo(session: AsyncSession, storage: FileStorage, church: Church) -> None:
    pass


async def seed_attachments(
    session: AsyncSession, storage: FileStorage, posts_by_title: dict[str, Post]
) -> None:
    pass
