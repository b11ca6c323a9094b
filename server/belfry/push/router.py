from fastapi import APIRouter

from belfry.core.schemas import Page
from belfry.push import service
from belfry.push.schemas import Push, PushAcknowledgement
from belfry.web.dependencies import DeviceId, ReadConnection, Transaction

router = APIRouter(tags=["pushes"])


@router.get("/pushes")
async def list_pushes(device_id: DeviceId, connection: ReadConnection) -> Page[Push]:
    return Page(items=await service.list_pending_pushes(connection, device_id), next_cursor=None)


@router.post("/pushes/ack", status_code=204)
async def acknowledge_pushes(
    acknowledgement: PushAcknowledgement, device_id: DeviceId, session: Transaction
) -> None:
    await service.acknowledge_pushes(await session.connection(), device_id, acknowledgement.ids)
