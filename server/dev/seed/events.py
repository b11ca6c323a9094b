"""Invented events, dated relative to today."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import FR, SA, SU, TH, TU, WE, relativedelta
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.events.occurrences import get_local_today
from belfry.events.schemas import EventCreation
from belfry.events.service import cancel_occurrence, create_event
from dev.seed.content import PRIVATE_LIST_NAME

WEEKLY = "FREQ=WEEKLY"
CANCELLED_TITLE = "Choir practice"


def build_times(day: date, start: time, duration_minutes: int) -> dict[str, Any]:
    local_start = datetime.combine(day, start)
    return {"start": local_start, "end": local_start + timedelta(minutes=duration_minutes)}


def build_all_day_times(day: date, day_count: int = 1) -> dict[str, Any]:
    return {"start": day, "end": day + timedelta(days=day_count - 1), "all_day": True}


def build_events(today: date, list_ids: dict[str, UUID]) -> list[EventCreation]:
    last_month = today + relativedelta(months=-1, day=1)
    general = [list_ids["General"]]
    return [
        EventCreation(
            title="Morning Worship",
            list_ids=general,
            location="Main church",
            notes="With children’s groups. Tea and coffee are served in the hall afterwards.",
            recurrence=WEEKLY,
            **build_times(last_month + relativedelta(weekday=SU), time(10, 30), 75),
        ),
        EventCreation(
            title="Evening Prayer",
            list_ids=general,
            location="Side chapel",
            recurrence=WEEKLY,
            **build_times(last_month + relativedelta(weekday=WE), time(19), 30),
        ),
        EventCreation(
            title=CANCELLED_TITLE,
            list_ids=[list_ids["Choir"]],
            location="Choir vestry",
            recurrence=WEEKLY,
            **build_times(last_month + relativedelta(weekday=TH), time(19, 30), 90),
        ),
        EventCreation(
            title="Youth club",
            list_ids=[list_ids["Youth"]],
            location="Church hall",
            recurrence=f"{WEEKLY};INTERVAL=2",
            **build_times(last_month + relativedelta(weekday=FR), time(18, 30), 120),
        ),
        EventCreation(
            title="Coffee morning",
            list_ids=general,
            location="Church hall",
            recurrence="FREQ=MONTHLY;BYDAY=-1SA",
            **build_times(last_month + relativedelta(day=31, weekday=SA(-1)), time(10), 120),
        ),
        EventCreation(
            title="Council meeting",
            list_ids=[list_ids[PRIVATE_LIST_NAME]],
            location="Upper room",
            recurrence="FREQ=MONTHLY;BYDAY=2TU",
            **build_times(last_month + relativedelta(weekday=TU(2)), time(19, 30), 90),
        ),
        EventCreation(
            title="Bring-and-share supper",
            list_ids=general,
            location="Church hall",
            notes="Bring a dish if you can, and a friend if you like. Lifts can be arranged.",
            **build_times(today, time(18, 30), 150),
        ),
        EventCreation(
            title="Churchyard tidy-up",
            list_ids=general,
            location="Churchyard",
            notes="Come for an hour or for the day. Please bring gloves.",
            reminder_minutes=1440,
            **build_all_day_times(today + relativedelta(days=3, weekday=SA)),
        ),
        EventCreation(
            title="Youth weekend away",
            list_ids=[list_ids["Youth"]],
            location="Nidderdale Outdoor Centre",
            reminder_minutes=1440,
            **build_all_day_times(today + relativedelta(days=8, weekday=FR), day_count=3),
        ),
    ]


async def seed_events(session: AsyncSession, church: Church, list_ids: dict[str, UUID]) -> None:
    today = get_local_today(church.time_zone)
    for creation in build_events(today, list_ids):
        await create_event(session, church.id, creation)
        if creation.title == CANCELLED_TITLE:
            next_thursday = today + relativedelta(days=1, weekday=TH)
            await cancel_occurrence(session, church.id, creation.id, next_thursday, send_push=False)
