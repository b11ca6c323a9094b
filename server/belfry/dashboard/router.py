from fastapi import APIRouter

from belfry.auth.dependencies import Editor
from belfry.dashboard import service
from belfry.dashboard.schemas import Dashboard
from belfry.web.dependencies import Transaction

router = APIRouter(tags=["dashboard"])


@router.get("/staff/churches/{churchId}/dashboard")
async def get_dashboard(editor: Editor, session: Transaction) -> Dashboard:
    return await service.get_dashboard(session, editor.church)
