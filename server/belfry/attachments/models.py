from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    # Null once the attachment or its post is deleted. A job then deletes its files and this row.
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    # PDF only.
    page_count: Mapped[int | None]
    # Images only.
    width: Mapped[int | None]
    height: Mapped[int | None]
    preview_storage_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
