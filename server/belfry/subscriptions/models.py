from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime


class Follow(Base):
    __tablename__ = "follows"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), primary_key=True, index=True)
    notify_enabled: Mapped[bool] = mapped_column(default=True)
    followed_at: Mapped[CreationTime]


class Subscription(Base):
    """Invariant: the device follows the list's church, and the list is not deleted."""

    __tablename__ = "subscriptions"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    list_id: Mapped[UUID] = mapped_column(ForeignKey("lists.id"), primary_key=True, index=True)
    push_enabled: Mapped[bool] = mapped_column(default=True)
