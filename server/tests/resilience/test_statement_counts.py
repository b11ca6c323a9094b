import pytest
from sqlalchemy import event

from tests.church_rows import create_church_rows
from tests.resilience.request_template import RequestTemplate
from tests.staff_routes import ROUTES

READ_ROUTES = [route for route in ROUTES if route.method == "GET"]


@pytest.fixture
def count_statements(client, factory, services):
    statements = []
    for engine in (services.database.read_engine, services.database.write_engine):
        event.listen(
            engine.sync_engine, "before_cursor_execute", lambda *call: statements.append(call)
        )

    def send_and_count(route, row_count):
        template = RequestTemplate.build(
            route, *create_church_rows(factory, factory.create_church(), row_count)
        )
        statements.clear()
        template.send(client, {})
        return len(statements)

    return send_and_count


@pytest.mark.parametrize("route", READ_ROUTES, ids=str)
def test_statement_count_does_not_grow_with_rows(count_statements, route):
    assert count_statements(route, row_count=5) == count_statements(route, row_count=1)
