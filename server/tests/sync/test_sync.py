from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from belfry.churches.models import ChurchStatus
from belfry.feed.service import PAGE_SIZE


def list_titles(delta):
    return [post["title"] for post in delta["posts"]]


def test_first_sync_is_a_reset_with_the_visible_posts(factory, general_list, request_sync):
    factory.create_post(general_list, title="Harvest")

    delta = request_sync().json()

    assert (delta["reset"], list_titles(delta)) == (True, ["Harvest"])


def test_unchanged_church_answers_204(request_sync):
    cursor = request_sync().json()["cursor"]

    assert request_sync(cursor).status_code == 204


def test_saving_a_draft_changes_nothing(request_sync, save_post):
    cursor = request_sync().json()["cursor"]

    save_post(status="draft")

    assert request_sync(cursor).status_code == 204


def test_delta_holds_only_the_new_post(request_sync, save_post):
    save_post(title="Old")
    cursor = request_sync().json()["cursor"]
    save_post(title="New")

    delta = request_sync(cursor).json()

    assert (delta["reset"], list_titles(delta)) == (False, ["New"])


def test_withdrawn_post_is_removed(request_sync, save_post):
    post = save_post()
    cursor = request_sync().json()["cursor"]
    save_post(post, status="withdrawn")

    delta = request_sync(cursor).json()

    assert (delta["posts"], delta["removedPostIds"]) == ([], [post["id"]])


def test_post_moved_to_another_list_is_removed(factory, church, request_sync, save_post):
    youth_list = factory.create_list(church, name="Youth")
    post = save_post()
    cursor = request_sync().json()["cursor"]
    save_post(post, listIds=[str(youth_list.id)])

    assert request_sync(cursor).json()["removedPostIds"] == [post["id"]]


def test_device_without_subscriptions_sees_public_lists_only(
    factory, church, general_list, request_sync
):
    factory.create_post(general_list, title="Public")
    factory.create_post(factory.create_private_list(church), title="Private")

    assert list_titles(request_sync(device=factory.create_device()).json()) == ["Public"]


def test_cursor_of_other_visible_lists_causes_a_reset(factory, church, request_sync):
    other_device = factory.create_subscriber(factory.create_list(church, name="Youth"))
    cursor = request_sync().json()["cursor"]

    assert request_sync(cursor, device=other_device).json()["reset"] is True


def test_cursor_of_last_month_causes_a_reset(clock, request_sync):
    cursor = request_sync().json()["cursor"]

    clock.shift(timedelta(days=31))

    assert request_sync(cursor).json()["reset"] is True


def test_cursor_ahead_of_a_restored_database_causes_a_reset(request_sync):
    _, scope = request_sync().json()["cursor"].split(".", 1)

    assert request_sync(f"99.{scope}").json()["reset"] is True


@pytest.mark.parametrize("cursor", ["", "abc", "1.", "-1.a.1", "9" * 40 + ".a", "\x00"])
def test_malformed_cursor_causes_a_reset(request_sync, cursor):
    assert request_sync(cursor).json()["reset"] is True


def test_more_than_a_page_of_changes_causes_a_reset(factory, general_list, request_sync, save_post):
    cursor = request_sync().json()["cursor"]
    for _ in range(PAGE_SIZE):
        factory.create_post(general_list, revision=1)
    save_post()

    delta = request_sync(cursor).json()

    assert (delta["reset"], delta["hasOlderPosts"], len(delta["posts"])) == (True, True, PAGE_SIZE)


def test_hidden_church_answers_410(factory, church, request_sync):
    church.status = ChurchStatus.HIDDEN
    factory.save(church)

    response = request_sync()

    assert (response.status_code, response.json()["code"]) == (410, "church_hidden")


def test_syncs_during_parallel_writes_miss_no_post(request_sync, save_post):
    cursor, received_ids = None, set()

    def merge_next_delta():
        nonlocal cursor
        response = request_sync(cursor)
        if response.status_code == 200:
            cursor = response.json()["cursor"]
            received_ids.update(post["id"] for post in response.json()["posts"])

    with ThreadPoolExecutor(max_workers=6) as executor:
        writes = [executor.submit(save_post) for _ in range(PAGE_SIZE)]
        while not all(write.done() for write in writes):
            merge_next_delta()
    merge_next_delta()

    assert received_ids == {write.result()["id"] for write in writes}
