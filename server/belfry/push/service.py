"""A device's pending deliveries."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.core.columns import list_schema_columns
from belfry.push.models import PushDelivery, PushMessage
from belfry.push.recipients import select_push_subscriptions
from belfry.push.schemas import MAX_PUSHES_PER_REQUEST, Push
from belfry.subscriptions.models import Subscription

SELECT_PUSHES = select(
    *list_schema_columns(PushMessage, Push), Church.name.label("church_name")
).join_from(PushMessage, Church)

IS_STILL_RECIPIENT = (
    select_push_subscriptions()
    .where(
        Subscription.device_id == PushDelivery.device_id,
        Subscription.list_id == any_(PushMessage.list_ids),
    )
    .correlate(PushDelivery, PushMessage)
    .exists()
)


def build_pending_filter() -> ColumnElement[bool]:
    """Match the unacknowledged, unexpired deliveries whose device is still a recipient."""
    is_unexpired = PushMessage.expires_at > get_now()
    return PushDelivery.acknowledged_at.is_(None) & is_unexpired & IS_STILL_RECIPIENT


async def get_push(connection: AsyncConnection, message_id: UUID) -> Push:
    rows = await connection.execute(SELECT_PUSHES.where(PushMessage.id == message_id))
    return Push.model_validate(rows.one())


async def list_pending_pushes(connection: AsyncConnection, device_id: UUID) -> list[Push]:
    """Return the oldest pending pushes. Acknowledging them brings the next ones into range."""
    rows = await connection.execute(
        SELECT_PUSHES.join(PushDelivery, PushDelivery.message_id == PushMessage.id)
        .where(PushDelivery.device_id == device_id, build_pending_filter())
        .order_by(PushMessage.created_at)
        .limit(MAX_PUSHES_PER_REQUEST)
    )
    return [Push.model_validate(row) for row in rows]


async def list_pending_devices(
    connection: AsyncConnection, message_id: UUID, device_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return those of `device_ids` for which the message is pending."""
    pending_ids = await connection.scalars(
        select(PushDelivery.device_id)
        .join(PushMessage, PushMessage.id == PushDelivery.message_id)
        .where(PushMessage.id == message_id, build_pending_filter())
        .where(PushDelivery.device_id == any_(literal(list(device_ids), ARRAY(Uuid))))
    )
    return pending_ids.all()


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
