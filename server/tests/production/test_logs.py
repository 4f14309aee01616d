"""What the server process writes to its standard output and standard error."""

import asyncio

import pytest
from sqlalchemy import text

from dev.smtp_server import REFUSED_ADDRESS
from tests.factories import PASSWORD
from tests.mailbox import find_token
from tests.payloads import build_contact, build_entry, push_records
from tests.production.processes import ServerProcess
from tests.sockets import connect_socket

EMAIL = "ruth@example.org"


@pytest.fixture
async def server(environment, log_path):
    """Each test has its own process, because only its exit proves that the log is complete."""
    async with ServerProcess(environment, log_path) as server:
        yield server


@pytest.fixture
async def failing_constraint(context):
    """PostgreSQL quotes the failing row in its error message."""
    async with context.engine.begin() as connection:
        await connection.execute(
            text(f"ALTER TABLE accounts ADD CONSTRAINT failing CHECK (email <> '{EMAIL}')")
        )
    yield
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE accounts DROP CONSTRAINT failing"))


async def read_final_log(server):
    await server.stop_process()
    return await asyncio.to_thread(server.log_path.read_text)


async def invite_member(client, email):
    return await client.post("/admin/members", json={"displayName": "Ruth", "email": email})


async def test_accepted_and_refused_requests_are_not_logged(
    server, inbox, congregation, secretary_client, anonymous_client
):
    await invite_member(secretary_client, EMAIL)
    link = {"token": find_token(inbox.get_last_text())}
    token = (await anonymous_client.post("/auth/verify", json=link)).json()["token"]
    credentials = {"congregationCode": congregation.code, "email": EMAIL, "password": PASSWORD}
    await anonymous_client.post("/auth/login", json=credentials)
    await push_records(secretary_client, contacts=[build_contact()])
    await secretary_client.post("/sync/push", json={"contacts": [build_contact(status="unknown")]})
    await anonymous_client.get("/unknown", params={"token": token})
    async with connect_socket(server.port) as socket:
        await socket.authenticate_session(token)
        await socket.send_message(type="unknown", token=token)
        await socket.receive_close_code()

    assert await read_final_log(server) == f"Starting Sheaf on http://127.0.0.1:{server.port}\n"


async def test_mail_refusal_is_logged_without_the_address(server, secretary_client):
    await invite_member(secretary_client, REFUSED_ADDRESS)

    log = await read_final_log(server)
    assert "Mail delivery failed: SMTPDataError" in log
    assert REFUSED_ADDRESS not in log


async def test_database_error_is_logged_without_the_row(
    failing_constraint, server, secretary_client
):
    await invite_member(secretary_client, EMAIL)

    log = await read_final_log(server)
    assert "CheckViolationError" in log
    assert EMAIL not in log


async def test_traceback_is_logged_without_the_note_that_caused_it(
    server, factory, member, member_client
):
    overlong_entry = await factory.create_log_entry(member, note="Market square " * 200)

    await member_client.post(
        "/sync/push", json={"logEntries": [build_entry(id=str(overlong_entry.id))]}
    )

    log = await read_final_log(server)
    assert "in build_batch" in log
    assert "Market square" not in log
