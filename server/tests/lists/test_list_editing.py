from uuid import uuid4

import pytest

from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.lists.models import ChurchList
from tests.factory import build_device_headers


@pytest.fixture
def general(api, factory):
    return factory.create_list(api.church, description="Weekly notices")


def test_new_list_is_public_and_last(api, general):
    response = api.call("POST", "/lists", {"name": " Choir ", "description": ""})

    assert response.status_code == 201
    assert response.json() | {"id": None} == {
        "id": None,
        "name": "Choir",
        "description": None,
        "visibility": "public",
        "joinCode": None,
        "sortOrder": 1,
        "subscriberCount": 0,
    }


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"name": "x" * 40}, None),
        ({"name": "x" * 41}, {"name": "string_too_long"}),
        ({"name": "  "}, {"name": "string_too_short"}),
        ({"name": "a\x00"}, {"name": "invalid_character"}),
        ({"description": "x" * 200}, None),
        ({"description": "x" * 201}, {"description": "string_too_long"}),
        ({"joinCode": "x" * 5}, {"joinCode": "string_too_short"}),
        ({"joinCode": "x" * 6}, None),
        ({"joinCode": "x" * 32}, None),
        ({"joinCode": "x" * 33}, {"joinCode": "string_too_long"}),
        ({"sortOrder": -1}, {"sortOrder": "greater_than_equal"}),
        ({"sortOrder": 10**30}, None),
    ],
)
def test_fields_are_checked_at_their_limits(api, body, expected_fields):
    response = api.call("POST", "/lists", {"name": "Council", "visibility": "private"} | body)

    assert response.status_code == (422 if expected_fields else 201)
    assert response.json().get("fields") == expected_fields


@pytest.mark.parametrize(
    ("list_count", "expected_code"),
    [(MAX_LISTS_PER_CHURCH - 1, None), (MAX_LISTS_PER_CHURCH, "too_many_lists")],
)
def test_church_has_at_most_100_lists(api, session, list_count, expected_code):
    session.add_all(ChurchList(church_id=api.church.id, name="Group") for _ in range(list_count))
    session.commit()

    response = api.call("POST", "/lists", {"name": "Choir"})

    assert response.json().get("code") == expected_code


def test_retried_creation_makes_one_list_with_one_code(api):
    body = {"id": str(uuid4()), "name": "Counsil", "visibility": "private"}
    first_response = api.call("POST", "/lists", body)

    second_response = api.call("POST", "/lists", body | {"name": "Council"})

    assert api.list_values("/lists", "name") == ["Council"]
    assert second_response.json()["joinCode"] == first_response.json()["joinCode"]


def test_creation_cannot_reuse_id_of_another_church_list(api, factory):
    other_list = factory.create_list(factory.create_church())

    response = api.call("POST", "/lists", {"id": str(other_list.id), "name": "Choir"})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/join-code")]
)
def test_list_of_another_church_is_not_found(api, factory, method, suffix):
    other_list = factory.create_private_list(factory.create_church())

    assert api.call(method, f"/lists/{other_list.id}{suffix}", {}).status_code == 404


def test_update_keeps_omitted_fields(api, factory):
    council = factory.create_private_list(api.church, description="Minutes")
    before = api.call("GET", f"/lists/{council.id}").json()

    response = api.call("PUT", f"/lists/{council.id}", {"name": "PCC"})

    assert response.json() == before | {"name": "PCC"}


def test_update_clears_description(api, general):
    response = api.call("PUT", f"/lists/{general.id}", {"description": ""})

    assert response.json()["description"] is None


@pytest.mark.parametrize(
    ("sort_order", "expected_names"), [(0, ["B", "A", "C"]), (2, ["A", "C", "B"])]
)
def test_sort_order_moves_list_for_readers(api, factory, sort_order, expected_names):
    list_ids = [api.call("POST", "/lists", {"name": name}).json()["id"] for name in "ABC"]
    device_headers = build_device_headers(factory.create_device())
    cursor = api.sync(device_headers).json()["cursor"]

    api.call("PUT", f"/lists/{list_ids[1]}", {"sortOrder": sort_order})

    synced_lists = api.sync(device_headers, cursor).json()["lists"]
    assert [church_list["name"] for church_list in synced_lists] == expected_names


def test_deleted_list_hides_its_posts_from_readers_only(api, factory, general):
    choir = factory.create_list(api.church, name="Choir")
    factory.create_post(choir, title="Rehearsal")
    device = factory.create_subscriber(general, choir)

    assert api.call("DELETE", f"/lists/{choir.id}").status_code == 204

    assert api.sync(build_device_headers(device)).json()["posts"] == []
    assert api.list_values("/posts", "title") == ["Rehearsal"]
    assert api.list_values("/lists", "name") == ["General"]


def test_only_list_cannot_be_deleted(api, general):
    response = api.call("DELETE", f"/lists/{general.id}")

    assert (response.status_code, response.json()["code"]) == (409, "last_list")
