"""Request-scoped values. Each provider is async, so FastAPI does not run it in a thread."""

from collections.abc import AsyncIterator
from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Header, Path, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from starlette.requests import HTTPConnection

from belfry.context import Services
from belfry.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    services = await get_services(request)
    async with services.database.open_transaction() as session:
        yield session


async def open_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    services = await get_services(request)
    async with services.database.read_engine.connect() as connection:
        yield connection


async def get_client_address(request: Request) -> str:
    """The subject of rate limits. An IPv6 client can use any address in its /64 network."""
    host = request.client.host if request.client else "unknown"
    with suppress(ValueError):
        address = IPv6Address(host)
        return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return host


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
# scope="function" commits, and releases the connection, before the response is sent.
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
DeviceId = Annotated[UUID, Header(alias="X-Device-Id")]
OptionalDeviceId = Annotated[UUID | None, Header(alias="X-Device-Id")]
ChurchId = Annotated[UUID, Path(alias="churchId")]
