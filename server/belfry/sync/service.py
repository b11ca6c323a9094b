from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.churches.service import get_church_detail
from belfry.events.changes import list_event_changes
from belfry.feed.service import PostChanges, list_newest_posts, list_post_changes
from belfry.subscriptions.access import get_reader_access
from belfry.sync.cursor import build_cursor, get_base_revision
from belfry.sync.schemas import SyncDelta


async def build_sync_delta(
    connection: AsyncConnection, church_id: UUID, device_id: UUID, since: str | None
) -> SyncDelta | None:
    """Return what changed after the cursor `since`, or None if nothing did.

    The queries share no snapshot. The cursor is read first, so a write that commits between them
    is at worst sent twice, and never skipped.
    """
    access = await get_reader_access(connection, church_id, device_id)
    cursor = build_cursor(access)
    base_revision = get_base_revision(since, cursor)
    if base_revision == cursor.revision:
        return None

    post_changes = None
    if base_revision is not None:
        post_changes = await list_post_changes(connection, access, base_revision)

    has_older_posts = False
    if post_changes is None:
        base_revision = None
        page = await list_newest_posts(connection, access)
        post_changes = PostChanges(posts=page.items, removed_ids=[])
        has_older_posts = page.next_cursor is not None

    event_changes = await list_event_changes(connection, access, base_revision)
    church = await get_church_detail(connection, church_id, access.visible_list_ids)
    return SyncDelta(
        cursor=str(cursor),
        reset=base_revision is None,
        church=church,
        lists=church.lists,
        links=church.links,
        posts=post_changes.posts,
        removed_post_ids=post_changes.removed_ids,
        events=event_changes.events,
        removed_event_ids=event_changes.removed_ids,
        has_older_posts=has_older_posts,
    )
