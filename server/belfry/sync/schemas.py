from uuid import UUID

from pydantic import Field

from belfry.churches.schemas import ReaderChurch, ReaderLink, ReaderList
from belfry.core.schemas import ApiModel
from belfry.events.schemas import ReaderEvent
from belfry.feed.schemas import ReaderPost


class SyncDelta(ApiModel):
    cursor: str
    reset: bool = Field(description="True if `posts` and `events` replace the cached ones.")
    church: ReaderChurch
    lists: list[ReaderList]
    links: list[ReaderLink]
    posts: list[ReaderPost]
    removed_post_ids: list[UUID]
    events: list[ReaderEvent]
    removed_event_ids: list[UUID]
    has_older_posts: bool = Field(description="True if `reset` is true and omits older posts.")
