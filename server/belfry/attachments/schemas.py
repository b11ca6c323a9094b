from uuid import UUID

from pydantic import Field

from belfry.core.schemas import ApiModel, RequestModel


class PostAttachment(ApiModel):
    id: UUID
    file_name: str
    mime_type: str
    size_bytes: int
    page_count: int | None
    width: int | None
    height: int | None


class VisibilityQuery(RequestModel):
    attachment_ids: list[UUID] = Field(max_length=1000)


class AttachmentVisibility(ApiModel):
    hidden_ids: list[UUID]
