from uuid import UUID

from belfry.core.schemas import ApiModel


class PostAttachment(ApiModel):
    id: UUID
    file_name: str
    mime_type: str
    size_bytes: int
    page_count: int | None
    width: int | None
    height: int | None
