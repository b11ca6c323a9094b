from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class StaffRole(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"


class StaffUser(Base):
    __tablename__ = "staff_users"

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class StaffMembership(Base):
    __tablename__ = "staff_memberships"

    staff_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_users.id", ondelete="CASCADE"), primary_key=True
    )
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), primary_key=True, index=True)
    role: Mapped[StaffRole]
    created_at: Mapped[CreationTime]
