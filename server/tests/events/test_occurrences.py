import pytest

WEEKLY = "FREQ=WEEKLY"


def test_evening_series_keeps_its_local_weekday(create_calendar):
    calendar = create_calendar("America/Chicago")

    calendar.create_event(
        start="2027-06-16T19:00", end="2027-06-16T20:00", recurrence=f"{WEEKLY};UNTIL=20270630"
    )

    assert calendar.list_starts() == [
        "2027-06-17T00:00:00Z",
        "2027-06-24T00:00:00Z",
        "2027-07-01T00:00:00Z",
    ]


def test_series_keeps_its_wall_clock_time_across_a_clock_change(create_calendar):
    calendar = create_calendar("America/New_York")

    calendar.create_event(start="2027-03-07T10:00", end="2027-03-07T11:00", recurrence=WEEKLY)

    assert calendar.list_starts()[:2] == ["2027-03-07T15:00:00Z", "2027-03-14T14:00:00Z"]


def test_skipped_time_moves_forward_and_does_not_pass_the_end(create_calendar):
    calendar = create_calendar("America/New_York")

    calendar.create_event(start="2027-03-14T02:30", end="2027-03-14T03:00")

    assert calendar.list_occurrences() == [
        {"start": "2027-03-14T07:30:00Z", "end": "2027-03-14T07:30:00Z", "cancelled": False}
    ]


@pytest.mark.parametrize(
    ("recurrence", "expected_dates"),
    [
        (f"{WEEKLY};INTERVAL=2", ["2027-02-28", "2027-03-14", "2027-03-28", "2027-04-11"]),
        ("FREQ=MONTHLY;BYDAY=4SU", ["2027-02-28", "2027-03-28", "2027-04-25", "2027-05-23"]),
        ("FREQ=MONTHLY;BYDAY=-1SU", ["2027-02-28", "2027-03-28", "2027-04-25", "2027-05-30"]),
    ],
)
def test_rule_is_expanded(calendar, recurrence, expected_dates):
    calendar.create_event(allDay=True, start="2027-02-28", end="2027-02-28", recurrence=recurrence)

    assert calendar.list_starts()[:4] == expected_dates


def test_window_runs_from_last_month_to_twelve_months_ahead(calendar):
    calendar.create_event(allDay=True, start="2020-01-05", end="2020-01-05", recurrence=WEEKLY)

    starts = calendar.list_starts()

    assert (starts[0], starts[-1]) == ("2026-12-06", "2028-01-30")


def test_window_moves_with_the_month_of_the_church(create_calendar, clock):
    calendar = create_calendar("Pacific/Auckland")
    calendar.create_event(allDay=True, start="2020-01-05", end="2020-01-05", recurrence=WEEKLY)
    cursor = calendar.sync()["cursor"]

    clock.move_to("2027-01-31T11:00:00Z")
    (event,) = calendar.sync(cursor)["events"]

    assert event["occurrences"][0]["start"] == "2027-01-03"


def test_single_event_beyond_the_window_is_sent(calendar):
    calendar.create_event(allDay=True, start="2030-06-01", end="2030-06-01")

    assert calendar.list_starts() == ["2030-06-01"]


def test_event_that_ends_inside_the_window_is_sent(calendar):
    calendar.create_event(allDay=True, start="2026-11-29", end="2026-12-01")

    assert calendar.list_starts() == ["2026-11-29"]


def test_event_that_is_moved_before_the_window_is_removed(calendar):
    event = calendar.create_event()
    cursor = calendar.sync()["cursor"]

    calendar.update_event(event, start="2026-11-30T10:00", end="2026-11-30T11:00")

    assert calendar.sync(cursor)["removedEventIds"] == [event["id"]]
    assert calendar.sync()["events"] == []


def test_deleted_event_is_removed(calendar):
    event = calendar.create_event()
    cursor = calendar.sync()["cursor"]

    calendar.delete_event(event)

    assert calendar.sync(cursor)["removedEventIds"] == [event["id"]]


def test_event_of_a_list_that_the_device_has_not_joined_is_hidden(calendar, factory):
    private_list = factory.create_private_list(calendar.church)

    calendar.create_event(listIds=[str(private_list.id)])

    assert calendar.sync()["events"] == []


def test_cancelled_date_stays_cancelled_when_the_series_moves(calendar):
    event = calendar.create_event(recurrence=f"{WEEKLY};UNTIL=20270131")
    calendar.cancel_date(event, "2027-01-24")

    calendar.update_event(event, start="2027-01-17T10:30")

    assert [(item["start"], item["cancelled"]) for item in calendar.list_occurrences()] == [
        ("2027-01-17T10:30:00Z", False),
        ("2027-01-24T10:30:00Z", True),
        ("2027-01-31T10:30:00Z", False),
    ]


def test_restored_date_reaches_a_synced_device(calendar):
    event = calendar.create_event()
    calendar.cancel_date(event, "2027-01-17")
    cursor = calendar.sync()["cursor"]

    calendar.restore_date(event, "2027-01-17")

    assert calendar.sync(cursor)["events"][0]["occurrences"][0]["cancelled"] is False


def test_reminders_are_sent_for_this_month_and_the_next_only(calendar):
    calendar.create_event(
        start="2026-12-06T10:00",
        end="2026-12-06T11:00",
        recurrence="FREQ=MONTHLY;BYDAY=1SU",
        reminderMinutes=60,
    )

    occurrences = calendar.list_occurrences()

    fire_times = [item["reminder"]["fireAt"] for item in occurrences if "reminder" in item]
    assert fire_times == ["2027-01-03T09:00:00Z", "2027-02-07T09:00:00Z"]
