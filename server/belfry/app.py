from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from belfry.background import run_background_work
from belfry.context import Job, Services
from belfry.core.schemas import ErrorResponse
from belfry.core.settings import Settings
from belfry.features import JOBS, ROUTERS
from belfry.live.hub import LiveHub
from belfry.web.access_log import AccessLogMiddleware
from belfry.web.body_limit import BodyLimitMiddleware
from belfry.web.error_handlers import register_error_handlers

# A phone downloads a PDF by Content-Length and byte ranges, which compression would break.
UNCOMPRESSED_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


def create_app(settings: Settings, services: Services, jobs: Sequence[Job] = JOBS) -> FastAPI:
    live_hub = LiveHub(services.database)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with run_background_work(settings, services, live_hub, jobs):
            yield
        await services.database.close()

    app = FastAPI(
        title="Belfry",
        version="1.0.0",
        lifespan=run_lifespan,
        # FastAPI's documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.services = services
    app.state.live_hub = live_hub
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4, exclude_content_types=UNCOMPRESSED_TYPES)
    app.add_middleware(AccessLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("belfry", "static")]))
    return app
