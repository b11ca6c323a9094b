from datetime import timedelta

import pytest

from belfry.core.clock import get_now
from tests.factory import build_device_headers

JOIN_CODE = "CANDLE27"
DESCRIPTION = "Minutes for council members"
POST_TITLE = "Staff salaries"


@pytest.fixture
def church(factory):
    return factory.create_church()


@pytest.fixture
def public_list(factory, church):
    return factory.create_list(church)


@pytest.fixture
def private_list(factory, church):
    return factory.create_private_list(church, description=DESCRIPTION, join_code=JOIN_CODE)


@pytest.fixture
def read_responses(client, factory, church, public_list, private_list):
    """Return a function that joins the bodies of every reader call that `device` can make."""
    post = factory.create_post(
        private_list, title=POST_TITLE, publish_at=get_now() - timedelta(days=1)
    )
    factory.create_post(public_list)

    def read_responses(device):
        headers = build_device_headers(device)
        posts_url = f"/churches/{church.id}/posts"
        cursor = client.get(posts_url, headers=headers).json()["items"][0]["sortKey"]
        follow = {"churchId": str(church.id), "notifyEnabled": True, "lists": []}
        calls = [
            ("GET", "/churches", {"params": {"q": church.town}}),
            ("GET", f"/churches/{church.id}", {}),
            ("GET", "/sync", {"params": {"churchId": str(church.id)}}),
            ("GET", posts_url, {}),
            ("GET", posts_url, {"params": {"cursor": cursor}}),
            ("GET", posts_url, {"params": {"cursor": cursor, "listId": str(private_list.id)}}),
            ("GET", f"/posts/{post.id}", {}),
            ("GET", f"/churches/{church.id}/calendar.ics", {}),
            ("GET", "/pushes", {}),
            ("POST", f"/lists/{private_list.id}/join", {"json": {"code": "WRONG123"}}),
            ("PUT", "/subscriptions", {"json": follow}),
            ("GET", f"/devices/{device.id}", {}),
        ]
        responses = [
            client.request(method, url, headers=headers, **options)
            for method, url, options in calls
        ]
        assert {response.status_code for response in responses} <= {200, 403, 404}
        return "".join(response.text for response in responses)

    return read_responses


def list_exposed_values(response_text):
    return [value for value in (POST_TITLE, DESCRIPTION, JOIN_CODE) if value in response_text]


def test_member_reads_the_posts_and_description_but_not_the_code(
    factory, public_list, private_list, read_responses
):
    member = factory.create_subscriber(public_list, private_list)

    assert list_exposed_values(read_responses(member)) == [POST_TITLE, DESCRIPTION]


def test_subscriber_of_a_public_list_reads_nothing_private(factory, public_list, read_responses):
    assert list_exposed_values(read_responses(factory.create_subscriber(public_list))) == []


def test_device_with_no_subscription_reads_nothing_private(factory, read_responses):
    assert list_exposed_values(read_responses(factory.create_device())) == []


def test_former_member_reads_nothing_private(client, factory, church, private_list, read_responses):
    device = factory.create_subscriber(private_list)

    client.delete(f"/follows/{church.id}", headers=build_device_headers(device))

    assert list_exposed_values(read_responses(device)) == []
