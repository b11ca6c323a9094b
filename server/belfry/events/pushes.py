"""Keeps an event's push messages in step with the event. The caller holds the church's lock."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.clock import get_now
from belfry.events.models import Event
from belfry.events.occurrences import get_local_today, list_cancelled_dates
from belfry.events.push_text import format_cancellation_text, format_reminder_text
from belfry.events.schedule import (
    Schedule,
    build_reminder,
    format_start,
    get_push_expiry,
    iterate_dates_since,
)
from belfry.push.models import PushKind, PushMessage
from belfry.push.outbox import expire_pushes, queue_push, update_pending_pushes


def build_cancellation_key(schedule: Schedule, day: date) -> str:
    return f"cancellation:{schedule.event_id}:{day}:{schedule.restored_dates.count(day)}"


def find_due_reminders(schedule: Schedule) -> tuple[dict[str, date], datetime | None]:
    """Return the occurrence dates of the due reminders by key, and when the next one is due."""
    dates_by_key: dict[str, date] = {}
    if schedule.reminder_minutes is None:
        return dates_by_key, None
    now = get_now()
    for day in iterate_dates_since(schedule, get_local_today(schedule.time_zone)):
        reminder = build_reminder(schedule, day)
        if reminder is None or get_push_expiry(schedule, day) <= now:
            continue
        if reminder.fire_at > now:
            return dates_by_key, reminder.fire_at
        dates_by_key[reminder.key] = day
    return dates_by_key, None


async def queue_occurrence_push(
    session: AsyncSession,
    event: Event,
    schedule: Schedule,
    day: date,
    *,
    kind: PushKind,
    key: str,
    text: str,
) -> None:
    await queue_push(
        session,
        key=key,
        kind=kind,
        church_id=event.church_id,
        list_ids=event.list_ids,
        text=text,
        event_id=event.id,
        occurrence_start=format_start(schedule, day),
        expires_at=get_push_expiry(schedule, day),
    )


async def queue_cancellation_push(
    session: AsyncSession, event: Event, schedule: Schedule, day: date
) -> None:
    if get_push_expiry(schedule, day) <= get_now():
        return
    key = build_cancellation_key(schedule, day)
    text = format_cancellation_text(event.title, schedule, day)
    await queue_occurrence_push(
        session, event, schedule, day, kind=PushKind.CANCELLATION, key=key, text=text
    )


async def revise_pending_pushes(
    session: AsyncSession, event: Event, texts_by_key: dict[str, str]
) -> None:
    """Update the event's pending messages that are in `texts_by_key`, and expire the others."""
    pending_keys = await session.scalars(
        select(PushMessage.key).where(
            PushMessage.event_id == event.id, PushMessage.expires_at > get_now()
        )
    )
    for key in pending_keys.all():
        if key in texts_by_key:
            await update_pending_pushes(
                session, PushMessage.key == key, list_ids=event.list_ids, text=texts_by_key[key]
            )
        else:
            await expire_pushes(session, PushMessage.key == key)


async def reconcile_pushes(session: AsyncSession, event: Event, schedule: Schedule) -> None:
    """Queue the due reminders, revise the pending messages, and store the next due time."""
    if event.deleted_at is not None:
        await expire_pushes(session, PushMessage.event_id == event.id)
        event.reminder_check_at = None
        return

    due_dates_by_key, next_due_time = find_due_reminders(schedule)
    reminder_text = format_reminder_text(event.title, schedule)
    cancellation_texts = {
        build_cancellation_key(schedule, day): format_cancellation_text(event.title, schedule, day)
        for day in list_cancelled_dates(schedule)
    }
    await revise_pending_pushes(
        session, event, dict.fromkeys(due_dates_by_key, reminder_text) | cancellation_texts
    )
    for key, day in due_dates_by_key.items():
        await queue_occurrence_push(
            session, event, schedule, day, kind=PushKind.REMINDER, key=key, text=reminder_text
        )
    event.reminder_check_at = next_due_time
