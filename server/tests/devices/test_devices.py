from uuid import uuid4

from sqlalchemy import func, select

from belfry.devices.models import Device
from belfry.subscriptions.models import Follow, Subscription


def test_registration_stores_the_push_token(client, session):
    device_id = uuid4()

    client.put(f"/devices/{device_id}", json={"platform": "ios", "pushToken": "token-1"})

    assert session.get(Device, device_id).push_token == "token-1"


def test_registering_again_returns_the_follows(client, factory):
    church = factory.create_church()
    device = factory.create_subscriber(factory.create_list(church))

    response = client.put(f"/devices/{device.id}", json={"platform": "android"})

    assert [follow["church"]["name"] for follow in response.json()["follows"]] == [church.name]


def test_deletion_removes_the_follows_and_subscriptions(client, factory, session):
    device = factory.create_subscriber(factory.create_list(factory.create_church()))

    client.delete(f"/devices/{device.id}")

    row_counts = [
        session.scalar(select(func.count()).select_from(model))
        for model in (Device, Follow, Subscription)
    ]
    assert row_counts == [0, 0, 0]
