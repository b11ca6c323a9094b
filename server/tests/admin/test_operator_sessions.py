import re
from datetime import timedelta
from importlib import import_module
from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.admin.jobs import delete_expired_operator_sessions
from belfry.admin.models import OperatorSession
from tests.admin.browser import OPERATOR_EMAIL, OPERATOR_PASSWORD, get_text

COOKIE_NAME = "__Host-belfry-operator"


def list_protected_routes():
    return [
        (method, re.sub(r"{\w+}", str(uuid4()), route.path))
        for name in ("church_requests", "churches", "staff", "custom_apps")
        for route in import_module(f"belfry.admin.routes.{name}").router.routes
        for method in route.methods
    ]


def test_operator_signs_in_whatever_the_case_of_the_address(visitor):
    assert visitor.sign_in(email=" Operator@Example.org ").url.path == "/admin/requests"


@pytest.mark.parametrize("wrong_value", [{"email": "other@example.org"}, {"password": "wrong"}])
def test_wrong_credentials_get_one_message(visitor, wrong_value):
    response = visitor.sign_in(**wrong_value)

    assert response.status_code == 401
    assert "That email address or password isn’t right." in get_text(response)


def test_staff_account_cannot_sign_in(visitor, factory):
    staff_user = factory.create_staff_user(factory.create_church(), password=OPERATOR_PASSWORD)

    assert visitor.sign_in(email=staff_user.email).status_code == 401


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_wrong_passwords_lock_the_account(visitor, wrong_count, expected_status):
    for _ in range(wrong_count):
        visitor.sign_in(password="wrong")

    assert visitor.sign_in().status_code == expected_status


def test_thirty_wrong_sign_ins_lock_the_client_address(visitor):
    for index in range(30):
        visitor.sign_in(email=f"guess{index}@example.org")

    assert visitor.sign_in().status_code == 429


def test_sign_in_replaces_the_cookie_with_a_secure_one(visitor, client):
    visitor.get_csrf_token()
    anonymous_token = client.cookies[COOKIE_NAME]

    cookie_header = visitor.sign_in().history[0].headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(cookie_header.split("; "))
    assert client.cookies[COOKIE_NAME] != anonymous_token


def test_sign_in_needs_the_csrf_token(visitor, client):
    visitor.get_csrf_token()

    response = client.post(
        "/admin/sign-in", data={"email": OPERATOR_EMAIL, "password": OPERATOR_PASSWORD}
    )

    assert response.status_code == 403


def test_every_route_sends_a_visitor_to_sign_in(visitor, client):
    data = {"csrf_token": visitor.get_csrf_token()}

    final_paths = {
        client.request(method, path, data=data).url.path for method, path in list_protected_routes()
    }

    assert final_paths == {"/admin/sign-in"}


def test_every_form_needs_the_csrf_token(operator, client):
    status_codes = {
        client.post(path, data={"csrf_token": "é"}).status_code
        for method, path in [*list_protected_routes(), ("POST", "/admin/sign-out")]
        if method == "POST"
    }

    assert status_codes == {403}


def test_sign_out_ends_the_session(operator, client):
    operator.submit_form("/admin/sign-out")

    assert client.get("/admin/requests").url.path == "/admin/sign-in"


@pytest.mark.parametrize(
    ("hours", "expected_path"), [(11, "/admin/requests"), (12, "/admin/sign-in")]
)
def test_session_lasts_twelve_hours(clock, operator, client, hours, expected_path):
    clock.shift(timedelta(hours=hours))

    assert client.get("/admin").url.path == expected_path


def test_job_deletes_only_expired_sessions(clock, operator, run_job, session):
    clock.shift(timedelta(hours=13))
    operator.sign_in()

    run_job(delete_expired_operator_sessions)

    assert len(session.scalars(select(OperatorSession)).all()) == 1


def test_pages_forbid_scripts_framing_and_caching(operator, client):
    headers = client.get("/admin").headers

    assert headers["content-security-policy"].startswith("default-src 'none';")
    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert headers["cache-control"] == "no-store"


@pytest.mark.parametrize("path", ["/admin/x", "/admin/churches/x", f"/admin/churches/{'0' * 32}"])
def test_unknown_address_gets_an_error_page(operator, path):
    assert "Page not found" in operator.read_page(path)


def test_openapi_document_omits_the_back_office(client):
    assert "/admin" not in client.get("/openapi.json").text
