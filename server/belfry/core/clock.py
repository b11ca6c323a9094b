from datetime import UTC, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    """Return the current UTC time. Queries bind this value and do not call SQL's now()."""
    return datetime.now(UTC)


def convert_to_utc(value: datetime, time_zone: str) -> datetime:
    """Convert `value` to UTC, reading a naive `value` as wall-clock time in `time_zone`.

    A wall-clock time that a daylight saving transition skips moves forward by the gap.
    """
    if value.tzinfo is None:
        value = value.replace(tzinfo=ZoneInfo(time_zone))
    return value.astimezone(UTC)
