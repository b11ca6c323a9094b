"""Pages of a request queue."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.church_requests.models import ChurchRequest
from belfry.custom_apps.models import CustomAppRequest

PAGE_SIZE = 20

QueuedRequest = TypeVar("QueuedRequest", ChurchRequest, CustomAppRequest)


@dataclass(frozen=True)
class QueuePage(Generic[QueuedRequest]):
    requests: Sequence[QueuedRequest]
    status: str
    number: int
    has_next: bool


async def get_queue_page(
    session: AsyncSession, model: type[QueuedRequest], status: str, page_number: int
) -> QueuePage[QueuedRequest]:
    """Waiting requests come oldest first, and decided ones newest first."""
    result = await session.scalars(
        select(model)
        .filter_by(status=status)
        .order_by(model.created_at if status == "new" else model.created_at.desc(), model.id)
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
    )
    requests = result.all()
    return QueuePage(requests[:PAGE_SIZE], status, page_number, len(requests) > PAGE_SIZE)
