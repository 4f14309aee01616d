"""The worker's one LISTEN connection, which is outside the pool."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg

from sheaf.live.hub import Hub
from sheaf.notifications.changes import CHANGE_CHANNEL, ChangeEvent, MemberChannel

APPLICATION_NAME = "sheaf-listener"
HEARTBEAT_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_listener(database_url: str, hub: Hub) -> AsyncIterator[None]:
    task = asyncio.create_task(listen_forever(database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def listen_forever(database_url: str, hub: Hub) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
        except Exception as error:
            logger.warning("The LISTEN connection failed with %r; reconnecting.", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(database_url: str, hub: Hub) -> None:
    def handle_notification(_connection: object, _pid: int, channel: str, payload: object) -> None:
        if channel == CHANGE_CHANNEL:
            hub.dispatch_change(ChangeEvent.model_validate_json(str(payload)))
        else:
            hub.signal_member(UUID(str(payload)), MemberChannel(channel))

    connection = await asyncpg.connect(
        database_url,
        timeout=DATABASE_TIMEOUT_SECONDS,
        command_timeout=DATABASE_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    is_closed = asyncio.Event()
    connection.add_termination_listener(lambda _: is_closed.set())
    try:
        for channel in (CHANGE_CHANNEL, *MemberChannel):
            await connection.add_listener(channel, handle_notification)
        hub.signal_all_subscriptions()
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_closed.wait(), HEARTBEAT_INTERVAL_SECONDS)
            # Raises on a closed connection, and detects one that the network dropped silently.
            await connection.execute("SELECT 1")
    finally:
        hub.is_listening.clear()
        connection.terminate()
