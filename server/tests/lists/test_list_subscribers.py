import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from belfry.subscriptions.models import Follow, Subscription
from tests.factory import build_device_headers

GENERATED_CODE_PATTERN = re.compile(r"[2-9A-HJKMNP-Z]{8}")


@pytest.fixture
def council(api, factory):
    council = factory.create_private_list(api.church)
    factory.create_subscriber(council)
    return council


def get_push_settings(session, list_id):
    statement = select(Subscription.device_id, Subscription.push_enabled).filter_by(list_id=list_id)
    return dict(session.execute(statement).all())


def test_private_list_gets_generated_code(api):
    response = api.call("POST", "/lists", {"name": "Council", "visibility": "private"})

    assert GENERATED_CODE_PATTERN.fullmatch(response.json()["joinCode"])


def test_typed_code_keeps_subscribers(api, council):
    church_list = api.call("PUT", f"/lists/{council.id}", {"joinCode": " Advent27 "}).json()

    assert (church_list["joinCode"], church_list["subscriberCount"]) == ("Advent27", 1)


@pytest.mark.parametrize(("remove_subscribers", "expected_count"), [(False, 1), (True, 0)])
def test_replacing_code_can_remove_subscribers(api, council, remove_subscribers, expected_count):
    body = {"removeSubscribers": remove_subscribers}

    church_list = api.call("POST", f"/lists/{council.id}/join-code", body).json()

    assert GENERATED_CODE_PATTERN.fullmatch(church_list["joinCode"])
    assert church_list["joinCode"] != council.join_code
    assert church_list["subscriberCount"] == expected_count


def test_public_list_has_no_code_to_replace(api, general_list):
    response = api.call("POST", f"/lists/{general_list.id}/join-code", {})

    assert response.json()["code"] == "list_not_private"


def test_making_list_private_removes_subscribers_and_their_posts(api, factory, general_list):
    factory.create_post(general_list)
    device_headers = build_device_headers(factory.create_subscriber(general_list))
    cursor = api.sync(device_headers).json()["cursor"]

    response = api.call("PUT", f"/lists/{general_list.id}", {"visibility": "private"})

    delta = api.sync(device_headers, cursor).json()
    assert response.json()["subscriberCount"] == 0
    assert (delta["reset"], delta["posts"]) == (True, [])


def test_making_list_public_keeps_subscribers_and_drops_code(api, council):
    church_list = api.call("PUT", f"/lists/{council.id}", {"visibility": "public"}).json()

    assert (church_list["joinCode"], church_list["subscriberCount"]) == (None, 1)


def test_deleting_list_removes_subscriptions(api, session, general_list, council):
    api.call("DELETE", f"/lists/{council.id}")

    assert get_push_settings(session, council.id) == {}


def test_new_list_subscribes_only_followers_with_a_subscription(
    api, factory, session, general_list
):
    subscriber = factory.create_subscriber(
        general_list, factory.create_list(api.church, name="Youth")
    )
    muted_subscriber = factory.create_subscriber(general_list, push_enabled=False)
    other_subscriber = factory.create_subscriber(factory.create_list(factory.create_church()))
    factory.save(Follow(device_id=other_subscriber.id, church_id=api.church.id))

    response = api.call("POST", "/lists", {"name": "Choir", "subscribeFollowers": True})

    assert get_push_settings(session, response.json()["id"]) == {
        subscriber.id: True,
        muted_subscriber.id: False,
    }


@pytest.mark.parametrize("body", [{}, {"subscribeFollowers": True, "visibility": "private"}])
def test_new_list_is_empty_if_private_or_not_asked(api, factory, general_list, body):
    factory.create_subscriber(general_list)

    response = api.call("POST", "/lists", {"name": "Choir"} | body)

    assert response.json()["subscriberCount"] == 0


def test_no_concurrent_subscription_survives_making_list_private(
    api, client, factory, general_list
):
    devices = [factory.create_device() for _ in range(12)]
    choice = {"listId": str(general_list.id), "subscribed": True, "pushEnabled": True}
    body = {"churchId": str(api.church.id), "notifyEnabled": True, "lists": [choice]}

    with ThreadPoolExecutor(max_workers=6) as executor:
        for index, device in enumerate(devices):
            headers = build_device_headers(device)
            executor.submit(client.put, "/subscriptions", json=body, headers=headers)
            if index == len(devices) // 2:
                executor.submit(
                    api.call, "PUT", f"/lists/{general_list.id}", {"visibility": "private"}
                )

    assert api.list_values("/lists", "subscriberCount") == [0]
