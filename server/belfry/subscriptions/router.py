from fastapi import APIRouter

from belfry.subscriptions import service
from belfry.subscriptions.schemas import ChurchFollow, SubscriptionsInput
from belfry.web.dependencies import ChurchId, DeviceId, Transaction

router = APIRouter(tags=["subscriptions"])


@router.put("/subscriptions")
async def save_subscriptions(
    choices: SubscriptionsInput, device_id: DeviceId, session: Transaction
) -> ChurchFollow:
    return await service.save_subscriptions(session, device_id, choices)


@router.delete("/follows/{churchId}", status_code=204)
async def unfollow_church(church_id: ChurchId, device_id: DeviceId, session: Transaction) -> None:
    await service.unfollow_church(session, device_id, church_id)
