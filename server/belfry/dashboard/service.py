from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.core.database import Base
from belfry.dashboard.schemas import Dashboard
from belfry.events.queries import count_upcoming_events
from belfry.posts.models import Post, PostStatus
from belfry.subscriptions.models import Follow


async def get_dashboard(session: AsyncSession, church: Church) -> Dashboard:
    def select_count(model: type[Base], **column_values: object) -> ScalarSelect[int]:
        row_count = select(func.count()).select_from(model)
        return row_count.filter_by(church_id=church.id, **column_values).scalar_subquery()

    counts = await session.execute(
        select(
            select_count(Follow).label("follower_count"),
            select_count(Post, status=PostStatus.PUBLISHED).label("published_post_count"),
            select_count(Post, status=PostStatus.SCHEDULED).label("scheduled_post_count"),
            select_count(Post, status=PostStatus.DRAFT).label("draft_post_count"),
        )
    )
    upcoming_event_count = await count_upcoming_events(session, church)
    return Dashboard(**counts.one()._asdict(), upcoming_event_count=upcoming_event_count)
