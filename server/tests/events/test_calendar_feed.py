from datetime import UTC, date, datetime

from icalendar import Calendar

from belfry.churches.models import ChurchStatus


def parse_feed(calendar):
    return Calendar.from_ical(calendar.get_feed().raise_for_status().content)


def list_feed_lines(calendar):
    return calendar.get_feed().text.split("\r\n")


def test_feed_holds_only_events_of_public_lists(calendar, factory):
    private_list = factory.create_private_list(calendar.church)
    calendar.create_event(title="Council", listIds=[str(private_list.id)])
    calendar.delete_event(calendar.create_event(title="Deleted"))
    calendar.create_event(title="Evensong")

    assert [event["summary"] for event in parse_feed(calendar).events] == ["Evensong"]


def test_empty_feed_is_a_valid_calendar(calendar):
    response = calendar.get_feed()

    feed = Calendar.from_ical(response.content)
    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    assert (feed["version"], feed["x-wr-calname"]) == ("2.0", "St Anne’s")
    assert "REFRESH-INTERVAL;VALUE=DURATION:PT6H" in response.text
    assert [component.name for component in feed.subcomponents] == ["VTIMEZONE"]


def test_hidden_church_has_no_feed(calendar, factory):
    calendar.church.status = ChurchStatus.HIDDEN
    factory.save(calendar.church)

    assert calendar.get_feed().status_code == 410


def test_edit_keeps_the_uid_and_raises_the_sequence(calendar):
    event = calendar.create_event()
    (original,) = parse_feed(calendar).events

    calendar.update_event(event, start="2027-01-17T10:30")

    (edited,) = parse_feed(calendar).events
    assert edited["uid"] == original["uid"]
    assert edited["sequence"] > original["sequence"]


def test_series_is_in_church_time_and_ends_at_a_utc_time(create_calendar):
    calendar = create_calendar("America/Chicago")

    calendar.create_event(
        start="2027-06-16T19:00", end="2027-06-16T20:00", recurrence="FREQ=WEEKLY;UNTIL=20270630"
    )

    lines = list_feed_lines(calendar)
    assert "DTSTART;TZID=America/Chicago:20270616T190000" in lines
    assert "RRULE:FREQ=WEEKLY;UNTIL=20270701T000000Z" in lines


def test_time_zone_component_holds_the_clock_change(create_calendar):
    (component,) = parse_feed(create_calendar("America/New_York")).timezones

    time_zone = component.to_tz(lookup_tzid=False)

    starts = [datetime(2027, 3, day, 10, tzinfo=time_zone) for day in (7, 14)]
    assert [start.astimezone(UTC).hour for start in starts] == [15, 14]


def test_all_day_event_has_dates_and_an_exclusive_end(create_calendar):
    calendar = create_calendar("Australia/Sydney")

    calendar.create_event(allDay=True, start="2027-12-25", end="2027-12-25")

    (event,) = parse_feed(calendar).events
    assert (event.start, event.end) == (date(2027, 12, 25), date(2027, 12, 26))


def test_event_with_no_duration_has_no_end(calendar):
    calendar.create_event(end="2027-01-17T10:00")

    assert "dtend" not in parse_feed(calendar).events[0]


def test_cancelled_date_overrides_one_occurrence(calendar):
    event = calendar.create_event(recurrence="FREQ=WEEKLY")

    calendar.cancel_date(event, "2027-01-24")

    series, override = parse_feed(calendar).events
    assert (series["status"], override["status"]) == ("CONFIRMED", "CANCELLED")
    assert override["uid"] == series["uid"]
    assert override["recurrence-id"].dt == datetime(2027, 1, 24, 10, tzinfo=UTC)


def test_cancelled_single_event_is_marked(calendar):
    calendar.cancel_date(calendar.create_event(), "2027-01-17")

    (event,) = parse_feed(calendar).events
    assert (event["status"], event["summary"]) == ("CANCELLED", "Cancelled: Morning Worship")


def test_text_is_escaped_and_folded(calendar):
    notes = "Tea, cake; more\r\nEND:VEVENT\x07\n" + "주보" * 100

    calendar.create_event(notes=notes)

    (event,) = parse_feed(calendar).events
    assert event["description"] == "Tea, cake; more\nEND:VEVENT\n" + "주보" * 100
    assert max(len(line.encode()) for line in list_feed_lines(calendar)) <= 75
