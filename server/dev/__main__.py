"""The dev server. Reads PORT and DATABASE_URL, and creates, migrates and seeds that database."""

import asyncio
import os

import asyncpg
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.fakes import FakeClock, FakeMailer
from dev.sample_data.seed import seed_database
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from sheaf.context import AppContext, create_context

DEFAULT_PORT = 8000
# With Uvicorn's 5 seconds, a busy test process can reuse a connection just as it is closed.
KEEP_ALIVE_SECONDS = 600


async def initialize_database(context: AppContext) -> None:
    database_url = context.settings.database_url
    try:
        await prepare_database(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({error}). "
            "Start it, or set DATABASE_URL."
        ) from None
    async with context.session_factory.begin() as database:
        await seed_database(database, context.clock.get_now())
    await context.engine.dispose()


def run_server() -> None:
    port = int(os.environ.get("PORT", DEFAULT_PORT))
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    settings = create_dev_settings(database_url, f"http://localhost:{port}")
    clock, mailer = FakeClock(), FakeMailer()
    asyncio.run(initialize_database(create_context(settings, clock, mailer)))
    app = create_dev_app(settings, clock, mailer)
    uvicorn.run(app, host="localhost", port=port, timeout_keep_alive=KEEP_ALIVE_SECONDS)


if __name__ == "__main__":
    run_server()
