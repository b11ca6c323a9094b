from dataclasses import replace

import pytest

from tests.factory import build_device_headers


@pytest.fixture(params=["own church in the path", "the draft's church in the path"])
def outside_editor(request, other_church_editor, church):
    is_own_path = request.param == "own church in the path"
    return other_church_editor if is_own_path else replace(other_church_editor, church=church)


def test_editor_of_another_church_cannot_read_a_draft(editor, outside_editor):
    draft = editor.create_post().json()

    assert outside_editor.get_post(draft).status_code == 404
    assert draft["id"] not in outside_editor.send_request("GET", "/posts").text
    assert editor.get_post(draft).status_code == 200


def test_editor_of_another_church_cannot_change_a_draft(editor, outside_editor):
    draft = editor.create_post().json()

    assert outside_editor.update_post(draft, title="Changed", listIds=[]).status_code == 404
    assert outside_editor.delete_post(draft).status_code == 404
    assert editor.get_post(draft).json() == draft


def test_creation_cannot_take_over_the_id_of_another_churchs_draft(editor, other_church_editor):
    draft = editor.create_post().json()

    response = other_church_editor.create_post(id=draft["id"], title="Changed")

    assert response.status_code == 409
    assert editor.get_post(draft).json() == draft


def test_refuses_a_list_of_another_church(editor, other_church_editor):
    list_ids = [str(other_church_editor.general_list.id)]

    responses = [
        editor.create_post(listIds=list_ids),
        editor.update_post(editor.create_post().json(), listIds=list_ids),
        editor.send_request("GET", "/push-audience", params={"listIds": list_ids}),
    ]

    assert [response.json()["fields"] for response in responses] == [
        {"listIds": "unknown_list"}
    ] * 3


@pytest.mark.parametrize(
    ("status", "is_returned"),
    [("draft", False), ("scheduled", False), ("withdrawn", False), ("published", True)],
)
@pytest.mark.parametrize("pinned", [False, True])
def test_reader_calls_return_only_published_posts(
    client, editor, church, reader, sync_reader, status, is_returned, pinned
):
    cursor = sync_reader().json()["cursor"]
    post = editor.create_post(
        pinned=pinned, status="published" if status == "withdrawn" else "draft"
    )
    post = editor.update_post(post.json(), status=status, publishAt="2027-02-01T09:00").json()
    headers = build_device_headers(reader)

    responses = [
        sync_reader(),
        sync_reader(since=cursor),
        client.get(f"/churches/{church.id}/posts", headers=headers),
        client.get(f"/posts/{post['id']}", headers=headers),
    ]

    assert [post["title"] in response.text for response in responses] == [is_returned] * 4
