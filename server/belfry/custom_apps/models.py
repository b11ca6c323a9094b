from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class CustomAppRequestStatus(StrEnum):
    NEW = "new"
    APPROVED = "approved"
    REJECTED = "rejected"


class CustomAppRequest(Base):
    """A church has one request. Asking again after a rejection reopens it."""

    __tablename__ = "custom_app_requests"

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), unique=True)
    # The address of the owner who asked, to which the decision is sent.
    email: Mapped[str]
    app_name: Mapped[str]
    message: Mapped[str | None]
    status: Mapped[CustomAppRequestStatus]
    rejection_reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
