import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from belfry.posts.jobs import JOBS, publish_due_posts

# The clock starts on Monday 2027-01-11, at 06:00 in the church's zone.
SCHEDULE = {"status": "scheduled", "publishAt": "2027-01-11T06:10", "sendPush": True}


@pytest.mark.parametrize(
    ("publish_at", "expected_instant"),
    [
        ("2027-01-20T12:00", "2027-01-20T18:00:00Z"),
        ("2027-07-20T12:00", "2027-07-20T17:00:00Z"),
        ("2027-03-14T02:30", "2027-03-14T08:30:00Z"),
        ("2027-01-20T12:00Z", "2027-01-20T12:00:00Z"),
    ],
)
def test_time_with_no_offset_is_church_time(editor, publish_at, expected_instant):
    post = editor.create_post(status="scheduled", publishAt=publish_at).json()

    assert post["publishAt"] == expected_instant


@pytest.mark.parametrize("publish_at", [None, "2027-01-11T06:00"])
def test_scheduled_time_must_be_in_the_future(editor, publish_at):
    response = editor.create_post(status="scheduled", publishAt=publish_at)

    assert response.json()["fields"] == {"publishAt": "not_in_future"}


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"),
    [(timedelta(seconds=599), 0), (timedelta(seconds=600), 1), (timedelta(days=3), 1)],
    ids=["early", "on time", "after downtime"],
)
def test_post_and_push_go_out_once_due(
    editor, clock, sync_reader, run_scheduler, elapsed_time, expected_count
):
    editor.create_post(**SCHEDULE)

    clock.shift(elapsed_time)

    assert len(run_scheduler()) == expected_count
    assert len(sync_reader().json()["posts"]) == expected_count


def test_job_interval_is_within_the_five_second_bound():
    [job] = JOBS

    assert job.interval < timedelta(seconds=5)


def test_parallel_jobs_publish_a_post_once(editor, clock, run_job, run_scheduler):
    async def run_in_four_tasks(settings, services):
        await asyncio.gather(*(publish_due_posts(settings, services) for _ in range(4)))

    post = editor.create_post(**SCHEDULE).json()
    clock.shift(timedelta(minutes=10))

    run_job(run_in_four_tasks)

    assert editor.get_post(post).json()["version"] == 2
    assert run_scheduler() == ["Harvest supper"]


@pytest.mark.parametrize("change", [{"status": "draft"}, {"publishAt": "2027-01-12T09:00"}])
def test_unscheduled_or_postponed_post_stays_hidden(
    editor, clock, sync_reader, run_scheduler, change
):
    editor.update_post(editor.create_post(**SCHEDULE).json(), **change)

    clock.shift(timedelta(hours=1))

    assert run_scheduler() == []
    assert sync_reader().json()["posts"] == []


def test_publishing_a_scheduled_post_dates_it_now(editor):
    post = editor.update_post(editor.create_post(**SCHEDULE).json(), status="published").json()

    assert post["publishAt"] == "2027-01-11T12:00:00Z"


def test_scheduled_copy_of_a_sent_post_waits_for_friday(editor, clock, sync_reader, run_scheduler):
    original = editor.create_post(status="published", sendPush=True).json()
    copied_fields = {name: value for name, value in original.items() if name != "id"}
    copy = editor.create_post(**copied_fields | {"status": "draft"}).json()
    editor.update_post(copy, status="scheduled", publishAt="2027-01-15T09:00")

    clock.move_to(datetime(2027, 1, 12, tzinfo=UTC))
    assert (len(run_scheduler()), len(sync_reader().json()["posts"])) == (1, 1)

    clock.move_to(datetime(2027, 1, 15, 15, tzinfo=UTC))
    assert (len(run_scheduler()), len(sync_reader().json()["posts"])) == (2, 2)
