"""The back office's cookie. It holds the session token, or before sign-in a random token.

The CSRF token is derived from it, so the sign-in form is protected like every other.
"""

from typing import Annotated

from fastapi import Depends, Request, Response

from belfry.core.settings import Settings
from belfry.core.tokens import hash_secret
from belfry.web.dependencies import AppSettings


def is_served_over_tls(settings: Settings) -> bool:
    return settings.public_url.startswith("https://")


def get_cookie_name(settings: Settings) -> str:
    # The prefix stops another subdomain from setting the cookie. Browsers allow it only over TLS.
    return "__Host-belfry-operator" if is_served_over_tls(settings) else "belfry-operator"


def set_cookie_token(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        get_cookie_name(settings),
        token,
        secure=is_served_over_tls(settings),
        httponly=True,
        samesite="lax",
    )


async def get_cookie_token(request: Request, settings: AppSettings) -> str:
    """Return an empty string if the request has no cookie."""
    return request.cookies.get(get_cookie_name(settings), "")


def build_csrf_token(cookie_token: str) -> str:
    return hash_secret(f"csrf:{cookie_token}")


CookieToken = Annotated[str, Depends(get_cookie_token)]
