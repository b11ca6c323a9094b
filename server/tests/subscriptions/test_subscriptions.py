from uuid import uuid4

import pytest

from belfry.churches.models import ChurchStatus
from belfry.core.clock import get_now
from belfry.core.limits import MAX_FOLLOWS_PER_DEVICE
from belfry.devices.models import Device
from tests.factory import build_device_headers


def build_choice(church_list, subscribed=True, push_enabled=True):
    return {"listId": str(church_list.id), "subscribed": subscribed, "pushEnabled": push_enabled}


def put_choices(client, device, church, *choices):
    body = {"churchId": str(church.id), "notifyEnabled": True, "lists": choices}
    return client.put("/subscriptions", json=body, headers=build_device_headers(device))


def get_subscriptions(response):
    return {item["listId"]: item["pushEnabled"] for item in response.json()["subscriptions"]}


def test_choosing_a_list_follows_its_church(client, factory, church):
    device = factory.create_device()

    put_choices(client, device, church, build_choice(factory.create_list(church)))

    follows = client.get(f"/devices/{device.id}").json()["follows"]
    assert [follow["church"]["id"] for follow in follows] == [str(church.id)]


def test_list_that_is_not_named_stays_as_it_is(client, factory, church):
    kept_list, removed_list = factory.create_list(church), factory.create_list(church)
    device = factory.create_subscriber(kept_list, removed_list)

    response = put_choices(client, device, church, build_choice(removed_list, subscribed=False))

    assert get_subscriptions(response) == {str(kept_list.id): True}


def test_private_list_is_refused_to_a_non_member(client, factory, church):
    choice = build_choice(factory.create_private_list(church))

    response = put_choices(client, factory.create_device(), church, choice)

    assert (response.status_code, response.json()["code"]) == (403, "join_code_required")


def test_member_can_mute_a_private_list(client, factory, church):
    private_list = factory.create_private_list(church)
    device = factory.create_subscriber(private_list)

    response = put_choices(client, device, church, build_choice(private_list, push_enabled=False))

    assert get_subscriptions(response) == {str(private_list.id): False}


def test_list_of_another_church_is_refused(client, factory, church):
    choice = build_choice(factory.create_list(factory.create_church()))

    assert put_choices(client, factory.create_device(), church, choice).status_code == 404


def test_deleted_list_is_ignored(client, factory, church):
    choice = build_choice(factory.create_list(church, deleted_at=get_now()))

    assert get_subscriptions(put_choices(client, factory.create_device(), church, choice)) == {}


def test_unregistered_device_is_refused(client, church):
    response = put_choices(client, Device(id=uuid4()), church)

    assert response.json()["code"] == "device_not_registered"


def test_hidden_church_cannot_be_followed(client, factory):
    church = factory.create_church(status=ChurchStatus.HIDDEN)

    assert put_choices(client, factory.create_device(), church).status_code == 410


@pytest.mark.parametrize(
    ("follow_count", "status_code"),
    [(MAX_FOLLOWS_PER_DEVICE - 1, 200), (MAX_FOLLOWS_PER_DEVICE, 409)],
)
def test_follows_are_limited(client, factory, church, follow_count, status_code):
    church_lists = [factory.create_list(factory.create_church()) for _ in range(follow_count)]
    device = factory.create_subscriber(*church_lists)

    assert put_choices(client, device, church).status_code == status_code


def test_unfollowing_leaves_a_private_list(client, factory, church):
    device = factory.create_subscriber(factory.create_private_list(church))

    client.delete(f"/follows/{church.id}", headers=build_device_headers(device))

    assert get_subscriptions(put_choices(client, device, church)) == {}
