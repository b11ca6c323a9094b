import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from belfry.live.hub import LiveClient, LiveHub
from belfry.live.schemas import LiveGreeting, ReadyMessage

router = APIRouter()

GREETING_TIMEOUT_SECONDS = 10


@router.websocket("/live")
async def serve_live_socket(socket: WebSocket) -> None:
    await socket.accept()
    try:
        async with asyncio.timeout(GREETING_TIMEOUT_SECONDS):
            greeting = LiveGreeting.model_validate_json(await socket.receive_text())
    except (TimeoutError, ValidationError, KeyError):
        await socket.close(status.WS_1008_POLICY_VIOLATION)
        return
    except WebSocketDisconnect:
        return

    hub: LiveHub = socket.app.state.live_hub
    client = LiveClient(greeting.device_id)
    writer = asyncio.create_task(write_outbox(socket, client))
    try:
        await hub.add_client(client)
        client.outbox.put_nowait(ReadyMessage().model_dump_json())
        while (await socket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        hub.remove_client(client)
        writer.cancel()


async def write_outbox(socket: WebSocket, client: LiveClient) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await socket.send_text(await client.outbox.get())
