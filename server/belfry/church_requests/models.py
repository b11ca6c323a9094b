from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class ChurchRequestStatus(StrEnum):
    NEW = "new"
    ADDED = "added"
    REJECTED = "rejected"


class ChurchRequest(Base):
    __tablename__ = "church_requests"

    id: Mapped[UuidPrimaryKey]
    # The listed church that the requester asks to manage, or the church that "Add" created.
    church_id: Mapped[UUID | None] = mapped_column(ForeignKey("churches.id"))
    church_name: Mapped[str]
    town: Mapped[str]
    country: Mapped[str]
    contact_name: Mapped[str | None]
    email: Mapped[str]
    message: Mapped[str | None]
    status: Mapped[ChurchRequestStatus] = mapped_column(default=ChurchRequestStatus.NEW, index=True)
    rejection_reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
