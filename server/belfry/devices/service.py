from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.channels import Channel, notify_channel
from belfry.core.clock import get_now
from belfry.devices.errors import DeviceNotRegisteredError
from belfry.devices.models import Device
from belfry.devices.schemas import DeviceDetail, DeviceInput
from belfry.push.models import PushDelivery
from belfry.subscriptions.service import list_follows


async def save_device(session: AsyncSession, device_id: UUID, device: DeviceInput) -> None:
    values = {**device.model_dump(by_alias=False), "last_seen_at": get_now().date()}
    await session.execute(
        insert(Device)
        .values(id=device_id, **values)
        .on_conflict_do_update(index_elements=[Device.id], set_=values)
    )


async def get_device_detail(session: AsyncSession, device_id: UUID) -> DeviceDetail:
    device = await session.get(Device, device_id)
    if device is None:
        raise DeviceNotRegisteredError
    return DeviceDetail(
        platform=device.platform,
        text_size=device.text_size,
        follows=await list_follows(session, device_id),
    )


async def delete_device(session: AsyncSession, device_id: UUID) -> None:
    """Delete every row that names the device. Follows and subscriptions cascade."""
    await session.execute(delete(Device).where(Device.id == device_id))
    await session.execute(delete(PushDelivery).where(PushDelivery.device_id == device_id))
    await notify_channel(session, Channel.FOLLOWS_CHANGED, device_id)
