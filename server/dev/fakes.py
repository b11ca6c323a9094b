from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from belfry.adapters.email import Email


@dataclass
class FakeEmailSender:
    """Prints each email to the terminal, and records it."""

    sent_emails: list[Email] = field(default_factory=list)

    async def send(self, email: Email) -> None:
        self.sent_emails.append(email)
        print(f"\nTo: {email.recipient}\nSubject: {email.subject}\n\n{email.text}\n", flush=True)


@dataclass(frozen=True)
class SentPush:
    tokens: list[str]
    text: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    """Records each push in memory."""

    sent_pushes: list[SentPush] = field(default_factory=list)

    async def send(self, tokens: Sequence[str], text: str, data: Mapping[str, str]) -> None:
        self.sent_pushes.append(SentPush(list(tokens), text, dict(data)))
