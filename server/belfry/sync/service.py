from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.churches.service import build_church_detail, get_church_detail
from belfry.events.changes import EventChanges, list_event_changes
from belfry.feed.schemas import ReaderPost
from belfry.feed.service import build_parameters, list_newest_posts
from belfry.subscriptions.access import ReaderAccess, get_reader_access
from belfry.sync.cursor import SyncCursor, build_cursor, get_base_revision
from belfry.sync.queries import MAX_POST_CHANGES, SELECT_CHURCH_CHANGES
from belfry.sync.schemas import SyncDelta

POST_LIST_ADAPTER = TypeAdapter(list[ReaderPost])


async def build_sync_delta(
    connection: AsyncConnection, church_id: UUID, device_id: UUID, since: str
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
    if base_revision is not None:
        delta = await build_incremental_delta(connection, access, cursor, base_revision)
        if delta is not None:
            return delta
    return await build_reset_delta(connection, access, cursor)


async def build_incremental_delta(
    connection: AsyncConnection, access: ReaderAccess, cursor: SyncCursor, base_revision: int
) -> SyncDelta | None:
    """Return None if more than MAX_POST_CHANGES posts changed after `base_revision`."""
    parameters = build_parameters(access) | {"since_revision": base_revision}
    row = (await connection.execute(SELECT_CHURCH_CHANGES, parameters)).one()
    posts = POST_LIST_ADAPTER.validate_json(row.posts_json)
    removed_post_ids = row.removed_post_ids or []
    if len(posts) + len(removed_post_ids) > MAX_POST_CHANGES:
        return None

    event_changes = EventChanges(events=[], removed_ids=[])
    if row.has_changed_events:
        event_changes = await list_event_changes(connection, access, base_revision)
    church = build_church_detail(row, access.visible_list_ids)
    return SyncDelta(
        cursor=str(cursor),
        reset=False,
        church=church,
        lists=church.lists,
        links=church.links,
        posts=posts,
        removed_post_ids=removed_post_ids,
        events=event_changes.events,
        removed_event_ids=event_changes.removed_ids,
        has_older_posts=False,
    )


async def build_reset_delta(
    connection: AsyncConnection, access: ReaderAccess, cursor: SyncCursor
) -> SyncDelta:
    page = await list_newest_posts(connection, access)
    event_changes = await list_event_changes(connection, access, since_revision=None)
    church = await get_church_detail(connection, access.church_id, access.visible_list_ids)
    return SyncDelta(
        cursor=str(cursor),
        reset=True,
        church=church,
        lists=church.lists,
        links=church.links,
        posts=page.items,
        removed_post_ids=[],
        events=event_changes.events,
        removed_event_ids=[],
        has_older_posts=page.next_cursor is not None,
    )
