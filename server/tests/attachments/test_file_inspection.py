from io import BytesIO

import pytest
from PIL import Image

from belfry.core.limits import MAX_ATTACHMENT_BYTES
from tests.sample_files import (
    BLUE,
    HEIC_HEADER,
    RED,
    build_image,
    build_pdf,
    build_pdf_of_size,
    build_phone_photo,
    build_zip,
    encode_image,
)

REFUSED_FILES = {
    "PDF with a password": (build_pdf(user_password="secret"), "password_protected"),
    "truncated PDF": (build_pdf(3)[:400], "damaged_file"),
    "PDF with no pages": (build_pdf(0), "damaged_file"),
    "truncated JPEG": (build_image((800, 800))[:900], "damaged_file"),
    "truncated PNG": (build_image((800, 800), "png")[:100], "damaged_file"),
    "docx": (build_zip("[Content_Types].xml", "word/document.xml"), "office_document"),
    "doc": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512), "office_document"),
    "zip": (build_zip("notes.txt"), "unsupported_file_type"),
    "HEIC": (HEIC_HEADER, "unsupported_file_type"),
    "GIF": (build_image(image_format="gif"), "unsupported_file_type"),
    "HTML": (b"<script>alert(1)</script>", "unsupported_file_type"),
    "empty": (b"", "empty_file"),
}


@pytest.fixture
def download_image(client):
    def download(upload_response, suffix=""):
        response = client.get(f"/attachments/{upload_response.json()['id']}{suffix}")
        return Image.open(BytesIO(response.content))

    return download


def test_counts_the_pages_of_a_pdf(upload, post):
    content = build_pdf(page_count=3)

    attachment = upload(post, content).json()

    assert (attachment["pageCount"], attachment["sizeBytes"]) == (3, len(content))


def test_accepts_a_pdf_that_only_restricts_editing(upload, post):
    assert upload(post, build_pdf(2, user_password="")).json()["pageCount"] == 2


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        pytest.param(build_pdf(), "application/pdf", id="pdf"),
        pytest.param(build_image(image_format="png"), "image/png", id="png"),
    ],
)
def test_judges_the_type_by_content(upload, post, content, expected_type):
    assert upload(post, content, "photo.jpg").json()["mimeType"] == expected_type


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_refusal_names_the_cause(upload, post, list_stored_files, content, expected_code):
    response = upload(post, content, "photo.jpg")

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert list_stored_files() == []


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_limit(upload, post, excess_bytes, expected_status):
    content = build_pdf_of_size(MAX_ATTACHMENT_BYTES + excess_bytes)

    assert upload(post, content).status_code == expected_status


@pytest.mark.parametrize(("width", "expected_code"), [(8000, None), (8001, "image_too_large")])
def test_megapixel_limit(upload, post, width, expected_code):
    response = upload(post, build_image((width, 8000), mode="L"))

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize("image_format", ["jpeg", "png"])
@pytest.mark.parametrize("suffix", ["", "/preview"])
def test_phone_photo_is_upright(upload, post, download_image, image_format, suffix):
    image = download_image(upload(post, build_phone_photo(image_format)), suffix)

    assert image.size == (20, 40)
    assert image.getpixel((10, 5)) == pytest.approx(RED, abs=10)
    assert image.getpixel((10, 35)) == pytest.approx(BLUE, abs=10)


@pytest.mark.parametrize("image_format", ["jpeg", "png"])
def test_stored_photo_has_no_metadata(upload, post, list_stored_files, image_format):
    upload(post, build_phone_photo(image_format))

    contents = [path.read_bytes() for path in list_stored_files()]
    assert [b"private" in content for content in contents] == [False, False]
    assert [dict(Image.open(BytesIO(content)).getexif()) for content in contents] == [{}, {}]


def test_large_photo_is_reduced_for_the_viewer_and_the_feed(upload, post, download_image):
    response = upload(post, build_image((6000, 3000)))

    assert (response.json()["width"], response.json()["height"]) == (4096, 2048)
    assert download_image(response, "/preview").size == (1080, 540)


@pytest.mark.parametrize(
    ("mode", "image_format", "color", "expected_pixel"),
    [
        ("RGBA", "png", (255, 0, 0, 128), (255, 0, 0, 128)),
        ("I;16", "png", 0x8000, (128, 128, 128)),
        ("CMYK", "jpeg", (0, 255, 255, 0), RED),
    ],
)
def test_keeps_colours(upload, post, download_image, mode, image_format, color, expected_pixel):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    image = download_image(upload(post, content))

    assert image.getpixel((0, 0)) == pytest.approx(expected_pixel, abs=3)
