from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from belfry.auth.dependencies import Editor
from belfry.core.schemas import Page
from belfry.events import queries, service
from belfry.events.ics import build_calendar_feed
from belfry.events.schemas import (
    Cancellation,
    EventCreation,
    EventPeriod,
    EventUpdate,
    StaffEvent,
    StaffEventDetail,
)
from belfry.web.dependencies import AppServices, ChurchId, Transaction

EVENTS_PATH = "/staff/churches/{churchId}/events"
EVENT_PATH = EVENTS_PATH + "/{eventId}"
CANCELLATION_PATH = EVENT_PATH + "/cancellations/{date}"

router = APIRouter(tags=["events"])

EventId = Annotated[UUID, Path(alias="eventId")]
OccurrenceDate = Annotated[date, Path(alias="date", description="The start date, in church time.")]


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/churches/{churchId}/calendar.ics", response_class=CalendarResponse)
async def get_calendar_feed(church_id: ChurchId, services: AppServices) -> CalendarResponse:
    return CalendarResponse(await build_calendar_feed(services.database, church_id))


@router.get(EVENTS_PATH)
async def list_staff_events(
    editor: Editor,
    session: Transaction,
    period: EventPeriod = EventPeriod.UPCOMING,
    cursor: Annotated[str | None, Query(max_length=100)] = None,
) -> Page[StaffEvent]:
    if period == EventPeriod.PAST:
        return await queries.list_past_events(session, editor.church, cursor)
    return await queries.list_upcoming_events(session, editor.church)


@router.post(EVENTS_PATH, status_code=201)
async def create_event(
    creation: EventCreation, editor: Editor, session: Transaction
) -> StaffEventDetail:
    event = await service.create_event(session, editor.church.id, creation)
    return queries.build_staff_event_detail(event, editor.church.time_zone)


@router.get(EVENT_PATH)
async def get_staff_event(
    event_id: EventId, editor: Editor, session: Transaction
) -> StaffEventDetail:
    event = await queries.get_church_event(session, editor.church.id, event_id)
    return queries.build_staff_event_detail(event, editor.church.time_zone)


@router.put(EVENT_PATH)
async def update_event(
    event_id: EventId, update: EventUpdate, editor: Editor, session: Transaction
) -> StaffEventDetail:
    event = await service.update_event(session, editor.church.id, event_id, update)
    return queries.build_staff_event_detail(event, editor.church.time_zone)


@router.delete(EVENT_PATH, status_code=204)
async def delete_event(event_id: EventId, editor: Editor, session: Transaction) -> None:
    await service.delete_event(session, editor.church.id, event_id)


@router.put(CANCELLATION_PATH)
async def cancel_occurrence(
    event_id: EventId,
    day: OccurrenceDate,
    cancellation: Cancellation,
    editor: Editor,
    session: Transaction,
) -> StaffEventDetail:
    event = await service.cancel_occurrence(
        session, editor.church.id, event_id, day, send_push=cancellation.send_push
    )
    return queries.build_staff_event_detail(event, editor.church.time_zone)


@router.delete(CANCELLATION_PATH)
async def restore_occurrence(
    event_id: EventId, day: OccurrenceDate, editor: Editor, session: Transaction
) -> StaffEventDetail:
    event = await service.restore_occurrence(session, editor.church.id, event_id, day)
    return queries.build_staff_event_detail(event, editor.church.time_zone)
