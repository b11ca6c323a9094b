import pytest
from sqlalchemy import update

from belfry.custom_apps.models import CustomAppRequest
from tests.factory import build_staff_url

BODY = {"appName": "St Anne’s", "message": "By Easter, please."}


@pytest.fixture
def call_as_owner(client, factory, church):
    headers = factory.create_owner_headers(church)
    url = build_staff_url(church, "/custom-app")
    return lambda method, body=None: client.request(method, url, headers=headers, json=body)


def test_church_starts_with_no_request(call_as_owner):
    assert call_as_owner("GET").json() == {"request": None}


def test_repeated_request_is_stored_once(call_as_owner):
    first_response = call_as_owner("PUT", BODY)

    second_response = call_as_owner("PUT", BODY)

    assert first_response.json() == second_response.json() == call_as_owner("GET").json()
    assert first_response.json()["request"]["status"] == "new"


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_editor_is_refused(client, factory, church, method):
    headers = factory.create_editor_headers(church)

    response = client.request(
        method, build_staff_url(church, "/custom-app"), headers=headers, json=BODY
    )

    assert response.status_code == 403


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (30, 200), (31, 422)])
def test_app_name_has_one_to_thirty_characters(call_as_owner, length, expected_status):
    assert call_as_owner("PUT", {"appName": "a" * length}).status_code == expected_status


def test_asking_again_reopens_a_rejected_request(call_as_owner, session):
    call_as_owner("PUT", BODY)
    session.execute(update(CustomAppRequest).values(status="rejected", rejection_reason="No."))

    request = call_as_owner("PUT", BODY).json()["request"]

    assert (request["status"], request["rejectionReason"]) == ("new", None)


def test_approved_request_cannot_be_changed(call_as_owner, session):
    call_as_owner("PUT", BODY)
    session.execute(update(CustomAppRequest).values(status="approved"))

    assert call_as_owner("PUT", BODY).json()["code"] == "already_approved"
