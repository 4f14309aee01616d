import subprocess

import pytest

from tests.operations.matrix import call_operation
from tests.operations.scenario import OWNER_TEXT, create_scenario
from tests.payloads import build_entry, build_report, pull_records, push_records, send_report

PUSHED_FIELD_NAMES = ("logEntries", "contacts", "visits", "monthSettings")
JANUARY_REPORT = build_report("2026-02-02T10:00:00.000Z", month="2026-01")


@pytest.fixture
async def scenario(factory):
    return await create_scenario(factory)


@pytest.fixture
def finish_restore(run_command):
    return lambda: run_command("sheaf-admin", "finish-restore").check_returncode()


@pytest.fixture
def backup_path(scenario, database_url, tmp_path):
    path = tmp_path / "sheaf.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={path}", database_url], check=True)
    return path


@pytest.fixture
def restore_backup(backup_path, empty_database_url, environment, run_command, finish_restore):
    """Returns a function that follows docs/deployment.md. `start_server` then serves the result."""

    def restore_backup():
        arguments = ["--no-owner", "--single-transaction", f"--dbname={empty_database_url}"]
        subprocess.run(["pg_restore", *arguments, backup_path], check=True)
        environment["DATABASE_URL"] = empty_database_url
        run_command("sheaf-admin", "migrate").check_returncode()
        finish_restore()

    return restore_backup


async def sign_in_publisher(client, scenario):
    response = (await call_operation(client, "logIn", scenario)).json()
    client.headers["Authorization"] = f"Bearer {response['token']}"
    return response


async def test_each_restore_gives_a_new_sync_epoch(scenario, anonymous_client, finish_restore):
    first_sign_in = await sign_in_publisher(anonymous_client, scenario)

    finish_restore()

    second_sign_in = await sign_in_publisher(anonymous_client, scenario)
    assert first_sign_in["congregation"]["syncEpoch"] != second_sign_in["congregation"]["syncEpoch"]


async def test_restore_revokes_sessions_and_links(scenario, create_client, finish_restore):
    client = await create_client(scenario.publisher)

    finish_restore()

    assert (await call_operation(client, "pullRecords", scenario)).json()["code"] == "invalid_token"
    assert (await call_operation(client, "verifyLink", scenario)).json()["code"] == "invalid_link"


@pytest.mark.soak
async def test_restored_server_serves_the_same_records_and_photo(
    scenario, create_client, restore_backup, start_server
):
    expected_page = await pull_records(await create_client(scenario.publisher))

    restore_backup()

    client = await start_server()
    congregation = (await sign_in_publisher(client, scenario))["congregation"]
    assert await pull_records(client) == expected_page | {"congregation": congregation}
    assert (await call_operation(client, "downloadPhoto", scenario)).text == OWNER_TEXT


@pytest.mark.soak
async def test_restored_server_accepts_what_a_phone_sends_again(
    scenario, create_client, restore_backup, start_server
):
    client = await create_client(scenario.publisher)
    await push_records(client, logEntries=[build_entry()])
    await send_report(client, JANUARY_REPORT)
    page = await pull_records(client)
    records = {name: page[name] for name in PUSHED_FIELD_NAMES}
    restore_backup()
    client = await start_server()
    await sign_in_publisher(client, scenario)

    push_response = await push_records(client, **records)
    report_response = await send_report(client, JANUARY_REPORT)

    assert {result["outcome"] for result in push_response["results"]} == {"applied"}
    assert report_response["report"]["status"] == "received"
    assert (await pull_records(client)).items() >= records.items()
