"""Expands a schedule over the calendar window, which moves with the church's month."""

from datetime import date
from functools import lru_cache
from itertools import takewhile
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from belfry.core.clock import get_now
from belfry.events.schedule import (
    Schedule,
    build_reminder,
    format_end,
    format_start,
    iterate_dates_since,
)
from belfry.events.schemas import Occurrence

PAST_MONTH_COUNT = 1
FUTURE_MONTH_COUNT = 12
# A phone schedules only its soonest reminders, and gets a new window each month.
REMINDER_MONTH_COUNT = 2
EXPANSION_CACHE_SIZE = 1024


def get_local_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()


def get_local_month(time_zone: str) -> date:
    """Return the first day of the current month in `time_zone`."""
    return get_local_today(time_zone).replace(day=1)


def get_window_start(month: date) -> date:
    return month - relativedelta(months=PAST_MONTH_COUNT)


def list_window_dates(schedule: Schedule, month: date) -> list[date]:
    """An event that starts after the window still has its first date."""
    window_end = month + relativedelta(months=FUTURE_MONTH_COUNT + 1)
    first_date = schedule.local_start.date()
    dates = iterate_dates_since(schedule, get_window_start(month))
    return list(takewhile(lambda day: day < window_end or day == first_date, dates))


def list_cancelled_dates(schedule: Schedule) -> list[date]:
    """Omit the cancellations that an edit has left without an occurrence in the window."""
    if not schedule.cancelled_dates:
        return []
    window_dates = list_window_dates(schedule, get_local_month(schedule.time_zone))
    return [day for day in window_dates if day in schedule.cancelled_dates]


def build_occurrence(schedule: Schedule, day: date, *, has_reminder: bool = False) -> Occurrence:
    return Occurrence(
        start=format_start(schedule, day),
        end=format_end(schedule, day),
        cancelled=day in schedule.cancelled_dates,
        reminder=build_reminder(schedule, day) if has_reminder else None,
    )


@lru_cache(maxsize=EXPANSION_CACHE_SIZE)
def expand_schedule(schedule: Schedule, month: date) -> tuple[Occurrence, ...]:
    """The result is shared between requests, and must not be modified."""
    reminders_end = month + relativedelta(months=REMINDER_MONTH_COUNT)
    return tuple(
        build_occurrence(schedule, day, has_reminder=month <= day < reminders_end)
        for day in list_window_dates(schedule, month)
    )
