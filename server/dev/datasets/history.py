"""A congregation's generated reports, closed months and talks."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, time, timedelta
from random import Random

from faker import Faker
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.datasets.text import TOPICS
from dev.sample_data.reports import generate_submission_time
from sheaf import models
from sheaf.admin_reports.queries import match_received_reports
from sheaf.admin_reports.totals import compute_totals
from sheaf.domain.enums import ReportStatus
from sheaf.domain.months import get_first_day
from sheaf.reports.merge import is_late
from sheaf.reports.schemas import ReportFigures
from sheaf.sync.timestamps import allocate_sync_timestamps

UPCOMING_TALK_COUNT = 8

# Plain rows, because ORM objects take minutes to insert at the largest size.
Row = dict[str, object]


async def insert_rows(
    database: AsyncSession,
    model: type[models.Report | models.Talk],
    congregation: models.Congregation,
    rows: Sequence[Row],
    now: datetime,
) -> None:
    timestamps = await allocate_sync_timestamps(database, congregation.id, len(rows), now)
    for row, timestamp in zip(rows, timestamps, strict=True):
        row.update(congregation_id=congregation.id, sync_timestamp=timestamp)
    await database.execute(insert(model.__table__), rows)


def build_report_rows(
    random: Random,
    month: str,
    figures_by_member: Mapping[models.Member, ReportFigures],
    is_closed: bool,
    now: datetime,
) -> list[Row]:
    rows = []
    for member, figures in figures_by_member.items():
        submitted_at = generate_submission_time(random, member.congregation, month, now)
        was_late = is_late(month, submitted_at, member.congregation)
        rows.append(
            {
                **figures.model_dump(),
                "member_id": member.id,
                "month": month,
                "status": ReportStatus.LATE if was_late else ReportStatus.RECEIVED,
                "prefilled_hours": figures.hours,
                "reporting_role": member.reporting_role,
                "submitted_at": submitted_at,
                "received_at": submitted_at,
                "counted_month": month if is_closed else None,
                "updated_at": submitted_at,
            }
        )
    return rows


async def insert_closed_months(
    database: AsyncSession, congregation: models.Congregation, months: Sequence[str], now: datetime
) -> None:
    if not months:
        return
    totals = await compute_totals(database, match_received_reports(congregation.id), months, months)
    database.add_all(
        models.ClosedMonth(
            congregation_id=congregation.id,
            month=month,
            closed_at=now,
            totals=totals[month].model_dump(),
        )
        for month in months
    )


def build_talk_rows(faker: Faker, secretary: models.Member, now: datetime) -> list[Row]:
    """One talk a week, from the secretary's first report month on."""
    first_meeting = datetime.combine(get_first_day(secretary.first_report_month), time(10), UTC)
    past_talk_count = (now - first_meeting) // timedelta(weeks=1) + 1
    return [
        {
            "date": first_meeting + timedelta(weeks=index),
            "title": faker.random.choice(TOPICS),
            "speaker": faker.name(),
            "origin_congregation": faker.city(),
            "updated_by": secretary.id,
            "updated_at": now,
            "deleted": False,
        }
        for index in range(past_talk_count + UPCOMING_TALK_COUNT)
    ]
