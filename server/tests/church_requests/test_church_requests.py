from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from belfry.church_requests.models import ChurchRequest, ChurchRequestStatus
from belfry.churches.models import ChurchStatus

VALID_BODY = {
    "churchName": "St Bede’s",
    "town": "Jarrow",
    "country": "GB",
    "email": "a@example.org",
}


def send_request(client, **values):
    return client.post("/church-requests", json=VALID_BODY | values)


def test_request_is_stored_with_status_new(client, session):
    response = send_request(client, email=" Warden@Example.org ", country="gb", message=" ")

    assert response.status_code == 201
    stored = session.scalars(select(ChurchRequest)).one()
    assert response.json() == {"id": str(stored.id), "status": ChurchRequestStatus.NEW}
    assert (stored.church_name, stored.country) == ("St Bede’s", "GB")
    assert (stored.email, stored.message) == ("warden@example.org", None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("churchName", " "),
        pytest.param("churchName", "x" * 121, id="long-name"),
        ("town", ""),
        ("country", "ZZ"),
        ("email", ""),
        ("email", "warden"),
        ("contactName", "a\x00b"),
        pytest.param("message", "x" * 2001, id="long-message"),
    ],
)
def test_invalid_field_is_named_in_the_error(client, session, field, value):
    response = send_request(client, **{field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
    assert session.scalar(select(func.count(ChurchRequest.id))) == 0


def test_request_for_a_listed_church_records_its_id(client, factory, session):
    church = factory.create_church()

    send_request(client, churchId=str(church.id))

    assert session.scalars(select(ChurchRequest.church_id)).one() == church.id


def test_request_for_an_unknown_church_is_refused(client):
    assert send_request(client, churchId=str(uuid4())).status_code == 404


def test_request_for_a_hidden_church_is_refused(client, factory):
    church = factory.create_church(status=ChurchStatus.HIDDEN)

    assert send_request(client, churchId=str(church.id)).status_code == 410


@pytest.mark.parametrize(
    ("request_count", "wait_minutes", "expected_status"), [(4, 0, 201), (5, 59, 429), (5, 60, 201)]
)
def test_email_sends_five_requests_in_an_hour(
    client, clock, request_count, wait_minutes, expected_status
):
    for _ in range(request_count):
        send_request(client)

    clock.shift(timedelta(minutes=wait_minutes))

    assert send_request(client).status_code == expected_status


@pytest.mark.parametrize(
    ("request_count", "wait_minutes", "expected_status"),
    [(9, 0, 201), (10, 59, 429), (10, 60, 201)],
)
def test_client_address_sends_ten_requests_in_an_hour(
    client, clock, request_count, wait_minutes, expected_status
):
    for index in range(request_count):
        send_request(client, email=f"warden{index}@example.org")

    clock.shift(timedelta(minutes=wait_minutes))

    assert send_request(client).status_code == expected_status


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
    ],
)
def test_ipv6_network_is_one_client_address(client, first_host, second_host, expected_status):
    def create_client(host):
        host_client = TestClient(client.app, client=(host, 0))
        host_client.portal = client.portal
        return host_client

    for index in range(10):
        send_request(create_client(first_host), email=f"warden{index}@example.org")

    assert send_request(create_client(second_host)).status_code == expected_status
