import asyncio
import json
from contextlib import suppress
from itertools import cycle

import httpx2
from websockets import WebSocketException
from websockets.asyncio.client import connect

from tests.factory import build_device_headers

RECONNECT_DELAY_SECONDS = 0.2


class SimulatedDevice:
    """Follows the app's protocol. After any failure it moves to the next of `servers`."""

    def __init__(self, device, servers, http_client):
        self.id = device.id
        self.pushes = []
        self.is_ready = False
        self._headers = build_device_headers(device)
        self._servers = servers
        self._http_client = http_client

    async def receive_pushes(self, post_count):
        """Return once the pushes of `post_count` posts are received and acknowledged."""
        for server in cycle(self._servers):
            with suppress(OSError, WebSocketException, httpx2.HTTPError):
                await self._receive_from(server, post_count)
                return
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def get_post_ids(self):
        return {push["postId"] for push in self.pushes}

    async def _receive_from(self, server, post_count):
        async with connect(server.live_url, proxy=None) as socket:
            await socket.send(json.dumps({"deviceId": str(self.id)}))
            while len(self.get_post_ids()) < post_count:
                message = json.loads(await socket.recv())
                if message["type"] == "ready":
                    response = await self._request("GET", f"{server.url}/pushes")
                    self.pushes += response.json()["items"]
                    self.is_ready = True
                elif message["type"] == "push":
                    self.pushes.append(message["push"])
        ids = [push["id"] for push in self.pushes]
        await self._request("POST", f"{server.url}/pushes/ack", json={"ids": ids})

    async def _request(self, method, url, **options):
        response = await self._http_client.request(method, url, headers=self._headers, **options)
        return response.raise_for_status()
