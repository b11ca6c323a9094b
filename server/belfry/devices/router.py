from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.devices import service
from belfry.devices.schemas import DeviceDetail, DeviceInput
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/devices/{deviceId}", tags=["devices"])

PathDeviceId = Annotated[UUID, Path(alias="deviceId")]


@router.put("")
async def save_device(
    device_id: PathDeviceId, device: DeviceInput, session: Transaction
) -> DeviceDetail:
    await service.save_device(session, device_id, device)
    return await service.get_device_detail(session, device_id)


@router.get("")
async def get_device(device_id: PathDeviceId, session: Transaction) -> DeviceDetail:
    return await service.get_device_detail(session, device_id)


@router.delete("", status_code=204)
async def delete_device(device_id: PathDeviceId, session: Transaction) -> None:
    await service.delete_device(session, device_id)
