import asyncio
from dataclasses import dataclass, field
from uuid import UUID

MAX_QUEUED_MESSAGES = 100


@dataclass(eq=False)
class LiveClient:
    """One socket. It drains its own queue, so a stalled socket delays no other."""

    device_id: UUID
    church_ids: set[UUID] = field(default_factory=set)
    # Orders the reloads of `church_ids`, so that an old result never replaces a newer one.
    follows_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    outbox: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_MESSAGES))
    dropped: asyncio.Future[None] = field(default_factory=asyncio.Future)

    def enqueue_message(self, message: str) -> None:
        try:
            self.outbox.put_nowait(message)
        except asyncio.QueueFull:
            self.drop()

    def drop(self) -> None:
        """End the connection. The app reconnects, and fetches what it missed over HTTP."""
        if not self.dropped.done():
            self.dropped.set_result(None)
