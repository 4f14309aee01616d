"""Each test starts with empty tables, an empty mailbox and the clock at START_TIME."""

import asyncio
import os
import socket
from contextlib import AsyncExitStack
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import uvicorn
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from dev.databases import create_database, drop_database, prepare_database, replace_database_name
from dev.fakes import FakeClock, FakeMailer
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from sheaf import models
from sheaf.app import create_app
from sheaf.domain.enums import Role
from sheaf.live.listener import run_listener
from tests.factories import Factory

# March's report is open, and is due on 20 April in America/New_York.
START_TIME = datetime(2026, 4, 10, 12, tzinfo=UTC)
PUBLIC_URL = "https://sheaf.example.org"


def pytest_terminal_summary(terminalreporter):
    """Print the figures that the soak tests recorded."""
    for report in terminalreporter.getreports("passed"):
        if "soak" in report.keywords and report.user_properties:
            terminalreporter.write_line(f"{report.head_line}: {dict(report.user_properties)}")


@pytest.fixture(scope="session")
async def database_url():
    """A migrated database for this run alone, on the PostgreSQL server of DATABASE_URL."""
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    url = replace_database_name(server_url, f"sheaf_test_{uuid4().hex}")
    await prepare_database(url)
    yield url
    await drop_database(url)


@pytest.fixture
async def empty_database_url(database_url):
    """A second database, without tables."""
    url = replace_database_name(database_url, f"sheaf_test_{uuid4().hex}")
    await create_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url):
    return create_dev_settings(database_url, PUBLIC_URL)


@pytest.fixture(scope="session")
async def app(settings):
    """The app, without its lifespan running."""
    app = create_app(settings, FakeClock(), FakeMailer())
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
async def context(app):
    context = app.state.context
    context.clock.set_time(START_TIME)
    context.mailer.messages.clear()
    context.mailer.is_available = True
    async with context.engine.begin() as connection:
        for table in reversed(models.Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return context


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def mailer(context):
    return context.mailer


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def database(context):
    """A database session for asserting on committed rows."""
    async with context.session_factory() as database:
        yield database


@pytest.fixture
def sql_statements(context):
    """The SQL statements executed so far. Clear the list before the request under test."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def create_client(app, factory):
    """Returns a function that opens an HTTP client, with a new session if given a member."""
    async with AsyncExitStack() as stack:

        async def create_client(member=None):
            client = AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL)
            if member is not None:
                client.headers["Authorization"] = f"Bearer {await factory.create_token(member)}"
            return await stack.enter_async_context(client)

        yield create_client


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
async def congregation(factory):
    return await factory.create_congregation()


@pytest.fixture
async def member(factory, congregation):
    return await factory.create_member(congregation, Role.PUBLISHER)


@pytest.fixture
async def secretary(factory, congregation):
    return await factory.create_member(congregation, Role.SECRETARY)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def member_client(create_client, member):
    return await create_client(member)


@pytest.fixture
async def secretary_client(create_client, secretary):
    return await create_client(secretary)
