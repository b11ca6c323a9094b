from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Form, Path, Request, Response, UploadFile

from belfry.attachments import service
from belfry.attachments.inspection import PREVIEW_MIME_TYPE
from belfry.attachments.models import Attachment
from belfry.attachments.responses import build_file_response, describe_file_responses
from belfry.attachments.schemas import AttachmentVisibility, PostAttachment, VisibilityQuery
from belfry.attachments.upload_route import StaffUploadRoute
from belfry.auth.dependencies import CurrentStaffUser, Editor, OptionalBearerToken
from belfry.core.errors import NotFoundError
from belfry.subscriptions.access import get_reader_access
from belfry.web.dependencies import (
    AppServices,
    ChurchId,
    DeviceId,
    OptionalDeviceId,
    ReadConnection,
    Transaction,
)

router = APIRouter(tags=["attachments"])
upload_router = APIRouter(route_class=StaffUploadRoute)

AttachmentId = Annotated[UUID, Path(alias="attachmentId")]


async def require_visible_attachment(
    attachment_id: AttachmentId,
    bearer: OptionalBearerToken,
    services: AppServices,
    device_id: OptionalDeviceId = None,
) -> Attachment:
    """Returns its connection to the pool before the route waits for the file storage."""
    staff_token = bearer.credentials if bearer else None
    async with services.database.read_engine.connect() as connection:
        return await service.get_visible_attachment(
            connection, attachment_id, device_id, staff_token
        )


VisibleAttachment = Annotated[Attachment, Depends(require_visible_attachment)]


@upload_router.post("/attachments", status_code=201)
async def create_attachment(
    post_id: Annotated[UUID, Form(alias="postId")],
    file: UploadFile,
    staff_user: CurrentStaffUser,
    session: Transaction,
    services: AppServices,
    attachment_id: Annotated[UUID | None, Form(alias="id")] = None,
    file_name: Annotated[str | None, Form(alias="fileName")] = None,
) -> PostAttachment:
    """`id` makes a retried request create one attachment.

    `fileName` replaces the name of the `file` part, which React Native percent-encodes.
    """
    upload = service.Upload(
        attachment_id or uuid4(), post_id, file_name or file.filename or "", file.file
    )
    attachment = await service.create_attachment(
        session, services.file_storage, staff_user.id, upload
    )
    return PostAttachment.model_validate(attachment)


@router.get(
    "/attachments/{attachmentId}",
    response_class=Response,
    responses=describe_file_responses("application/pdf", "image/jpeg", "image/png"),
)
async def download_attachment(
    attachment: VisibleAttachment, request: Request, services: AppServices
) -> Response:
    """For a device that may see the post, and for its church's staff."""
    return await build_file_response(
        request,
        services.file_storage,
        attachment.storage_key,
        attachment.mime_type,
        file_name=attachment.file_name,
    )


@router.get(
    "/attachments/{attachmentId}/preview",
    response_class=Response,
    responses=describe_file_responses(PREVIEW_MIME_TYPE),
)
async def download_attachment_preview(
    attachment: VisibleAttachment, request: Request, services: AppServices
) -> Response:
    """A reduced copy of an image. A PDF has none."""
    if attachment.preview_storage_key is None:
        raise NotFoundError(f"attachment_id={attachment.id} has no preview")
    return await build_file_response(
        request, services.file_storage, attachment.preview_storage_key, PREVIEW_MIME_TYPE
    )


@router.post("/churches/{churchId}/attachment-visibility")
async def check_attachment_visibility(
    church_id: ChurchId, query: VisibilityQuery, device_id: DeviceId, connection: ReadConnection
) -> AttachmentVisibility:
    """Tell a device which of its downloaded files it may no longer see."""
    access = await get_reader_access(connection, church_id, device_id)
    hidden_ids = await service.list_hidden_attachment_ids(connection, access, query.attachment_ids)
    return AttachmentVisibility(hidden_ids=hidden_ids)


@router.delete("/staff/churches/{churchId}/attachments/{attachmentId}", status_code=204)
async def delete_attachment(
    attachment_id: AttachmentId, editor: Editor, session: Transaction
) -> None:
    await service.delete_attachment(session, editor.church.id, attachment_id)


router.include_router(upload_router)
