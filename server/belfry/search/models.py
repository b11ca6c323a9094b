from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base


class SearchWord(Base):
    """One stem of the directory's vocabulary, against which typos are corrected."""

    __tablename__ = "search_words"

    stem: Mapped[str] = mapped_column(primary_key=True)
