from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sheaf import models
from sheaf.domain.months import get_last_day
from sheaf.reports.merge import set_figures, set_submission_time
from sheaf.reports.schemas import ReportFigures

LATE_PROBABILITY = 0.05


def generate_submission_time(
    random: Random, congregation: models.Congregation, month: str, now: datetime
) -> datetime:
    is_late = random.random() < LATE_PROBABILITY
    day_count = congregation.deadline_day + 2 if is_late else random.randint(1, 7)
    submission_date = get_last_day(month) + timedelta(days=day_count)
    submission_time = time(random.randint(8, 21), random.randint(0, 59))
    return min(
        now, datetime.combine(submission_date, submission_time, ZoneInfo(congregation.timezone))
    )


def build_report(
    random: Random,
    member: models.Member,
    secretary: models.Member,
    month: str,
    figures: ReportFigures,
    now: datetime,
) -> models.Report:
    """The report of a member who never signed in is entered by `secretary`."""
    congregation = member.congregation
    submitted_at = generate_submission_time(random, congregation, month, now)
    is_on_paper = member.first_signed_in_at is None
    report = models.Report(
        congregation_id=congregation.id,
        member_id=member.id,
        month=month,
        prefilled_hours=None if is_on_paper else figures.hours,
        entered_by_id=secretary.id if is_on_paper else None,
        updated_at=submitted_at,
    )
    set_figures(report, figures, member.reporting_role)
    set_submission_time(report, submitted_at, congregation, now=submitted_at)
    return report
