import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.exceptions import HTTPException

from belfry.adapters.storage_common import StorageUnavailableError
from belfry.auth.dependencies import require_staff_session
from belfry.web.dependencies import get_services

logger = logging.getLogger(__name__)

read_bearer_token = HTTPBearer(auto_error=False)


class StaffUploadRoute(APIRoute):
    """Authenticates before the body is read, and holds no database connection while it is.

    FastAPI spools a form to a temporary file before it runs any dependency.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            services = await get_services(request)
            async with services.database.open_transaction() as session:
                await require_staff_session(await read_bearer_token(request), session)
            try:
                return await handle_request(request)
            except StorageUnavailableError as error:
                logger.error("Cannot store an upload: %s", error.__cause__)
                raise
            except HTTPException as error:
                # FastAPI reports a full temporary directory as a malformed body.
                if isinstance(error.__cause__, OSError):
                    logger.error("Cannot spool an upload: %s", error.__cause__)
                    raise StorageUnavailableError("Cannot spool the upload to disk") from error
                raise

        return handle_authenticated_request
