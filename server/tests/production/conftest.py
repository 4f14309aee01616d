"""Runs the installed `sheaf-server` and `sheaf-admin` commands as real processes."""

import asyncio
import base64
import secrets
import subprocess
import sys
from contextlib import AsyncExitStack, suppress
from pathlib import Path

import pytest
from httpx import AsyncClient, TransportError

from tests.smtp_server import find_free_port, run_smtp_server

SCRIPTS_DIRECTORY = Path(sys.executable).parent
PROCESS_TIMEOUT_SECONDS = 90


@pytest.fixture
def inbox(tmp_path):
    with run_smtp_server(tmp_path) as inbox:
        yield inbox


@pytest.fixture
def environment(inbox, context):
    """The processes share the test database and token secret, unless a test overrides them."""
    return inbox.environment | {
        "DATABASE_URL": context.settings.database_url,
        "PUBLIC_URL": context.settings.public_url,
        "TOKEN_SECRET": context.settings.token_secret.get_secret_value(),
        "ENCRYPTION_KEYS": base64.b64encode(secrets.token_bytes(32)).decode(),
    }


@pytest.fixture
def run_command(environment):
    def run_command(name, *arguments):
        return subprocess.run(
            [SCRIPTS_DIRECTORY / name, *arguments],
            env=environment,
            capture_output=True,
            text=True,
            timeout=PROCESS_TIMEOUT_SECONDS,
        )

    return run_command


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


async def wait_until_healthy(client):
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while True:
            with suppress(TransportError):
                return (await client.get("/health")).raise_for_status()
            await asyncio.sleep(0.1)


@pytest.fixture
async def start_server(environment, log_path):
    """Returns a function that starts a server process and returns an HTTP client for it."""
    async with AsyncExitStack() as stack:

        async def start_server():
            port = find_free_port()
            process = await asyncio.create_subprocess_exec(
                SCRIPTS_DIRECTORY / "sheaf-server",
                env=environment | {"PORT": str(port)},
                stdout=stack.enter_context(log_path.open("a")),
                stderr=subprocess.STDOUT,
            )
            stack.push_async_callback(process.wait)
            stack.callback(process.terminate)
            client = await stack.enter_async_context(
                AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False, timeout=30)
            )
            await wait_until_healthy(client)
            return client

        yield start_server
