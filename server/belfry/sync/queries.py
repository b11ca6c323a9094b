"""The one statement behind an incremental sync, the most frequent call that returns content."""

from sqlalchemy import Text, bindparam, cast, exists, func, select

from belfry.churches.models import Church
from belfry.churches.service import SELECT_CHURCH_DETAIL
from belfry.events.models import Event
from belfry.feed.service import IS_VISIBLE, PAGE_SIZE, SELECT_POSTS
from belfry.posts.models import Post

MAX_POST_CHANGES = PAGE_SIZE

SINCE_REVISION = bindparam("since_revision", type_=Post.revision.type)
# The extra row tells whether the changes exceed MAX_POST_CHANGES.
CHANGED_POSTS = (
    SELECT_POSTS.add_columns(IS_VISIBLE.label("is_visible"))
    .where(Post.revision > SINCE_REVISION)
    .limit(MAX_POST_CHANGES + 1)
    .cte("changed_posts")
)
# One JSON text, which pydantic parses in half the time that the driver takes to build the rows.
VISIBLE_POSTS_JSON = select(
    func.coalesce(cast(func.json_agg(CHANGED_POSTS.table_valued()), Text), "[]")
).where(CHANGED_POSTS.c.is_visible)
REMOVED_POST_IDS = select(func.array_agg(CHANGED_POSTS.c.id)).where(~CHANGED_POSTS.c.is_visible)
HAS_CHANGED_EVENTS = exists().where(Event.church_id == Church.id, Event.revision > SINCE_REVISION)

SELECT_CHURCH_CHANGES = SELECT_CHURCH_DETAIL.add_columns(
    VISIBLE_POSTS_JSON.scalar_subquery().label("posts_json"),
    REMOVED_POST_IDS.scalar_subquery().label("removed_post_ids"),
    HAS_CHANGED_EVENTS.label("has_changed_events"),
)
