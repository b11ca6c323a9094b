from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.churches.schemas import ChurchSummary
from belfry.churches.service import get_active_church
from belfry.core.channels import Channel, notify_channel
from belfry.core.errors import ConflictError, ForbiddenError, NotFoundError
from belfry.core.limits import MAX_FOLLOWS_PER_DEVICE
from belfry.devices.errors import DeviceNotRegisteredError
from belfry.devices.models import Device
from belfry.lists.models import ChurchList, ListVisibility
from belfry.subscriptions.models import Follow, Subscription
from belfry.subscriptions.schemas import ChurchFollow, ListSubscription, SubscriptionsInput


async def lock_device(session: AsyncSession, device_id: UUID) -> None:
    """Serialize the subscription changes of one device. Raise if it is not registered."""
    if await session.get(Device, device_id, with_for_update={"key_share": True}) is None:
        raise DeviceNotRegisteredError


async def list_follows(session: AsyncSession, device_id: UUID) -> list[ChurchFollow]:
    subscriptions_by_church: dict[UUID, list[ListSubscription]] = defaultdict(list)
    for church_id, subscription in await session.execute(
        select(ChurchList.church_id, Subscription)
        .join(ChurchList)
        .where(Subscription.device_id == device_id)
        .order_by(ChurchList.sort_order)
    ):
        subscriptions_by_church[church_id].append(ListSubscription.model_validate(subscription))

    follows = await session.execute(
        select(Follow, Church)
        .join(Church)
        .where(Follow.device_id == device_id)
        .order_by(Follow.followed_at)
    )
    return [
        ChurchFollow(
            church=ChurchSummary.model_validate(church),
            notify_enabled=follow.notify_enabled,
            followed_at=follow.followed_at,
            subscriptions=subscriptions_by_church[church.id],
        )
        for follow, church in follows
    ]


async def get_follow(session: AsyncSession, device_id: UUID, church_id: UUID) -> ChurchFollow:
    follows = await list_follows(session, device_id)
    return next(follow for follow in follows if follow.church.id == church_id)


async def follow_church(session: AsyncSession, device_id: UUID, church_id: UUID) -> Follow:
    """Return the device's follow of the church, and create it if there is none."""
    await lock_device(session, device_id)
    await get_active_church(session, church_id)
    follow = await session.get(Follow, (device_id, church_id))
    if follow is not None:
        return follow

    follow_count = await session.scalar(select(func.count()).where(Follow.device_id == device_id))
    if (follow_count or 0) >= MAX_FOLLOWS_PER_DEVICE:
        raise ConflictError(
            f"The device has reached MAX_FOLLOWS_PER_DEVICE={MAX_FOLLOWS_PER_DEVICE}",
            code="too_many_follows",
        )
    follow = Follow(device_id=device_id, church_id=church_id)
    session.add(follow)
    await notify_channel(session, Channel.FOLLOWS_CHANGED, device_id)
    return follow


async def save_subscriptions(
    session: AsyncSession, device_id: UUID, choices: SubscriptionsInput
) -> ChurchFollow:
    """Follow the church and apply `choices.lists`. A list that is not named stays as it is."""
    follow = await follow_church(session, device_id, choices.church_id)
    follow.notify_enabled = choices.notify_enabled

    # FOR SHARE: a list cannot become private or deleted between this check and the commit.
    church_lists = await session.scalars(
        select(ChurchList)
        .where(ChurchList.church_id == choices.church_id)
        .order_by(ChurchList.id)
        .with_for_update(read=True)
    )
    lists_by_id = {church_list.id: church_list for church_list in church_lists}
    current_list_ids = set(
        await session.scalars(
            select(Subscription.list_id).where(Subscription.device_id == device_id)
        )
    )

    push_enabled_by_list_id: dict[UUID, bool] = {}
    for choice in choices.lists:
        church_list = lists_by_id.get(choice.list_id)
        if church_list is None:
            raise NotFoundError(f"No list with list_id={choice.list_id} in the church")
        # A phone can name a list that was deleted after its last sync.
        if not choice.subscribed or church_list.deleted_at:
            continue
        is_private = church_list.visibility == ListVisibility.PRIVATE
        if is_private and church_list.id not in current_list_ids:
            raise ForbiddenError(
                f"List list_id={church_list.id} is private", code="join_code_required"
            )
        push_enabled_by_list_id[church_list.id] = choice.push_enabled

    removed_list_ids = {choice.list_id for choice in choices.lists} - push_enabled_by_list_id.keys()
    await session.execute(
        delete(Subscription).where(
            Subscription.device_id == device_id, Subscription.list_id.in_(removed_list_ids)
        )
    )
    await upsert_subscriptions(session, device_id, push_enabled_by_list_id)
    return await get_follow(session, device_id, choices.church_id)


async def upsert_subscriptions(
    session: AsyncSession, device_id: UUID, push_enabled_by_list_id: dict[UUID, bool]
) -> None:
    if not push_enabled_by_list_id:
        return
    statement = insert(Subscription).values(
        [
            {"device_id": device_id, "list_id": list_id, "push_enabled": push_enabled}
            for list_id, push_enabled in push_enabled_by_list_id.items()
        ]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Subscription.device_id, Subscription.list_id],
            set_={"push_enabled": statement.excluded.push_enabled},
        )
    )


async def unfollow_church(session: AsyncSession, device_id: UUID, church_id: UUID) -> None:
    await lock_device(session, device_id)
    church_list_ids = select(ChurchList.id).where(ChurchList.church_id == church_id)
    await session.execute(
        delete(Subscription).where(
            Subscription.device_id == device_id, Subscription.list_id.in_(church_list_ids)
        )
    )
    await session.execute(
        delete(Follow).where(Follow.device_id == device_id, Follow.church_id == church_id)
    )
    await notify_channel(session, Channel.FOLLOWS_CHANGED, device_id)
