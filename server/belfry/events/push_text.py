"""The wording of event pushes. It avoids "in 1 hour", since a closed app can get a push late."""

from datetime import date

from belfry.events.schedule import Schedule


def format_start_time(schedule: Schedule) -> str:
    """Return ` at 7:30 pm`, or nothing for an all-day event."""
    if schedule.all_day:
        return ""
    start = schedule.local_start
    return f" at {start.hour % 12 or 12}:{start:%M} {'am' if start.hour < 12 else 'pm'}"


def format_reminder_text(title: str, schedule: Schedule) -> str:
    """One text serves a whole series: its occurrences share a weekday and a time."""
    return f"Reminder: {title}, {schedule.local_start:%A}{format_start_time(schedule)}"


def format_cancellation_text(title: str, schedule: Schedule, day: date) -> str:
    return f"Cancelled: {title}, {day:%A} {day.day} {day:%B}{format_start_time(schedule)}"
