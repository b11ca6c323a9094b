from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from belfry.live.hub import JITTER_MS_PER_CLIENT
from belfry.push.jobs import send_due_pushes
from tests.factory import build_device_headers
from tests.push_helpers import Publisher, list_pushes


@contextmanager
def open_socket(client, device):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"deviceId": str(device.id)})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_next_push(socket):
    while (message := socket.receive_json())["type"] != "push":
        pass
    return message["push"]


def test_socket_receives_the_push_that_http_lists(client, publisher, general_list, device, run_job):
    with open_socket(client, device) as socket:
        publisher.publish_post(general_list)
        run_job(send_due_pushes)

        assert [receive_next_push(socket)] == list_pushes(client, device)


def test_socket_receives_no_push_of_another_list(
    client, publisher, general_list, youth_list, device, run_job
):
    with open_socket(client, device) as socket:
        publisher.publish_post(youth_list, title="Bowling")
        publisher.publish_post(general_list, title="Harvest supper")
        run_job(send_due_pushes)

        assert receive_next_push(socket)["text"] == "Harvest supper"


def test_church_change_allows_jitter_in_proportion_to_the_followers(
    client, factory, church, publisher, general_list, device
):
    second_device = factory.create_subscriber(general_list)
    with open_socket(client, device) as socket, open_socket(client, second_device):
        publisher.publish_post(general_list, sendPush=False)

        assert socket.receive_json() == {
            "type": "churchChanged",
            "churchId": str(church.id),
            "maxJitterMs": 2 * JITTER_MS_PER_CLIENT,
        }


def test_open_socket_tracks_a_follow_and_an_unfollow(
    client, factory, church, publisher, general_list, device
):
    new_church = factory.create_church()
    new_publisher = Publisher(client, factory, new_church)
    headers = build_device_headers(device)
    with open_socket(client, device) as socket:
        client.delete(f"/follows/{church.id}", headers=headers)
        choices = {"churchId": str(new_church.id), "notifyEnabled": True, "lists": []}
        client.put("/subscriptions", json=choices, headers=headers)

        publisher.publish_post(general_list)
        new_publisher.publish_post(factory.create_list(new_church))

        assert socket.receive_json()["churchId"] == str(new_church.id)


@pytest.mark.parametrize("frame", [{"text": "hello"}, {"text": '{"deviceId": 1}'}, {"bytes": b"1"}])
def test_invalid_greeting_closes_the_socket(client, frame):
    with client.websocket_connect("/live") as socket:
        socket.send({"type": "websocket.receive", **frame})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 1008
