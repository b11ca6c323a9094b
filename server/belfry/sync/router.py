from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from belfry.sync import service
from belfry.sync.schemas import SyncDelta
from belfry.web.dependencies import DeviceId, ReadConnection

router = APIRouter(tags=["sync"])


@router.get(
    "/sync", response_model=SyncDelta, responses={204: {"description": "Nothing has changed"}}
)
async def sync_church(
    church_id: Annotated[UUID, Query(alias="churchId")],
    device_id: DeviceId,
    connection: ReadConnection,
    since: str | None = None,
) -> SyncDelta | Response:
    delta = await service.build_sync_delta(connection, church_id, device_id, since)
    return delta or Response(status_code=204)
