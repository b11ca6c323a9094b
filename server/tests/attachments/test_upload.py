import errno
import os
from concurrent.futures import ThreadPoolExecutor
from tempfile import SpooledTemporaryFile
from uuid import uuid4

import aiofiles.os
import httpx2
import pytest
from sqlalchemy import func, select

from belfry.attachments.jobs import delete_detached_attachments
from belfry.attachments.models import Attachment
from belfry.core.limits import MAX_ATTACHMENT_BYTES
from tests.factory import build_device_headers, build_staff_url
from tests.sample_files import build_image

CHUNK_BYTES = 1024 * 1024
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'


def count_attachments(session):
    return session.scalar(select(func.count()).select_from(Attachment))


def raise_disk_full(*_):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.fixture
def stream_endless_upload(client, count_used_connections):
    """Return the response, and the number of pooled connections in use at each chunk read."""

    async def stream(headers):
        connection_counts = []

        async def generate_body():
            yield FILE_PART_HEADER
            while True:
                connection_counts.append(count_used_connections())
                yield bytes(CHUNK_BYTES)

        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app)) as async_client:
            response = await async_client.post(
                "https://belfry.example/attachments",
                content=generate_body(),
                headers=headers | {"Content-Type": "multipart/form-data; boundary=b"},
            )
        return response, connection_counts

    return lambda headers: client.portal.call(stream, headers)


def test_stops_reading_at_the_size_limit(stream_endless_upload, editor_headers):
    response, connection_counts = stream_endless_upload(editor_headers)

    assert response.status_code == 413
    assert len(connection_counts) == MAX_ATTACHMENT_BYTES // CHUNK_BYTES + 1


def test_holds_no_connection_while_reading_the_body(stream_endless_upload, editor_headers):
    _, connection_counts = stream_endless_upload(editor_headers)

    assert set(connection_counts) == {0}


def test_reads_no_body_without_a_session(stream_endless_upload):
    response, connection_counts = stream_endless_upload({})

    assert (response.status_code, connection_counts) == (401, [])


def test_editor_of_another_church_cannot_upload(upload, post, factory):
    headers = factory.create_editor_headers(factory.create_church())

    assert upload(post, headers=headers).status_code == 404


def test_retry_creates_one_attachment(upload, post, session, list_kept_files):
    attachment_id = str(uuid4())

    responses = [upload(post, id=attachment_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [attachment_id] * 2
    assert (count_attachments(session), len(list_kept_files())) == (1, 1)


def test_id_of_another_posts_attachment_is_a_conflict(
    upload, post, factory, general_list, list_kept_files
):
    attachment_id = upload(post).json()["id"]

    response = upload(factory.create_post(general_list), id=attachment_id)

    assert (response.status_code, len(list_kept_files())) == (409, 1)


def test_parallel_uploads_stop_at_five(upload, post, list_kept_files):
    with ThreadPoolExecutor(7) as pool:
        responses = list(pool.map(upload, [post] * 7))

    codes = [response.json()["code"] for response in responses if response.is_error]
    assert codes == ["too_many_attachments"] * 2
    assert len(list_kept_files()) == 5


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("a\x00b\r\n.pdf", "ab.pdf"), (" \t", "Attachment"), ("x" * 300, "x" * 255)],
    ids=["control characters", "blank", "too long"],
)
def test_cleans_the_file_name(upload, post, file_name, expected_name):
    assert upload(post, fileName=file_name).json()["fileName"] == expected_name


def test_readers_sync_each_change_to_a_published_post(
    client, upload, post, factory, church, general_list, editor_headers
):
    headers = build_device_headers(factory.create_subscriber(general_list))

    def sync(since):
        params = {"churchId": str(church.id), "since": since}
        return client.get("/sync", params=params, headers=headers).json()

    first_delta = sync("")
    attachment = upload(post).json()
    second_delta = sync(first_delta["cursor"])
    client.delete(
        build_staff_url(church, f"/attachments/{attachment['id']}"), headers=editor_headers
    )
    third_delta = sync(second_delta["cursor"])

    assert second_delta["posts"][0]["attachments"] == [attachment]
    assert third_delta["posts"][0]["attachments"] == []


def test_upload_keeps_the_posts_version(upload, post, session):
    upload(post)

    session.refresh(post)
    assert post.version == 1


def test_upload_to_a_draft_keeps_the_churchs_revision(
    upload, factory, church, general_list, session
):
    revision = church.revision

    upload(factory.create_draft(general_list))

    session.refresh(church)
    assert church.revision == revision


def test_full_disk_leaves_no_row_and_no_file(upload, post, session, list_kept_files, monkeypatch):
    replace_file = aiofiles.os.replace

    async def fail_on_second_file(source, destination):
        if destination.name.endswith("-preview"):
            raise_disk_full()
        await replace_file(source, destination)

    monkeypatch.setattr(aiofiles.os, "replace", fail_on_second_file)

    response = upload(post, build_image())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (count_attachments(session), list_kept_files()) == (0, [])


def test_unusable_storage_directory_is_a_storage_failure(upload, post, settings):
    settings.storage_directory.touch()

    response = upload(post)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_full_temporary_directory_is_a_storage_failure(upload, post, monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "write", raise_disk_full)

    response = upload(post)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_editor_of_another_church_cannot_delete(client, upload, post, factory):
    other_church = factory.create_church()
    url = build_staff_url(other_church, f"/attachments/{upload(post).json()['id']}")

    response = client.delete(url, headers=factory.create_editor_headers(other_church))

    assert response.status_code == 404


def test_job_deletes_only_the_files_of_a_deleted_draft(
    client,
    upload,
    post,
    factory,
    church,
    general_list,
    editor_headers,
    run_job,
    session,
    list_kept_files,
):
    upload(post)
    kept_files = list_kept_files()
    draft = factory.create_draft(general_list)
    upload(draft, build_image())

    client.delete(build_staff_url(church, f"/posts/{draft.id}"), headers=editor_headers)
    run_job(delete_detached_attachments)

    assert (count_attachments(session), list_kept_files()) == (1, kept_files)
