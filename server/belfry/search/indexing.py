from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.search.models import SearchWord
from belfry.search.terms import build_search_terms, get_stem, list_church_words

INSERT_STEMS = (
    insert(SearchWord.metadata.tables[SearchWord.__tablename__])
    .from_select(["stem"], select(func.unnest(bindparam("stems", type_=ARRAY(Text)))))
    .on_conflict_do_nothing()
)


async def add_to_vocabulary(session: AsyncSession, words: set[str]) -> None:
    # Sorted, so that parallel transactions take the unique index's locks in one order.
    stems = sorted({get_stem(word) for word in words if word.isalpha()})
    await session.execute(INSERT_STEMS, {"stems": stems})


async def index_church(session: AsyncSession, church: Church) -> None:
    """Call after a change to the name, town, suburb or postcode of `church`."""
    words = list_church_words(church.name, church.town, church.suburb, church.postcode)
    church.search_terms = build_search_terms(words)
    await add_to_vocabulary(session, words)
