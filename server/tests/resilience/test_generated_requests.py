"""Property-based requests to every route: a valid request, with some values replaced."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.church_rows import create_church_rows
from tests.resilience.contract import check_response
from tests.resilience.request_template import RequestTemplate
from tests.staff_routes import ROUTES

EDGE_VALUES = [
    None,
    "",
    "a\x00b",
    "a\ud800b",
    "x" * 3000,
    "9999-12-31",
    "9999-12-31T23:59:59-23:00",
    "0001-01-01T00:00:00+23:00",
    "9999-12-31T23:59:59.999999Z_00000000-0000-0000-0000-000000000000",
    "99999999999999999999.a.1",
    "line\r\nbreak",
    10**30,
    -(2**31) - 1,
    float("nan"),
    ["a\x00b"],
    {"a\ud800": 1},
]
ANY_VALUE = st.one_of(
    st.sampled_from(EDGE_VALUES),
    st.text(st.characters(exclude_categories=[]), max_size=20),
    st.integers(),
    st.booleans(),
    st.uuids().map(str),
    st.datetimes().map(str),
)


@pytest.fixture
def template(route, client, factory, church):
    return RequestTemplate.build(route, *create_church_rows(factory, church))


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_each_edge_value_in_each_field_gets_a_documented_response(client, template):
    for key in template.values:
        for value in EDGE_VALUES:
            check_response(template.send(client, {key: value}))


@pytest.mark.parametrize("route", ROUTES, ids=str)
@settings(
    max_examples=12,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(data=st.data())
def test_generated_request_gets_a_documented_response(client, template, data):
    keys = st.sampled_from(list(template.values)) if template.values else st.nothing()
    replacements = data.draw(
        st.dictionaries(keys, ANY_VALUE, max_size=min(3, len(template.values)))
    )

    check_response(template.send(client, replacements))
