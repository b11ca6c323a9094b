import asyncio
from dataclasses import dataclass, field
from uuid import UUID

MAX_QUEUED_MESSAGES = 100


@dataclass(eq=False, slots=True)
class LiveClient:
    """One socket. It drains its own queue, so a stalled socket delays no other."""

    device_id: UUID
    church_ids: set[UUID] = field(default_factory=set)
    # Orders the reloads of `church_ids`, so that an old result never replaces a newer one.
    follows_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    dropped: asyncio.Future[None] = field(default_factory=asyncio.Future)
    # An asyncio.Queue would add 3 KB to every socket.
    _messages: list[str] = field(default_factory=list)
    _has_messages: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_message(self, message: str) -> None:
        if len(self._messages) >= MAX_QUEUED_MESSAGES:
            self.drop()
            return
        self._messages.append(message)
        self._has_messages.set()

    async def dequeue_message(self) -> str:
        if not self._messages:
            self._has_messages.clear()
            await self._has_messages.wait()
        return self._messages.pop(0)

    def drop(self) -> None:
        """End the connection. The app reconnects, and fetches what it missed over HTTP."""
        if not self.dropped.done():
            self.dropped.set_result(None)
