import pytest

from tests.factory import build_device_headers


def update_profile(api, **values):
    return api.call("PUT", "/profile", api.call("GET", "/profile").json() | values)


def test_saved_profile_reaches_reader_at_next_sync(api, factory):
    device_headers = build_device_headers(factory.create_device())
    cursor = api.sync(device_headers).json()["cursor"]
    values = {
        "phone": "(202) 555-0142 ext. 12",
        "serviceTimes": "Sunday 8:00\nSunday 10:30",
        "timeZone": "America/Chicago",
        "latitude": 54.135,
        "longitude": -1.52,
    }

    update_profile(api, **values)

    church = api.sync(device_headers, cursor).json()["church"]
    assert {name: church[name] for name in values} == values


def test_search_finds_renamed_church(api, client):
    update_profile(api, name="Holy Trinity")

    results = client.get("/churches", params={"q": "trinity"}).json()["items"]

    assert [church["id"] for church in results] == [str(api.church.id)]


def test_editor_cannot_set_status_or_logo_path(api):
    profile = update_profile(api, status="hidden", logoUrl="/health").json()

    assert (profile["status"], profile["logoUrl"]) == ("active", None)


@pytest.mark.parametrize(
    ("name", "value", "expected_value"),
    [
        ("website", "example.org", "https://example.org"),
        ("website", "HTTP://example.org/Home", "http://example.org/Home"),
        ("website", "example.org/?to=https://a.b", "https://example.org/?to=https://a.b"),
        ("website", " ", None),
        ("email", " Office@Example.org ", "office@example.org"),
        ("email", "", None),
        ("country", "ie", "IE"),
    ],
)
def test_value_is_normalized(api, name, value, expected_value):
    assert update_profile(api, **{name: value}).json()[name] == expected_value


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"name": " "}, {"name": "string_too_short"}),
        ({"website": "javascript:alert(1.5)"}, {"website": "invalid_url"}),
        ({"website": "ftp://example.org"}, {"website": "invalid_url"}),
        ({"email": "office@"}, {"email": "value_error"}),
        ({"country": "ZZ"}, {"country": "unknown_country"}),
        ({"timeZone": "Europe/Ripon"}, {"timeZone": "unknown_time_zone"}),
        ({"latitude": 90.1, "longitude": 0}, {"latitude": "less_than_equal"}),
        ({"latitude": "NaN", "longitude": 0}, {"latitude": "less_than_equal"}),
        ({"latitude": 54}, {"body": "incomplete_coordinates"}),
    ],
)
def test_invalid_value_is_refused(api, values, expected_fields):
    assert update_profile(api, **values).json()["fields"] == expected_fields
