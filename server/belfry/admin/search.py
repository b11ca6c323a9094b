"""The operator's church searches. Unlike the readers' search, they include hidden churches."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, exists, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.church_requests.models import ChurchRequest
from belfry.churches.models import Church
from belfry.churches.schemas import ChurchSummary
from belfry.core.columns import list_schema_columns
from belfry.search.terms import build_exact_term, split_stems
from belfry.staff.models import StaffMembership

MAX_RESULTS = 50
MAX_SIMILAR_CHURCHES = 3
# Sharing only these words does not make two names similar.
GENERIC_STEMS = {"a", "and", "chapel", "church", "of", "parish", "st", "the"}

ChurchRow = Row[Any]


def select_churches(*filters: ColumnElement[bool]) -> Select[Any]:
    has_staff = exists().where(StaffMembership.church_id == Church.id).label("has_staff")
    columns = list_schema_columns(Church, ChurchSummary)
    return select(*columns, has_staff).where(*filters).limit(MAX_RESULTS)


async def search_churches(session: AsyncSession, query: str) -> list[ChurchRow]:
    """Find by ID, or else by whole words and then by prefixes."""
    with suppress(ValueError):
        return list(await session.execute(select_churches(Church.id == UUID(query))))
    stems = split_stems(query)
    if not stems:
        return []
    rows_by_id: dict[UUID, ChurchRow] = {}
    for terms in ([build_exact_term(stem) for stem in stems], stems):
        rows = await session.execute(select_churches(Church.search_terms.contains(terms)))
        rows_by_id |= {row.id: row for row in sorted(rows, key=lambda row: (row.name, row.town))}
    return list(rows_by_id.values())[:MAX_RESULTS]


async def list_recently_staffed_churches(session: AsyncSession) -> list[ChurchRow]:
    church_ids = (
        select(StaffMembership.church_id)
        .order_by(StaffMembership.created_at.desc())
        .limit(MAX_RESULTS)
    )
    return list(
        await session.execute(select_churches(Church.id.in_(church_ids)).order_by(Church.name))
    )


def list_distinctive_stems(name: str) -> set[str]:
    stems = set(split_stems(name))
    return stems - GENERIC_STEMS or stems


def build_similarity_filter(request: ChurchRequest) -> ColumnElement[bool]:
    """Match the church that `request` names, or any in its town that shares a word of its name."""
    if request.church_id is not None:
        return Church.id == request.church_id
    town_stems = split_stems(request.town)
    name_stems = list_distinctive_stems(request.church_name).difference(town_stems)
    # A church that is named only for its town, such as "Ripon Parish Church", has no other word.
    name_terms = [build_exact_term(stem) for stem in name_stems or town_stems]
    return and_(
        Church.country == request.country,
        Church.search_terms.contains([build_exact_term(stem) for stem in town_stems]),
        Church.search_terms.overlap(name_terms),
    )


def rank_similar_churches(request: ChurchRequest, rows: list[ChurchRow]) -> list[ChurchRow]:
    name_stems = list_distinctive_stems(request.church_name)

    def count_differing_stems(row: ChurchRow) -> int:
        return len(name_stems ^ list_distinctive_stems(row.name))

    return sorted(rows, key=count_differing_stems)[:MAX_SIMILAR_CHURCHES]


async def find_similar_churches(
    session: AsyncSession, requests: Sequence[ChurchRequest]
) -> dict[UUID, list[ChurchRow]]:
    """Return the similar churches by request ID, from one statement."""
    if not requests:
        return {}
    statements = [
        select_churches(build_similarity_filter(request)).add_columns(
            literal(request.id).label("request_id")
        )
        for request in requests
    ]
    rows_by_request_id = defaultdict(list)
    for row in await session.execute(union_all(*statements)):
        rows_by_request_id[row.request_id].append(row)
    return {
        request.id: rank_similar_churches(request, rows_by_request_id[request.id])
        for request in requests
    }
