from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from belfry.core.errors import PayloadTooLargeError
from belfry.core.limits import MAX_ATTACHMENT_BYTES, MAX_JSON_BODY_BYTES

UPLOAD_PATH_SUFFIXES = ("/attachments", "/logo")
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_max_body_bytes(path: str) -> int:
    if path.endswith(UPLOAD_PATH_SUFFIXES):
        return MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses a body whose declared or streamed size exceeds the limit of its path."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return

        max_body_bytes = get_max_body_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_body_bytes:
                raise PayloadTooLargeError(f"Request body exceeds max_body_bytes={max_body_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
