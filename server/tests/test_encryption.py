import asyncio
import os
import subprocess

import pytest
from cryptography.exceptions import InvalidTag
from pydantic import SecretBytes
from sqlalchemy import select

from sheaf import models
from sheaf.context import create_context
from sheaf.encryption import Keyring, UnknownKeyError
from sheaf.key_rotation import BATCH_SIZE, reencrypt_database
from tests.payloads import build_entries, push_records

PRIVATE_TEXT = "Quarry Lane"
NEW_KEY = SecretBytes(os.urandom(32))


@pytest.fixture
async def private_rows(factory, member):
    contact = await factory.create_contact(
        member, label=PRIVATE_TEXT, address=PRIVATE_TEXT, topics=[PRIVATE_TEXT]
    )
    await factory.create_visit(member, contact, topic=PRIVATE_TEXT, note=PRIVATE_TEXT)
    await factory.create_photo(member, content=PRIVATE_TEXT.encode())
    await factory.create_log_entry(member, note=PRIVATE_TEXT)
    await factory.create_report(member, comments=PRIVATE_TEXT)


@pytest.fixture
async def create_session_factory(context):
    """Returns a function that connects to the test database with other encryption keys."""
    contexts = []

    def create_session_factory(*keys):
        settings = context.settings.model_copy(update={"encryption_keys": keys})
        contexts.append(create_context(settings, context.clock, context.mailer))
        return contexts[-1].session_factory

    yield create_session_factory
    for created_context in contexts:
        await created_context.engine.dispose()


async def load_all_rows(session_factory):
    async with session_factory() as database:
        return [
            (await database.execute(select(table).order_by(*table.primary_key))).all()
            for table in models.Base.metadata.sorted_tables
        ]


def test_equal_plaintexts_have_different_ciphertexts():
    keyring = Keyring([os.urandom(32)])

    assert keyring.encrypt_bytes(b"text") != keyring.encrypt_bytes(b"text")


def test_modified_ciphertext_is_detected():
    keyring = Keyring([os.urandom(32)])
    ciphertext = keyring.encrypt_bytes(b"text")

    with pytest.raises(InvalidTag):
        keyring.decrypt_bytes(ciphertext[:-1] + bytes([ciphertext[-1] ^ 1]))


async def test_database_dump_holds_no_private_text(private_rows, database_url, member):
    dump = await asyncio.to_thread(subprocess.check_output, ["pg_dump", database_url], text=True)

    assert member.display_name in dump
    assert PRIVATE_TEXT not in dump
    # pg_dump writes binary columns in hexadecimal.
    assert PRIVATE_TEXT.encode().hex() not in dump


async def test_missing_key_is_reported_by_setting_name(private_rows, create_session_factory):
    with pytest.raises(UnknownKeyError, match="ENCRYPTION_KEYS"):
        await load_all_rows(create_session_factory(NEW_KEY))


async def test_rotation_makes_every_row_readable_without_the_old_key(
    private_rows, context, create_session_factory, member_client
):
    await push_records(member_client, logEntries=build_entries(2 * BATCH_SIZE))
    expected_rows = await load_all_rows(context.session_factory)

    await reencrypt_database(create_session_factory(NEW_KEY, *context.settings.encryption_keys))

    assert await load_all_rows(create_session_factory(NEW_KEY)) == expected_rows
