"""tests/fixtures holds a database of release 1.0.0, and what that release answered from it."""

import asyncio
import json
import re
from collections import Counter
from hashlib import sha256
from io import StringIO
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.databases import prepare_database
from sheaf import models
from sheaf.app import create_app
from sheaf.database import create_database_engine
from sheaf.migrations import create_alembic_config
from tests.factories import PASSWORD
from tests.snapshots import load_all_rows

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
DUMP = (FIXTURES_DIRECTORY / "1.0.0.sql").read_text(encoding="utf-8")
EXPECTED = json.loads((FIXTURES_DIRECTORY / "1.0.0.json").read_text(encoding="utf-8"))
EXPECTED_PAGE = EXPECTED["responses"]["/sync/pull"]
SELECT_CONSTRAINTS_AND_INDEXES = text("""
    SELECT CAST(conname AS text), pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = to_regnamespace('public') AND conname NOT LIKE 'alembic%'
    UNION ALL
    SELECT CAST(indexname AS text), indexdef FROM pg_indexes
    WHERE schemaname = 'public' AND indexname NOT LIKE 'alembic%'
""")


@pytest.fixture
async def upgraded_app(empty_database_url, settings, clock, mailer):
    connection = await asyncpg.connect(empty_database_url)
    await connection.execute(DUMP)
    await connection.close()
    await prepare_database(empty_database_url)
    upgraded_settings = settings.model_copy(update={"database_url": empty_database_url})
    app = create_app(upgraded_settings, clock, mailer)
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
async def client(upgraded_app, settings):
    """Uses a session that the old release created."""
    async with AsyncClient(
        transport=ASGITransport(upgraded_app),
        base_url=settings.public_url,
        headers={"Authorization": f"Bearer {EXPECTED['token']}"},
    ) as client:
        yield client


def drop_new_fields(actual, expected):
    """A later release may add fields to a response, at any depth."""
    if isinstance(expected, dict):
        return {key: drop_new_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [drop_new_fields(*items) for items in zip(actual, expected, strict=True)]
    return actual


async def test_latest_revision_equals_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


async def test_constraints_and_indexes_equal_the_models(database, empty_database_url):
    """`alembic check` does not compare the conditions of checks and partial indexes."""
    engine = create_database_engine(empty_database_url)
    async with engine.connect() as connection:
        await connection.run_sync(models.Base.metadata.create_all)
        expected_definitions = set(await connection.execute(SELECT_CONSTRAINTS_AND_INDEXES))
    await engine.dispose()

    assert set(await database.execute(SELECT_CONSTRAINTS_AND_INDEXES)) == expected_definitions


async def test_upgrade_keeps_the_rows_of_every_table(upgraded_app):
    expected_counts = Counter(re.findall(r"INSERT INTO public\.(?!alembic)(\w+)", DUMP))

    rows = await load_all_rows(upgraded_app.state.context.engine)

    assert expected_counts.keys() == set(re.findall(r"CREATE TABLE public\.(?!alembic)(\w+)", DUMP))
    assert Counter(table_name for table_name, _ in rows) == expected_counts


async def test_upgraded_database_gives_the_same_responses(client):
    responses = {path: (await client.get(path)).json() for path in EXPECTED["responses"]}

    assert drop_new_fields(responses, EXPECTED["responses"]) == EXPECTED["responses"]


async def test_upgraded_database_serves_the_same_photo(client):
    response = await client.get(f"/photos/{EXPECTED_PAGE['contacts'][0]['photoId']}")

    assert sha256(response.content).hexdigest() == EXPECTED["photoSha256"]


async def test_upgraded_database_accepts_the_same_password(client):
    credentials = {
        "congregationCode": EXPECTED_PAGE["congregation"]["code"],
        "email": EXPECTED_PAGE["member"]["email"],
        "password": PASSWORD,
    }

    assert (await client.post("/auth/login", json=credentials)).status_code == 200
