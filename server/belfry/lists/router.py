from fastapi import APIRouter

from belfry.auth.dependencies import Editor
from belfry.core.schemas import Page
from belfry.lists import service
from belfry.lists.schemas import StaffList
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}/lists", tags=["lists"])


@router.get("")
async def list_staff_lists(editor: Editor, session: Transaction) -> Page[StaffList]:
    return Page(items=await service.list_staff_lists(session, editor.church.id), next_cursor=None)
