from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select, text

from belfry.app import create_app
from belfry.churches.models import ChurchStatus
from belfry.core.clock import get_now
from belfry.join_codes.service import ADDRESS_LIMIT, DEVICE_LIMIT
from belfry.production import create_services
from belfry.subscriptions.models import Follow
from dev.processes import wait_until
from tests.factory import build_device_headers

JOIN_CODE = "CANDLE27"
WRONG_CODE = "CANDLE28"
COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def private_list(factory, church):
    return factory.create_private_list(church, join_code=JOIN_CODE)


@pytest.fixture
def device(factory):
    return factory.create_device()


def send_code(client, church_list, device, code):
    return client.post(
        f"/lists/{church_list.id}/join", json={"code": code}, headers=build_device_headers(device)
    )


def send_wrong_codes(client, church_list, device, count=DEVICE_LIMIT.max_attempts):
    return [send_code(client, church_list, device, WRONG_CODE) for _ in range(count)]


@pytest.mark.parametrize("code", [JOIN_CODE, "candle27", "  Candle27\n"])
def test_correct_code_follows_the_church_and_subscribes(client, private_list, device, code):
    response = send_code(client, private_list, device, code)

    assert response.status_code == 200
    assert response.json()["subscriptions"] == [
        {"listId": str(private_list.id), "pushEnabled": True}
    ]


@pytest.mark.parametrize("code", [WRONG_CODE, "CANDLE2", "촛불27"])
def test_wrong_code_follows_nothing(client, session, private_list, device, code):
    response = send_code(client, private_list, device, code)

    assert (response.status_code, response.json()["code"]) == (403, "wrong_join_code")
    assert session.scalars(select(Follow)).all() == []


def test_join_keeps_the_other_subscriptions(client, factory, church, private_list):
    public_list = factory.create_list(church)

    response = send_code(client, private_list, factory.create_subscriber(public_list), JOIN_CODE)

    list_ids = {subscription["listId"] for subscription in response.json()["subscriptions"]}
    assert list_ids == {str(public_list.id), str(private_list.id)}


def test_only_the_fifth_wrong_code_announces_the_lock(client, private_list, device):
    responses = send_wrong_codes(client, private_list, device)

    assert [response.status_code for response in responses] == [403] * 5
    assert [response.headers.get("Retry-After") for response in responses] == [None] * 4 + ["600"]


def test_correct_code_is_accepted_after_four_wrong_codes(client, private_list, device):
    send_wrong_codes(client, private_list, device, count=4)

    assert send_code(client, private_list, device, JOIN_CODE).status_code == 200


def test_lock_refuses_the_correct_code_with_the_remaining_time(client, clock, private_list, device):
    send_wrong_codes(client, private_list, device)
    clock.shift(timedelta(minutes=9))

    response = send_code(client, private_list, device, JOIN_CODE)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_lock_ends_after_ten_minutes(client, clock, private_list, device):
    send_wrong_codes(client, private_list, device)
    clock.shift(timedelta(minutes=10))

    assert send_code(client, private_list, device, JOIN_CODE).status_code == 200


def test_lock_survives_a_server_restart(client, settings, private_list, device):
    send_wrong_codes(client, private_list, device)

    with TestClient(create_app(settings, create_services(settings), jobs=[])) as restarted_client:
        assert send_code(restarted_client, private_list, device, JOIN_CODE).status_code == 429


def test_lock_applies_to_one_device_and_list(client, factory, church, private_list, device):
    other_list = factory.create_private_list(church, join_code=JOIN_CODE)

    send_wrong_codes(client, private_list, device)

    assert send_code(client, other_list, device, JOIN_CODE).status_code == 200
    assert send_code(client, private_list, factory.create_device(), JOIN_CODE).status_code == 200


def test_parallel_guesses_cannot_exceed_the_device_limit(client, private_list, device):
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(
            lambda _: send_code(client, private_list, device, WRONG_CODE), range(20)
        )

    assert Counter(response.status_code for response in responses) == {403: 5, 429: 15}


def test_new_device_ids_cannot_exceed_the_address_limit(client, factory, private_list):
    devices = [factory.create_device() for _ in range(ADDRESS_LIMIT.max_attempts + 5)]

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda device: send_code(client, private_list, device, WRONG_CODE), devices
        )

    assert Counter(response.status_code for response in responses) == {403: 50, 429: 5}


@pytest.mark.parametrize(
    ("wrong_count", "wait_minutes", "expected_status"), [(49, 0, 200), (50, 9, 429), (50, 10, 200)]
)
def test_fifty_wrong_codes_lock_the_client_address_for_ten_minutes(
    client, clock, factory, private_list, device, wrong_count, wait_minutes, expected_status
):
    for _ in range(wrong_count):
        send_code(client, private_list, factory.create_device(), WRONG_CODE)

    clock.shift(timedelta(minutes=wait_minutes))

    assert send_code(client, private_list, device, JOIN_CODE).status_code == expected_status


def test_join_during_a_code_change_is_checked_against_the_new_code(
    client, session, database_url, private_list, device
):
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        connection.execute("UPDATE lists SET join_code = 'ADVENT27'")
        join = executor.submit(send_code, client, private_list, device, JOIN_CODE)
        wait_until(lambda: session.scalar(COUNT_BLOCKED_QUERIES) == 1)

    assert join.result().status_code == 403


def test_code_change_during_a_join_removes_the_new_subscriber(
    api, client, session, database_url, private_list, device
):
    path, body = f"/lists/{private_list.id}/join-code", {"removeSubscribers": True}

    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        # The table lock holds the join between its code check and its commit.
        connection.execute("LOCK TABLE follows IN SHARE MODE")
        join = executor.submit(send_code, client, private_list, device, JOIN_CODE)
        wait_until(lambda: session.scalar(COUNT_BLOCKED_QUERIES) == 1)
        executor.submit(api.call, "POST", path, body)
        wait_until(lambda: session.scalar(COUNT_BLOCKED_QUERIES) == 2)

    assert (join.result().status_code, api.list_values("/lists", "subscriberCount")) == (200, [0])


def test_deleted_list_cannot_be_joined(client, factory, church, device):
    deleted_list = factory.create_private_list(church, join_code=JOIN_CODE, deleted_at=get_now())

    assert send_code(client, deleted_list, device, JOIN_CODE).status_code == 404


def test_public_list_takes_no_code(client, factory, church, device):
    assert send_code(client, factory.create_list(church), device, JOIN_CODE).status_code == 404


def test_list_of_a_hidden_church_cannot_be_joined(client, factory, device):
    church = factory.create_church(status=ChurchStatus.HIDDEN)
    private_list = factory.create_private_list(church, join_code=JOIN_CODE)

    assert send_code(client, private_list, device, JOIN_CODE).status_code == 410
