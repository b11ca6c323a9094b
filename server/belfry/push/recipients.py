from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church, ChurchStatus
from belfry.devices.models import Device
from belfry.lists.models import ChurchList
from belfry.subscriptions.models import Follow, Subscription


def select_push_subscriptions() -> Select[UUID, UUID]:
    """Select the (device_id, list_id) pairs that may receive a push now."""
    return (
        select(Subscription.device_id, Subscription.list_id)
        .join(ChurchList, ChurchList.id == Subscription.list_id)
        .join(Church, Church.id == ChurchList.church_id)
        .join(
            Follow, (Follow.device_id == Subscription.device_id) & (Follow.church_id == Church.id)
        )
        .where(Subscription.push_enabled, Follow.notify_enabled)
        .where(Church.status == ChurchStatus.ACTIVE)
    )


def select_recipient_tokens(list_ids: Sequence[UUID]) -> Select[str | None]:
    """Select one token for each device, however many of `list_ids` it subscribes to."""
    device_ids = (
        select_push_subscriptions()
        .with_only_columns(Subscription.device_id)
        .where(Subscription.list_id.in_(list_ids))
    )
    return select(Device.push_token).where(
        Device.push_token.is_not(None), Device.id.in_(device_ids)
    )


async def count_recipients(session: AsyncSession, list_ids: Sequence[UUID]) -> int:
    tokens = select_recipient_tokens(list_ids).subquery()
    return (await session.execute(select(func.count()).select_from(tokens))).scalar_one()


async def list_recipient_tokens(session: AsyncSession, list_ids: Sequence[UUID]) -> list[str]:
    # One array is parsed several times faster than a row for each token.
    tokens = select_recipient_tokens(list_ids).with_only_columns(func.array_agg(Device.push_token))
    return await session.scalar(tokens) or []
