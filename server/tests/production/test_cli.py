import base64
import secrets

import pytest
from sqlalchemy import select

from sheaf import models
from sheaf.congregations.service import generate_code

NEW_KEY = base64.b64encode(secrets.token_bytes(32)).decode()
SECRETARY_OPTIONS = ("--secretary-name=David Whitlock", "--secretary-email=david@example.org")


@pytest.fixture
def set_secretary(run_command):
    return lambda code: run_command(
        "sheaf-admin", "set-secretary", f"--code={code}", *SECRETARY_OPTIONS
    )


@pytest.fixture
def create_congregation(run_command):
    return lambda timezone: run_command(
        "sheaf-admin",
        "create-congregation",
        "--name=A",
        f"--timezone={timezone}",
        *SECRETARY_OPTIONS,
    )


def test_codes_have_no_look_alike_characters():
    characters = set("".join(generate_code() for _ in range(1000)))

    assert characters.isdisjoint("0O1IL2Z5S8B")


def test_unknown_time_zone_names_the_option(create_congregation):
    result = create_congregation("Mars/Base")

    assert result.returncode == 2
    assert "--timezone" in result.stderr


async def test_mail_failure_keeps_the_congregation_and_says_what_to_do(
    create_congregation, environment, database
):
    environment["SMTP_PASSWORD"] = "wrong"

    result = create_congregation("Europe/London")

    code = await database.scalar(select(models.Congregation.code))
    assert result.returncode == 1
    assert f"set-secretary --code {code}" in result.stderr


async def test_set_secretary_invites_a_new_member(set_secretary, congregation, inbox, database):
    set_secretary(congregation.code).check_returncode()

    assert await database.scalar(select(models.Member.role)) == "secretary"
    assert [message["To"] for message in inbox.messages] == ["david@example.org"]


async def test_set_secretary_promotes_and_restores_a_member(
    set_secretary, factory, congregation, database
):
    await factory.create_member(congregation, "regular", "david@example.org", active=False)

    set_secretary(congregation.code).check_returncode()

    [member] = await database.scalars(select(models.Member))
    assert (member.role, member.reporting_role, member.active) == ("secretary", "regular", True)


def test_set_secretary_refuses_an_unknown_code(set_secretary):
    assert "No congregation has code NOCODE" in set_secretary("NOCODE").stderr


async def test_rotate_keys_reports_the_row_count(run_command, environment, factory, member):
    await factory.create_contact(member)
    environment["ENCRYPTION_KEYS"] = f"{NEW_KEY},{environment['ENCRYPTION_KEYS']}"

    assert "Re-encrypted rows: 1." in run_command("sheaf-admin", "rotate-keys").stdout


async def test_rotate_keys_without_the_old_key_names_the_setting(
    run_command, environment, factory, member
):
    await factory.create_contact(member)
    environment["ENCRYPTION_KEYS"] = NEW_KEY

    result = run_command("sheaf-admin", "rotate-keys")

    assert result.returncode == 1
    assert result.stderr.startswith("ENCRYPTION_KEYS has no key with id")
