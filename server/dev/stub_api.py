"""A stand-in server with in-memory tables, for app work with no database.

It serves the main calls with the real schemas and seed data. It has no pushes, email or logos.
"""

import asyncio
from http import HTTPStatus

import click
import uvicorn
from fastapi import Depends, FastAPI, HTTPException

from belfry.web.error_handlers import register_error_handlers
from dev.server import DEVELOPMENT_PORT, allow_browser_preview
from dev.stub import reader_routes, staff_routes
from dev.stub.tables import build_seed_tables


def create_stub_app(delay_seconds: float = 0, refusal_status: int | None = None) -> FastAPI:
    async def simulate_faults() -> None:
        await asyncio.sleep(delay_seconds)
        if refusal_status is not None:
            raise HTTPException(refusal_status, headers={"Retry-After": "600"})

    app = FastAPI(openapi_url=None)
    app.state.tables = build_seed_tables()
    register_error_handlers(app)
    allow_browser_preview(app)
    for router in (reader_routes.router, staff_routes.router):
        app.include_router(router, dependencies=[Depends(simulate_faults)])

    @app.api_route("/health", methods=["GET", "HEAD"], status_code=HTTPStatus.NO_CONTENT)
    async def check_health() -> None:
        """Unaffected by the faults, so that the app stays online and shows them."""

    return app


@click.command()
@click.option("--delay", "delay_seconds", default=0.0, help="Seconds to wait before each answer.")
@click.option(
    "--refuse",
    "refusal_status",
    type=click.Choice([status.value for status in HTTPStatus if status >= HTTPStatus.BAD_REQUEST]),
    metavar="STATUS",
    help="Answer every call with this HTTP status.",
)
def serve_stub(delay_seconds: float, refusal_status: int | None) -> None:
    app = create_stub_app(delay_seconds, refusal_status)
    uvicorn.run(app, host="0.0.0.0", port=DEVELOPMENT_PORT, access_log=False)


if __name__ == "__main__":
    serve_stub()
