"""Derives the two stored images of a logo: the header, and a small square tile."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO, cast

from PIL import Image, ImageChops, ImageOps, ImageStat

from belfry.core.decoding import run_decoder
from belfry.core.images import LOSSY_QUALITY, normalize_image

MAX_HEADER_SIDE = 1200
TILE_SIDE = 192
TILE_CONTENT_SIDE = 144
LIGHT_BACKGROUND = "#FFFFFF"
DARK_BACKGROUND = "#1F2937"
# Luminance values, from 0 to 255.
MIN_WHITE_LUMINANCE = 225
BACKGROUND_TOLERANCE = 24
# The range of width / height in which a logo's leftmost shape counts as its emblem.
MIN_EMBLEM_RATIO = 0.5
MAX_EMBLEM_RATIO = 1.7

Color = tuple[int, int, int]


@dataclass(frozen=True)
class RenderedLogo:
    header: bytes
    tile: bytes
    width: int
    height: int


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Use a dark background for white artwork, which website headers often have."""
    artwork = image.convert("RGBA")
    luminance = ImageStat.Stat(artwork.convert("L"), artwork.getchannel("A")).mean[0]
    background = DARK_BACKGROUND if luminance >= MIN_WHITE_LUMINANCE else LIGHT_BACKGROUND
    return Image.alpha_composite(Image.new("RGBA", image.size, background), artwork).convert("RGB")


def build_content_mask(image: Image.Image, background: Color) -> Image.Image:
    difference = ImageChops.difference(image, Image.new("RGB", image.size, background))
    return difference.convert("L").point(lambda value: 255 * (value > BACKGROUND_TOLERANCE))


def crop_to_content(image: Image.Image, background: Color) -> Image.Image:
    return image.crop(build_content_mask(image, background).getbbox())


def crop_to_emblem(content: Image.Image, background: Color) -> Image.Image:
    """Return the squarish shape that a wide logo starts with, or `content` if there is none."""
    filled_columns, _ = build_content_mask(content, background).getprojection()
    if content.width <= content.height * MAX_EMBLEM_RATIO or all(filled_columns):
        return content
    emblem = content.crop((0, 0, list(filled_columns).index(0), content.height))
    is_squarish = MIN_EMBLEM_RATIO <= emblem.width / emblem.height <= MAX_EMBLEM_RATIO
    return crop_to_content(emblem, background) if is_squarish else content


def build_tile(image: Image.Image) -> Image.Image:
    """Centre artwork that has a plain background. Crop any other image, such as a photograph."""
    background = cast(Color, image.getpixel((0, 0)))
    mask = build_content_mask(image, background)
    corners = [(x, y) for x in (0, image.width - 1) for y in (0, image.height - 1)]
    if mask.getbbox() is None or any(mask.getpixel(corner) for corner in corners):
        return ImageOps.fit(image, (TILE_SIDE, TILE_SIDE))

    emblem = crop_to_emblem(crop_to_content(image, background), background)
    scale = TILE_CONTENT_SIDE / max(emblem.size)
    width, height = (max(1, round(side * scale)) for side in emblem.size)
    tile = Image.new("RGB", (TILE_SIDE, TILE_SIDE), background)
    tile.paste(
        emblem.resize((width, height)), ((TILE_SIDE - width) // 2, (TILE_SIDE - height) // 2)
    )
    return tile


def encode_webp(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "webp", quality=LOSSY_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def render_variants(png_data: bytes) -> RenderedLogo:
    original = Image.open(BytesIO(png_data))
    icc_profile = original.info.get("icc_profile")
    image = flatten_transparency(original)
    return RenderedLogo(
        encode_webp(image, icc_profile), encode_webp(build_tile(image), icc_profile), *image.size
    )


async def render_logo(source: BinaryIO) -> RenderedLogo:
    """Raise the errors of `normalize_image` if `source` is not a usable JPEG or PNG."""
    normalized = await normalize_image(source, MAX_HEADER_SIDE, "png")
    return await run_decoder(lambda: render_variants(normalized.data))
