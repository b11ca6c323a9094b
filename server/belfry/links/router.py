from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from belfry.auth.dependencies import Editor
from belfry.churches.schemas import ReaderLink
from belfry.core.schemas import Page
from belfry.links import service
from belfry.links.schemas import LinkCreation, LinkUpdate
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}/links", tags=["links"])

LinkId = Annotated[UUID, Path(alias="linkId")]


@router.get("")
async def list_links(editor: Editor, session: Transaction) -> Page[ReaderLink]:
    links = await service.list_links(session, editor.church.id)
    return Page(items=[ReaderLink.model_validate(link) for link in links], next_cursor=None)


@router.post("", status_code=201)
async def create_link(creation: LinkCreation, editor: Editor, session: Transaction) -> ReaderLink:
    return ReaderLink.model_validate(await service.create_link(session, editor.church.id, creation))


@router.get("/{linkId}")
async def get_link(link_id: LinkId, editor: Editor, session: Transaction) -> ReaderLink:
    return ReaderLink.model_validate(await service.get_link(session, editor.church.id, link_id))


@router.put("/{linkId}")
async def update_link(
    link_id: LinkId, update: LinkUpdate, editor: Editor, session: Transaction
) -> ReaderLink:
    link = await service.update_link(session, editor.church.id, link_id, update)
    return ReaderLink.model_validate(link)


@router.delete("/{linkId}", status_code=204)
async def delete_link(link_id: LinkId, editor: Editor, session: Transaction) -> None:
    await service.delete_link(session, editor.church.id, link_id)
