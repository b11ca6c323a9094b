from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from belfry.sync import service
from belfry.sync.schemas import SyncDelta
from belfry.web.dependencies import DeviceId, get_services

router = APIRouter(tags=["sync"])


@router.get(
    "/sync", response_model=SyncDelta, responses={204: {"description": "Nothing has changed"}}
)
async def sync_church(
    church_id: Annotated[UUID, Query(alias="churchId")],
    device_id: DeviceId,
    request: Request,
    since: str = "",
) -> SyncDelta | Response:
    # Not the ReadConnection dependency: resolving it is a sixth of an unchanged sync's time.
    services = await get_services(request)
    async with services.database.read_engine.connect() as connection:
        delta = await service.build_sync_delta(connection, church_id, device_id, since)
    return delta or Response(status_code=204)
