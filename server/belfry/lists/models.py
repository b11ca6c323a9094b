from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, UuidPrimaryKey


class ListVisibility(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"


class ChurchList(Base):
    __tablename__ = "lists"

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), index=True)
    name: Mapped[str]
    description: Mapped[str | None]
    visibility: Mapped[ListVisibility] = mapped_column(default=ListVisibility.PUBLIC)
    join_code: Mapped[str | None]
    sort_order: Mapped[int] = mapped_column(default=0)
    deleted_at: Mapped[datetime | None]
