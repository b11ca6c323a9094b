from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from belfry.adapters.email import EmailSender
from belfry.adapters.push import PushSender
from belfry.adapters.storage import FileStorage
from belfry.core.database import Database
from belfry.core.settings import Settings


@dataclass(frozen=True)
class Services:
    """The server's external systems. An entry point chooses the implementations."""

    database: Database
    email_sender: EmailSender
    file_storage: FileStorage
    push_sender: PushSender


@dataclass(frozen=True)
class Job:
    """Recurring work. Every process runs every job, so `run` must be safe to run in parallel."""

    name: str
    interval: timedelta
    run: Callable[[Settings, Services], Awaitable[None]]
