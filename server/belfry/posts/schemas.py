from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from belfry.attachments.schemas import PostAttachment
from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.core.schemas import ApiModel, BlankAsNone, BoundedDateTime, RequestModel
from belfry.posts.models import PostStatus
from belfry.push.models import PushStatus


def remove_duplicates(list_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(list_ids))


class PostInput(RequestModel):
    """A draft may have an empty `title` and `listIds`; any other status needs both."""

    title: str = Field(max_length=120)
    body: str = Field(default="", max_length=20_000)
    list_ids: Annotated[
        list[UUID], Field(max_length=MAX_LISTS_PER_CHURCH), AfterValidator(remove_duplicates)
    ]
    pinned: bool = False
    status: PostStatus = PostStatus.DRAFT
    publish_at: BoundedDateTime | None = Field(
        default=None,
        description="For status `scheduled`. A time with no UTC offset is in church time.",
    )
    send_push: bool = False
    push_text: Annotated[str | None, Field(max_length=140), BlankAsNone] = None


class PostCreation(PostInput):
    id: UUID = Field(default_factory=uuid4, description="Makes a retried request create one post.")


class PostUpdate(PostInput):
    version: int = Field(description="The version that the edit is based on.")
    edit_id: UUID = Field(
        default_factory=uuid4,
        description="The same in each retry of one edit, so that a retry may carry corrections.",
    )


class StaffPost(ApiModel):
    id: UUID
    church_id: UUID
    author_id: UUID | None
    list_ids: list[UUID]
    title: str
    body: str
    pinned: bool
    status: PostStatus
    publish_at: datetime | None
    send_push: bool
    push_text: str | None
    push_status: PushStatus
    push_recipient_count: int
    push_displayed_count: int
    attachments: list[PostAttachment]
    version: int
    edited_at: datetime | None
    updated_at: datetime


class PostStatusCounts(ApiModel):
    draft: int
    scheduled: int
    published: int
    withdrawn: int


class PushAudience(ApiModel):
    recipient_count: int
