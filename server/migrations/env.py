"""Alembic's entry point. Migrates the database at DATABASE_URL, unless a caller passes another."""

import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from sheaf import models
from sheaf.config import DatabaseSettings, load_settings
from sheaf.database import create_database_engine
from sheaf.encryption import ENCRYPTED_TYPES
from sheaf.models.base import RoleHistory


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom column types as their storage types, so a migration imports no app code."""
    if isinstance(item, ENCRYPTED_TYPES):
        return "sa.LargeBinary()"
    if isinstance(item, RoleHistory):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=models.Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


passed_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(passed_url or load_settings(DatabaseSettings).database_url))
