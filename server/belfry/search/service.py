from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.churches.models import Church, ChurchStatus
from belfry.churches.schemas import ChurchSummary
from belfry.core.columns import list_schema_columns
from belfry.search.models import SearchWord
from belfry.search.terms import (
    build_exact_term,
    get_stem,
    list_typo_corrections,
    split_stems,
    split_words,
)

MAX_RESULTS = 20
# Ranking reads this many matches at most, so a common word costs the same as a rare one.
MAX_CANDIDATES = 40
MAX_QUERY_WORDS = 12

SELECT_CANDIDATES = (
    select(*list_schema_columns(Church, ChurchSummary))
    .where(Church.status == ChurchStatus.ACTIVE, Church.search_terms.contains(bindparam("terms")))
    .limit(MAX_CANDIDATES)
)
# One string is much cheaper for the driver to send than an array of several hundred.
SELECT_KNOWN_STEMS = select(SearchWord.stem).where(
    SearchWord.stem == any_(func.string_to_array(bindparam("stems", type_=Text), " "))
)

Candidates = list[Row[Any]]


async def search_churches(connection: AsyncConnection, query: str) -> list[ChurchSummary]:
    """Return the active churches in which each word of `query` starts a word, best match first.

    Typos are corrected only when nothing matches.
    """
    words = split_words(query)[:MAX_QUERY_WORDS]
    if not words:
        return []
    stems = [get_stem(word) for word in words]

    candidates = await fetch_candidates(connection, stems)
    whole_match_count = sum(get_row_stems(row).issuperset(stems) for row in candidates)
    if len(candidates) == MAX_CANDIDATES and whole_match_count < MAX_RESULTS:
        # The bound can have cut off the whole-word matches: "Bath" among many "Bathurst".
        candidates += await fetch_candidates(connection, [build_exact_term(stem) for stem in stems])
    elif not candidates:
        candidates = await fetch_corrected_candidates(connection, words)
    return [
        ChurchSummary.model_validate(row._asdict()) for row in rank_candidates(candidates, stems)
    ]


async def fetch_candidates(
    connection: AsyncConnection, terms: Sequence[str], *filters: ColumnElement[bool]
) -> Candidates:
    statement = SELECT_CANDIDATES.where(*filters) if filters else SELECT_CANDIDATES
    return list(await connection.execute(statement, {"terms": terms}))


async def fetch_known_stems(connection: AsyncConnection, stems: Collection[str]) -> set[str]:
    return set(await connection.scalars(SELECT_KNOWN_STEMS, {"stems": " ".join(stems)}))


async def fetch_corrected_candidates(
    connection: AsyncConnection, words: Sequence[str]
) -> Candidates:
    """Correct the words that no church has or, if every word is known, any of them."""
    known_stems = await fetch_known_stems(connection, {get_stem(word) for word in words})
    suspect_words = [word for word in words if get_stem(word) not in known_stems] or words
    corrections_by_word = {word: list_typo_corrections(word) for word in suspect_words}
    known_corrections = await fetch_known_stems(
        connection, set().union(*corrections_by_word.values())
    )

    filters = [
        Church.search_terms.overlap(
            [get_stem(word), *(build_exact_term(stem) for stem in corrections & known_corrections)]
        )
        for word, corrections in corrections_by_word.items()
    ]
    other_stems = [get_stem(word) for word in words if word not in suspect_words]
    return await fetch_candidates(connection, other_stems, *filters)


def get_row_stems(row: Row[Any]) -> frozenset[str]:
    return split_stems(row.name) | split_stems(row.town)


def rank_candidates(candidates: Candidates, stems: Sequence[str]) -> Candidates:
    """Order by whole words matched, then by the fewest name words that the query lacks."""
    query_stems = set(stems)

    def get_sort_key(row: Row[Any]) -> tuple[int, int, str, str]:
        matched_count = len(query_stems & get_row_stems(row))
        return -matched_count, len(split_stems(row.name) - query_stems), row.name, row.town

    return sorted(set(candidates), key=get_sort_key)[:MAX_RESULTS]
