from datetime import timedelta

import pytest
from sqlalchemy import text

from sheaf.live import connection
from sheaf.live.listener import APPLICATION_NAME

RECORDS_CHANGE = {"type": "change", "scope": "records"}
ADMIN_CHANGE = {"type": "change", "scope": "admin"}


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


async def test_write_notifies_a_socket(open_socket, member, secretary_client):
    socket = await open_socket(member)

    await secretary_client.patch("/admin/congregation", json={"deadlineDay": 6})

    assert await socket.receive_message() == RECORDS_CHANGE


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ('{"type": "authenticate", "token": "invalid"}', 4401),
        ('{"type": "register", "token": "phone"}', 4401),
        ("not JSON", 1008),
        (b"binary", 1008),
    ],
)
async def test_bad_first_message_closes_the_socket(open_socket, frame, expected_code):
    socket = await open_socket()

    await socket.connection.send(frame)

    assert await socket.receive_close_code() == expected_code


async def test_socket_that_never_authenticates_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_close_code() == 1008


async def test_sign_out_closes_only_that_sessions_socket(
    open_socket, member, member_client, secretary_client
):
    signed_out_socket = await open_socket(token=get_token(member_client))
    other_socket = await open_socket(member)

    await member_client.post("/auth/logout")
    await secretary_client.patch("/admin/congregation", json={"deadlineDay": 6})

    assert await signed_out_socket.receive_close_code() == 4401
    assert await other_socket.receive_message() == RECORDS_CHANGE


async def test_removal_closes_the_socket(open_socket, member, secretary_client):
    socket = await open_socket(member)

    await secretary_client.delete(f"/admin/members/{member.id}")

    assert await socket.receive_close_code() == 4401


async def test_expired_session_is_closed_instead_of_notified(
    open_socket, create_client, member, secretary, clock
):
    socket = await open_socket(member)
    clock.advance_time(timedelta(days=180))

    await (await create_client(secretary)).patch("/admin/congregation", json={"deadlineDay": 6})

    assert await socket.receive_close_code() == 4401


async def test_promoted_member_gets_admin_changes(open_socket, member, secretary_client):
    socket = await open_socket(member)
    await secretary_client.patch(f"/admin/members/{member.id}", json={"role": "secretary"})
    assert await socket.receive_message() == RECORDS_CHANGE

    await secretary_client.post("/admin/members", json={"displayName": "Agnes Holt"})

    assert await socket.receive_message() == ADMIN_CHANGE


async def test_demoted_secretary_gets_no_admin_changes(
    open_socket, factory, congregation, secretary_client
):
    demoted = await factory.create_member(congregation, "secretary")
    socket = await open_socket(demoted)
    await secretary_client.patch(f"/admin/members/{demoted.id}", json={"role": "publisher"})
    assert await socket.receive_message() == RECORDS_CHANGE

    await secretary_client.post("/admin/members", json={"displayName": "Agnes Holt"})
    await secretary_client.patch("/admin/congregation", json={"deadlineDay": 6})

    assert await socket.receive_message() == RECORDS_CHANGE


async def test_reconnected_listener_notifies_every_socket(open_socket, member, database):
    socket = await open_socket(member)

    await database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )

    assert await socket.receive_message() == RECORDS_CHANGE


async def test_open_socket_holds_no_database_connection(open_socket, member, context):
    await open_socket(member)

    assert context.engine.pool.checkedout() == 0


async def test_registered_socket_gets_a_new_push(open_socket, member, secretary_client):
    socket = await open_socket(member)
    await socket.send_message(type="register", token="phone")

    await secretary_client.post("/admin/reminders", json={"month": "2026-03"})

    push = await socket.receive_message()
    assert (push["type"], push["kind"], push["month"]) == ("push", "reminder", "2026-03")


async def test_push_waits_until_it_is_acknowledged(open_socket, member, secretary_client, clock):
    await secretary_client.post("/admin/reminders", json={"month": "2026-02"})
    clock.advance_time(timedelta(days=1))
    await secretary_client.post("/admin/reminders", json={"month": "2026-03"})
    first_socket = await open_socket(member)
    await first_socket.send_message(type="register", token="phone")
    february_push = await first_socket.receive_message()
    await first_socket.send_message(type="acknowledge", id=february_push["id"])
    # Messages are handled in order, so the close proves that the acknowledgement is stored.
    await first_socket.send_message(type="invalid")
    await first_socket.receive_close_code()

    second_socket = await open_socket(member)
    await second_socket.send_message(type="register", token="phone")

    assert (await second_socket.receive_message())["month"] == "2026-03"
