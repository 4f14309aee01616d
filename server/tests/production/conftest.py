"""Runs the installed `sheaf-server` and `sheaf-admin` commands as real processes."""

import subprocess
from contextlib import AsyncExitStack

import pytest

from dev.smtp_server import run_smtp_server
from tests.production.processes import (
    PROCESS_TIMEOUT_SECONDS,
    SCRIPTS_DIRECTORY,
    ServerProcess,
    build_environment,
)


@pytest.fixture
def context(context):
    """The processes use the system clock, so the sessions that a test creates must too."""
    context.clock.set_time(None)
    return context


@pytest.fixture(scope="module")
def shared_inbox(tmp_path_factory):
    with run_smtp_server(tmp_path_factory.mktemp("smtp")) as inbox:
        yield inbox


@pytest.fixture
def inbox(shared_inbox):
    shared_inbox.messages.clear()
    return shared_inbox


@pytest.fixture
def environment(inbox, context):
    return build_environment(context.settings, inbox)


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


@pytest.fixture
async def start_server(environment, log_path):
    """Returns a function that starts a server with `environment` and returns a client for it."""
    async with AsyncExitStack() as stack:

        async def start_server():
            server = await stack.enter_async_context(ServerProcess(environment, log_path))
            return await stack.enter_async_context(server.create_client())

        yield start_server


@pytest.fixture(scope="module")
async def server(settings, shared_inbox, tmp_path_factory):
    """A server process that the tests of one module share."""
    log_path = tmp_path_factory.mktemp("server") / "server.log"
    async with ServerProcess(build_environment(settings, shared_inbox), log_path) as server:
        yield server


@pytest.fixture
async def create_client(server, factory):
    """Connects `anonymous_client`, `member_client` and `secretary_client` to `server`."""
    async with AsyncExitStack() as stack:

        async def create_client(member=None):
            token = member and await factory.create_token(member)
            return await stack.enter_async_context(server.create_client(token))

        yield create_client
