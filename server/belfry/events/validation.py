"""Converts a request's times to an event's columns, and checks them against each other."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from belfry.core.errors import InvalidInputError
from belfry.events.schedule import iterate_dates
from belfry.events.schemas import EventInput

MAX_REPEATING_DURATION = timedelta(days=7)


@dataclass(frozen=True)
class EventTimes:
    local_start: datetime
    local_end: datetime
    last_date: date | None


def convert_to_wall_clock(value: datetime, time_zone: str, all_day: bool) -> datetime:
    if all_day:
        return datetime.combine(value.date(), time())
    if value.tzinfo is not None:
        value = value.astimezone(ZoneInfo(time_zone))
    return value.replace(second=0, microsecond=0, tzinfo=None, fold=0)


def check_recurrence(first_date: date, duration: timedelta, recurrence: str) -> None:
    if duration >= MAX_REPEATING_DURATION:
        raise InvalidInputError(
            f"A repeating event must last less than {MAX_REPEATING_DURATION.days} days",
            fields={"end": "too_long_to_repeat"},
        )
    try:
        first_rule_date = next(iterate_dates(first_date, recurrence), None)
    except ValueError as error:
        raise InvalidInputError(
            f"UNTIL in recurrence={recurrence} is not a date", fields={"recurrence": "invalid"}
        ) from error
    if first_rule_date != first_date:
        raise InvalidInputError(
            f"recurrence={recurrence} does not include start={first_date}",
            fields={"recurrence": "excludes_start"},
        )


def parse_event_times(edit: EventInput, time_zone: str) -> EventTimes:
    start = convert_to_wall_clock(edit.start, time_zone, edit.all_day)
    end = convert_to_wall_clock(edit.end, time_zone, edit.all_day)
    if end < start:
        raise InvalidInputError(
            f"end={end} is before start={start}", fields={"end": "end_before_start"}
        )
    if edit.recurrence is not None:
        check_recurrence(start.date(), end - start, edit.recurrence)
        if "UNTIL" not in edit.recurrence:
            return EventTimes(start, end, last_date=None)
    last_start_date = max(iterate_dates(start.date(), edit.recurrence))
    return EventTimes(start, end, last_date=last_start_date + (end.date() - start.date()))
