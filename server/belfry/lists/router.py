from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.auth.dependencies import Editor
from belfry.core.schemas import Page
from belfry.lists import service
from belfry.lists.schemas import JoinCodeReplacement, ListCreation, ListUpdate, StaffList
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}/lists", tags=["lists"])

ListId = Annotated[UUID, Path(alias="listId")]


@router.get("")
async def list_staff_lists(editor: Editor, session: Transaction) -> Page[StaffList]:
    return Page(items=await service.list_staff_lists(session, editor.church.id), next_cursor=None)


@router.post("", status_code=201)
async def create_list(creation: ListCreation, editor: Editor, session: Transaction) -> StaffList:
    await service.create_list(session, editor.church.id, creation)
    return await service.get_staff_list(session, editor.church.id, creation.id)


@router.get("/{listId}")
async def get_staff_list(list_id: ListId, editor: Editor, session: Transaction) -> StaffList:
    return await service.get_staff_list(session, editor.church.id, list_id)


@router.put("/{listId}")
async def update_list(
    list_id: ListId, update: ListUpdate, editor: Editor, session: Transaction
) -> StaffList:
    """Making a public list private removes its subscribers."""
    await service.update_list(session, editor.church.id, list_id, update)
    return await service.get_staff_list(session, editor.church.id, list_id)


@router.delete("/{listId}", status_code=204)
async def delete_list(list_id: ListId, editor: Editor, session: Transaction) -> None:
    await service.delete_list(session, editor.church.id, list_id)


@router.post("/{listId}/join-code")
async def replace_join_code(
    list_id: ListId, replacement: JoinCodeReplacement, editor: Editor, session: Transaction
) -> StaffList:
    """Generate a new join code. The old one stops working at once."""
    await service.replace_join_code(session, editor.church.id, list_id, replacement)
    return await service.get_staff_list(session, editor.church.id, list_id)
