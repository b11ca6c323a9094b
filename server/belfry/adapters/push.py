from collections.abc import Mapping, Sequence
from typing import Protocol


class TransientPushError(Exception):
    """A send that can succeed later without any change. The scheduler retries it."""


class PushSender(Protocol):
    async def send(self, tokens: Sequence[str], text: str, data: Mapping[str, str]) -> None:
        """Deliver `text` to `tokens`. A repeated call with one `data["id"]` delivers once.

        Any error but TransientPushError fails the message until staff retry it.
        """
