from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from belfry.attachments.schemas import PostAttachment
from belfry.core.schemas import ApiModel
from belfry.core.sort_keys import build_sort_key


class ReaderPost(ApiModel):
    id: UUID
    church_id: UUID
    list_ids: list[UUID]
    title: str
    body: str
    pinned: bool
    publish_at: datetime
    edited_at: datetime | None
    updated_at: datetime
    attachments: list[PostAttachment]

    @computed_field
    def sort_key(self) -> str:
        """Orders the feed, and is the `cursor` for the posts that are older than this one."""
        return build_sort_key(self.publish_at, self.id)
