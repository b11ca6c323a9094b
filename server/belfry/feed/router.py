from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from belfry.core.schemas import Page
from belfry.feed import service
from belfry.feed.schemas import ReaderPost
from belfry.subscriptions.access import get_reader_access
from belfry.web.dependencies import ChurchId, DeviceId, ReadConnection

router = APIRouter(tags=["feed"])


@router.get("/churches/{churchId}/posts")
async def list_posts(
    church_id: ChurchId,
    device_id: DeviceId,
    connection: ReadConnection,
    cursor: Annotated[str | None, Query(max_length=100)] = None,
    list_id: Annotated[UUID | None, Query(alias="listId")] = None,
) -> Page[ReaderPost]:
    """Without `cursor`, the first page, pinned posts included. `listId` filters later pages."""
    access = await get_reader_access(connection, church_id, device_id)
    if cursor is None:
        return await service.list_newest_posts(connection, access)
    return await service.list_older_posts(connection, access, cursor, list_id)


@router.get("/posts/{postId}")
async def get_post(
    post_id: Annotated[UUID, Path(alias="postId")], device_id: DeviceId, connection: ReadConnection
) -> ReaderPost:
    return await service.get_visible_post(connection, post_id, device_id)
