import asyncio
from uuid import uuid4

from fastapi import BackgroundTasks

from sheaf.mail import delivery


class StalledMailServer:
    def __init__(self):
        self.is_released = asyncio.Event()
        self.started_count = 0
        self.finished_count = 0

    async def send_mail(self, _id):
        self.started_count += 1
        await self.is_released.wait()
        self.finished_count += 1
        return True


async def test_five_deliveries_run_at_a_time():
    server = StalledMailServer()

    deliveries = delivery.start_deliveries(server.send_mail, [uuid4() for _ in range(120)])
    await asyncio.sleep(0)

    assert server.started_count == 5
    server.is_released.set()
    await delivery.finish_deliveries(deliveries)


async def test_slow_deliveries_finish_after_the_response(monkeypatch):
    monkeypatch.setattr(delivery, "RESPONSE_TIMEOUT_SECONDS", 0)
    server = StalledMailServer()
    background_tasks = BackgroundTasks()
    deliveries = delivery.start_deliveries(server.send_mail, [uuid4() for _ in range(120)])

    failed_ids = await delivery.wait_for_failures(deliveries, background_tasks)
    server.is_released.set()
    await background_tasks()

    assert (failed_ids, server.finished_count) == (set(), 120)
