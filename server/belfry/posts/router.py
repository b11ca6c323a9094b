from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from belfry.auth.dependencies import Editor
from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.core.schemas import Page
from belfry.lists.targets import check_target_lists
from belfry.posts import queries, service
from belfry.posts.models import PostStatus
from belfry.posts.schemas import PostCreation, PostStatusCounts, PostUpdate, PushAudience, StaffPost
from belfry.push.recipients import count_recipients
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}", tags=["posts"])

PostId = Annotated[UUID, Path(alias="postId")]


@router.get("/posts")
async def list_staff_posts(
    editor: Editor,
    session: Transaction,
    status: PostStatus | None = None,
    cursor: Annotated[str | None, Query(max_length=100)] = None,
) -> Page[StaffPost]:
    return await queries.list_staff_posts(session, editor.church.id, status, cursor)


@router.post("/posts", status_code=201)
async def create_post(creation: PostCreation, editor: Editor, session: Transaction) -> StaffPost:
    await service.create_post(session, editor, creation)
    return await queries.get_staff_post(session, editor.church.id, creation.id)


@router.get("/posts/{postId}")
async def get_staff_post(post_id: PostId, editor: Editor, session: Transaction) -> StaffPost:
    return await queries.get_staff_post(session, editor.church.id, post_id)


@router.put("/posts/{postId}")
async def update_post(
    post_id: PostId, update: PostUpdate, editor: Editor, session: Transaction
) -> StaffPost:
    await service.update_post(session, editor, post_id, update)
    return await queries.get_staff_post(session, editor.church.id, post_id)


@router.delete("/posts/{postId}", status_code=204)
async def delete_post(
    post_id: PostId, editor: Editor, session: Transaction, version: int | None = None
) -> None:
    """With `version`, a post that has been saved since is not deleted."""
    await service.delete_post(session, editor.church.id, post_id, version)


@router.get("/post-counts")
async def get_post_status_counts(editor: Editor, session: Transaction) -> PostStatusCounts:
    return await queries.count_posts_by_status(session, editor.church.id)


@router.get("/push-audience")
async def get_push_audience(
    list_ids: Annotated[list[UUID], Query(alias="listIds", max_length=MAX_LISTS_PER_CHURCH)],
    editor: Editor,
    session: Transaction,
) -> PushAudience:
    """Count the phones that a push to `listIds` would go to."""
    await check_target_lists(session, editor.church.id, list_ids, needs_readers=False)
    return PushAudience(recipient_count=await count_recipients(session, list_ids))
