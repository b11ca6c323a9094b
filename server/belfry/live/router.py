import asyncio
import logging

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from belfry.live.client import LiveClient
from belfry.live.hub import LiveHub
from belfry.live.schemas import LiveGreeting, ReadyMessage
from belfry.logs import describe_exception

logger = logging.getLogger(__name__)
router = APIRouter()

GREETING_TIMEOUT_SECONDS = 10
READY_MESSAGE = ReadyMessage().model_dump_json()


@router.websocket("/live")
async def serve_live_socket(socket: WebSocket) -> None:
    await socket.accept()
    try:
        async with asyncio.timeout(GREETING_TIMEOUT_SECONDS):
            device_id = LiveGreeting.model_validate_json(await socket.receive_text()).device_id
    # `receive_text` raises KeyError for a binary frame.
    except (TimeoutError, ValidationError, KeyError):
        await socket.close(status.WS_1008_POLICY_VIOLATION)
        return
    except WebSocketDisconnect:
        return

    hub: LiveHub = socket.app.state.live_hub
    client = LiveClient(device_id)
    reader = asyncio.create_task(wait_for_disconnect(socket))
    writer = asyncio.create_task(write_messages(socket, hub, client))
    try:
        # A close frame would block behind a stalled socket's data; returning closes the transport.
        await asyncio.wait([reader, writer, client.dropped], return_when=asyncio.FIRST_COMPLETED)
    finally:
        reader.cancel()
        writer.cancel()
        hub.remove_client(client)


async def wait_for_disconnect(socket: WebSocket) -> None:
    """Every frame after the greeting is a keepalive, and is ignored."""
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass


async def write_messages(socket: WebSocket, hub: LiveHub, client: LiveClient) -> None:
    try:
        await hub.add_client(client)
        await socket.send_text(READY_MESSAGE)
        while True:
            await socket.send_text(await client.dequeue_message())
    except WebSocketDisconnect:
        pass
    except Exception as error:
        logger.warning("Closing a socket after error=%s", describe_exception(error))
