from collections.abc import Mapping
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from belfry.admin import churches as service
from belfry.admin import search
from belfry.admin.church_form import build_church_form_context, parse_church_form
from belfry.admin.errors import InvalidFormError
from belfry.admin.forms import Form, PostedValues, parse_form
from belfry.admin.pages import Notice, Pages, redirect_to
from belfry.admin.schemas import LinkSchemeChange
from belfry.churches.fields import ChurchFields
from belfry.churches.models import Church, ChurchStatus
from belfry.churches.service import create_church, update_church
from belfry.staff.models import StaffRole
from belfry.web.dependencies import ChurchId, Transaction

MAX_QUERY_LENGTH = 100

router = APIRouter(prefix="/admin/churches")


def redirect_to_church(church_id: UUID, notice: Notice) -> Response:
    return redirect_to(f"/admin/churches/{church_id}", notice)


async def render_church(
    pages: Pages, church_id: UUID, values: Mapping[str, str], errors: Mapping[str, str]
) -> Response:
    church = await service.get_church(pages.session, church_id)
    form = Form({"link_scheme": church.link_scheme, **values}, errors)
    staff = await service.list_staff(pages.session, church_id)
    owner_options = [(user.id, user.email) for user in staff if user.role == StaffRole.OWNER]
    return await pages.render(
        "church", form, church=church, staff=staff, owner_options=owner_options
    )


async def render_editor(pages: Pages, church: Church | None, form: Form) -> Response:
    context = build_church_form_context(form.values)
    return await pages.render("church_editor", form, church=church, **context)


@router.get("")
async def show_churches(
    pages: Pages, session: Transaction, query: Annotated[str, Query(alias="q")] = ""
) -> Response:
    query = query.strip()[:MAX_QUERY_LENGTH]
    if query:
        churches = await search.search_churches(session, query)
    else:
        churches = await search.list_recently_staffed_churches(session)
    is_truncated = len(churches) == search.MAX_RESULTS
    return await pages.render("churches", query=query, churches=churches, is_truncated=is_truncated)


@router.get("/new")
async def show_new_church(pages: Pages) -> Response:
    return await render_editor(pages, None, Form())


@router.post("/new")
async def save_new_church(values: PostedValues, pages: Pages, session: Transaction) -> Response:
    try:
        church = await create_church(session, parse_church_form(values))
    except InvalidFormError as error:
        return await render_editor(pages, None, Form(values, error.errors))
    return redirect_to_church(church.id, Notice.CHURCH_CREATED)


@router.get("/{churchId}")
async def show_church(church_id: ChurchId, pages: Pages) -> Response:
    return await render_church(pages, church_id, {}, {})


@router.get("/{churchId}/edit")
async def show_church_editor(church_id: ChurchId, pages: Pages, session: Transaction) -> Response:
    church = await service.get_church(session, church_id)
    values = {name: getattr(church, name) for name in ChurchFields.model_fields}
    return await render_editor(pages, church, Form(values))


@router.post("/{churchId}/edit")
async def save_church(
    church_id: ChurchId, values: PostedValues, pages: Pages, session: Transaction
) -> Response:
    try:
        await update_church(session, church_id, parse_church_form(values))
    except InvalidFormError as error:
        church = await service.get_church(session, church_id)
        return await render_editor(pages, church, Form(values, error.errors))
    return redirect_to_church(church_id, Notice.CHURCH_SAVED)


@router.post("/{churchId}/hide")
async def hide_church(church_id: ChurchId, session: Transaction) -> Response:
    await service.set_church_status(session, church_id, ChurchStatus.HIDDEN)
    return redirect_to_church(church_id, Notice.CHURCH_HIDDEN)


@router.post("/{churchId}/restore")
async def restore_church(church_id: ChurchId, session: Transaction) -> Response:
    await service.set_church_status(session, church_id, ChurchStatus.ACTIVE)
    return redirect_to_church(church_id, Notice.CHURCH_RESTORED)


@router.post("/{churchId}/link-scheme")
async def save_link_scheme(
    church_id: ChurchId, values: PostedValues, pages: Pages, session: Transaction
) -> Response:
    try:
        change = parse_form(LinkSchemeChange, values)
        await service.set_link_scheme(session, church_id, change.link_scheme)
    except InvalidFormError as error:
        return await render_church(pages, church_id, values, error.errors)
    return redirect_to_church(church_id, Notice.CHURCH_SAVED)
