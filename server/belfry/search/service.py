from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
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
MAX_CANDIDATES = 60
MAX_QUERY_WORDS = 12


async def search_churches(connection: AsyncConnection, query: str) -> list[ChurchSummary]:
    """Return the active churches that match every word of `query`, best match first.

    Whole-word matches come before prefix matches. Typos are corrected only when neither exists.
    """
    words = split_words(query)[:MAX_QUERY_WORDS]
    if not words:
        return []
    stems = [get_stem(word) for word in words]
    exact_terms = [build_exact_term(stem) for stem in stems]

    rows = await fetch_ranked(connection, stems, Church.search_terms.contains(exact_terms))
    if len(rows) < MAX_RESULTS:
        rows += await fetch_ranked(
            connection,
            stems,
            Church.search_terms.contains(stems),
            Church.id.not_in([row.id for row in rows]),
        )
    if not rows:
        rows = await fetch_ranked(connection, stems, *await build_typo_filters(connection, words))
    return [ChurchSummary.model_validate(row) for row in rows[:MAX_RESULTS]]


async def build_typo_filters(
    connection: AsyncConnection, words: Sequence[str]
) -> list[ColumnElement[bool]]:
    """Return one filter for each word, which matches the word or a correction of it."""
    corrections_by_word = {word: list_typo_corrections(word) for word in words}
    all_corrections = list(set().union(*corrections_by_word.values()))
    known_stems = set(
        await connection.scalars(
            select(SearchWord.stem).where(
                SearchWord.stem == any_(literal(all_corrections, ARRAY(Text)))
            )
        )
    )
    return [
        Church.search_terms.overlap(
            [get_stem(word), *(build_exact_term(stem) for stem in corrections & known_stems)]
        )
        for word, corrections in corrections_by_word.items()
    ]


async def fetch_ranked(
    connection: AsyncConnection, stems: Sequence[str], *filters: ColumnElement[bool]
) -> list[Row[Any]]:
    """Rank by words matched exactly, then by the fewest name words that the query lacks."""
    query_stems = set(stems)

    def get_rank(row: Row[Any]) -> tuple[int, int, str, str]:
        name_stems = set(split_stems(row.name))
        matched_stems = query_stems & (name_stems | set(split_stems(row.town)))
        return -len(matched_stems), len(name_stems - query_stems), row.name, row.town

    candidates = await connection.execute(
        select(*list_schema_columns(Church, ChurchSummary))
        .where(Church.status == ChurchStatus.ACTIVE, *filters)
        .limit(MAX_CANDIDATES)
    )
    return sorted(candidates, key=get_rank)
