from uuid import uuid4

import pytest

from belfry.events import queries, service
from tests.factory import build_staff_url


def list_titles(page):
    return [event["title"] for event in page["items"]]


def test_staff_get_back_the_wall_clock_time_that_they_saved(create_calendar):
    calendar = create_calendar("America/Chicago")
    event = calendar.create_event(start="2027-01-20T12:00", end="2027-01-20T13:00")

    reopened_event = calendar.request("GET", f"/{event['id']}").json()
    saved_event = calendar.update_event(reopened_event, title="Lunch")

    assert saved_event["start"] == "2027-01-20T12:00"
    assert calendar.list_starts() == ["2027-01-20T18:00:00Z"]


def test_time_with_an_offset_is_converted_to_church_time(create_calendar):
    calendar = create_calendar("America/Chicago")

    event = calendar.create_event(start="2027-01-20T18:00:00Z", end="2027-01-20T13:00")

    assert event["start"] == "2027-01-20T12:00"


def test_end_may_equal_start(calendar):
    assert calendar.post_event(end="2027-01-17T10:00").status_code == 201


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"end": "2027-01-17T09:59"}, {"end": "end_before_start"}),
        ({"allDay": True, "start": "2027-01-17", "end": "2027-01-16"}, {"end": "end_before_start"}),
        ({"end": "9999-12-31T23:59"}, {"end": "year_out_of_range"}),
        ({"title": "  "}, {"title": "string_too_short"}),
        ({"notes": "a\x00b"}, {"notes": "invalid_character"}),
        ({"listIds": []}, {"listIds": "too_short"}),
        ({"listIds": ["00000000-0000-4000-8000-000000000000"]}, {"listIds": "unknown_list"}),
        ({"reminderMinutes": 30}, {"reminderMinutes": "literal_error"}),
        ({"recurrence": "FREQ=SECONDLY"}, {"recurrence": "string_pattern_mismatch"}),
        ({"recurrence": "FREQ=WEEKLY;UNTIL=20271340"}, {"recurrence": "invalid"}),
        ({"recurrence": "FREQ=WEEKLY;UNTIL=20270116"}, {"recurrence": "excludes_start"}),
        ({"recurrence": "FREQ=MONTHLY;BYDAY=1MO"}, {"recurrence": "excludes_start"}),
        ({"recurrence": "FREQ=WEEKLY", "end": "2027-01-24T10:00"}, {"end": "too_long_to_repeat"}),
    ],
)
def test_invalid_event_is_refused(calendar, values, expected_fields):
    response = calendar.post_event(**values)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


def test_retried_creation_makes_one_event_with_the_latest_values(calendar):
    event_id = str(uuid4())
    calendar.create_event(id=event_id, title="Evensnog")

    calendar.create_event(id=event_id, title="Evensong")

    assert list_titles(calendar.request("GET").json()) == ["Evensong"]


def test_creation_cannot_reuse_the_id_of_another_church(calendar, create_calendar):
    event = create_calendar("Europe/Paris").create_event()

    assert calendar.post_event(id=event["id"]).status_code == 409


def test_stale_edit_is_refused(calendar):
    event = calendar.create_event()
    calendar.update_event(event, location="Hall")

    response = calendar.put_event(event, title="Evensong")

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_identical_retry_of_an_edit_succeeds(calendar):
    event = calendar.create_event()
    calendar.update_event(event, location="Hall")

    assert calendar.update_event(event, location="Hall")["version"] == 2


def test_cancellation_does_not_make_an_open_edit_stale(calendar):
    event = calendar.create_event()
    calendar.cancel_date(event, "2027-01-17")

    assert calendar.put_event(event, location="Hall").status_code == 200


@pytest.mark.parametrize("day", ["2027-01-18", "9999-12-26"])
def test_date_without_an_occurrence_cannot_be_cancelled(calendar, day):
    event = calendar.create_event(recurrence="FREQ=WEEKLY")

    assert calendar.cancel_date(event, day).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("PUT", ""),
        ("DELETE", ""),
        ("PUT", "/cancellations/2027-01-17"),
        ("DELETE", "/cancellations/2027-01-17"),
    ],
)
def test_event_of_another_church_is_not_found(calendar, create_calendar, method, path):
    event = create_calendar("Europe/Paris").create_event()

    response = calendar.request(method, f"/{event['id']}{path}", json=event)

    assert response.status_code == 404


def test_staff_list_needs_a_session(calendar, client):
    assert client.get(build_staff_url(calendar.church, "/events")).status_code == 401


def test_deleted_event_cannot_be_edited(calendar):
    event = calendar.create_event()
    calendar.delete_event(event)

    assert calendar.put_event(event, title="Evensong").status_code == 404


def test_upcoming_events_are_ordered_by_their_next_occurrence(calendar):
    calendar.create_event(
        title="Weekly", start="2026-01-04T10:00", end="2026-01-04T11:00", recurrence="FREQ=WEEKLY"
    )
    calendar.create_event(title="Tomorrow", start="2027-01-12T19:00", end="2027-01-12T20:00")
    calendar.create_event(title="Yesterday", start="2027-01-10T19:00", end="2027-01-10T20:00")

    page = calendar.request("GET").json()

    assert list_titles(page) == ["Tomorrow", "Weekly"]
    assert page["items"][1]["nextOccurrence"]["start"] == "2027-01-17T10:00:00Z"


def test_past_events_are_paged_newest_first(calendar, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for day in ("2026-10-01", "2026-12-01", "2026-11-01"):
        calendar.create_event(title=day, allDay=True, start=day, end=day)

    first_page = calendar.request("GET", params={"period": "past"}).json()
    query = {"period": "past", "cursor": first_page["nextCursor"]}
    second_page = calendar.request("GET", params=query).json()

    assert list_titles(first_page) == ["2026-12-01", "2026-11-01"]
    assert (list_titles(second_page), second_page["nextCursor"]) == (["2026-10-01"], None)


def test_number_of_upcoming_events_is_limited(calendar, monkeypatch):
    monkeypatch.setattr(service, "MAX_UPCOMING_EVENTS_PER_CHURCH", 1)
    calendar.create_event()

    assert calendar.post_event().json()["code"] == "too_many_events"
