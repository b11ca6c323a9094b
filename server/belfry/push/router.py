from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.auth.dependencies import Editor
from belfry.core.schemas import Page
from belfry.push import outbox, service
from belfry.push.schemas import Push, PushAcknowledgement
from belfry.web.dependencies import DeviceId, ReadConnection, Transaction

router = APIRouter(tags=["pushes"])


@router.get("/pushes")
async def list_pushes(device_id: DeviceId, connection: ReadConnection) -> Page[Push]:
    """List the device's pending pushes, oldest first."""
    return Page(items=await service.list_pending_pushes(connection, device_id), next_cursor=None)


@router.post("/pushes/ack", status_code=204)
async def acknowledge_pushes(
    acknowledgement: PushAcknowledgement, device_id: DeviceId, session: Transaction
) -> None:
    await service.acknowledge_pushes(session, device_id, acknowledgement.ids)


@router.post("/staff/churches/{churchId}/posts/{postId}/push/retry", status_code=204)
async def retry_post_push(
    post_id: Annotated[UUID, Path(alias="postId")], editor: Editor, session: Transaction
) -> None:
    await outbox.retry_post_push(session, editor.church.id, post_id)
