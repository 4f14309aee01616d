"""Creates, migrates and drops the databases of the dev server and the tests."""

import asyncio

import asyncpg
from sqlalchemy import make_url

from sheaf.migrations import upgrade_database


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database or ""
    return '"' + name.replace('"', '""') + '"'


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    await execute_maintenance_statement(
        database_url, f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
    )


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    try:
        connection = await asyncpg.connect(database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)
    # migrations/env.py starts an event loop of its own.
    await asyncio.to_thread(upgrade_database, database_url)


async def drop_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    await execute_maintenance_statement(database_url, f"DROP DATABASE IF EXISTS {name} (FORCE)")
