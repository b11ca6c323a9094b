"""Re-encodes uploaded images: upright, bounded in size, and with no metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO, Literal

from PIL import Image, ImageOps

from belfry.core.decoding import DamagedFileError, UnsupportedFileError, run_decoder
from belfry.core.errors import InvalidInputError

ImageFormat = Literal["jpeg", "png", "webp"]

MAX_IMAGE_PIXELS = 64_000_000
LOSSY_QUALITY = 85
SIGNATURES: dict[ImageFormat, bytes] = {"jpeg": b"\xff\xd8\xff", "png": b"\x89PNG\r\n\x1a\n"}

# Pillow's own limit is higher than MAX_IMAGE_PIXELS, and would be reported as a damaged file.
Image.MAX_IMAGE_PIXELS = None


class ImageTooLargeError(InvalidInputError):
    default_code = "image_too_large"


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    mime_type: str
    width: int
    height: int


def read_header(source: BinaryIO) -> bytes:
    source.seek(0)
    return source.read(1024)


def detect_image_format(header: bytes) -> ImageFormat | None:
    return next((name for name, magic in SIGNATURES.items() if header.startswith(magic)), None)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` in RGB or RGBA mode."""
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def decode_image(source: BinaryIO, source_format: ImageFormat, max_side: int) -> Image.Image:
    """Return the upright image, with only its colour profile left in `info`."""
    try:
        original = Image.open(source, formats=[source_format])
        if original.width * original.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError(
                f"Image size={original.size} exceeds MAX_IMAGE_PIXELS={MAX_IMAGE_PIXELS}"
            )
        image = convert_to_rgb(original)
        image.thumbnail((max_side, max_side))
        ImageOps.exif_transpose(image, in_place=True)
    except ImageTooLargeError:
        raise
    except Exception as error:  # Pillow's decoders raise many built-in types for corrupt data.
        raise DamagedFileError("The image is damaged and cannot be decoded") from error
    is_profile_rgb = original.mode in {"RGB", "RGBA", "P"}
    image.info = {"icc_profile": original.info.get("icc_profile") if is_profile_rgb else None}
    return image


def reencode_image(
    source: BinaryIO, max_side: int, output_format: ImageFormat | None
) -> EncodedImage:
    source_format = detect_image_format(read_header(source))
    if source_format is None:
        raise UnsupportedFileError("The file is not a JPEG or PNG image")
    image = decode_image(source, source_format, max_side)
    output_format = output_format or source_format
    output = BytesIO()
    image.save(output, output_format, quality=LOSSY_QUALITY, icc_profile=image.info["icc_profile"])
    return EncodedImage(output.getvalue(), f"image/{output_format}", image.width, image.height)


async def normalize_image(
    source: BinaryIO, max_side: int, output_format: Literal["png", "webp"] | None = None
) -> EncodedImage:
    """Shrink the JPEG or PNG in `source` to fit `max_side`. By default it keeps its format.

    Raise UnsupportedFileError, DamagedFileError or ImageTooLargeError.
    """
    return await run_decoder(lambda: reencode_image(source, max_side, output_format))
