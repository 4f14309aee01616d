import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn

from sheaf.live.listener import run_listener
from tests.sockets import connect_socket


@pytest.fixture
async def server_port(app, context):
    """Serves the app in this process, with its listener but without its scheduler."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        async with run_listener(context.settings.database_url, context.hub):
            task = asyncio.create_task(server.serve([server_socket]))
            yield server_socket.getsockname()[1]
            server.should_exit = True
            await task


@pytest.fixture
async def open_socket(server_port, factory):
    """Returns a function that opens a socket, authenticated if given a member or a token."""
    async with AsyncExitStack() as stack:

        async def open_socket(member=None, token=None):
            client = await stack.enter_async_context(connect_socket(server_port))
            if member or token:
                await client.authenticate_session(token or await factory.create_token(member))
            return client

        yield open_socket
