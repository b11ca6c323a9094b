from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class TextSize(StrEnum):
    SMALL = "s"
    MEDIUM = "m"
    LARGE = "l"


class Device(Base):
    __tablename__ = "devices"

    # The ID is the reader's only credential: never log it, and never return it to staff.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    platform: Mapped[Platform]
    text_size: Mapped[TextSize]
    last_seen_at: Mapped[date]
    created_at: Mapped[CreationTime]
