from fastapi import APIRouter

from belfry.churches import service
from belfry.churches.schemas import ChurchDetail
from belfry.subscriptions.access import get_reader_access
from belfry.web.dependencies import ChurchId, OptionalDeviceId, ReadConnection

router = APIRouter(tags=["churches"])


@router.get("/churches/{churchId}")
async def get_church(
    church_id: ChurchId, connection: ReadConnection, device_id: OptionalDeviceId = None
) -> ChurchDetail:
    access = await get_reader_access(connection, church_id, device_id)
    return await service.get_church_detail(connection, church_id, access.visible_list_ids)
