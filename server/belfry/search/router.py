from typing import Annotated

from fastapi import APIRouter, Query

from belfry.churches.schemas import ChurchSummary
from belfry.core.schemas import Page
from belfry.search import service
from belfry.web.dependencies import ReadConnection

router = APIRouter(tags=["churches"])


@router.get("/churches")
async def search_churches(
    query: Annotated[str, Query(alias="q", min_length=2, max_length=100)],
    connection: ReadConnection,
) -> Page[ChurchSummary]:
    return Page(items=await service.search_churches(connection, query), next_cursor=None)
