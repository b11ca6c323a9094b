import logging
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("belfry.access")


class AccessLogMiddleware:
    """Logs each request by its route template: a path or query can contain a credential."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            route_template = scope["route"].path if "route" in scope else "-"
            duration_ms = (perf_counter() - start_time) * 1000
            logger.info("%s %s %d %dms", scope["method"], route_template, status_code, duration_ms)
