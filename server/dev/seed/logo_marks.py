"""Emblems for the seed's logos. Each is drawn on a square canvas of `CANVAS_SIDE` pixels."""

from collections.abc import Callable
from math import cos, radians, sin

from PIL import Image, ImageDraw

CANVAS_SIDE = 1000
CENTER = CANVAS_SIDE // 2
CREAM = "#FFF8EA"
GOLD = "#F4B942"
GLASS_COLORS = ["#F2637E", "#F79256", GOLD, "#FFD98A", "#FFD98A", GOLD, "#F79256", "#F2637E"]

Point = tuple[float, float]
DrawMark = Callable[[ImageDraw.ImageDraw, str], None]


def get_polar_point(center: Point, radius: float, degrees: float) -> Point:
    return center[0] + radius * cos(radians(degrees)), center[1] + radius * sin(radians(degrees))


def draw_cross(draw: ImageDraw.ImageDraw, top: int, bottom: int, color: str) -> None:
    height = bottom - top
    half_width, arm_length, arm_y = height * 0.06, height * 0.29, top + height * 0.3
    draw.rectangle((CENTER - half_width, top, CENTER + half_width, bottom), color)
    draw.rectangle(
        (CENTER - arm_length, arm_y - half_width, CENTER + arm_length, arm_y + half_width), color
    )


def draw_window(draw: ImageDraw.ImageDraw, background: str) -> None:
    """A pointed arch of stained glass: a cross against a sunrise."""
    sun_center = (CENTER, 720)
    for index, color in enumerate(GLASS_COLORS):
        edges = [get_polar_point(sun_center, 900, 180 + 22.5 * (index + side)) for side in (0, 1)]
        draw.polygon([sun_center, *edges], color)
    for index in range(len(GLASS_COLORS)):
        edge = get_polar_point(sun_center, 900, 180 + 22.5 * index)
        draw.line([sun_center, edge], background, 14)
    draw.circle((800, 1230), 560, "#4FB3A9", background, 16)
    draw.circle((270, 1290), 610, "#2E8B8B", background, 16)
    draw_cross(draw, 300, 740, background)

    left_side = [get_polar_point((700, 520), 500, 180 + step) for step in range(67)]
    arch = [(200, 920), *left_side, (CENTER, 62)]
    outside = [*arch, (CENTER, 0), (0, 0), (0, CANVAS_SIDE), (CENTER, CANVAS_SIDE), (CENTER, 920)]
    draw.polygon(outside, background)
    draw.polygon([(CANVAS_SIDE - x, y) for x, y in outside], background)


def draw_rose(draw: ImageDraw.ImageDraw, background: str) -> None:
    draw.circle((CENTER, CENTER), 420, outline=CREAM, width=30)
    for index in range(8):
        petal_center = get_polar_point((CENTER, CENTER), 250, 45 * index)
        draw.circle(petal_center, 108, GOLD if index % 2 else CREAM, background, 16)
    draw.circle((CENTER, CENTER), 120, GOLD)


def draw_waves(draw: ImageDraw.ImageDraw, _background: str) -> None:
    draw_cross(draw, 100, 590, GOLD)
    for baseline in (690, 830):
        for x in range(150, 851, 2):
            draw.circle((x, baseline + 32 * cos((x - CENTER) / 45)), 26, CREAM)


def draw_rings(draw: ImageDraw.ImageDraw, _background: str) -> None:
    for degrees, color in ((30, CREAM), (150, CREAM), (270, GOLD)):
        draw.circle(get_polar_point((CENTER, 540), 165, degrees), 260, outline=color, width=42)


def draw_ringed_cross(draw: ImageDraw.ImageDraw, _background: str) -> None:
    draw.circle((CENTER, 346), 195, outline=GOLD, width=44)
    draw_cross(draw, 100, 920, CREAM)


def draw_cedar(draw: ImageDraw.ImageDraw, background: str) -> None:
    draw.rectangle((465, 700, 535, 900), GOLD)
    for top, half_width in ((430, 370), (260, 290), (90, 200)):
        bottom = top + 150 + half_width // 2
        tier = [(CENTER, top), (CENTER + half_width, bottom), (CENTER - half_width, bottom)]
        draw.polygon([(x, y + 26) for x, y in tier], background)
        draw.polygon(tier, CREAM)


def render_mark(draw_mark: DrawMark, background: str, side: int) -> Image.Image:
    """Pillow does not anti-alias shapes, so the mark is drawn large and then reduced."""
    canvas = Image.new("RGB", (CANVAS_SIDE, CANVAS_SIDE), background)
    draw_mark(ImageDraw.Draw(canvas), background)
    return canvas.resize((side, side))
