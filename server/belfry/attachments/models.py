from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    page_count: Mapped[int | None]
    created_at: Mapped[CreationTime]
