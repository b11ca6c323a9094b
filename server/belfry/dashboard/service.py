from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.dashboard.schemas import Dashboard
from belfry.events.queries import count_upcoming_events
from belfry.posts.queries import count_posts_by_status
from belfry.subscriptions.models import Follow


async def get_dashboard(session: AsyncSession, church: Church) -> Dashboard:
    followers = await session.execute(select(func.count()).where(Follow.church_id == church.id))
    post_counts = await count_posts_by_status(session, church.id)
    return Dashboard(
        follower_count=followers.scalar_one(),
        published_post_count=post_counts.published,
        scheduled_post_count=post_counts.scheduled,
        draft_post_count=post_counts.draft,
        upcoming_event_count=await count_upcoming_events(session, church),
    )
