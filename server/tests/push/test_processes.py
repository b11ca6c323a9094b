"""Delivery through real server processes, sockets and commits."""

import asyncio
import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta

import httpx2
import psycopg
import pytest
from sqlalchemy import func, select, text, update
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from belfry.core.clock import get_now
from belfry.live.client import MAX_QUEUED_MESSAGES
from belfry.posts.models import Post, PostStatus
from belfry.push.models import PushDelivery, PushMessage, PushStatus
from dev.databases import connect_to_server
from dev.processes import run_servers, wait_until
from tests.push.simulated_device import SimulatedDevice
from tests.push_helpers import create_reminder_message

TIMEOUT_SECONDS = 60
COUNT_BLOCKED_SENDS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
    " AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO push_deliveries%'"
)
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid()"
)


@pytest.fixture(autouse=True)
def _run_one_test_at_a_time():
    """In parallel, these tests' servers would exceed PostgreSQL's default `max_connections`."""
    with connect_to_server() as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [__name__])
        yield


@contextmanager
def run_devices(devices, servers, post_count):
    """Yield the connected devices. On exit, wait until each has `post_count` posts' pushes."""
    limits = httpx2.Limits(max_connections=4)
    http_client = httpx2.AsyncClient(limits=limits, timeout=TIMEOUT_SECONDS, trust_env=False)
    simulated_devices = [
        SimulatedDevice(device, [*servers[index % len(servers) :], *servers], http_client)
        for index, device in enumerate(devices)
    ]

    async def receive_all_pushes():
        async with http_client, asyncio.timeout(TIMEOUT_SECONDS):
            await asyncio.gather(*(each.receive_pushes(post_count) for each in simulated_devices))

    with ThreadPoolExecutor() as executor:
        completion = executor.submit(asyncio.run, receive_all_pushes())
        wait_until(lambda: all(device.is_ready for device in simulated_devices))
        yield simulated_devices
        completion.result()


def create_scheduled_posts(factory, church_lists, count):
    values = {
        "list_ids": [church_list.id for church_list in church_lists],
        "status": PostStatus.SCHEDULED,
        "send_push": True,
    }
    start = get_now() + timedelta(days=1)
    return [
        factory.create_draft(church_lists[0], publish_at=start + timedelta(seconds=index), **values)
        for index in range(count)
    ]


def make_posts_due(session, posts):
    is_selected = Post.id.in_([post.id for post in posts])
    publish_at = Post.publish_at - timedelta(days=2)
    session.execute(update(Post).where(is_selected).values(publish_at=publish_at))


def count_sent_messages(session):
    return session.scalar(select(func.count()).where(PushMessage.status == PushStatus.SENT))


@pytest.mark.parametrize("fault", ["none", "sigkill", "connections terminated"])
def test_every_device_gets_exactly_one_delivery_of_each_post(
    database_url, session, factory, general_list, youth_list, fault
):
    devices = [factory.create_subscriber(general_list, youth_list) for _ in range(200)]
    posts = create_scheduled_posts(factory, [general_list, youth_list], 20)

    with run_servers(database_url, 3) as servers:
        with run_devices(devices, servers, len(posts)) as simulated_devices:
            make_posts_due(session, posts[:10])
            wait_until(lambda: count_sent_messages(session) == 10)
            # The table lock holds every process in the middle of a send when the fault occurs.
            with psycopg.connect(database_url) as connection:
                connection.execute("LOCK TABLE push_deliveries IN SHARE MODE")
                make_posts_due(session, posts[10:])
                wait_until(lambda: session.scalar(COUNT_BLOCKED_SENDS) == len(servers))
                if fault == "sigkill":
                    servers[0].kill()
                elif fault == "connections terminated":
                    session.execute(TERMINATE_OTHER_CONNECTIONS)
                connection.close()
        total_displayed = select(func.sum(PushMessage.displayed_count))
        wait_until(lambda: session.scalar(total_displayed) == len(devices) * len(posts))

    deliveries = session.execute(
        select(PushDelivery.device_id, PushMessage.post_id).join(
            PushMessage, PushMessage.id == PushDelivery.message_id
        )
    )
    assert sorted(deliveries) == sorted((each.id, post.id) for each in devices for post in posts)
    post_ids = {str(post.id) for post in posts}
    assert all(device.get_post_ids() == post_ids for device in simulated_devices)


def test_four_processes_send_one_due_post_to_three_devices_once(
    database_url, session, factory, general_list
):
    devices = [factory.create_subscriber(general_list) for _ in range(3)]
    post, last_post = create_scheduled_posts(factory, [general_list], 2)

    with run_servers(database_url, 4) as servers, run_devices(devices, servers, 2) as receivers:
        make_posts_due(session, [post])
        wait_until(lambda: count_sent_messages(session) == 1)
        # A duplicate of the first post's push would arrive ahead of this one's.
        make_posts_due(session, [last_post])

    post_ids = [push["postId"] for device in receivers for push in device.pushes]
    assert post_ids.count(str(post.id)) == 3


def test_offline_device_gets_its_pushes_in_order_on_reconnect(
    database_url, session, factory, general_list, device
):
    posts = create_scheduled_posts(factory, [general_list], 20)

    with run_servers(database_url, 2) as servers:
        make_posts_due(session, posts)
        wait_until(lambda: count_sent_messages(session) == len(posts))
        with run_devices([device], servers, len(posts)) as [receiver]:
            post_ids = [push["postId"] for push in receiver.pushes]

    assert post_ids == [str(post.id) for post in posts]


def test_client_that_stops_reading_is_dropped_and_delays_no_other(
    database_url, factory, general_list, device
):
    stalled_device = factory.create_subscriber(general_list)
    # Enough data to fill the kernel's buffers, and then the socket's queue.
    message_count, message_text = MAX_QUEUED_MESSAGES + 100, "x" * 100_000

    async def open_socket(server, device):
        socket = await connect(server.live_url, proxy=None)
        await socket.send(json.dumps({"deviceId": str(device.id)}))
        await socket.recv()
        return socket

    async def count_messages(socket):
        received_count = 0
        try:
            while received_count < message_count:
                await socket.recv()
                received_count += 1
        except ConnectionClosed:
            pass
        await socket.close()
        return received_count

    async def count_messages_by_client(server):
        stalled_socket = await open_socket(server, stalled_device)
        reading_socket = await open_socket(server, device)
        stalled_socket.transport.pause_reading()
        reading_count = asyncio.create_task(count_messages(reading_socket))
        for _ in range(message_count):
            await asyncio.to_thread(
                create_reminder_message, factory, general_list, text=message_text
            )
        await reading_count
        stalled_socket.transport.resume_reading()
        return reading_count.result(), await count_messages(stalled_socket)

    with run_servers(database_url) as [server]:
        reading_count, stalled_count = asyncio.run(count_messages_by_client(server))

    assert reading_count == message_count
    assert stalled_count < message_count
