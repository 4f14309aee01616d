"""The job that queues the deadline-day push."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from sheaf import models
from sheaf.context import AppContext
from sheaf.domain.enums import PushKind
from sheaf.domain.months import add_months, get_local_month
from sheaf.notifications.pushes import create_pushes
from sheaf.reports.missing import select_missing_members

DEADLINE_PUSH_HOUR = 9


def is_deadline_push_due(congregation: models.Congregation, now: datetime) -> bool:
    """True for the rest of the day, so a server that was down at 09:00 catches up."""
    local_time = now.astimezone(ZoneInfo(congregation.timezone))
    return local_time.day == congregation.deadline_day and local_time.hour >= DEADLINE_PUSH_HOUR


async def create_deadline_pushes(context: AppContext) -> None:
    now = context.clock.get_now()
    # The date in any time zone is within a day of the date in UTC.
    possible_days = [(now + timedelta(days=offset)).day for offset in (-1, 0, 1)]
    async with context.session_factory() as database:
        congregations = await database.scalars(
            select(models.Congregation).where(models.Congregation.deadline_day.in_(possible_days))
        )
        for congregation in congregations.all():
            if not is_deadline_push_due(congregation, now):
                continue
            month = add_months(get_local_month(now, congregation.timezone), -1)
            members = list(await database.scalars(select_missing_members(congregation.id, month)))
            await create_pushes(database, congregation, members, PushKind.DEADLINE, month, now)
            await database.commit()
