"""A device's pending deliveries."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, func, intersect, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.core.columns import list_schema_columns, select_values
from belfry.push.models import PushDelivery, PushMessage
from belfry.push.recipients import select_push_subscriptions
from belfry.push.schemas import MAX_PUSHES_PER_REQUEST, Push
from belfry.subscriptions.models import Subscription

SELECT_PUSHES = select(
    *list_schema_columns(PushMessage, Push), Church.name.label("church_name")
).join_from(PushMessage, Church)


async def get_push(connection: AsyncConnection, message_id: UUID) -> Push:
    rows = await connection.execute(SELECT_PUSHES.where(PushMessage.id == message_id))
    return Push.model_validate(rows.one())


async def list_pending_pushes(connection: AsyncConnection, device_id: UUID) -> list[Push]:
    """Return the oldest unacknowledged, unexpired pushes that the device may still receive."""
    is_still_recipient = (
        select_push_subscriptions()
        .where(Subscription.device_id == device_id)
        .where(Subscription.list_id == any_(PushMessage.list_ids))
        .correlate(PushMessage)
        .exists()
    )
    rows = await connection.execute(
        SELECT_PUSHES.join(PushDelivery, PushDelivery.message_id == PushMessage.id)
        .where(PushDelivery.device_id == device_id, PushDelivery.acknowledged_at.is_(None))
        .where(PushMessage.expires_at > get_now(), is_still_recipient)
        .order_by(PushMessage.created_at)
        .limit(MAX_PUSHES_PER_REQUEST)
    )
    return [Push.model_validate(row) for row in rows]


async def list_unacknowledged_devices(
    connection: AsyncConnection, message_id: UUID, device_ids: Collection[UUID]
) -> list[UUID]:
    """Return those of `device_ids` that have an unacknowledged delivery of the message."""
    # INTERSECT is linear under every plan. `= ANY` is quadratic under a prepared statement's.
    matches = intersect(
        select(PushDelivery.device_id).filter_by(message_id=message_id, acknowledged_at=None),
        select_values([device_id.hex for device_id in device_ids], Uuid()),
    ).subquery()
    return await connection.scalar(select(func.array_agg(matches.c.device_id))) or []


async def acknowledge_pushes(
    session: AsyncSession, device_id: UUID, message_ids: Sequence[UUID]
) -> None:
    """Lock only the device's own rows; `count_acknowledgements` updates the shared messages."""
    await session.execute(
        update(PushDelivery)
        .where(
            PushDelivery.device_id == device_id,
            PushDelivery.message_id.in_(message_ids),
            PushDelivery.acknowledged_at.is_(None),
        )
        .values(acknowledged_at=get_now())
        .execution_options(synchronize_session=False)
    )
