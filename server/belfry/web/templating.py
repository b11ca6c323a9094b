"""Server-rendered pages. They run no script and load nothing from another origin."""

from collections.abc import Mapping
from typing import Any

from fastapi import Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

templates = Jinja2Templates(
    env=Environment(
        loader=PackageLoader("belfry"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
)


def render_page(
    request: Request, template_name: str, context: Mapping[str, Any], status_code: int = 200
) -> HTMLResponse:
    """`template_name` is relative to belfry/templates."""
    return templates.TemplateResponse(
        request, template_name, dict(context), status_code, PAGE_HEADERS
    )
