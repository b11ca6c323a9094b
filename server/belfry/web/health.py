from fastapi import APIRouter
from sqlalchemy import select

from belfry.web.dependencies import ReadConnection

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(connection: ReadConnection) -> None:
    await connection.execute(select(1))
