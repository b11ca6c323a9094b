"""Routes that set up end-to-end tests. Only `dev.server end-to-end` serves them."""

from datetime import timedelta
from typing import cast
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import select, update

from belfry.adapters.email import Email
from belfry.church_requests.models import ChurchRequest
from belfry.churches.models import ChurchStatus
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.rate_limits import AttemptCounter
from belfry.core.schemas import ApiModel
from belfry.lists.models import ChurchList
from belfry.posts.models import Post, PostStatus
from belfry.web.dependencies import AppServices, ChurchId, Transaction
from dev.fakes import FakeEmailSender
from dev.seed.content import JOIN_CODE, SHOWCASE_FIELDS
from dev.seed.logins import PASSWORD
from dev.seed.showcase import create_showcase_church

router = APIRouter(prefix="/dev", include_in_schema=False)


class ChurchOptions(ApiModel):
    name: str
    has_content: bool


class TestChurch(ApiModel):
    id: UUID
    name: str
    list_ids: dict[str, UUID]
    join_code: str
    owner_email: str
    editor_email: str
    password: str


@router.post("/churches")
async def create_test_church(
    options: ChurchOptions, session: Transaction, services: AppServices
) -> TestChurch:
    """Create a copy of the showcase church, with staff accounts of its own."""
    suffix = uuid4().hex[:6]
    owner_email, editor_email = f"office-{suffix}@example.org", f"youth-{suffix}@example.org"
    church = await create_showcase_church(
        session,
        services.file_storage,
        SHOWCASE_FIELDS.model_copy(update={"name": options.name}),
        owner_email=owner_email,
        editor_email=editor_email,
        has_content=options.has_content,
    )
    church_lists = await session.scalars(select(ChurchList).filter_by(church_id=church.id))
    return TestChurch(
        id=church.id,
        name=church.name,
        list_ids={church_list.name: church_list.id for church_list in church_lists},
        join_code=JOIN_CODE,
        owner_email=owner_email,
        editor_email=editor_email,
        password=PASSWORD,
    )


@router.post("/churches/{churchId}/hide", status_code=204)
async def hide_church(church_id: ChurchId, session: Transaction) -> None:
    await increment_revision(session, church_id)
    (await lock_church(session, church_id)).status = ChurchStatus.HIDDEN


@router.post("/churches/{churchId}/advance-schedule", status_code=204)
async def advance_schedule(church_id: ChurchId, minutes: int, session: Transaction) -> None:
    """Make `minutes` pass for one church's scheduled posts. Parallel tests share the clock."""
    await session.execute(
        update(Post)
        .where(Post.church_id == church_id, Post.status == PostStatus.SCHEDULED)
        .values(publish_at=Post.publish_at - timedelta(minutes=minutes))
    )


@router.post("/advance-rate-limits", status_code=204)
async def advance_rate_limits(minutes: int, session: Transaction) -> None:
    await session.execute(
        update(AttemptCounter).values(
            expires_at=AttemptCounter.expires_at - timedelta(minutes=minutes)
        )
    )


@router.get("/emails")
async def list_emails(recipient: str, services: AppServices) -> list[Email]:
    sent_emails = cast(FakeEmailSender, services.email_sender).sent_emails
    return [email for email in sent_emails if email.recipient == recipient]


@router.get("/church-request-statuses")
async def list_church_request_statuses(email: str, session: Transaction) -> list[str]:
    return list(await session.scalars(select(ChurchRequest.status).filter_by(email=email)))
