import asyncio

import pytest
from sqlalchemy import func, select

from belfry.churches.fields import ChurchFields
from belfry.churches.service import update_church
from belfry.events.jobs import queue_due_reminders
from belfry.events.models import Event
from belfry.push.models import PushMessage

WEEKLY = "FREQ=WEEKLY"
REMINDER_TIME = "2027-01-17T09:00:00Z"


def list_values(pushes, name):
    return [push[name] for push in pushes]


@pytest.mark.parametrize(
    ("minutes", "fire_at"), [(60, REMINDER_TIME), (1440, "2027-01-16T10:00:00Z")]
)
def test_reminder_is_sent_at_its_time(calendar, clock, fetch_pushes, minutes, fire_at):
    calendar.create_event(reminderMinutes=minutes)
    clock.move_to(fire_at)
    clock.shift(-1)
    assert fetch_pushes(calendar.device) == []

    clock.shift(1)

    assert list_values(fetch_pushes(calendar.device), "text") == [
        "Reminder: Morning Worship, Sunday at 10:00 am"
    ]


def test_push_matches_the_reminder_that_the_phone_schedules(calendar, clock, fetch_pushes):
    calendar.create_event(reminderMinutes=60)
    (event,) = calendar.sync()["events"]
    (occurrence,) = event["occurrences"]

    clock.move_to(occurrence["reminder"]["fireAt"])
    (push,) = fetch_pushes(calendar.device)

    assert (push["key"], push["text"], push["occurrenceStart"]) == (
        occurrence["reminder"]["key"],
        event["reminderText"],
        occurrence["start"],
    )


@pytest.mark.parametrize(
    ("minutes", "fire_at"), [(60, "2027-12-24T22:00:00Z"), (1440, "2027-12-23T22:00:00Z")]
)
def test_all_day_reminder_comes_at_nine_in_church_time(
    create_calendar, clock, fetch_pushes, minutes, fire_at
):
    calendar = create_calendar("Australia/Sydney")
    calendar.create_event(
        allDay=True, start="2027-12-25", end="2027-12-25", reminderMinutes=minutes
    )
    clock.move_to(fire_at)
    clock.shift(-1)
    assert fetch_pushes(calendar.device) == []

    clock.shift(1)

    assert list_values(fetch_pushes(calendar.device), "occurrenceStart") == ["2027-12-25"]


@pytest.mark.parametrize("switch", ["notify_enabled", "push_enabled"])
def test_reminder_respects_push_switches(calendar, factory, clock, fetch_pushes, switch):
    device = factory.create_subscriber(calendar.church_list, **{switch: False})
    calendar.create_event(reminderMinutes=60)

    clock.move_to(REMINDER_TIME)

    assert fetch_pushes(device) == []


def test_parallel_jobs_queue_one_reminder(calendar, clock, run_job, session):
    async def run_in_parallel(settings, services):
        await asyncio.gather(*(queue_due_reminders(settings, services) for _ in range(4)))

    calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)

    run_job(run_in_parallel)

    assert session.scalar(select(func.count()).select_from(PushMessage)) == 1


def test_job_stores_when_the_next_reminder_is_due(calendar, clock, run_job, session):
    calendar.create_event(reminderMinutes=60, recurrence=WEEKLY)
    clock.move_to(REMINDER_TIME)

    run_job(queue_due_reminders)

    check_time = session.scalar(select(Event.reminder_check_at))
    assert check_time.isoformat() == "2027-01-24T09:00:00+00:00"


def test_reminder_is_dropped_once_the_event_starts(calendar, clock, fetch_pushes):
    calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)
    fetch_pushes(calendar.device)

    clock.shift(3600)

    assert fetch_pushes(calendar.device) == []


def test_after_downtime_only_the_current_reminder_is_sent(calendar, clock, fetch_pushes):
    calendar.create_event(reminderMinutes=60, recurrence=WEEKLY)

    clock.move_to("2027-01-31T09:40:00Z")

    pushes = fetch_pushes(calendar.device)
    assert list_values(pushes, "occurrenceStart") == ["2027-01-31T10:00:00Z"]


def test_reminder_follows_a_new_start_time(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60, recurrence=WEEKLY)
    clock.move_to(REMINDER_TIME)
    fetch_pushes(calendar.device)

    calendar.update_event(event, start="2027-01-17T10:30")
    assert fetch_pushes(calendar.device) == []
    clock.shift(1800)

    pushes = fetch_pushes(calendar.device)
    assert list_values(pushes, "occurrenceStart") == ["2027-01-17T10:30:00Z"]


def test_new_title_updates_the_pending_reminder(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)
    (push,) = fetch_pushes(calendar.device)

    calendar.update_event(event, title="Matins")

    expected_push = push | {"text": "Reminder: Matins, Sunday at 10:00 am"}
    assert fetch_pushes(calendar.device) == [expected_push]


def test_reminder_follows_a_new_time_zone(calendar, clock, call_service, fetch_pushes):
    fields = ChurchFields(name="St Anne’s", town="Paris", country="FR", time_zone="Europe/Paris")
    calendar.create_event(reminderMinutes=60)
    fetch_pushes(calendar.device)

    call_service(update_church, calendar.church.id, fields)
    clock.move_to("2027-01-17T08:00:00Z")

    pushes = fetch_pushes(calendar.device)
    assert list_values(pushes, "occurrenceStart") == ["2027-01-17T09:00:00Z"]


def test_deletion_drops_the_pending_reminder(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)
    fetch_pushes(calendar.device)

    calendar.delete_event(event)

    assert fetch_pushes(calendar.device) == []


def test_cancelled_date_has_no_reminder_and_the_next_date_has(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60, recurrence=WEEKLY)

    calendar.cancel_date(event, "2027-01-17")

    assert ["reminder" in item for item in calendar.list_occurrences()[:2]] == [False, True]
    clock.move_to(REMINDER_TIME)
    assert fetch_pushes(calendar.device) == []
    clock.move_to("2027-01-24T09:00:00Z")
    assert len(fetch_pushes(calendar.device)) == 1


def test_cancellation_notice_replaces_the_reminder_once(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)
    fetch_pushes(calendar.device)

    for _ in range(2):
        calendar.cancel_date(event, "2027-01-17", send_push=True)

    assert list_values(fetch_pushes(calendar.device), "text") == [
        "Cancelled: Morning Worship, Sunday 17 January at 10:00 am"
    ]


def test_restored_date_reminds_again_and_drops_its_notice(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60)
    clock.move_to(REMINDER_TIME)
    (first_push,) = fetch_pushes(calendar.device)
    calendar.cancel_date(event, "2027-01-17", send_push=True)

    calendar.restore_date(event, "2027-01-17")

    (push,) = fetch_pushes(calendar.device)
    assert push["kind"] == "reminder"
    assert push["key"] != first_push["key"]


def test_cancelling_another_date_does_not_repeat_a_reminder(calendar, clock, fetch_pushes):
    event = calendar.create_event(reminderMinutes=60, recurrence=WEEKLY)
    clock.move_to(REMINDER_TIME)
    pushes = fetch_pushes(calendar.device)

    calendar.cancel_date(event, "2027-01-24")
    calendar.restore_date(event, "2027-01-24")

    assert fetch_pushes(calendar.device) == pushes
