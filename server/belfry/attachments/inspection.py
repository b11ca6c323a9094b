"""Judges an upload by its content, never by its name or its declared type."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from belfry.core.decoding import DamagedFileError, UnsupportedFileError, measure_upload, run_decoder
from belfry.core.errors import InvalidInputError
from belfry.core.images import detect_image_format, normalize_image, read_header

# A cheap phone runs out of memory when it decodes a larger image for the viewer.
MAX_IMAGE_SIDE = 4096
MAX_PREVIEW_SIDE = 1080
PREVIEW_MIME_TYPE = "image/webp"
MAX_PAGE_COUNT = 100_000

PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"
LEGACY_OFFICE_SIGNATURE = b"\xd0\xcf\x11\xe0"
OFFICE_ENTRY_NAMES = (b"[Content_Types].xml", b"_rels/", b"docProps/", b"word/", b"opendocument")


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    mime_type: str
    size_bytes: int
    page_count: int | None = None
    width: int | None = None
    height: int | None = None
    preview: BinaryIO | None = None


def is_office_document(header: bytes) -> bool:
    if header.startswith(ZIP_SIGNATURE):
        return any(name in header for name in OFFICE_ENTRY_NAMES)
    return header.startswith(LEGACY_OFFICE_SIGNATURE)


def count_pdf_pages(source: BinaryIO) -> int:
    """A PDF that only restricts editing has an empty password, which pypdf tries by itself."""
    try:
        page_count = len(PdfReader(source).pages)
    except FileNotDecryptedError as error:
        raise InvalidInputError("The PDF needs a password", code="password_protected") from error
    except Exception as error:  # pypdf raises many built-in types for corrupt data.
        raise DamagedFileError("The PDF is damaged and cannot be parsed") from error
    if not 1 <= page_count <= MAX_PAGE_COUNT:
        raise DamagedFileError(f"The PDF is damaged: it declares page_count={page_count}")
    return page_count


async def inspect_image(source: BinaryIO) -> InspectedFile:
    image = await normalize_image(source, MAX_IMAGE_SIDE)
    preview = await normalize_image(BytesIO(image.data), MAX_PREVIEW_SIDE, "webp")
    return InspectedFile(
        BytesIO(image.data),
        image.mime_type,
        len(image.data),
        width=image.width,
        height=image.height,
        preview=BytesIO(preview.data),
    )


async def inspect_file(source: BinaryIO) -> InspectedFile:
    size_bytes = measure_upload(source)
    if size_bytes == 0:
        raise InvalidInputError("The file is empty", code="empty_file")

    header = await run_decoder(lambda: read_header(source))
    if detect_image_format(header):
        return await inspect_image(source)
    if is_office_document(header):
        raise UnsupportedFileError(
            "The file is a Word or other office document, not a PDF", code="office_document"
        )
    if PDF_SIGNATURE not in header:
        raise UnsupportedFileError("The file is not a PDF, JPEG or PNG")
    page_count = await run_decoder(lambda: count_pdf_pages(source))
    return InspectedFile(source, "application/pdf", size_bytes, page_count=page_count)
