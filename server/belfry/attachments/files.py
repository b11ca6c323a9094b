"""Keeps an attachment's files in storage."""

import unicodedata
from uuid import UUID, uuid4

from belfry.adapters.storage import FileStorage
from belfry.attachments.inspection import InspectedFile
from belfry.attachments.models import Attachment

MAX_FILE_NAME_LENGTH = 255
DEFAULT_FILE_NAME = "Attachment"
CONTROL_AND_SURROGATE_CATEGORIES = {"Cc", "Cs"}


def clean_file_name(file_name: str) -> str:
    characters = (
        character
        for character in file_name
        if unicodedata.category(character) not in CONTROL_AND_SURROGATE_CATEGORIES
    )
    return "".join(characters).strip()[:MAX_FILE_NAME_LENGTH] or DEFAULT_FILE_NAME


def build_attachment(
    attachment_id: UUID, post_id: UUID, file_name: str, file: InspectedFile
) -> Attachment:
    # The key is not the ID: parallel retries share an ID, and only one's files are kept.
    name = uuid4().hex
    storage_key = f"attachments/{name[:2]}/{name}"
    return Attachment(
        id=attachment_id,
        post_id=post_id,
        file_name=clean_file_name(file_name),
        mime_type=file.mime_type,
        size_bytes=file.size_bytes,
        storage_key=storage_key,
        page_count=file.page_count,
        width=file.width,
        height=file.height,
        preview_storage_key=f"{storage_key}-preview" if file.preview else None,
    )


async def save_files(storage: FileStorage, attachment: Attachment, file: InspectedFile) -> None:
    await storage.save(attachment.storage_key, file.content)
    if attachment.preview_storage_key and file.preview:
        await storage.save(attachment.preview_storage_key, file.preview)


def list_storage_keys(attachment: Attachment) -> list[str]:
    return [key for key in (attachment.storage_key, attachment.preview_storage_key) if key]
