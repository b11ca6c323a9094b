from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from belfry.churches.models import Church, ChurchStatus
from belfry.devices.jobs import MAX_DEVICE_IDLE_TIME, prune_idle_devices
from belfry.devices.models import Device
from belfry.push.jobs import (
    DELIVERY_RETENTION,
    EVENT_MESSAGE_RETENTION,
    count_acknowledgements,
    prune_pushes,
    send_due_pushes,
)
from belfry.push.models import PushDelivery, PushMessage
from belfry.push.outbox import MAX_PUSH_LIFETIME
from belfry.subscriptions.models import Follow, Subscription
from tests.factory import build_device_headers
from tests.push_helpers import acknowledge_pushes, create_reminder_message, list_pushes


@pytest.fixture
def sent_post(publisher, general_list, device, run_job):
    post = publisher.publish_post(general_list)
    run_job(send_due_pushes)
    return post


def get_reach(publisher, post):
    staff_post = publisher.get_post(post)
    return staff_post["pushDisplayedCount"], staff_post["pushRecipientCount"]


def test_pending_push_names_the_church_and_the_post(client, church, device, sent_post):
    [push] = list_pushes(client, device)

    assert push["churchName"] == church.name
    assert (push["postId"], push["text"]) == (sent_post["id"], sent_post["title"])


def test_pending_pushes_are_listed_oldest_first(client, publisher, general_list, device, run_job):
    titles = [f"Notice {number}" for number in range(5)]
    for title in titles:
        publisher.publish_post(general_list, title=title)
    run_job(send_due_pushes)

    assert [push["text"] for push in list_pushes(client, device)] == titles


def test_acknowledgement_affects_only_its_own_device(client, factory, device, sent_post):
    acknowledge_pushes(client, factory.create_device(), list_pushes(client, device))

    assert len(list_pushes(client, device)) == 1


def test_repeated_acknowledgement_counts_once(
    client, factory, publisher, general_list, device, run_job
):
    factory.create_subscriber(general_list)
    post = publisher.publish_post(general_list)
    run_job(send_due_pushes)
    pushes = list_pushes(client, device)

    for _ in range(2):
        acknowledge_pushes(client, device, pushes)
        run_job(count_acknowledgements)

    assert get_reach(publisher, post) == (1, 2)


def test_acknowledgement_and_counting_do_not_wait_for_a_locked_message(
    client, engine, publisher, device, sent_post, run_job
):
    with Session(engine.execution_options(isolation_level="READ COMMITTED")) as locking_session:
        locking_session.execute(select(PushMessage).with_for_update())
        acknowledge_pushes(client, device, list_pushes(client, device))
        run_job(count_acknowledgements)

    run_job(count_acknowledgements)

    assert get_reach(publisher, sent_post) == (1, 1)


def test_pending_push_is_dropped_on_withdrawal(client, publisher, device, sent_post):
    publisher.edit_post(sent_post, status="withdrawn")

    assert list_pushes(client, device) == []


def test_pending_push_is_dropped_on_unfollow(client, church, device, sent_post):
    client.delete(f"/follows/{church.id}", headers=build_device_headers(device))

    assert list_pushes(client, device) == []


def test_pending_push_is_dropped_when_the_post_moves_to_another_list(
    client, publisher, youth_list, device, sent_post
):
    publisher.edit_post(sent_post, listIds=[str(youth_list.id)])

    assert list_pushes(client, device) == []


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(update(Church).values(status=ChurchStatus.HIDDEN), id="church hidden"),
        pytest.param(update(Follow).values(notify_enabled=False), id="church muted"),
        pytest.param(update(Subscription).values(push_enabled=False), id="list muted"),
        pytest.param(delete(Subscription), id="list lost"),
    ],
)
def test_pending_push_is_dropped_when_the_device_is_no_longer_a_recipient(
    client, session, device, sent_post, statement
):
    session.execute(statement)

    assert list_pushes(client, device) == []


def test_pending_push_expires(clock, client, device, sent_post):
    clock.shift(MAX_PUSH_LIFETIME - timedelta(seconds=1))
    assert len(list_pushes(client, device)) == 1

    clock.shift(1)

    assert list_pushes(client, device) == []


def test_counts_outlive_pruned_deliveries(
    clock, client, session, publisher, device, sent_post, run_job
):
    acknowledge_pushes(client, device, list_pushes(client, device))
    run_job(count_acknowledgements)
    clock.shift(MAX_PUSH_LIFETIME + DELIVERY_RETENTION + EVENT_MESSAGE_RETENTION)

    run_job(prune_pushes)

    assert session.scalar(select(func.count()).select_from(PushDelivery)) == 0
    assert get_reach(publisher, sent_post) == (1, 1)


def test_pruning_keeps_a_pending_delivery(client, device, sent_post, run_job):
    run_job(prune_pushes)

    assert len(list_pushes(client, device)) == 1


def test_only_old_event_messages_are_pruned(clock, session, factory, general_list, run_job):
    create_reminder_message(factory, general_list)
    clock.shift(EVENT_MESSAGE_RETENTION + timedelta(days=1))
    recent_message = create_reminder_message(factory, general_list)

    run_job(prune_pushes)

    assert session.scalars(select(PushMessage.id)).all() == [recent_message.id]


def test_only_devices_idle_for_over_a_year_are_pruned(
    clock, session, factory, general_list, run_job
):
    factory.create_subscriber(general_list)
    clock.shift(timedelta(days=1))
    recent_device = factory.create_subscriber(general_list)
    clock.shift(MAX_DEVICE_IDLE_TIME)

    run_job(prune_idle_devices)

    assert session.scalars(select(Device.id)).all() == [recent_device.id]
