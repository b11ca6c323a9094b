"""A device's pending deliveries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.core.columns import list_schema_columns
from belfry.push.models import PushDelivery, PushMessage
from belfry.push.recipients import select_push_subscriptions
from belfry.push.schemas import MAX_PUSHES_PER_REQUEST, Push
from belfry.subscriptions.models import Subscription


def select_pending_pushes() -> Select[*tuple[Any, ...]]:
    """Select unacknowledged, unexpired deliveries whose device is still a recipient."""
    sender = aliased(Church)
    is_still_recipient = (
        select_push_subscriptions()
        .where(
            Subscription.device_id == PushDelivery.device_id,
            Subscription.list_id == any_(PushMessage.list_ids),
        )
        .exists()
    )
    return (
        select(*list_schema_columns(PushMessage, Push), sender.name.label("church_name"))
        .join_from(PushDelivery, PushMessage, PushMessage.id == PushDelivery.message_id)
        .join(sender, sender.id == PushMessage.church_id)
        .where(PushDelivery.acknowledged_at.is_(None), PushMessage.expires_at > get_now())
        .where(is_still_recipient)
    )


async def list_pending_pushes(connection: AsyncConnection, device_id: UUID) -> list[Push]:
    rows = await connection.execute(
        select_pending_pushes()
        .where(PushDelivery.device_id == device_id)
        .order_by(PushMessage.created_at)
        .limit(MAX_PUSHES_PER_REQUEST)
    )
    return [Push.model_validate(row) for row in rows]


async def acknowledge_pushes(
    connection: AsyncConnection, device_id: UUID, message_ids: Sequence[UUID]
) -> None:
    acknowledged = (
        update(PushDelivery)
        .where(
            PushDelivery.device_id == device_id,
            PushDelivery.message_id.in_(message_ids),
            PushDelivery.acknowledged_at.is_(None),
        )
        .values(acknowledged_at=get_now())
        .returning(PushDelivery.message_id)
        .cte()
    )
    await connection.execute(
        update(PushMessage)
        .where(PushMessage.id == acknowledged.c.message_id)
        .values(displayed_count=PushMessage.displayed_count + 1)
    )
