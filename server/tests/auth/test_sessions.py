from datetime import timedelta

import psycopg
import pytest
from sqlalchemy import func, select

from belfry.auth.jobs import prune_expired_credentials
from belfry.auth.models import MagicLink, StaffSession
from belfry.core.rate_limits import AttemptCounter


def test_sign_out_ends_only_current_session(client, factory, staff_user):
    headers = factory.create_session_headers(staff_user)
    other_headers = factory.create_session_headers(staff_user)

    client.delete("/auth/sessions/current", headers=headers)

    assert client.get("/staff/account", headers=headers).status_code == 401
    assert client.get("/staff/account", headers=other_headers).status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(90, 200), (91, 401)])
def test_session_ends_after_90_idle_days(
    client, clock, factory, staff_user, idle_days, expected_status
):
    headers = factory.create_session_headers(staff_user)

    clock.shift(timedelta(days=idle_days))

    assert client.get("/staff/account", headers=headers).status_code == expected_status


def test_use_extends_session(client, clock, factory, staff_user):
    headers = factory.create_session_headers(staff_user)
    clock.shift(timedelta(days=60))

    client.get("/staff/account", headers=headers)
    clock.shift(timedelta(days=60))

    assert client.get("/staff/account", headers=headers).status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_row_counts"),
    [(timedelta(minutes=14), [1, 1, 2]), (timedelta(days=91), [0, 0, 0])],
)
def test_job_prunes_only_expired_rows(
    clock, session, factory, staff_user, request_link, run_job, age, expected_row_counts
):
    factory.create_session_headers(staff_user)
    request_link()

    clock.shift(age)
    run_job(prune_expired_credentials)

    row_counts = [
        session.scalar(select(func.count()).select_from(model))
        for model in (StaffSession, MagicLink, AttemptCounter)
    ]
    assert row_counts == expected_row_counts


def test_job_does_not_wait_for_a_locked_counter(clock, database_url, request_link, run_job):
    request_link()
    clock.shift(timedelta(days=1))

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM attempt_counters LIMIT 1 FOR UPDATE")
        run_job(prune_expired_credentials)

        assert connection.execute("SELECT FROM attempt_counters").rowcount == 1
