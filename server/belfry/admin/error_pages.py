from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import RedirectResponse

from belfry.web.templating import render_page

NOT_FOUND_TEXT = ("Page not found", "Nothing is at this address.")
UNEXPECTED_ERROR_TEXT = ("Something went wrong", "Nothing was changed. Go back and try again.")
ERROR_TEXTS = {
    403: ("This form has expired", "Go back, reload the page and send it again."),
    404: NOT_FOUND_TEXT,
    405: NOT_FOUND_TEXT,
    409: ("Already dealt with", "This changed after you opened it, so nothing was saved."),
    413: ("That is too long", "Go back and shorten what you typed."),
    422: NOT_FOUND_TEXT,
    503: ("The database is unavailable", "Nothing was changed. Try again in a moment."),
}


def is_admin_request(request: Request) -> bool:
    return f"{request.scope['path']}/".startswith("/admin/")


def render_error_page(request: Request, status_code: int) -> Response:
    if status_code == HTTPStatus.UNAUTHORIZED:
        return RedirectResponse("/admin/sign-in", HTTPStatus.SEE_OTHER)
    title, message = ERROR_TEXTS.get(status_code, UNEXPECTED_ERROR_TEXT)
    context = {"title": title, "message": message}
    return render_page(request, "admin/error.html", context, status_code)
