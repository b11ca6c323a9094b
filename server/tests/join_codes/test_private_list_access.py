from datetime import timedelta

import pytest

from belfry.push.jobs import send_due_pushes
from tests.factory import build_device_headers
from tests.sample_files import build_image

JOIN_CODE = "CANDLE27"
DESCRIPTION = "Minutes for council members"
POST_TITLE = "Staff salaries"
EVENT_TITLE = "Pay review"
PUSH_TEXT = "The figures are in"
FILE_NAME = "payroll.jpg"
# Only an attachment's download and its preview have these.
FILE_HEADERS = ["content-type: image/jpeg", "content-type: image/webp"]
MEMBER_VALUES = [POST_TITLE, EVENT_TITLE, PUSH_TEXT, FILE_NAME, *FILE_HEADERS, DESCRIPTION]


@pytest.fixture
def private_list(factory, church):
    return factory.create_private_list(church, description=DESCRIPTION, join_code=JOIN_CODE)


def format_response(response):
    return "".join(f"{name}: {value}\n" for name, value in response.headers.items()) + response.text


@pytest.fixture
def read_responses(api, clock, client, run_job, factory, church, general_list, private_list):
    """Return a function that joins the responses to every reader call that `device` can make."""
    list_ids = [str(private_list.id)]
    push = {"status": "published", "sendPush": True, "pushText": PUSH_TEXT}
    post = api.call("POST", "/posts", {"title": POST_TITLE, "listIds": list_ids} | push).json()
    times = {"start": "2027-01-17T10:00", "end": "2027-01-17T11:00"}
    api.call("POST", "/events", {"title": EVENT_TITLE, "listIds": list_ids} | times)
    attachment = client.post(
        "/attachments",
        data={"postId": post["id"]},
        files={"file": (FILE_NAME, build_image())},
        headers=api.headers,
    ).json()
    attachment_url = f"/attachments/{attachment['id']}"
    clock.shift(timedelta(hours=1))
    factory.create_post(general_list)

    def read_responses(device):
        run_job(send_due_pushes)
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
            ("GET", f"/posts/{post['id']}", {}),
            ("GET", f"/churches/{church.id}/calendar.ics", {}),
            ("GET", attachment_url, {}),
            ("GET", attachment_url, {"headers": {"Range": "bytes=0-9"}}),
            ("GET", f"{attachment_url}/preview", {}),
            ("GET", "/pushes", {}),
            ("POST", f"/lists/{private_list.id}/join", {"json": {"code": "WRONG123"}}),
            ("PUT", "/subscriptions", {"json": follow}),
            ("GET", f"/devices/{device.id}", {}),
        ]
        responses = [
            client.request(method, url, headers=headers | options.pop("headers", {}), **options)
            for method, url, options in calls
        ]
        assert {response.status_code for response in responses} <= {200, 206, 403, 404}
        return "".join(map(format_response, responses))

    return read_responses


def list_exposed_values(response_text):
    return [value for value in (*MEMBER_VALUES, JOIN_CODE) if value in response_text]


def test_member_reads_everything_but_the_code(factory, general_list, private_list, read_responses):
    member = factory.create_subscriber(general_list, private_list)

    assert list_exposed_values(read_responses(member)) == MEMBER_VALUES


def test_subscriber_of_a_public_list_reads_nothing_private(factory, general_list, read_responses):
    assert list_exposed_values(read_responses(factory.create_subscriber(general_list))) == []


def test_device_with_no_subscription_reads_nothing_private(factory, read_responses):
    assert list_exposed_values(read_responses(factory.create_device())) == []


def test_former_member_reads_nothing_private(client, factory, church, private_list, read_responses):
    device = factory.create_subscriber(private_list)
    read_responses(device)

    client.delete(f"/follows/{church.id}", headers=build_device_headers(device))

    assert list_exposed_values(read_responses(device)) == []


def test_removed_member_reads_nothing_private(api, factory, private_list, read_responses):
    device = factory.create_subscriber(private_list)
    read_responses(device)

    api.call("POST", f"/lists/{private_list.id}/join-code", {"removeSubscribers": True})

    assert list_exposed_values(read_responses(device)) == []
