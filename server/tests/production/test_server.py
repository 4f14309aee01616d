import re

import pytest

from tests.mailbox import find_token
from tests.payloads import build_headers, build_report
from tests.sockets import connect_socket

MEMBER_EMAIL = "ruth@example.org"
MEMBER_PASSWORD = "a password of her own"
REPORT = build_report("2025-04-02T10:00:00.000Z", month="2025-03")


@pytest.fixture
def environment(environment, empty_database_url):
    return environment | {"DATABASE_URL": empty_database_url}


@pytest.fixture
def congregation_code(run_command):
    run_command("sheaf-admin", "migrate").check_returncode()
    result = run_command(
        "sheaf-admin",
        "create-congregation",
        "--name=Riverside",
        "--timezone=Europe/London",
        "--secretary-name=David Whitlock",
        "--secretary-email=david@example.org",
    )
    return re.search(r"Congregation code: (\w{6})\n", result.stdout)[1]


async def accept_invitation(client, inbox):
    response = await client.post("/auth/verify", json={"token": find_token(inbox.get_last_text())})
    return response.json()["token"]


async def test_member_of_a_new_congregation_joins_reports_and_leaves(
    congregation_code, start_server, inbox, log_path
):
    client = await start_server()
    secretary_headers = build_headers(await accept_invitation(client, inbox))
    invitation = {"displayName": "Ruth Okafor", "email": MEMBER_EMAIL}
    await client.post("/admin/members", json=invitation, headers=secretary_headers)

    client.headers = build_headers(await accept_invitation(client, inbox))
    await client.put("/me/password", json={"newPassword": MEMBER_PASSWORD})
    credentials = {
        "congregationCode": congregation_code,
        "email": MEMBER_EMAIL,
        "password": MEMBER_PASSWORD,
    }
    token = (await client.post("/auth/login", json=credentials)).json()["token"]
    client.headers = build_headers(token)
    await client.post("/reports", json=REPORT)
    reports = await client.get("/admin/reports?month=2025-03", headers=secretary_headers)
    deletion = await client.post("/deletion-requests")

    assert reports.json()["receivedReports"][0]["displayName"] == "Ruth Okafor"
    assert deletion.json()["status"] == "open"
    assert (await client.get("/sync/pull?since=0")).json()["code"] == "member_deleted"
    for private_value in (MEMBER_EMAIL, MEMBER_PASSWORD, token, find_token(inbox.get_last_text())):
        assert private_value not in log_path.read_text()


async def test_write_through_one_process_reaches_a_socket_on_another(
    congregation_code, start_server, inbox
):
    first_client, second_client = await start_server(), await start_server()
    secretary_token = await accept_invitation(first_client, inbox)
    invitation = {"displayName": "Ruth Okafor", "email": MEMBER_EMAIL}
    await first_client.post(
        "/admin/members", json=invitation, headers=build_headers(secretary_token)
    )
    member_token = await accept_invitation(first_client, inbox)

    async with connect_socket(second_client.base_url.port) as socket:
        await socket.authenticate_session(secretary_token)
        await first_client.post("/reports", json=REPORT, headers=build_headers(member_token))

        assert await socket.receive_message() == {"type": "change", "scope": "admin"}


def test_server_names_missing_and_weak_secrets_and_does_not_start(environment, run_command):
    environment["TOKEN_SECRET"] = "too-short"
    del environment["SMTP_PASSWORD"]

    result = run_command("sheaf-server")

    assert result.returncode == 1
    assert set(re.findall(r"  ([A-Z_]+):", result.stderr)) == {"TOKEN_SECRET", "SMTP_PASSWORD"}
    assert "too-short" not in result.stderr
