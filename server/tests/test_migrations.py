import asyncio
from io import StringIO

from alembic import command

from sheaf.migrations import create_alembic_config


async def test_latest_revision_equals_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
