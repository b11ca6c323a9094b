from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class PostStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_feed", "church_id", "status", "pinned", "publish_at", "id"),
        Index("ix_posts_changes", "church_id", "revision"),
        Index("ix_posts_due", "publish_at", postgresql_where=text("status = 'scheduled'")),
    )

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("staff_users.id", ondelete="SET NULL"), index=True
    )
    list_ids: Mapped[list[UUID]]
    title: Mapped[str]
    body: Mapped[str]
    pinned: Mapped[bool] = mapped_column(default=False)
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.DRAFT)
    # Null for a draft. Fixed once the post is published, so an edit keeps its feed position.
    publish_at: Mapped[datetime | None]
    send_push: Mapped[bool] = mapped_column(default=False)
    push_text: Mapped[str | None]
    # Incremented by each save; a save that names an older version is stale.
    version: Mapped[int] = mapped_column(default=1)
    # Identifies the edit that made the last save. That edit may save again from its old version.
    last_edit_id: Mapped[UUID | None]
    # The church's revision at the last change that readers could see; null until published.
    revision: Mapped[int | None] = mapped_column(BigInteger)
    edited_at: Mapped[datetime | None]
    updated_at: Mapped[CreationTime]
