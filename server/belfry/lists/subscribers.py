"""Changes that staff make to a list's subscriptions."""

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.devices.models import Device
from belfry.lists.models import ChurchList
from belfry.subscriptions.models import Follow, Subscription


async def subscribe_followers(session: AsyncSession, church_list: ChurchList) -> None:
    """Subscribe each device that has a subscription in the church. Call it before locking lists.

    A follower with no subscriptions sees every public list, and a subscription would hide the
    others. A device that has push off for all its lists gets it off for `church_list` too.
    """
    # FOR SHARE: no device can unfollow between the insert's snapshot and the commit.
    await session.execute(
        select(Device.id)
        .join(Follow)
        .where(Follow.church_id == church_list.church_id)
        .with_for_update(read=True, of=Device)
    )
    subscribers = (
        select(
            Subscription.device_id, literal(church_list.id), func.bool_or(Subscription.push_enabled)
        )
        .join(ChurchList)
        .where(ChurchList.church_id == church_list.church_id)
        .group_by(Subscription.device_id)
    )
    await session.execute(
        insert(Subscription)
        .from_select(["device_id", "list_id", "push_enabled"], subscribers)
        .on_conflict_do_nothing()
    )


async def remove_subscribers(session: AsyncSession, church_list: ChurchList) -> None:
    """The caller must hold `church_list` FOR UPDATE, or a concurrent subscription could survive."""
    await session.execute(delete(Subscription).where(Subscription.list_id == church_list.id))
