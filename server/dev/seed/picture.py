"""Draws the seed's picture: a food bank collection under a church window."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 800
# The picture is drawn at this multiple of its size and then reduced, which smooths its edges.
SUPERSAMPLING = 2
TABLE_TOP = 640
PALETTE = ["#E5588C", "#8E62D9", "#4FA8DE", "#F4B942", "#58B68A", "#F07F5A"]

Box = tuple[float, float, float, float]


def scale_values(*values: float) -> list[float]:
    return [value * SUPERSAMPLING for value in values]


def draw_box(draw: ImageDraw.ImageDraw, box: Box, color: str, radius: float = 0) -> None:
    draw.rounded_rectangle(scale_values(*box), radius * SUPERSAMPLING, fill=color)


def draw_circle(draw: ImageDraw.ImageDraw, x: float, y: float, radius: float, color: str) -> None:
    draw.circle(scale_values(x, y), radius * SUPERSAMPLING, fill=color)


def draw_window(draw: ImageDraw.ImageDraw, center_x: int, top: int, palette_offset: int) -> None:
    draw_box(draw, (center_x - 96, top, center_x + 96, 760), "#FFFAF3", radius=96)
    draw_circle(draw, center_x, top + 96, 80, PALETTE[palette_offset])
    draw_circle(draw, center_x, top + 62, 22, "#FFFAF3")
    draw_box(draw, (center_x - 84, top + 96, center_x + 84, top + 180), "#FFFAF3")
    for row, y in enumerate(range(top + 104, TABLE_TOP, 84)):
        for column, x in enumerate((center_x - 80, center_x + 4)):
            color = PALETTE[(palette_offset + 1 + row * 2 + column * 3) % len(PALETTE)]
            draw_box(draw, (x, y, x + 76, y + 76), color + "99", radius=4)


def draw_groceries(draw: ImageDraw.ImageDraw, left: int, top: int, palette_offset: int) -> None:
    carton, tin, fruit = (PALETTE[(palette_offset + step) % len(PALETTE)] for step in (0, 2, 5))
    draw_box(draw, (left + 22, top - 120, left + 102, top + 20), carton, radius=8)
    draw_circle(draw, left + 62, top - 62, 22, "#FFFFFFE6")
    draw_box(draw, (left + 112, top - 160, left + 158, top + 30), "#D99A52", radius=23)
    for y in range(top - 130, top - 20, 36):
        draw_box(draw, (left + 122, y, left + 148, y + 8), "#F6D9A8", radius=4)
    draw_box(draw, (left + 168, top - 84, left + 228, top + 20), "#C9CED6", radius=8)
    draw_box(draw, (left + 168, top - 70, left + 228, top - 12), tin)
    draw_circle(draw, left + 252, top - 20, 32, fruit)
    draw_box(draw, (left + 250, top - 62, left + 276, top - 48), "#3E8E63", radius=7)


def draw_food_box(draw: ImageDraw.ImageDraw, left: int, top: int, palette_offset: int) -> None:
    draw_groceries(draw, left, top, palette_offset)
    draw_box(draw, (left - 12, 690, left + 322, 716), "#00000022", radius=13)
    draw_box(draw, (left, top, left + 300, 704), "#D2A06B", radius=10)
    draw_box(draw, (left - 8, top, left + 308, top + 36), "#BC8752", radius=8)

    x, y = left + 150, (top + 728) / 2
    draw_box(draw, (x - 62, y - 42, x + 62, y + 54), "#FFFAF3", radius=12)
    for side in (-1, 1):
        draw_circle(draw, x + side * 15, y - 6, 18, PALETTE[0])
    draw.polygon(scale_values(x - 29, y + 5, x, y - 4, x + 29, y + 5, x, y + 36), fill=PALETTE[0])


@cache
def draw_picture() -> bytes:
    """Return the picture as a JPEG."""
    gradient = Image.linear_gradient("L").resize((WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING))
    image = ImageOps.colorize(gradient, "#E9DDF7", "#FBD9CE")
    draw = ImageDraw.Draw(image, "RGBA")
    for index, (center_x, top) in enumerate([(350, 110), (600, 50), (850, 110)]):
        draw_window(draw, center_x, top, index)
    draw_box(draw, (0, TABLE_TOP, WIDTH, HEIGHT), "#8A5A44")
    draw_box(draw, (0, 750, WIDTH, HEIGHT), "#714736")
    for index, (left, top) in enumerate([(90, 530), (450, 490), (810, 530)]):
        draw_food_box(draw, left, top, index)

    output = BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "jpeg", quality=90)
    return output.getvalue()
