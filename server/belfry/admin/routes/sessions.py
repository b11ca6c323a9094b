import math
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response

from belfry.admin import operators
from belfry.admin.cookies import CookieToken, build_csrf_token, set_cookie_token
from belfry.admin.errors import InvalidFormError
from belfry.admin.forms import Form, PostedValues, check_csrf_token, parse_form
from belfry.admin.pages import redirect_to
from belfry.auth.schemas import PasswordCredentials
from belfry.core.errors import RateLimitedError, UnauthorizedError
from belfry.core.tokens import create_token
from belfry.web.dependencies import AppSettings, ClientAddress, Transaction
from belfry.web.templating import render_page

router = APIRouter(prefix="/admin", dependencies=[Depends(check_csrf_token)])


def render_sign_in(request: Request, cookie_token: str, form: Form, status_code: int) -> Response:
    context = {"form": form, "csrf_token": build_csrf_token(cookie_token)}
    return render_page(request, "admin/sign_in.html", context, status_code)


@router.get("")
async def open_back_office() -> Response:
    return redirect_to("/admin/requests")


@router.get("/sign-in")
async def show_sign_in(request: Request, token: CookieToken, settings: AppSettings) -> Response:
    cookie_token = token or create_token()
    response = render_sign_in(request, cookie_token, Form(), HTTPStatus.OK)
    if not token:
        set_cookie_token(response, settings, cookie_token)
    return response


@router.post("/sign-in")
async def sign_in(
    request: Request,
    values: PostedValues,
    token: CookieToken,
    client_address: ClientAddress,
    session: Transaction,
    settings: AppSettings,
) -> Response:
    shown_values = {"email": values.get("email")}
    try:
        credentials = parse_form(PasswordCredentials, values)
        session_token = await operators.create_session(session, credentials, client_address)
    except InvalidFormError as error:
        form = Form(shown_values, error.errors)
        return render_sign_in(request, token, form, HTTPStatus.UNPROCESSABLE_ENTITY)
    except UnauthorizedError as error:
        form = Form(shown_values, {"form": "That email address or password isn’t right."})
        return render_sign_in(request, token, form, error.status_code)
    except RateLimitedError as error:
        minutes = math.ceil(error.retry_after_seconds / 60)
        form = Form(shown_values, {"form": f"Too many tries. Try again in {minutes} min."})
        response = render_sign_in(request, token, form, error.status_code)
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    response = redirect_to("/admin/requests")
    set_cookie_token(response, settings, session_token)
    return response


@router.post("/sign-out")
async def sign_out(token: CookieToken, session: Transaction) -> Response:
    await operators.delete_session(session, token)
    return redirect_to("/admin/sign-in")
