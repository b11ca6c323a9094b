"""Typesets the seed's newsletter as an A4 PDF with real text, in the standard fonts."""

import textwrap
from functools import cache
from io import BytesIO

from PIL import Image
from pypdf import PageObject, PdfReader, PdfWriter, Transformation
from pypdf.generic import ContentStream, DictionaryObject, NameObject

from dev.seed import newsletter_text
from dev.seed.picture import draw_picture

PAGE_WIDTH, PAGE_HEIGHT = 595, 842
MARGIN = 56
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
COLUMN_OFFSET = 120
LINE_HEIGHT = 20
LINE_LENGTH = 78
REGULAR, BOLD = "/Helvetica", "/Helvetica-Bold"
INK, PLUM, BLUSH, WHITE = "0.16 0.14 0.2", "0.42 0.16 0.47", "0.97 0.93 0.97", "1 1 1"


def draw_text(
    x: float, y: float, text: str, font: str = REGULAR, size: int = 13, color: str = INK
) -> str:
    return f"BT {color} rg {font} {size} Tf {x} {y} Td <{text.encode('cp1252').hex()}> Tj ET"


def draw_rectangle(x: float, y: float, width: float, height: float, color: str) -> str:
    return f"{color} rg {x} {y} {width} {height} re f"


def draw_articles(articles: dict[str, list[str]], y: int) -> list[str]:
    operators = []
    for heading, paragraphs in articles.items():
        operators.append(draw_text(MARGIN, y, heading, BOLD, 20, PLUM))
        y -= 30
        for paragraph in paragraphs:
            if "\t" in paragraph:
                label, value = paragraph.split("\t")
                operators += [
                    draw_rectangle(MARGIN, y - 8, CONTENT_WIDTH, LINE_HEIGHT + 5, BLUSH),
                    draw_text(MARGIN + 10, y, label, BOLD),
                    draw_text(MARGIN + COLUMN_OFFSET, y, value),
                ]
                y -= LINE_HEIGHT
            else:
                for line in textwrap.wrap(paragraph, LINE_LENGTH):
                    operators.append(draw_text(MARGIN, y, line))
                    y -= LINE_HEIGHT
            y -= 8
        y -= 22
    return operators


def build_name_dictionary(**names: str) -> DictionaryObject:
    return DictionaryObject({NameObject(f"/{key}"): NameObject(names[key]) for key in names})


def add_page(writer: PdfWriter, operators: list[str]) -> PageObject:
    page = writer.add_blank_page(PAGE_WIDTH, PAGE_HEIGHT)
    fonts = {
        NameObject(font): build_name_dictionary(
            Type="/Font", Subtype="/Type1", BaseFont=font, Encoding="/WinAnsiEncoding"
        )
        for font in (REGULAR, BOLD)
    }
    page[NameObject("/Resources")] = DictionaryObject(
        {NameObject("/Font"): DictionaryObject(fonts)}
    )
    footer = [
        draw_rectangle(MARGIN, 52, CONTENT_WIDTH, 1, PLUM),
        draw_text(MARGIN, 34, newsletter_text.FOOTER, size=10),
        draw_text(PAGE_WIDTH - MARGIN - 6, 34, str(len(writer.pages)), BOLD, 10),
    ]
    content = ContentStream(None, writer)
    content.set_data("\n".join(operators + footer).encode())
    page.replace_contents(content)
    return page


def add_picture(page: PageObject, y: float) -> None:
    picture_pdf = BytesIO()
    with Image.open(BytesIO(draw_picture())) as picture:
        picture.save(picture_pdf, "pdf", quality=90)
        transformation = Transformation().scale(CONTENT_WIDTH / picture.width).translate(MARGIN, y)
    page.merge_transformed_page(PdfReader(picture_pdf).pages[0], transformation)


@cache
def build_newsletter() -> bytes:
    writer = PdfWriter()
    masthead = [
        draw_rectangle(0, 712, PAGE_WIDTH, 130, PLUM),
        draw_text(MARGIN, 764, newsletter_text.TITLE, BOLD, 44, WHITE),
        draw_text(MARGIN, 738, newsletter_text.SUBTITLE, size=15, color=WHITE),
    ]
    add_picture(add_page(writer, masthead + draw_articles(newsletter_text.FIRST_PAGE, 326)), 364)
    for articles in newsletter_text.LATER_PAGES:
        add_page(
            writer, [draw_rectangle(0, 826, PAGE_WIDTH, 16, PLUM), *draw_articles(articles, 760)]
        )

    output = BytesIO()
    writer.write(output)
    return output.getvalue()
