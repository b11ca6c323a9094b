from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_users.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
    # Set by a magic-link sign-in. Until then, a new password does not need the current one.
    can_reset_password_until: Mapped[datetime | None]


class MagicLinkPurpose(StrEnum):
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"


class MagicLink(Base):
    """The newest link of an address. Redeeming deletes the row.

    An address with no account gets a row too, and no email, so that no response reveals which
    addresses have one.
    """

    __tablename__ = "magic_links"

    email: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    wrong_code_count: Mapped[int]
    purpose: Mapped[MagicLinkPurpose]
    # The church whose custom-named app requested the link.
    church_id: Mapped[UUID | None] = mapped_column(ForeignKey("churches.id"))
    expires_at: Mapped[datetime]
