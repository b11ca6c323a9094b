from fastapi import APIRouter, Response

from belfry.admin import custom_apps as service
from belfry.admin.churches import get_church, list_churches
from belfry.admin.errors import InvalidFormError
from belfry.admin.forms import Form, PostedValues, parse_form
from belfry.admin.pages import Notice, Pages, redirect_to
from belfry.admin.queues import get_queue_page
from belfry.admin.routes.parameters import PageNumber
from belfry.admin.schemas import CustomAppApproval, Rejection
from belfry.custom_apps.models import CustomAppRequest, CustomAppRequestStatus
from belfry.web.dependencies import ChurchId, Transaction

router = APIRouter(prefix="/admin/custom-apps")


async def render_request(pages: Pages, request: CustomAppRequest, form: Form) -> Response:
    church = await get_church(pages.session, request.church_id)
    return await pages.render("custom_app_request", form, app_request=request, church=church)


@router.get("")
async def show_custom_app_requests(
    pages: Pages,
    session: Transaction,
    status: CustomAppRequestStatus = CustomAppRequestStatus.NEW,
    page_number: PageNumber = 1,
) -> Response:
    page = await get_queue_page(session, CustomAppRequest, status, page_number)
    churches = await list_churches(session, [request.church_id for request in page.requests])
    churches_by_id = {church.id: church for church in churches}
    return await pages.render("custom_app_requests", page=page, churches_by_id=churches_by_id)


@router.get("/{churchId}")
async def show_custom_app_request(
    church_id: ChurchId, pages: Pages, session: Transaction
) -> Response:
    return await render_request(pages, await service.lock_open_request(session, church_id), Form())


@router.post("/{churchId}/approve")
async def approve_custom_app_request(
    church_id: ChurchId, values: PostedValues, pages: Pages, session: Transaction
) -> Response:
    request = await service.lock_open_request(session, church_id)
    try:
        approval = parse_form(CustomAppApproval, values)
        await service.approve_request(session, request, approval.link_scheme)
    except InvalidFormError as error:
        return await render_request(pages, request, Form(values, error.errors))
    return redirect_to("/admin/custom-apps", Notice.CUSTOM_APP_APPROVED)


@router.post("/{churchId}/reject")
async def reject_custom_app_request(
    church_id: ChurchId, values: PostedValues, pages: Pages, session: Transaction
) -> Response:
    request = await service.lock_open_request(session, church_id)
    try:
        rejection = parse_form(Rejection, values)
    except InvalidFormError as error:
        return await render_request(pages, request, Form(values, error.errors))
    await service.reject_request(session, request, rejection.reason)
    return redirect_to("/admin/custom-apps", Notice.REQUEST_REJECTED)
