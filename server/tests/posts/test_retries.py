from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

SCHEDULE = {"status": "scheduled", "publishAt": "2027-01-11T06:10", "sendPush": True}


@pytest.fixture
def post_id():
    return str(uuid4())


def test_retried_publication_makes_one_post_and_one_push(editor, post_id, run_scheduler):
    editor.create_post(id=post_id, status="published", sendPush=True)
    run_scheduler()

    response = editor.create_post(id=post_id, status="published", sendPush=True)

    assert (response.status_code, response.json()["version"]) == (201, 1)
    assert editor.list_titles() == ["Harvest supper"]
    assert run_scheduler() == ["Harvest supper"]


def test_concurrent_retries_make_one_post_and_one_push(editor, post_id, run_scheduler):
    def publish_post(_):
        return editor.create_post(id=post_id, status="published", sendPush=True).status_code

    with ThreadPoolExecutor() as executor:
        assert list(executor.map(publish_post, range(4))) == [201] * 4

    assert editor.list_titles() == ["Harvest supper"]
    assert run_scheduler() == ["Harvest supper"]


def test_each_corrected_retry_of_a_creation_replaces_the_last(editor, post_id, run_scheduler):
    for title in ["Harvst", "Harvest", "Harvest lunch"]:
        editor.create_post(id=post_id, title=title, status="published", sendPush=True)

    assert editor.list_titles() == ["Harvest lunch"]
    assert run_scheduler() == ["Harvest lunch"]


def test_retried_creation_does_not_overwrite_a_later_edit(editor, post_id):
    editor.update_post(editor.create_post(id=post_id).json(), title="A colleague’s title")

    response = editor.create_post(id=post_id)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_retried_creation_does_not_republish_a_withdrawn_post(editor, post_id):
    post = editor.create_post(id=post_id, status="published").json()
    editor.update_post(post, status="withdrawn")

    assert editor.create_post(id=post_id, status="published").status_code == 409


def test_identical_retry_of_an_update_succeeds(editor):
    post = editor.create_post().json()
    first_response = editor.update_post(post, status="published")

    assert editor.update_post(post, status="published").json() == first_response.json()


def test_corrected_retry_of_an_update_succeeds(editor):
    edit = editor.create_post().json() | {"editId": str(uuid4())}
    editor.update_post(edit, title="Harvst lunch")

    assert editor.update_post(edit, title="Harvest lunch").json()["title"] == "Harvest lunch"


def test_corrected_retry_does_not_overwrite_a_later_edit(editor):
    post = editor.create_post().json()
    edit_id = str(uuid4())
    saved_post = editor.update_post(post, title="Harvst lunch", editId=edit_id).json()
    editor.update_post(saved_post, title="A colleague’s title")

    response = editor.update_post(post, title="Harvest lunch", editId=edit_id)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_second_edit_of_one_version_is_refused(editor):
    post = editor.create_post().json()
    editor.update_post(post, title="First")

    response = editor.update_post(post, title="Second")

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert editor.list_titles() == ["First"]


def test_retried_scheduling_succeeds_after_publication(editor, post_id, clock, run_scheduler):
    editor.create_post(id=post_id, **SCHEDULE)
    clock.shift(timedelta(minutes=11))
    run_scheduler()

    response = editor.create_post(id=post_id, **SCHEDULE)

    assert (response.status_code, response.json()["status"]) == (201, "published")
    assert run_scheduler() == ["Harvest supper"]


def test_retry_cannot_reschedule_after_publication(editor, post_id, clock, run_scheduler):
    editor.create_post(id=post_id, **SCHEDULE)
    clock.shift(timedelta(minutes=11))
    run_scheduler()

    response = editor.create_post(id=post_id, **SCHEDULE | {"publishAt": "2027-01-12T09:00"})

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_change")
