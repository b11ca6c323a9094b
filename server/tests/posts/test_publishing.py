import json
from datetime import timedelta

import pytest

from belfry.core.clock import get_now
from belfry.push.jobs import send_due_pushes
from tests.factory import build_staff_url
from tests.push_helpers import list_pushes


def test_published_post_reaches_a_subscriber_with_one_push(editor, sync_reader, run_scheduler):
    response = editor.create_post(status="published", sendPush=True, pushText="Supper at 7")

    assert response.status_code == 201
    assert response.json()["pushStatus"] == "queued"
    assert [post["title"] for post in sync_reader().json()["posts"]] == ["Harvest supper"]
    assert run_scheduler() == ["Supper at 7"]


def test_blank_push_text_falls_back_to_the_title(editor, run_scheduler):
    editor.create_post(status="published", sendPush=True, pushText="  ")

    assert run_scheduler() == ["Harvest supper"]


@pytest.mark.parametrize(("status", "send_push"), [("published", False), ("draft", True)])
def test_push_needs_both_publication_and_send_push(editor, run_scheduler, status, send_push):
    post = editor.create_post(status=status, sendPush=send_push).json()

    assert post["pushStatus"] == "none"
    assert run_scheduler() == []


def test_draft_needs_no_title_or_list(editor):
    assert editor.create_post(title="", listIds=[]).status_code == 201


def test_saving_a_draft_leaves_the_sync_cursor_current(editor, sync_reader):
    cursor = sync_reader().json()["cursor"]

    editor.update_post(editor.create_post().json(), title="Changed")

    assert sync_reader(since=cursor).status_code == 204


def test_accepts_text_at_each_limit(editor):
    response = editor.create_post(title="t" * 120, body="🔔" * 20_000, pushText="p" * 140)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"title": "  "}, {"title": "string_too_short"}),
        ({"title": "t" * 121}, {"title": "string_too_long"}),
        ({"body": "b" * 20_001}, {"body": "string_too_long"}),
        ({"pushText": "p" * 141}, {"pushText": "string_too_long"}),
        ({"body": "a\x00b"}, {"body": "invalid_character"}),
        ({"listIds": []}, {"listIds": "too_short"}),
        ({"publishAt": "9999-12-31T23:59"}, {"publishAt": "year_out_of_range"}),
    ],
)
def test_refuses_invalid_field(editor, fields, expected_fields):
    response = editor.create_post(status="published", **fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)
    assert editor.list_titles() == []


@pytest.mark.parametrize("field", ["title", "body", "pushText"])
def test_refuses_a_lone_surrogate(client, editor, field):
    response = client.post(
        build_staff_url(editor.church, "/posts"),
        headers=editor.headers | {"Content-Type": "application/json"},
        content=json.dumps({"title": "Supper", "listIds": [], field: "\ud83d"}),
    )

    assert response.status_code == 422


def test_cannot_publish_to_deleted_lists_only(editor, factory, church):
    deleted_list = factory.create_list(church, deleted_at=get_now())

    response = editor.create_post(status="published", listIds=[str(deleted_list.id)])

    assert response.json()["fields"] == {"listIds": "too_short"}


def test_stores_a_repeated_list_once(editor, general_list):
    post = editor.create_post(listIds=[str(general_list.id)] * 2).json()

    assert post["listIds"] == [str(general_list.id)]


def test_edit_keeps_the_position_and_pushes_nothing(editor, clock, sync_reader, run_scheduler):
    post = editor.create_post(status="published", sendPush=True).json()
    run_scheduler()
    cursor = sync_reader().json()["cursor"]
    clock.shift(timedelta(hours=1))

    editor.update_post(post, title="Harvest lunch")

    [reader_post] = sync_reader(since=cursor).json()["posts"]
    assert reader_post["title"] == "Harvest lunch"
    assert reader_post["publishAt"] == post["publishAt"]
    assert reader_post["editedAt"] == "2027-01-11T13:00:00Z"
    assert run_scheduler() == ["Harvest supper"]


def test_pinning_does_not_mark_a_post_edited(editor):
    post = editor.create_post(status="published").json()

    assert editor.update_post(post, pinned=True).json()["editedAt"] is None


def test_withdrawal_removes_the_post_and_its_unsent_push(editor, sync_reader, run_scheduler):
    post = editor.create_post(status="published", sendPush=True).json()
    cursor = sync_reader().json()["cursor"]

    editor.update_post(post, status="withdrawn")

    assert sync_reader(since=cursor).json()["removedPostIds"] == [post["id"]]
    assert run_scheduler() == []


def test_can_withdraw_a_post_whose_list_was_deleted(editor, factory, general_list):
    post = editor.create_post(status="published").json()
    general_list.deleted_at = get_now()
    factory.save(general_list)

    assert editor.update_post(post, status="withdrawn").status_code == 200


def test_republishing_pushes_nothing(editor, sync_reader, run_scheduler):
    post = editor.create_post(status="published").json()
    post = editor.update_post(post, status="withdrawn").json()

    editor.update_post(post, status="published", sendPush=True)

    assert len(sync_reader().json()["posts"]) == 1
    assert run_scheduler() == []


@pytest.mark.parametrize("is_sent", [False, True])
def test_republishing_does_not_revive_the_first_push(client, editor, reader, run_job, is_sent):
    post = editor.create_post(status="published", sendPush=True).json()
    if is_sent:
        run_job(send_due_pushes)
    post = editor.update_post(post, status="withdrawn").json()

    editor.update_post(post, status="published").raise_for_status()
    run_job(send_due_pushes)

    assert list_pushes(client, reader) == []


@pytest.mark.parametrize(
    ("status", "new_status"),
    [("published", "draft"), ("published", "scheduled"), ("draft", "withdrawn")],
)
def test_refuses_invalid_status_change(editor, status, new_status):
    post = editor.create_post(status=status).json()

    response = editor.update_post(post, status=new_status, publishAt="2027-02-01T09:00")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_change")


def test_deletes_a_draft(editor):
    post = editor.create_post().json()

    assert editor.delete_post(post, version=post["version"]).status_code == 204
    assert editor.get_post(post).status_code == 404


def test_does_not_delete_a_draft_that_was_saved_since(editor):
    post = editor.create_post().json()
    editor.update_post(post, body="A colleague’s text")

    response = editor.delete_post(post, version=post["version"])

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_does_not_delete_a_published_post(editor):
    response = editor.delete_post(editor.create_post(status="published").json())

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_change")
