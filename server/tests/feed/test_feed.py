from datetime import timedelta

import pytest

from belfry.core.clock import get_now
from belfry.feed.service import PAGE_SIZE
from belfry.posts.models import PostStatus
from tests.factory import build_device_headers


@pytest.fixture
def headers(factory):
    return build_device_headers(factory.create_device())


@pytest.fixture
def request_page(client, church, headers):
    return lambda **params: client.get(
        f"/churches/{church.id}/posts", params=params, headers=headers
    )


def test_pages_hold_each_post_once_when_times_are_equal(clock, factory, general_list, request_page):
    expected_ids = [str(factory.create_post(general_list).id) for _ in range(PAGE_SIZE + 3)]

    first_page = request_page().json()
    second_page = request_page(cursor=first_page["nextCursor"]).json()

    ids = [post["id"] for post in first_page["items"] + second_page["items"]]
    assert (ids, second_page["nextCursor"]) == (sorted(expected_ids, reverse=True), None)


def test_old_pinned_post_leads_the_first_page(factory, general_list, request_page):
    last_year = get_now() - timedelta(days=365)
    factory.create_post(general_list, title="Pinned", pinned=True, publish_at=last_year)
    for _ in range(PAGE_SIZE + 1):
        factory.create_post(general_list)

    assert request_page().json()["items"][0]["title"] == "Pinned"


def test_older_page_is_filtered_by_list(factory, church, general_list, request_page):
    youth_list = factory.create_list(church, name="Youth")
    factory.create_post(youth_list, title="Bowling")
    factory.create_post(general_list)
    factory.create_post(general_list)
    cursor = request_page().json()["items"][0]["sortKey"]

    page = request_page(cursor=cursor, listId=str(youth_list.id)).json()

    assert [post["title"] for post in page["items"]] == ["Bowling"]


def test_malformed_cursor_is_refused(request_page):
    response = request_page(cursor="yesterday")

    assert (response.status_code, response.json()["fields"]) == (422, {"cursor": "invalid"})


@pytest.mark.parametrize(
    ("status", "status_code"),
    [
        (PostStatus.PUBLISHED, 200),
        (PostStatus.DRAFT, 404),
        (PostStatus.SCHEDULED, 404),
        (PostStatus.WITHDRAWN, 404),
    ],
)
def test_only_a_published_post_can_be_read(
    client, factory, general_list, headers, status, status_code
):
    post = factory.create_post(general_list, status=status)

    assert client.get(f"/posts/{post.id}", headers=headers).status_code == status_code


def test_post_of_a_deleted_list_cannot_be_read(client, factory, church, headers):
    post = factory.create_post(factory.create_list(church, deleted_at=get_now()))

    assert client.get(f"/posts/{post.id}", headers=headers).status_code == 404
