"""Walks every staff route of the OpenAPI document, so a new route is covered without an edit."""

from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from belfry.attachments.models import Attachment
from belfry.core.clock import get_now
from belfry.core.database import Base
from belfry.events.models import Event
from belfry.links.models import Link
from belfry.push.models import PushKind, PushMessage, PushStatus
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
def church(factory):
    return factory.create_church()


@pytest.fixture
def ids(factory, church):
    """Rows of `church`, keyed by the names of the parameters and fields that refer to them."""
    church_list = factory.create_private_list(church)
    post = factory.create_post(church_list)
    factory.save(
        PushMessage(
            key=f"post:{post.id}",
            kind=PushKind.POST,
            church_id=church.id,
            list_ids=post.list_ids,
            post_id=post.id,
            text=post.title,
            status=PushStatus.FAILED,
            expires_at=get_now() + timedelta(days=1),
        )
    )
    local_start = datetime.fromisoformat("2027-02-07T10:00")
    rows = {
        "churchId": church,
        "listId": church_list,
        "postId": post,
        "staffUserId": factory.create_staff_user(church),
        "linkId": Link(church_id=church.id, title="Give", url="https://example.org", sort_order=0),
        "eventId": Event(
            church_id=church.id,
            list_ids=[church_list.id],
            title="Evensong",
            local_start=local_start,
            local_end=local_start,
        ),
        "attachmentId": Attachment(
            post_id=post.id,
            file_name="notice.pdf",
            mime_type="application/pdf",
            size_bytes=1,
            storage_key="notice",
        ),
    }
    ids = {name: str(factory.save(row).id) for name, row in rows.items()}
    return ids | {"listIds": [ids["listId"]]}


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
