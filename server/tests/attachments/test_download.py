from datetime import timedelta
from urllib.parse import unquote
from uuid import uuid4

import pytest

from belfry.adapters.disk_storage import DiskFileStorage
from belfry.churches.models import ChurchStatus
from belfry.posts.models import PostStatus
from tests.factory import build_device_headers, build_staff_url
from tests.sample_files import build_image, build_pdf_of_size

CONTENT = build_pdf_of_size(4000)


def get_url(upload_response):
    return f"/attachments/{upload_response.json()['id']}"


@pytest.fixture
def url(upload, post):
    return get_url(upload(post, CONTENT))


def test_sends_a_pdf_unchanged_and_uncompressed(client, url):
    response = client.get(url, headers={"Accept-Encoding": "gzip"})

    assert response.content == CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Length"] == "4000"


@pytest.mark.parametrize("name", ["St Mary’s – Avent.pdf", "주보.pdf", 'a"; b=50%20/c.pdf'])
def test_keeps_the_file_name(client, upload, post, name):
    response = client.get(get_url(upload(post, fileName=name)))

    disposition, parameter = response.headers["Content-Disposition"].split("; ")
    assert (disposition, unquote(parameter)) == ("inline", f"filename*=UTF-8''{name}")


@pytest.mark.parametrize(
    ("byte_range", "first", "last"),
    [("0-9", 0, 9), ("3990-", 3990, 3999), ("-5", 3995, 3999), ("10-99999", 10, 3999)],
)
def test_sends_a_range(client, url, byte_range, first, last):
    response = client.get(url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, CONTENT[first : last + 1])
    assert response.headers["Content-Range"] == f"bytes {first}-{last}/4000"


@pytest.mark.parametrize("byte_range", ["4000-", "-0", "9-2"])
def test_refuses_an_unsatisfiable_range(client, url, byte_range):
    response = client.get(url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */4000")


@pytest.mark.parametrize("byte_range", ["-", "a-b", "0-1,4-5", "9" * 30 + "-"])
def test_ignores_a_malformed_or_multi_part_range(client, url, byte_range):
    assert client.get(url, headers={"Range": f"bytes={byte_range}"}).content == CONTENT


def test_sends_a_range_only_if_the_etag_matches(client, url):
    etags = [client.get(url).headers["ETag"], '"other"']

    responses = [client.get(url, headers={"Range": "bytes=0-9", "If-Range": tag}) for tag in etags]

    assert [response.status_code for response in responses] == [206, 200]


def test_matching_etag_is_not_modified(client, url):
    etags = [client.get(url).headers["ETag"], '"other"']

    responses = [client.get(url, headers={"If-None-Match": etag}) for etag in etags]

    assert [response.status_code for response in responses] == [304, 200]


@pytest.mark.parametrize("suffix", ["", "/preview"])
@pytest.mark.parametrize("status", [PostStatus.DRAFT, PostStatus.SCHEDULED, PostStatus.WITHDRAWN])
def test_unpublished_file_is_only_for_staff(
    client, upload, factory, general_list, editor_headers, status, suffix
):
    url = get_url(upload(factory.create_post(general_list, status=status), build_image())) + suffix
    callers = [
        editor_headers,
        factory.create_editor_headers(factory.create_church()),
        build_device_headers(factory.create_subscriber(general_list)),
        {"Authorization": "Bearer expired"},
    ]

    statuses = [client.get(url, headers=headers).status_code for headers in callers]

    assert statuses == [200, 404, 404, 404]


def test_private_lists_file_is_only_for_members_and_staff(
    client, upload, factory, church, general_list, editor_headers
):
    private_list = factory.create_private_list(church)
    url = get_url(upload(factory.create_post(private_list)))
    callers = [
        build_device_headers(factory.create_subscriber(private_list)),
        editor_headers,
        build_device_headers(factory.create_subscriber(general_list)),
        {},
    ]

    statuses = [client.get(url, headers=headers).status_code for headers in callers]

    assert statuses == [200, 200, 404, 404]


def test_expired_session_does_not_block_a_reader(client, url):
    assert client.get(url, headers={"Authorization": "Bearer expired"}).status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(90, 200), (91, 404)])
def test_idle_session_cannot_read_a_drafts_file(
    clock, client, upload, factory, general_list, editor_headers, idle_days, expected_status
):
    url = get_url(upload(factory.create_draft(general_list)))

    clock.shift(timedelta(days=idle_days))

    assert client.get(url, headers=editor_headers).status_code == expected_status


def test_holds_no_connection_while_waiting_for_storage(
    client, upload, factory, general_list, editor_headers, monkeypatch, count_used_connections
):
    url = get_url(upload(factory.create_draft(general_list)))
    get_size, connection_counts = DiskFileStorage.get_size, []

    async def record_connection_count(storage, key):
        connection_counts.append(count_used_connections())
        return await get_size(storage, key)

    monkeypatch.setattr(DiskFileStorage, "get_size", record_connection_count)

    client.get(url, headers=editor_headers)

    assert connection_counts == [0]


def test_hidden_churchs_file_is_not_found(client, url, factory, church):
    church.status = ChurchStatus.HIDDEN
    factory.save(church)

    assert client.get(url).status_code == 404


def test_deleted_attachment_is_not_found(client, url, church, editor_headers):
    client.delete(build_staff_url(church, url), headers=editor_headers)

    assert client.get(url, headers=editor_headers).status_code == 404


def test_pdf_has_no_preview(client, url):
    assert client.get(f"{url}/preview").status_code == 404


def test_lists_the_attachments_that_a_device_may_not_see(
    client, upload, post, factory, church, general_list
):
    hidden_posts = [
        factory.create_post(general_list, status=PostStatus.WITHDRAWN),
        factory.create_post(factory.create_private_list(church)),
    ]
    hidden_ids = [*(upload(hidden_post).json()["id"] for hidden_post in hidden_posts), str(uuid4())]

    response = client.post(
        f"/churches/{church.id}/attachment-visibility",
        json={"attachmentIds": [upload(post).json()["id"], *hidden_ids]},
        headers=build_device_headers(factory.create_subscriber(general_list)),
    )

    assert response.json() == {"hiddenIds": hidden_ids}
