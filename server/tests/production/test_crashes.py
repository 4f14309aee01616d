"""Eight writers and a paging reader work through a fault, retrying as a phone does."""

import asyncio
from contextlib import suppress
from functools import partial

import pytest
from httpx import HTTPError
from sqlalchemy import text

from tests.payloads import build_entries, pull_records, push_records
from tests.production.processes import PROCESS_TIMEOUT_SECONDS

WRITER_COUNT = 8
ENTRIES_PER_PUSH = 100
ENTRIES_BETWEEN_FAULTS = 2000
RETRY_DELAY_SECONDS = 0.05
FAULT_COUNTS = [1, pytest.param(20, marks=pytest.mark.soak)]
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


async def retry_request(send_request):
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while True:
            with suppress(HTTPError):
                return await send_request()
            await asyncio.sleep(RETRY_DELAY_SECONDS)


class Workload:
    def __init__(self, client):
        self.client = client
        self.acknowledged_ids = []
        self.pulled_ids = []
        self.since = 0
        self.is_running = True
        self.has_new_write = asyncio.Event()

    async def write_continuously(self):
        while self.is_running:
            entries = build_entries(ENTRIES_PER_PUSH)
            await retry_request(partial(push_records, self.client, logEntries=entries))
            self.acknowledged_ids += [entry["id"] for entry in entries]
            self.has_new_write.set()

    async def read_continuously(self):
        while self.is_running:
            await self.pull_all_pages()

    async def pull_all_pages(self):
        has_more = True
        while has_more:
            page = await retry_request(partial(pull_records, self.client, self.since))
            self.pulled_ids += [entry["id"] for entry in page["logEntries"]]
            self.since, has_more = page["nextSince"], page["hasMore"]

    async def wait_for_writes(self):
        expected_count = len(self.acknowledged_ids) + ENTRIES_BETWEEN_FAULTS
        while len(self.acknowledged_ids) < expected_count:
            await self.has_new_write.wait()
            self.has_new_write.clear()

    async def run_through_faults(self, inject_fault, fault_count):
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self.read_continuously())
            for _ in range(WRITER_COUNT):
                tasks.create_task(self.write_continuously())
            for _ in range(fault_count):
                await self.wait_for_writes()
                await inject_fault()
            await self.wait_for_writes()
            self.is_running = False
        await self.pull_all_pages()


@pytest.mark.parametrize("fault_count", FAULT_COUNTS)
async def test_killed_server_loses_and_repeats_no_write(
    server, member_client, fault_count, record_property
):
    async def kill_and_restart():
        await server.kill_process()
        await server.start_process()

    workload = Workload(member_client)

    await workload.run_through_faults(kill_and_restart, fault_count)

    record_property("entry_count", len(workload.acknowledged_ids))
    assert sorted(workload.pulled_ids) == sorted(workload.acknowledged_ids)


@pytest.mark.parametrize("fault_count", FAULT_COUNTS)
async def test_dropped_database_connections_lose_and_repeat_no_write(
    context, member_client, fault_count, record_property
):
    async def drop_connections():
        await context.engine.dispose()
        async with context.engine.connect() as connection:
            await connection.execute(TERMINATE_OTHER_CONNECTIONS)

    workload = Workload(member_client)

    await workload.run_through_faults(drop_connections, fault_count)

    record_property("entry_count", len(workload.acknowledged_ids))
    assert sorted(workload.pulled_ids) == sorted(workload.acknowledged_ids)
