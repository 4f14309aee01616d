import asyncio
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from sheaf import models
from sheaf.jobs import delete_expired_rows, run_scheduler

EXPIRING_MODELS = (
    models.SignInToken,
    models.RateLimitAttempt,
    models.PushMessage,
    models.MemberSession,
)


async def test_rows_are_deleted_once_expired(context, database, clock, secretary, secretary_client):
    link_request = {"congregationCode": secretary.congregation.code, "email": secretary.email}
    await secretary_client.post("/auth/magic", json=link_request)
    await secretary_client.post("/admin/reminders", json={"month": "2026-03"})

    row_counts = []
    for day_count in (0, 1, 180):
        clock.advance_time(timedelta(days=day_count))
        await delete_expired_rows(context)
        row_counts.append(
            [
                await database.scalar(select(func.count()).select_from(model))
                for model in EXPIRING_MODELS
            ]
        )

    assert row_counts == [[1, 1, 1, 1], [0, 0, 1, 1], [0, 0, 0, 0]]


async def test_scheduler_runs_due_work_at_start_up(context, member, clock, mailer, monkeypatch):
    messages = asyncio.Queue()
    monkeypatch.setattr(mailer, "send_message", messages.put)
    clock.set_time(datetime(2026, 4, 20, 18, tzinfo=UTC))

    async with run_scheduler(context):
        message = await asyncio.wait_for(messages.get(), 20)

    assert message.to == member.email
