"""Scheduled work. Every worker runs every job, so each polls for due rows and claims them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from sheaf import models
from sheaf.context import AppContext
from sheaf.deletion.purge import purge_due_members
from sheaf.notifications.deadline import create_deadline_pushes
from sheaf.notifications.pushes import mail_unsent_pushes

JOB_INTERVAL_MINUTES = 5
PUSH_RETENTION = timedelta(days=45)


async def send_due_pushes(context: AppContext) -> None:
    await create_deadline_pushes(context)
    await mail_unsent_pushes(context)


async def delete_expired_rows(context: AppContext) -> None:
    now = context.clock.get_now()
    oldest_push_date = (now - PUSH_RETENTION).date()
    async with context.session_factory.begin() as database:
        for model in (models.MemberSession, models.SignInToken, models.RateLimitAttempt):
            await database.execute(delete(model).where(model.expires_at <= now))
        await database.execute(
            delete(models.PushMessage).where(models.PushMessage.local_date < oldest_push_date)
        )


JOBS = (purge_due_members, send_due_pushes, delete_expired_rows)


async def run_all_jobs(context: AppContext) -> None:
    for job in JOBS:
        await job(context)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    """Run each job at start-up and then every JOB_INTERVAL_MINUTES, aligned to the hour."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            job,
            "cron",
            args=[context],
            minute=f"*/{JOB_INTERVAL_MINUTES}",
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
