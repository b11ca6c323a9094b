"""The page that emailed links open. It consumes nothing, because mail scanners open links too."""

from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse

from belfry.auth.magic_links import find_link_by_token
from belfry.churches.models import Church
from belfry.staff.emails import SIGN_IN_PAGE_PATH, get_app_name
from belfry.web.dependencies import Transaction
from belfry.web.templating import render_page

DEFAULT_LINK_SCHEME = "belfry"

router = APIRouter(include_in_schema=False)


@router.api_route(SIGN_IN_PAGE_PATH, methods=["GET", "HEAD"])
async def show_sign_in_page(
    request: Request,
    session: Transaction,
    token: str | None = None,
    church_id: Annotated[UUID | None, Query(alias="churchId")] = None,
) -> HTMLResponse:
    """A magic link has `token`; an invitation has `churchId`."""
    link = await find_link_by_token(session, token) if token else None
    church_id = link.church_id if link else church_id
    church = await session.get(Church, church_id) if church_id else None

    scheme = church.link_scheme if church and church.link_scheme else DEFAULT_LINK_SCHEME
    query = f"?{urlencode({'token': token, 'purpose': link.purpose})}" if link else ""
    context = {
        "app_name": get_app_name(church),
        "app_url": f"{scheme}://sign-in{query}",
        "has_token": token is not None,
        "is_link_valid": link is not None,
    }
    return render_page(request, "auth/sign_in.html", context)
