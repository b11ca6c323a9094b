from enum import StrEnum

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class ChurchStatus(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"


class Church(Base):
    __tablename__ = "churches"
    __table_args__ = (
        Index(
            "ix_churches_search_terms",
            "search_terms",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    town: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    suburb: Mapped[str | None]
    postcode: Mapped[str | None]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]
    service_times: Mapped[str | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    # A path on this server. It changes with the image, so that no cache serves an old logo.
    logo_url: Mapped[str | None]
    # The URL scheme of the church's custom-named app.
    link_scheme: Mapped[str | None]
    # Identifies the CSV row that created the church, and never changes.
    import_key: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[ChurchStatus] = mapped_column(default=ChurchStatus.ACTIVE)
    # Incremented under the row lock by every write that readers can see.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    search_terms: Mapped[list[str]] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime]
