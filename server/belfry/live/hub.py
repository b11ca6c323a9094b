"""The sockets of one server process, and the fan-out of database notifications to them."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from belfry.core.database import Database
from belfry.live.schemas import ChurchChangedMessage, PushReceivedMessage
from belfry.push.models import PushDelivery, PushMessage
from belfry.push.schemas import Push
from belfry.push.service import select_pending_pushes
from belfry.subscriptions.models import Follow


@dataclass(eq=False)
class LiveClient:
    device_id: UUID
    church_ids: set[UUID] = field(default_factory=set)
    # Each socket drains its own queue, so a stalled socket delays no other.
    outbox: asyncio.Queue[str] = field(default_factory=asyncio.Queue)


class LiveHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._clients_by_device_id: dict[UUID, set[LiveClient]] = defaultdict(set)

    async def add_client(self, client: LiveClient) -> None:
        self._clients_by_device_id[client.device_id].add(client)
        await self.reload_follows(client.device_id)

    def remove_client(self, client: LiveClient) -> None:
        clients = self._clients_by_device_id[client.device_id]
        clients.discard(client)
        if not clients:
            del self._clients_by_device_id[client.device_id]

    async def reload_follows(self, device_id: UUID) -> None:
        if device_id not in self._clients_by_device_id:
            return
        async with self._database.read_engine.connect() as connection:
            statement = select(Follow.church_id).where(Follow.device_id == device_id)
            church_ids = set(await connection.scalars(statement))
        for client in self._clients_by_device_id.get(device_id, ()):
            client.church_ids = church_ids

    async def broadcast_church_change(self, church_id: UUID) -> None:
        message = ChurchChangedMessage(church_id=church_id).model_dump_json()
        for clients in self._clients_by_device_id.values():
            for client in clients:
                if church_id in client.church_ids:
                    client.outbox.put_nowait(message)

    async def broadcast_push(self, message_id: UUID) -> None:
        device_ids = literal(list(self._clients_by_device_id), ARRAY(Uuid))
        async with self._database.read_engine.connect() as connection:
            rows = await connection.execute(
                select_pending_pushes()
                .add_columns(PushDelivery.device_id)
                .where(PushMessage.id == message_id, PushDelivery.device_id == any_(device_ids))
            )
        for row in rows:
            message = PushReceivedMessage(push=Push.model_validate(row)).model_dump_json()
            for client in self._clients_by_device_id.get(row.device_id, ()):
                client.outbox.put_nowait(message)
