from datetime import timedelta

from belfry.posts.models import PostStatus
from belfry.posts.queries import PAGE_SIZE


def test_lists_the_newest_post_first(editor, clock):
    editor.create_post(title="Older", status="published")
    clock.shift(timedelta(minutes=1))
    editor.create_post(title="Newer")

    assert editor.list_titles() == ["Newer", "Older"]


def test_filters_by_status(editor):
    editor.create_post(title="Published", status="published")
    editor.create_post(title="Draft")

    assert editor.list_titles(status="draft") == ["Draft"]


def test_pages_return_each_post_of_one_instant_once(editor, factory, general_list):
    expected_ids = {str(factory.create_post(general_list).id) for _ in range(PAGE_SIZE + 1)}

    first_page = editor.send_request("GET", "/posts").json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = editor.send_request("GET", "/posts", params=params).json()

    post_ids = [post["id"] for post in first_page["items"] + last_page["items"]]
    assert sorted(post_ids) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


def test_refuses_a_malformed_cursor(editor):
    assert editor.send_request("GET", "/posts", params={"cursor": "x"}).status_code == 422


def test_counts_the_churchs_posts_by_status(editor, other_church_editor, factory, general_list):
    for status in [PostStatus.PUBLISHED, PostStatus.PUBLISHED, PostStatus.WITHDRAWN]:
        factory.create_post(general_list, status=status)
    editor.create_post()
    other_church_editor.create_post()

    counts = editor.send_request("GET", "/post-counts").json()

    assert counts == {"draft": 1, "scheduled": 0, "published": 2, "withdrawn": 1}


def test_audience_counts_each_reachable_phone_once(editor, factory, church, general_list):
    youth_list = factory.create_list(church, name="Youth")
    factory.create_subscriber(general_list, youth_list)
    factory.create_subscriber(youth_list)
    factory.create_subscriber(general_list, push_enabled=False)
    factory.create_subscriber(general_list, notify_enabled=False)
    params = {"listIds": [str(general_list.id), str(youth_list.id)]}

    response = editor.send_request("GET", "/push-audience", params=params)

    assert response.json() == {"recipientCount": 2}
