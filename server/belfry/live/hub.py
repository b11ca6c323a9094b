"""The sockets of one server process, and the fan-out of database notifications to them."""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

from sqlalchemy import select

from belfry.core.database import Database
from belfry.live.client import LiveClient
from belfry.live.schemas import ChurchChangedMessage, LiveMessage, PushReceivedMessage
from belfry.push.service import get_push, list_unacknowledged_devices
from belfry.subscriptions.models import Follow

# Merges a burst of edits into one message, and lets a new post's push go out ahead of it.
CHURCH_CHANGE_DELAY_SECONDS = 0.5
# Spreads the requests that follow one broadcast to about 100 devices a second for each process.
JITTER_MS_PER_CLIENT = 10

ClientIndex = dict[UUID, set[LiveClient]]


def remove_from_index(index: ClientIndex, key: UUID, client: LiveClient) -> None:
    clients = index.get(key, set())
    clients.discard(client)
    if not clients:
        index.pop(key, None)


def broadcast_message(clients: Collection[LiveClient], message: LiveMessage) -> None:
    text = message.model_dump_json()
    for client in clients:
        client.enqueue_message(text)


class LiveHub:
    """Invariant: a client that stays in the hub misses no event after `add_client` returns."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._clients_by_device_id: ClientIndex = {}
        self._clients_by_church_id: ClientIndex = {}
        self._changed_church_ids: set[UUID] = set()
        self._is_admitting = asyncio.Event()

    @contextmanager
    def admit_clients(self) -> Iterator[None]:
        """Hold this while notifications are being received. Leaving it drops every client."""
        self._is_admitting.set()
        try:
            yield
        finally:
            self._is_admitting.clear()
            for client in chain.from_iterable(self._clients_by_device_id.values()):
                client.drop()

    async def add_client(self, client: LiveClient) -> None:
        await self._is_admitting.wait()
        self._clients_by_device_id.setdefault(client.device_id, set()).add(client)
        await self._load_follows(client)

    def remove_client(self, client: LiveClient) -> None:
        client.drop()
        remove_from_index(self._clients_by_device_id, client.device_id, client)
        self._set_church_ids(client, set())

    async def reload_follows(self, device_id: UUID) -> None:
        for client in list(self._clients_by_device_id.get(device_id, ())):
            await self._load_follows(client)

    def schedule_church_change(self, church_id: UUID) -> None:
        if church_id in self._clients_by_church_id and church_id not in self._changed_church_ids:
            self._changed_church_ids.add(church_id)
            asyncio.get_running_loop().call_later(
                CHURCH_CHANGE_DELAY_SECONDS, self._broadcast_church_change, church_id
            )

    async def broadcast_push(self, message_id: UUID) -> None:
        """The recipients were resolved just before this signal, and are not checked again."""
        async with self._database.read_engine.connect() as connection:
            push = await get_push(connection, message_id)
            followers = self._clients_by_church_id.get(push.church_id)
            if not followers:
                return
            device_ids = await list_unacknowledged_devices(
                connection, message_id, {client.device_id for client in followers}
            )
        clients = [
            client
            for device_id in device_ids
            for client in self._clients_by_device_id.get(device_id, ())
        ]
        max_jitter_ms = len(clients) * JITTER_MS_PER_CLIENT
        broadcast_message(clients, PushReceivedMessage(push=push, max_jitter_ms=max_jitter_ms))

    def _broadcast_church_change(self, church_id: UUID) -> None:
        self._changed_church_ids.remove(church_id)
        clients = self._clients_by_church_id.get(church_id, set())
        max_jitter_ms = len(clients) * JITTER_MS_PER_CLIENT
        broadcast_message(
            clients, ChurchChangedMessage(church_id=church_id, max_jitter_ms=max_jitter_ms)
        )

    async def _load_follows(self, client: LiveClient) -> None:
        async with client.follows_lock:
            async with self._database.read_engine.connect() as connection:
                church_ids = await connection.scalars(
                    select(Follow.church_id).where(Follow.device_id == client.device_id)
                )
            # The socket can have closed during the query.
            if not client.dropped.done():
                self._set_church_ids(client, set(church_ids))

    def _set_church_ids(self, client: LiveClient, church_ids: set[UUID]) -> None:
        for church_id in client.church_ids - church_ids:
            remove_from_index(self._clients_by_church_id, church_id, client)
        for church_id in church_ids:
            self._clients_by_church_id.setdefault(church_id, set()).add(client)
        client.church_ids = church_ids
