from collections.abc import Mapping
from uuid import UUID

from fastapi import APIRouter, Response

from belfry.admin import church_requests as service
from belfry.admin.church_form import build_church_form_context, parse_church_form
from belfry.admin.errors import InvalidFormError
from belfry.admin.forms import Form, PostedValues, parse_form
from belfry.admin.pages import Notice, Pages, redirect_to
from belfry.admin.queues import get_queue_page
from belfry.admin.routes.parameters import PageNumber
from belfry.admin.schemas import AdditionOptions, Rejection
from belfry.admin.search import find_similar_churches
from belfry.church_requests.models import ChurchRequest, ChurchRequestStatus
from belfry.imports.countries import get_implied_time_zone
from belfry.web.dependencies import AppSettings, ChurchId, Transaction

router = APIRouter(prefix="/admin/requests")


async def render_request(
    pages: Pages, request: ChurchRequest, values: Mapping[str, str], errors: Mapping[str, str]
) -> Response:
    initial_values = {
        "name": request.church_name,
        "town": request.town,
        "country": request.country,
        "time_zone": get_implied_time_zone(request.country),
    }
    form = Form({**initial_values, **values}, errors)
    similar_churches = await find_similar_churches(pages.session, [request])
    return await pages.render(
        "church_request",
        form,
        church_request=request,
        similar_churches=similar_churches[request.id],
        **build_church_form_context(form.values),
    )


@router.get("")
async def show_church_requests(
    pages: Pages,
    session: Transaction,
    status: ChurchRequestStatus = ChurchRequestStatus.NEW,
    page_number: PageNumber = 1,
) -> Response:
    page = await get_queue_page(session, ChurchRequest, status, page_number)
    similar_churches = await find_similar_churches(session, page.requests)
    return await pages.render("church_requests", page=page, similar_churches=similar_churches)


@router.get("/{request_id}")
async def show_church_request(request_id: UUID, pages: Pages, session: Transaction) -> Response:
    return await render_request(pages, await service.lock_open_request(session, request_id), {}, {})


@router.post("/{request_id}/add")
async def add_requested_church(
    request_id: UUID,
    values: PostedValues,
    pages: Pages,
    session: Transaction,
    settings: AppSettings,
) -> Response:
    request = await service.lock_open_request(session, request_id)
    try:
        fields, options = parse_church_form(values), parse_form(AdditionOptions, values)
    except InvalidFormError as error:
        return await render_request(pages, request, values, error.errors)
    await service.add_church(
        session, settings, request, fields, invites_requester=options.invites_requester
    )
    return redirect_to("/admin/requests", Notice.REQUEST_ADDED)


@router.post("/{request_id}/approve/{churchId}")
async def approve_requester_as_owner(
    request_id: UUID, church_id: ChurchId, session: Transaction, settings: AppSettings
) -> Response:
    request = await service.lock_open_request(session, request_id)
    await service.approve_owner(session, settings, request, church_id)
    return redirect_to("/admin/requests", Notice.REQUEST_APPROVED)


@router.post("/{request_id}/reject")
async def reject_church_request(
    request_id: UUID, values: PostedValues, pages: Pages, session: Transaction
) -> Response:
    request = await service.lock_open_request(session, request_id)
    try:
        rejection = parse_form(Rejection, values)
    except InvalidFormError as error:
        return await render_request(pages, request, values, error.errors)
    await service.reject_request(session, request, rejection.reason)
    return redirect_to("/admin/requests", Notice.REQUEST_REJECTED)
