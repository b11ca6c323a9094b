from typing import Annotated

from fastapi import APIRouter, Path, Request, Response, UploadFile

from belfry.attachments.responses import build_file_response, describe_file_responses
from belfry.attachments.upload_route import StaffUploadRoute
from belfry.auth.dependencies import Editor
from belfry.churches.schemas import ChurchProfile
from belfry.logos import files, service
from belfry.web.dependencies import AppServices, Transaction

STAFF_LOGO_PATH = "/staff/churches/{churchId}/logo"

router = APIRouter(tags=["logos"])
upload_router = APIRouter(route_class=StaffUploadRoute)


@router.get(
    files.LOGO_PATH_PREFIX + "{logoName}",
    response_class=Response,
    responses=describe_file_responses(files.LOGO_MIME_TYPE),
)
async def download_logo(
    logo_name: Annotated[str, Path(alias="logoName", pattern=files.LOGO_NAME_PATTERN)],
    request: Request,
    services: AppServices,
    variant: files.LogoVariant = "header",
) -> Response:
    """A church's `logoUrl`. It ends with the header's size, such as `-1200x300`."""
    return await build_file_response(
        request,
        services.file_storage,
        files.build_storage_key(logo_name, variant),
        files.LOGO_MIME_TYPE,
        cache_control="public, max-age=31536000, immutable",
    )


@upload_router.put(STAFF_LOGO_PATH)
async def replace_logo(
    file: UploadFile, editor: Editor, session: Transaction, services: AppServices
) -> ChurchProfile:
    church = await service.replace_logo(session, services.file_storage, editor.church.id, file.file)
    return ChurchProfile.model_validate(church)


@router.delete(STAFF_LOGO_PATH, status_code=204)
async def delete_logo(editor: Editor, session: Transaction) -> None:
    await service.set_logo_url(session, editor.church.id, None)


router.include_router(upload_router)
