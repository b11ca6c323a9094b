from uuid import uuid4

import pytest

from belfry.core.limits import MAX_LINKS_PER_CHURCH
from belfry.links.models import Link
from tests.factory import build_device_headers
from tests.staff_api import StaffApi

URL = "https://example.org/"


def create_link(api, **values):
    return api.call("POST", "/links", {"title": "Give online", "url": URL} | values)


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("HTTPS://example.org ", "https://example.org"),
        ("https://example.org:8443/Give?to=a@b#Top", "https://example.org:8443/Give?to=a@b#Top"),
        ("https://교회.example/주보", "https://교회.example/주보"),
    ],
)
def test_https_address_is_accepted(api, url, expected_url):
    response = create_link(api, url=url)

    assert (response.status_code, response.json()["url"]) == (201, expected_url)


@pytest.mark.parametrize(
    "url",
    [
        "www.example.org",
        "http://example.org",
        "javascript:alert(1)",
        "https://",
        "https://example .org",
        "https://example.org/a\nb",
        "https://user@example.org",
    ],
)
def test_other_address_is_refused(api, url):
    response = create_link(api, url=url)

    assert response.json()["fields"] == {"url": "string_pattern_mismatch"}


def test_update_refuses_http_address(api):
    link_id = create_link(api).json()["id"]

    response = api.call("PUT", f"/links/{link_id}", {"url": "http://example.org"})

    assert response.json()["fields"] == {"url": "string_pattern_mismatch"}


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"title": "x" * 80}, None),
        ({"title": "x" * 81}, {"title": "string_too_long"}),
        ({"title": " "}, {"title": "string_too_short"}),
        ({"url": URL.ljust(2000, "x")}, None),
        ({"url": URL.ljust(2001, "x")}, {"url": "string_too_long"}),
    ],
)
def test_fields_are_checked_at_their_limits(api, values, expected_fields):
    response = create_link(api, **values)

    assert response.status_code == (422 if expected_fields else 201)
    assert response.json().get("fields") == expected_fields


@pytest.mark.parametrize(
    ("link_count", "expected_code"),
    [(MAX_LINKS_PER_CHURCH - 1, None), (MAX_LINKS_PER_CHURCH, "too_many_links")],
)
def test_church_has_at_most_100_links(api, session, link_count, expected_code):
    session.add_all(Link(church_id=api.church.id, title="Rota", url=URL) for _ in range(link_count))
    session.commit()

    assert create_link(api).json().get("code") == expected_code


def test_retried_creation_makes_one_link(api):
    link_id = str(uuid4())
    create_link(api, id=link_id, title="Rotta")

    create_link(api, id=link_id, title="Rota")

    assert api.list_values("/links", "title") == ["Rota"]


def test_creation_cannot_reuse_id_of_another_church_link(api, client, factory):
    link_id = create_link(StaffApi(client, factory, factory.create_church())).json()["id"]

    assert create_link(api, id=link_id).status_code == 409


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_link_of_another_church_is_not_found(api, client, factory, method):
    link_id = create_link(StaffApi(client, factory, factory.create_church())).json()["id"]

    assert api.call(method, f"/links/{link_id}", {}).status_code == 404


def test_update_keeps_omitted_fields(api):
    link = create_link(api).json()

    api.call("PUT", f"/links/{link['id']}", {"title": "Donate"})

    assert api.call("GET", f"/links/{link['id']}").json() == link | {"title": "Donate"}


@pytest.mark.parametrize(
    ("method", "body", "expected_titles"),
    [("PUT", {"sortOrder": 0}, ["B", "A", "C"]), ("DELETE", None, ["A", "C"])],
)
def test_change_reaches_reader_at_next_sync(api, factory, method, body, expected_titles):
    link_ids = [create_link(api, title=title).json()["id"] for title in "ABC"]
    device_headers = build_device_headers(factory.create_device())
    cursor = api.sync(device_headers).json()["cursor"]

    api.call(method, f"/links/{link_ids[1]}", body)

    synced_links = api.sync(device_headers, cursor).json()["links"]
    assert [link["title"] for link in synced_links] == expected_titles
