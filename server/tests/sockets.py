import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 20


class SocketClient:
    """A real WebSocket client of /ws."""

    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, **message):
        await self.connection.send(json.dumps(message))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code

    async def authenticate_session(self, token):
        await self.send_message(type="authenticate", token=token)
        assert await self.receive_message() == {"type": "ready"}


@asynccontextmanager
async def connect_socket(port):
    async with connect(f"ws://127.0.0.1:{port}/ws", proxy=None) as connection:
        yield SocketClient(connection)
