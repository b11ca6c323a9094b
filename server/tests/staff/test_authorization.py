"""Walks every staff route of the OpenAPI document, so a new route is covered without an edit."""

import pytest
from sqlalchemy import select

from belfry.core.database import Base
from tests.church_rows import create_church_rows
from tests.staff_routes import STAFF_ROUTES

ACCOUNT_PATH_PREFIXES = ("/auth/", "/staff/account")
OWNER_PATH_SEGMENTS = ("/editors", "/custom-app")

CHURCH_ROUTES = [
    route for route in STAFF_ROUTES if not route.path.startswith(ACCOUNT_PATH_PREFIXES)
]
OWNER_ROUTES = [
    route for route in CHURCH_ROUTES if any(part in route.path for part in OWNER_PATH_SEGMENTS)
]
EDITOR_ROUTES = [route for route in CHURCH_ROUTES if route not in OWNER_ROUTES]
ROW_ROUTES = [route for route in CHURCH_ROUTES if len(route.path_parameter_names) > 1]


@pytest.fixture
def ids(factory, church, clock):
    """`clock` keeps the example date inside the calendar window."""
    values, _ = create_church_rows(factory, church)
    return values


@pytest.fixture
def get_refusal(client, session):
    """Send a request, assert that it changes no row, and return its status and error code."""

    def read_tables():
        return [session.execute(select(table)).all() for table in Base.metadata.sorted_tables]

    def send_and_compare(route, ids, headers):
        expected_tables = read_tables()
        response = route.send_request(client, ids, headers)
        assert read_tables() == expected_tables
        return response.status_code, response.json()["code"] if response.is_error else None

    return send_and_compare


def test_tables_include_routes_of_each_kind():
    assert "POST /attachments" in map(str, EDITOR_ROUTES)
    assert "POST /staff/churches/{churchId}/editors" in map(str, OWNER_ROUTES)
    assert "PUT /staff/churches/{churchId}/posts/{postId}" in map(str, ROW_ROUTES)


@pytest.mark.parametrize("route", STAFF_ROUTES, ids=str)
def test_anonymous_caller_is_refused(get_refusal, route, ids):
    assert get_refusal(route, ids, {}) == (401, "unauthorized")


@pytest.mark.parametrize("route", CHURCH_ROUTES, ids=str)
def test_editor_of_another_church_is_refused(get_refusal, factory, route, ids):
    headers = factory.create_editor_headers(factory.create_church())

    assert get_refusal(route, ids, headers) == (404, "not_found")


@pytest.mark.parametrize("route", ROW_ROUTES, ids=str)
def test_row_of_another_church_is_refused_under_own_church_id(get_refusal, factory, route, ids):
    own_church = factory.create_church()
    own_ids = {"churchId": str(own_church.id), "listIds": [str(factory.create_list(own_church).id)]}
    headers = factory.create_owner_headers(own_church)

    assert get_refusal(route, ids | own_ids, headers) == (404, "not_found")


@pytest.mark.parametrize("route", OWNER_ROUTES, ids=str)
def test_owner_route_refuses_editor(get_refusal, factory, church, route, ids):
    headers = factory.create_editor_headers(church)

    assert get_refusal(route, ids, headers) == (403, "owner_required")


@pytest.mark.parametrize("route", OWNER_ROUTES, ids=str)
def test_owner_route_admits_owner(client, factory, church, route, ids):
    response = route.send_request(client, ids, factory.create_owner_headers(church))

    assert response.status_code not in {401, 403, 404}


@pytest.mark.parametrize("route", EDITOR_ROUTES, ids=str)
def test_editor_route_admits_editor(client, factory, church, route, ids):
    response = route.send_request(client, ids, factory.create_editor_headers(church))

    assert response.status_code not in {401, 403, 404}
