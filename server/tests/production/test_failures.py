import json
import logging
import time
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from psycopg import sql
from sqlalchemy import insert, make_url
from sqlalchemy.exc import IntegrityError

from belfry.app import create_app
from belfry.core.database import CONNECT_TIMEOUT_SECONDS
from belfry.core.limits import MAX_JSON_BODY_BYTES
from belfry.devices.models import Device
from belfry.logs import RedactingFormatter
from dev.databases import connect_to_server


@contextmanager
def refuse_connections(database_url):
    name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


def format_log_line(error):
    exception_info = (type(error), error, error.__traceback__)
    return RedactingFormatter().format(logging.makeLogRecord({"exc_info": exception_info}))


def test_database_outage_gets_503_promptly_and_the_server_recovers(client, database_url):
    def list_status_codes():
        return [
            client.get("/health").status_code,
            client.get("/churches?q=grace").status_code,
            client.put(f"/devices/{uuid4()}", json={"platform": "ios"}).status_code,
        ]

    healthy_status_codes = list_status_codes()

    with refuse_connections(database_url):
        start_time = time.monotonic()
        assert list_status_codes() == [503, 503, 503]
        assert time.monotonic() - start_time < CONNECT_TIMEOUT_SECONDS

    assert list_status_codes() == healthy_status_codes


def test_unexpected_exception_gets_an_error_response(settings, services):
    app = create_app(settings, services, jobs=[])

    @app.get("/failure")
    async def raise_key_error():
        raise KeyError("secret")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "An unexpected error occurred"}


def test_logged_database_error_omits_the_row_values(factory, session):
    device = factory.create_device()
    values = {column.name: getattr(device, column.name) for column in Device.__table__.columns}
    with pytest.raises(IntegrityError) as raised:
        session.execute(insert(Device).values(values))

    log_line = format_log_line(raised.value)

    assert "sqlstate=23505 constraint=pk_devices" in log_line
    assert str(device.id) not in log_line


def test_logged_exception_keeps_only_an_infrastructure_message():
    log_line = format_log_line(ExceptionGroup("", [KeyError("secret"), OSError("Disk full")]))

    assert "Disk full" in log_line
    assert "secret" not in log_line


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("extra_bytes", "is_refused"), [(0, False), (1, True)])
def test_json_body_limit(client, extra_bytes, is_refused, is_chunked):
    body = json.dumps({"platform": "ios"}).ljust(MAX_JSON_BODY_BYTES + extra_bytes).encode()

    response = client.put(
        f"/devices/{uuid4()}",
        content=iter([body]) if is_chunked else body,
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code == 413, response.is_success) == (is_refused, not is_refused)
