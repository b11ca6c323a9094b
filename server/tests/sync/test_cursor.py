from dataclasses import replace
from uuid import uuid4

import pytest

from belfry.subscriptions.access import ReaderAccess
from belfry.sync.cursor import build_cursor, get_base_revision

ACCESS = ReaderAccess(uuid4(), revision=5, time_zone="UTC", table_oid=100, visible_list_ids=[])


@pytest.mark.parametrize(("table_oid", "expected"), [(100, 5), (200, None)])
def test_cursor_is_valid_only_for_the_database_that_issued_it(table_oid, expected):
    current = build_cursor(replace(ACCESS, revision=9, table_oid=table_oid))

    assert get_base_revision(str(build_cursor(ACCESS)), current) == expected
