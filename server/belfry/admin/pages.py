"""Renders the pages of a signed-in operator."""

from dataclasses import dataclass
from enum import Enum
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.cookies import CookieToken, build_csrf_token
from belfry.admin.forms import Form
from belfry.admin.models import Operator
from belfry.admin.operators import authenticate_token
from belfry.church_requests.models import ChurchRequest, ChurchRequestStatus
from belfry.custom_apps.models import CustomAppRequest, CustomAppRequestStatus
from belfry.imports.countries import get_country_name
from belfry.web.dependencies import Transaction
from belfry.web.templating import render_page

SELECT_WAITING_COUNTS = select(
    select(func.count())
    .where(ChurchRequest.status == ChurchRequestStatus.NEW)
    .label("church_request_count"),
    select(func.count())
    .where(CustomAppRequest.status == CustomAppRequestStatus.NEW)
    .label("custom_app_request_count"),
)


class Notice(Enum):
    """The confirmation after a redirect. The address carries its name, never its text."""

    REQUEST_ADDED = "The church is listed, and the requester has been emailed."
    REQUEST_APPROVED = "The requester is now an owner, and has been emailed."
    REQUEST_REJECTED = "The request is rejected, and the requester has been emailed."
    CHURCH_CREATED = "The church is listed. Invite its owner below."
    CHURCH_SAVED = "Your changes are saved."
    CHURCH_HIDDEN = "The church is hidden."
    CHURCH_RESTORED = "The church is listed again."
    OWNER_INVITED = "The new owner has been emailed an invitation."
    STAFF_REMOVED = "That person no longer has access."
    CUSTOM_APP_APPROVED = "The link scheme is recorded, and the owner has been emailed."


def redirect_to(path: str, notice: Notice | None = None) -> RedirectResponse:
    query = f"?notice={notice.name.lower()}" if notice else ""
    return RedirectResponse(path + query, HTTPStatus.SEE_OTHER)


@dataclass(frozen=True)
class PageRenderer:
    request: Request
    session: AsyncSession
    operator: Operator
    csrf_token: str

    async def render(self, name: str, form: Form | None = None, **context: Any) -> Response:
        form = form or Form()
        notice = Notice.__members__.get(self.request.query_params.get("notice", "").upper())
        context |= {
            "form": form,
            "notice": notice.value if notice else None,
            "operator": self.operator,
            "csrf_token": self.csrf_token,
            "waiting": (await self.session.execute(SELECT_WAITING_COUNTS)).one(),
            "get_country_name": get_country_name,
        }
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
        return render_page(self.request, f"admin/{name}.html", context, status_code)


async def require_operator(
    request: Request, session: Transaction, cookie_token: CookieToken
) -> PageRenderer:
    operator = await authenticate_token(session, cookie_token)
    return PageRenderer(request, session, operator, build_csrf_token(cookie_token))


Pages = Annotated[PageRenderer, Depends(require_operator)]
