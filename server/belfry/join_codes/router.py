from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.join_codes import service
from belfry.join_codes.schemas import JoinInput
from belfry.subscriptions.schemas import ChurchFollow
from belfry.web.dependencies import ClientAddress, DeviceId, Transaction

router = APIRouter(tags=["join_codes"])


@router.post("/lists/{listId}/join")
async def join_list(
    list_id: Annotated[UUID, Path(alias="listId")],
    body: JoinInput,
    device_id: DeviceId,
    client_address: ClientAddress,
    session: Transaction,
) -> ChurchFollow:
    """The code is compared ignoring case and surrounding spaces."""
    return await service.join_list(session, list_id, body.code, device_id, client_address)
