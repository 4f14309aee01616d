from contextlib import AsyncExitStack

import pytest

from tests.sockets import connect_socket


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
