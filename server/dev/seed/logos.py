from dataclasses import dataclass
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.churches.models import Church
from belfry.logos.files import create_logo_url, save_logo_files
from belfry.logos.rendering import RenderedLogo, render_variants
from dev.seed import logo_marks as marks

MARK_SIDE = 400
BANNER_SIZE = (1200, 320)
BANNER_MARK_SIDE = 250


@dataclass(frozen=True)
class LogoDesign:
    draw_mark: marks.DrawMark
    background: str
    # A large line and a small one. With them the logo is a wide banner.
    captions: tuple[str, str] | None = None


SHOWCASE_DESIGN = LogoDesign(marks.draw_window, "#23204D")
DESIGNS_BY_TOWN = {
    "Leeds": LogoDesign(marks.draw_rose, "#24468F"),
    "Ludlow": LogoDesign(marks.draw_ringed_cross, "#7A1F3D"),
    "Whitby": LogoDesign(marks.draw_waves, "#0F6674"),
    "York": LogoDesign(marks.draw_waves, "#1B3A6B", ("Riverside", "METHODIST CHURCH")),
    "Bath": LogoDesign(marks.draw_rings, "#56307F"),
    "Galway": LogoDesign(marks.draw_ringed_cross, "#1D6B45"),
    "Fresno": LogoDesign(marks.draw_rose, "#A8452A"),
    "Peoria": LogoDesign(marks.draw_cedar, "#27493B", ("Cedar Hill", "BAPTIST CHURCH")),
    "Duluth": LogoDesign(marks.draw_window, "#5B2333"),
}


def draw_banner(design: LogoDesign, title: str, subtitle: str) -> Image.Image:
    banner = Image.new("RGB", BANNER_SIZE, design.background)
    banner.paste(
        marks.render_mark(design.draw_mark, design.background, BANNER_MARK_SIDE), (150, 35)
    )
    draw = ImageDraw.Draw(banner)
    draw.text((440, 180), title, marks.CREAM, ImageFont.load_default(136), "ls", stroke_width=2)
    draw.text((448, 252), subtitle, marks.GOLD, ImageFont.load_default(50), "ls", stroke_width=1)
    return banner


@cache
def render_design(design: LogoDesign) -> RenderedLogo:
    if design.captions:
        image = draw_banner(design, *design.captions)
    else:
        image = marks.render_mark(design.draw_mark, design.background, MARK_SIDE)
    output = BytesIO()
    image.save(output, "png")
    return render_variants(output.getvalue())


async def seed_logo(session: AsyncSession, storage: FileStorage, church: Church) -> None:
    logo = render_design(DESIGNS_BY_TOWN.get(church.town, SHOWCASE_DESIGN))
    church.logo_url = create_logo_url(logo)
    await save_logo_files(storage, church.logo_url, logo)
    await session.flush()
