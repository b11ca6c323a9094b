from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import Image, ImageDraw

from belfry.adapters.disk_storage import DiskFileStorage
from belfry.adapters.storage_common import StorageUnavailableError
from belfry.core.limits import MAX_ATTACHMENT_BYTES
from belfry.file_deletions.jobs import delete_due_files
from tests.factory import build_device_headers
from tests.sample_files import encode_image

RED = (200, 0, 0)
WHITE = (255, 255, 255)
# WebP is lossy.
COLOR_TOLERANCE = 12


def upload_logo(api, data):
    return api.call("PUT", "/logo", files={"file": ("logo.png", data, "image/png")})


def upload_image(api, image=None):
    content = encode_image(image or Image.new("RGB", (64, 64), RED), "png")
    return upload_logo(api, content).json()["logoUrl"]


def download_image(client, logo_url, variant="header"):
    return Image.open(BytesIO(client.get(logo_url, params={"variant": variant}).content))


def test_uploaded_logo_reaches_reader_at_next_sync(api, factory):
    device_headers = build_device_headers(factory.create_device())
    cursor = api.sync(device_headers).json()["cursor"]

    logo_url = upload_image(api)

    assert api.sync(device_headers, cursor).json()["church"]["logoUrl"] == logo_url


def test_logo_is_public_and_immutable(api, client):
    response = client.get(upload_image(api))

    assert response.headers["Content-Type"] == "image/webp"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((3000, 750), (1200, 300)), ((1, 1), (1, 1)), ((5000, 1), (1200, 1))],
)
def test_logo_is_reduced_and_its_address_states_its_size(api, client, size, expected_size):
    logo_url = upload_image(api, Image.linear_gradient("L").resize(size))

    assert download_image(client, logo_url).size == expected_size
    assert logo_url.endswith("-{}x{}".format(*expected_size))
    assert download_image(client, logo_url, "tile").size == (192, 192)


def test_tile_of_wide_logo_shows_its_emblem(api, client):
    banner = Image.new("RGB", (1200, 300), WHITE)
    ImageDraw.Draw(banner).circle((150, 150), 100, RED)
    ImageDraw.Draw(banner).rectangle((300, 100, 1100, 200), "black")

    tile = download_image(client, upload_image(api, banner), "tile")

    assert tile.getpixel((96, 40)) == pytest.approx(RED, abs=COLOR_TOLERANCE)


@pytest.mark.parametrize(("color", "expected_background"), [(RED, WHITE), (WHITE, (31, 41, 55))])
def test_transparent_logo_gets_contrasting_background(api, client, color, expected_background):
    image = Image.new("RGBA", (200, 200))
    ImageDraw.Draw(image).circle((100, 100), 60, color)

    header = download_image(client, upload_image(api, image))

    assert header.getpixel((0, 0)) == pytest.approx(expected_background, abs=COLOR_TOLERANCE)


def test_fully_transparent_logo_is_accepted(api):
    assert upload_logo(api, encode_image(Image.new("RGBA", (8, 8)), "png")).status_code == 200


def test_replacement_has_new_address_and_deletes_old_files(api, client, list_kept_files):
    old_url = upload_image(api)

    new_url = upload_image(api)
    kept_files = list_kept_files()

    assert (client.get(old_url).status_code, client.get(new_url).status_code) == (404, 200)
    assert len(kept_files) == 2


def test_removal_clears_address_and_deletes_files(api, list_kept_files):
    upload_image(api)

    assert api.call("DELETE", "/logo").status_code == 204

    assert api.call("GET", "/profile").json()["logoUrl"] is None
    assert list_kept_files() == []


def test_failed_deletion_is_retried(api, run_job, list_kept_files):
    upload_image(api)
    api.call("DELETE", "/logo")
    failing_storage = AsyncMock(delete=AsyncMock(side_effect=StorageUnavailableError("Offline")))

    with pytest.raises(StorageUnavailableError):
        run_job(delete_due_files, file_storage=failing_storage)

    assert list_kept_files() == []


def test_half_stored_upload_leaves_no_file(api, monkeypatch, list_kept_files):
    save_file = DiskFileStorage.save

    async def fail_on_header(storage, key, source):
        if "header" in key:
            raise StorageUnavailableError("The disk is full")
        await save_file(storage, key, source)

    monkeypatch.setattr(DiskFileStorage, "save", fail_on_header)

    response = upload_logo(api, encode_image(Image.new("RGB", (8, 8)), "png"))

    assert (response.status_code, list_kept_files()) == (503, [])


def test_job_keeps_the_files_of_an_upload_in_progress(
    api, monkeypatch, settings, services, list_stored_files
):
    save_file = DiskFileStorage.save

    async def save_and_run_job(storage, key, source):
        await save_file(storage, key, source)
        await delete_due_files(settings, services)

    monkeypatch.setattr(DiskFileStorage, "save", save_and_run_job)

    upload_image(api)

    assert len(list_stored_files()) == 2


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unsupported_file_type"),
        (b"", "unsupported_file_type"),
        (encode_image(Image.linear_gradient("L"), "png")[:100], "damaged_file"),
    ],
    ids=["svg", "empty", "truncated"],
)
def test_refused_file_keeps_current_logo(api, data, expected_code):
    logo_url = upload_image(api)

    response = upload_logo(api, data)

    assert response.json()["code"] == expected_code
    assert api.call("GET", "/profile").json()["logoUrl"] == logo_url


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_file_is_at_most_20_megabytes(api, extra_bytes, expected_status):
    jpeg_data = encode_image(Image.new("RGB", (64, 64), RED), "jpeg")

    response = upload_logo(api, jpeg_data.ljust(MAX_ATTACHMENT_BYTES + extra_bytes, b"\0"))

    assert response.status_code == expected_status


def test_malformed_logo_name_is_refused(client):
    assert client.get("/logos/logo.png").status_code == 422
