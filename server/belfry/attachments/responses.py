"""Serves a stored file over HTTP, with validators and byte ranges."""

import re
from collections.abc import AsyncGenerator, Mapping
from contextlib import aclosing
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

from fastapi import Request, Response
from fastapi.responses import StreamingResponse
from starlette.exceptions import HTTPException
from starlette.types import Receive, Scope, Send

from belfry.adapters.storage import FileStorage
from belfry.core.tokens import hash_secret

SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?P<first>[0-9]{0,18})-(?P<last>[0-9]{0,18})")


def describe_file_responses(*mime_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that returns `build_file_response`."""
    content = {name: {"schema": {"type": "string", "format": "binary"}} for name in mime_types}
    return {200: {"content": content}, 206: {"content": content}, 304: {}}


class ClosingStreamingResponse(StreamingResponse):
    """Closes the file at once when a phone disconnects; Starlette leaves that to the collector."""

    def __init__(
        self, chunks: AsyncGenerator[bytes], status_code: int, headers: Mapping[str, str]
    ) -> None:
        super().__init__(chunks, status_code, headers)
        self._chunks = chunks

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with aclosing(self._chunks):
            await super().__call__(scope, receive, send)


def parse_byte_range(range_header: str, size_bytes: int) -> range | None:
    """Return None for a malformed or multi-part range, which RFC 9110 lets a server ignore."""
    match = SINGLE_RANGE_PATTERN.fullmatch(range_header)
    if match is None or not (match["first"] or match["last"]):
        return None
    if not match["first"]:
        return range(max(size_bytes - int(match["last"]), 0), size_bytes)
    stop = int(match["last"]) + 1 if match["last"] else size_bytes
    return range(int(match["first"]), min(stop, size_bytes))


async def build_file_response(
    request: Request,
    storage: FileStorage,
    key: str,
    mime_type: str,
    *,
    file_name: str | None = None,
    cache_control: str = "private, no-cache",
) -> Response:
    """The ETag is derived from `key`, so the file under a key must never change."""
    etag = f'"{hash_secret(key)[:32]}"'
    headers = {"ETag": etag, "Cache-Control": cache_control}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    size_bytes = await storage.get_size(key)
    is_range_current = request.headers.get("If-Range", etag) == etag
    range_header = request.headers.get("Range", "") if is_range_current else ""
    byte_range = parse_byte_range(range_header, size_bytes)
    status_code = HTTPStatus.OK
    if byte_range is None:
        byte_range = range(size_bytes)
    elif byte_range:
        status_code = HTTPStatus.PARTIAL_CONTENT
        headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
    else:
        raise HTTPException(
            HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )

    headers |= {
        "Accept-Ranges": "bytes",
        "Content-Length": str(len(byte_range)),
        "Content-Type": mime_type,
        "X-Content-Type-Options": "nosniff",
    }
    if file_name is not None:
        headers["Content-Disposition"] = f"inline; filename*=UTF-8''{quote(file_name, safe='')}"
    return ClosingStreamingResponse(storage.read(key, byte_range), status_code, headers)
