from datetime import timedelta

from sqlalchemy import select

from belfry.churches.revisions import lock_church
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.posts.models import Post, PostStatus
from belfry.posts.service import release_post


async def publish_due_posts(_: Settings, services: Services) -> None:
    is_due = (Post.status == PostStatus.SCHEDULED) & (Post.publish_at <= get_now())
    async with services.database.read_engine.connect() as connection:
        church_ids = await connection.scalars(select(Post.church_id).where(is_due).distinct())

    for church_id in church_ids:
        async with services.database.open_transaction() as session:
            # The posts are read under the lock: another process may have published them first.
            await lock_church(session, church_id)
            posts = await session.scalars(
                select(Post).where(Post.church_id == church_id, is_due).order_by(Post.publish_at)
            )
            for post in posts.all():
                post.version += 1
                await release_post(session, post)


JOBS = [Job("publish_due_posts", timedelta(seconds=1), publish_due_posts)]
