from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session

from belfry.app import create_app
from belfry.core.clock import get_now
from belfry.core.database import CONNECTION_ARGUMENTS, Base, build_driver_url
from belfry.core.passwords import password_context
from belfry.file_deletions.jobs import delete_due_files
from belfry.file_deletions.service import UNFINISHED_UPLOAD_LIFETIME
from belfry.production import create_services
from dev.databases import DatabaseUnreachableError, connect_to_server, open_temporary_database
from dev.fakes import FakeEmailSender
from dev.settings import build_development_settings
from tests.factory import Factory
from tests.staff_api import StaffApi

# The default argon2 cost would add 160 ms to each sign-in.
password_context.update(argon2__memory_cost=64, argon2__rounds=1)


def pytest_sessionstart():
    try:
        connect_to_server().close()
    except DatabaseUnreachableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(
        build_driver_url(database_url),
        isolation_level="AUTOCOMMIT",
        pool_pre_ping=True,
        connect_args=CONNECTION_ARGUMENTS,
    )
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A synchronous session for set-up and assertions. Each test starts with empty tables."""
    deletes = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with Session(engine, expire_on_commit=False) as session:
        session.execute(text("; ".join(deletes)))
        yield session


@pytest.fixture
def factory(session):
    return Factory(session)


@pytest.fixture
def settings(database_url, tmp_path):
    return build_development_settings(database_url, tmp_path / "storage", "https://belfry.example")


@pytest.fixture
def email_sender():
    return FakeEmailSender()


@pytest.fixture
def services(settings, email_sender):
    return replace(create_services(settings), email_sender=email_sender)


@pytest.fixture(scope="session")
def shared_routes():
    return []


@pytest.fixture
def client(settings, services, session, shared_routes):
    """A client of a server with no scheduler. Tests run a job with `run_job`."""
    app = create_app(settings, services, jobs=[])
    # FastAPI prepares an app's routes at its first request, which would add 100 ms to each test.
    shared_routes[:] = shared_routes or app.routes
    app.routes[:] = shared_routes
    with TestClient(app, "https://belfry.example") as client:
        yield client


@pytest.fixture
def run_job(client, settings, services):
    """Run a job's function once. Keyword arguments replace services for that run."""
    return lambda run, **overrides: client.portal.call(
        run, settings, replace(services, **overrides)
    )


@pytest.fixture
def clock():
    """A stopped clock; `clock.shift` and `clock.move_to` change it."""
    with time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def call_service(client, services):
    """Call `function(session, ...)` in a transaction of its own."""

    async def call_in_transaction(function, arguments, options):
        async with services.database.open_transaction() as session:
            return await function(session, *arguments, **options)

    return lambda function, *arguments, **options: client.portal.call(
        call_in_transaction, function, arguments, options
    )


@pytest.fixture
def church(factory):
    return factory.create_church()


@pytest.fixture
def general_list(factory, church):
    return factory.create_list(church)


@pytest.fixture
def api(client, factory, church):
    return StaffApi(client, factory, church)


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.storage_directory.rglob("*") if path.is_file()]


@pytest.fixture
def list_kept_files(run_job, list_stored_files):
    """List the stored files that remain once every scheduled deletion has run."""

    def delete_and_list_files():
        with time_machine.travel(get_now() + UNFINISHED_UPLOAD_LIFETIME):
            run_job(delete_due_files)
        return list_stored_files()

    return delete_and_list_files


@pytest.fixture
def count_used_connections(services):
    engines = (services.database.read_engine, services.database.write_engine)
    return lambda: sum(engine.pool.checkedout() for engine in engines)
