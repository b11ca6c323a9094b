from fastapi import APIRouter

from belfry.auth.dependencies import Editor
from belfry.churches.fields import ChurchFields
from belfry.churches.schemas import ChurchProfile
from belfry.churches.service import update_church
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}/profile", tags=["profile"])


@router.get("")
async def get_church_profile(editor: Editor) -> ChurchProfile:
    return ChurchProfile.model_validate(editor.church)


@router.put("")
async def update_church_profile(
    fields: ChurchFields, editor: Editor, session: Transaction
) -> ChurchProfile:
    return ChurchProfile.model_validate(await update_church(session, editor.church.id, fields))
