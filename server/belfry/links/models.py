from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, UuidPrimaryKey


class Link(Base):
    __tablename__ = "links"

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), index=True)
    title: Mapped[str]
    url: Mapped[str]
    sort_order: Mapped[int] = mapped_column(default=0)
