import re
from dataclasses import dataclass
from hashlib import blake2b
from zoneinfo import ZoneInfo

from belfry.core.clock import get_now
from belfry.subscriptions.access import ReaderAccess

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})\.(.+)")


@dataclass(frozen=True)
class SyncCursor:
    revision: int
    # Identifies the church, the visible lists, the database and the calendar window's month.
    # Changes are only meaningful between two cursors with one scope.
    scope: str

    def __str__(self) -> str:
        return f"{self.revision}.{self.scope}"


def build_cursor(access: ReaderAccess) -> SyncCursor:
    scope_ids = (access.church_id, *access.visible_list_ids)
    scope_hash = blake2b(b"".join(scope_id.bytes for scope_id in scope_ids), digest_size=8)
    local_now = get_now().astimezone(ZoneInfo(access.time_zone))
    return SyncCursor(
        access.revision, f"{scope_hash.hexdigest()}.{access.table_oid}.{local_now:%Y%m}"
    )


def get_base_revision(since: str, current: SyncCursor) -> int | None:
    """Return the revision of `since`, or None if changes cannot lead from it to `current`."""
    match = CURSOR_PATTERN.fullmatch(since)
    if match is None or match[2] != current.scope:
        return None
    revision = int(match[1])
    # A revision from the future means that the database was restored from a backup.
    return revision if revision <= current.revision else None
