import json
import signal
from uuid import uuid4

import httpx2
import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from belfry.church_requests.service import ADDRESS_LIMIT
from dev.processes import run_servers

CHURCH_REQUEST = {"churchName": "Zion", "town": "Ripon", "country": "GB"}


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status"), [("", 429), ("192.0.2.0/24, 127.0.0.1", 201)]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    database_url, session, trusted_proxies, expected_status
):
    with (
        run_servers(database_url, environment={"TRUSTED_PROXIES": trusted_proxies}) as [server],
        httpx2.Client(base_url=server.url, trust_env=False) as client,
    ):

        def get_request_status(forwarded_for):
            headers = {"X-Forwarded-For": forwarded_for}
            body = CHURCH_REQUEST | {"email": f"{uuid4()}@example.org"}
            return client.post("/church-requests", json=body, headers=headers).status_code

        for _ in range(ADDRESS_LIMIT.max_attempts):
            get_request_status("203.0.113.1")

        # A proxy appends the real address to whatever the client sent.
        assert get_request_status("198.51.100.9, 203.0.113.1") == 429
        assert get_request_status("203.0.113.2") == expected_status


def test_socket_message_is_at_most_4096_bytes(database_url, session):
    def send_greeting(server, size_bytes):
        with connect(server.live_url, proxy=None) as socket:
            socket.send(json.dumps({"deviceId": str(uuid4())}).ljust(size_bytes))
            return json.loads(socket.recv())

    with run_servers(database_url) as [server]:
        assert send_greeting(server, 4096) == {"type": "ready"}
        with pytest.raises(ConnectionClosed, match="1009"):
            send_greeting(server, 4097)


def test_log_has_route_templates_and_no_credential(database_url, factory, capfd):
    church_list = factory.create_private_list(factory.create_church())
    device_id, token = str(factory.create_device().id), uuid4().hex
    headers = {"X-Device-Id": device_id, "Authorization": f"Bearer {token}"}

    with (
        run_servers(database_url) as [server],
        httpx2.Client(base_url=server.url, headers=headers, trust_env=False) as client,
    ):
        client.get(f"/devices/{device_id}")
        client.get(f"/unknown/{token}")
        client.get("/sign-in", params={"token": token})
        client.post(f"/lists/{church_list.id}/join", json={"code": church_list.join_code})
        with connect(f"{server.live_url}?deviceId={device_id}", proxy=None) as socket:
            socket.send(device_id)
        server.process.send_signal(signal.SIGTERM)
        server.process.wait()

    log = "".join(capfd.readouterr())
    assert "GET /devices/{deviceId} 200" in log
    assert [secret for secret in (device_id, token, church_list.join_code) if secret in log] == []


@pytest.mark.parametrize("worker_count", [1, 2])
def test_sigterm_stops_the_server_cleanly(database_url, session, capfd, worker_count):
    with (
        run_servers(database_url, worker_count=worker_count) as [server],
        connect(server.live_url, proxy=None),
    ):
        server.process.send_signal(signal.SIGTERM)

        assert server.process.wait(timeout=30) == 0

    assert "ERROR" not in capfd.readouterr().err
