import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from belfry.adapters.push import TransientPushError
from belfry.core.database import Database
from belfry.push import jobs
from belfry.push.jobs import close_expired_messages, send_due_pushes
from belfry.push.models import PushMessage, PushStatus
from belfry.push.outbox import MAX_PUSH_LIFETIME
from belfry.push.sender import DatabasePushSender
from dev.fakes import FakePushSender
from tests.push_helpers import Publisher, acknowledge_pushes, list_pushes


def build_sender(side_effect):
    return AsyncMock(send=AsyncMock(side_effect=side_effect))


@pytest.fixture
def failed_post(publisher, general_list, run_job, device):
    post = publisher.publish_post(general_list)
    run_job(send_due_pushes, push_sender=build_sender(RuntimeError))
    return post


def test_sender_gets_each_recipient_token_once(
    publisher, factory, general_list, youth_list, run_job
):
    recipient = factory.create_subscriber(general_list, youth_list)
    factory.create_subscriber(factory.create_list(factory.create_church()))
    factory.create_subscriber(general_list, notify_enabled=False)
    factory.create_subscriber(general_list, push_enabled=False)
    device_without_permission = factory.create_subscriber(general_list)
    device_without_permission.push_token = None
    factory.save(device_without_permission)
    sender = FakePushSender()
    publisher.publish_post(general_list, youth_list, pushText="Tonight at 7")

    run_job(send_due_pushes, push_sender=sender)

    [sent_push] = sender.sent_pushes
    assert (sent_push.tokens, sent_push.text) == ([recipient.push_token], "Tonight at 7")


def test_push_with_no_recipient_is_sent(publisher, general_list, run_job):
    post = publisher.publish_post(general_list)

    run_job(send_due_pushes)

    assert publisher.get_post(post)["pushStatus"] == "sent"


def test_sending_a_message_again_does_not_redeliver_it(
    client, session, publisher, general_list, device, run_job
):
    publisher.publish_post(general_list)
    run_job(send_due_pushes)
    acknowledge_pushes(client, device, list_pushes(client, device))
    session.execute(update(PushMessage).values(status=PushStatus.QUEUED))

    run_job(send_due_pushes)

    assert list_pushes(client, device) == []


def test_failed_send_is_not_retried_automatically(clock, publisher, failed_post, run_job):
    clock.shift(timedelta(hours=1))

    run_job(send_due_pushes)

    assert publisher.get_post(failed_post)["pushStatus"] == "failed"


def test_staff_retry_sends_a_failed_push(client, publisher, failed_post, device, run_job):
    response = publisher.retry_push(failed_post)
    run_job(send_due_pushes)

    assert response.status_code == 204
    assert len(list_pushes(client, device)) == 1


def test_staff_retry_leaves_a_sent_push_sent(publisher, general_list, run_job):
    post = publisher.publish_post(general_list)
    run_job(send_due_pushes)

    publisher.retry_push(post)

    assert publisher.get_post(post)["pushStatus"] == "sent"


def test_editor_of_another_church_cannot_retry(client, factory, failed_post):
    response = Publisher(client, factory, factory.create_church()).retry_push(failed_post)

    assert response.status_code == 404


def test_push_of_a_withdrawn_post_cannot_be_retried(publisher, failed_post):
    publisher.edit_post(failed_post, status="withdrawn")

    response = publisher.retry_push(failed_post)

    assert (response.status_code, response.json()["code"]) == (409, "push_expired")


def test_slow_send_stays_queued_and_is_retried(
    monkeypatch, clock, publisher, general_list, run_job
):
    async def send_forever(*_):
        await asyncio.Event().wait()

    post = publisher.publish_post(general_list)
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "SEND_TIMEOUT_SECONDS", 0.01)
        run_job(send_due_pushes, push_sender=build_sender(send_forever))
    assert publisher.get_post(post)["pushStatus"] == "queued"

    clock.shift(jobs.FIRST_RETRY_DELAY_SECONDS)
    run_job(send_due_pushes)

    assert publisher.get_post(post)["pushStatus"] == "sent"


def test_retry_delay_doubles(clock, publisher, general_list, run_job):
    sender = build_sender(TransientPushError)
    publisher.publish_post(general_list)
    attempt_counts = []

    for _ in range(8):
        run_job(send_due_pushes, push_sender=sender)
        attempt_counts.append(sender.send.await_count)
        clock.shift(jobs.FIRST_RETRY_DELAY_SECONDS)

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_push_stays_queued_when_the_sender_cannot_connect(
    database_url, publisher, general_list, run_job
):
    sender = DatabasePushSender(Database(f"{database_url}_missing"))
    post = publisher.publish_post(general_list)

    run_job(send_due_pushes, push_sender=sender)

    assert publisher.get_post(post)["pushStatus"] == "queued"


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(MAX_PUSH_LIFETIME - timedelta(seconds=1), "queued"), (MAX_PUSH_LIFETIME, "none")],
)
def test_unsent_push_is_closed_when_it_expires(
    clock, publisher, general_list, run_job, age, expected_status
):
    post = publisher.publish_post(general_list)
    clock.shift(age)

    run_job(close_expired_messages)

    assert publisher.get_post(post)["pushStatus"] == expected_status


def test_post_withdrawn_before_the_send_is_not_pushed(publisher, general_list, device, run_job):
    sender = FakePushSender()
    publisher.edit_post(publisher.publish_post(general_list), status="withdrawn")

    run_job(send_due_pushes, push_sender=sender)

    assert sender.sent_pushes == []
