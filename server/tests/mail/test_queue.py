import asyncio
from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from belfry.adapters.email import Email
from belfry.mail.jobs import send_queued_emails
from belfry.mail.models import QueuedEmail
from belfry.mail.service import queue_email

EMAIL = Email("office@example.org", "Welcome", "The code is SECRET23")


class FailingEmailSender:
    async def send(self, email):
        raise ConnectionRefusedError


@pytest.fixture
def queue_emails(call_service):
    return lambda *emails: [call_service(queue_email, email) for email in emails]


def test_failed_email_is_logged_without_its_text(queue_emails, run_job, caplog):
    queue_emails(EMAIL)

    run_job(send_queued_emails, email_sender=FailingEmailSender())

    assert "failed, attempt_count=1" in caplog.text
    assert "SECRET23" not in caplog.text


@pytest.mark.parametrize(("wait_seconds", "expected_emails"), [(29, []), (30, [EMAIL])])
def test_failed_email_is_retried_with_backoff(
    clock, queue_emails, run_job, email_sender, wait_seconds, expected_emails
):
    queue_emails(EMAIL)
    run_job(send_queued_emails, email_sender=FailingEmailSender())
    clock.shift(timedelta(seconds=15))
    run_job(send_queued_emails, email_sender=FailingEmailSender())

    clock.shift(timedelta(seconds=wait_seconds))
    run_job(send_queued_emails)

    assert email_sender.sent_emails == expected_emails


def test_expired_email_is_deleted_and_logged(clock, session, queue_emails, run_job, caplog):
    queue_emails(EMAIL)

    clock.shift(timedelta(days=3))
    run_job(send_queued_emails)

    assert session.scalars(select(QueuedEmail)).all() == []
    assert "expired unsent" in caplog.text


def test_parallel_jobs_send_each_email_once(queue_emails, run_job, email_sender):
    emails = [Email(f"editor{index}@example.org", "Welcome", "Hello") for index in range(10)]
    queue_emails(*emails)

    async def run_in_parallel(settings, services):
        await asyncio.gather(*(send_queued_emails(settings, services) for _ in range(4)))

    run_job(run_in_parallel)

    assert sorted(email_sender.sent_emails, key=lambda email: email.recipient) == emails


def test_job_holds_no_connection_while_sending(queue_emails, run_job, count_used_connections):
    queue_emails(EMAIL)
    connection_counts = []

    async def record_connection_count(_):
        connection_counts.append(count_used_connections())

    run_job(send_queued_emails, email_sender=SimpleNamespace(send=record_connection_count))

    assert connection_counts == [0]


def test_slow_email_does_not_delay_another(queue_emails, run_job):
    other_email = Email("youth@example.org", "Welcome", "Hello")
    queue_emails(EMAIL, other_email)
    is_other_sent = asyncio.Event()
    sent_emails = []

    async def send_other_first(email):
        if email == EMAIL:
            await is_other_sent.wait()
        sent_emails.append(email)
        is_other_sent.set()

    run_job(send_queued_emails, email_sender=SimpleNamespace(send=send_other_first))

    assert sent_emails == [other_email, EMAIL]
