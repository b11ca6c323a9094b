from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base


class FileDeletion(Base):
    """Invariant: every stored file has a row here, or a church or attachment that refers to it."""

    __tablename__ = "file_deletions"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
