from collections.abc import Mapping, Sequence
from typing import Protocol


class PushSender(Protocol):
    async def send(self, tokens: Sequence[str], text: str, data: Mapping[str, str]) -> None:
        """Deliver `text` to `tokens`. A repeated call with one `data["id"]` delivers once."""
