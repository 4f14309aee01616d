"""Generated log entries, and the report figures that agree with them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from sheaf.domain.enums import ContactStatus, ReportingRole
from sheaf.domain.months import get_month
from sheaf.reports.schemas import ReportFigures
from sheaf.sync.records import MINUTE_STEP, Contact, LogEntry, Visit

# Monday is 0.
WEEKDAYS = {
    ReportingRole.PUBLISHER: (5,),
    ReportingRole.ASSISTANT: (1, 3, 5),
    ReportingRole.REGULAR: (0, 1, 2, 3, 5),
}
MONTHLY_HOUR_RANGES = {
    ReportingRole.PUBLISHER: (0, 0),
    ReportingRole.ASSISTANT: (24, 34),
    ReportingRole.REGULAR: (42, 58),
}
NOTES = (None, None, None, "Market square", "Letter writing", "Hill Road", "Cart at the station")
COMMENTS = ("Away for two weeks", "Mostly letters and phone calls", "Started a new study")


def build_entries(
    random: Random, role: ReportingRole, first_date: date, today: date, now: datetime
) -> list[LogEntry]:
    dates = [first_date + timedelta(days=offset) for offset in range((today - first_date).days)]
    max_step_count = 8 if role is ReportingRole.PUBLISHER else 14
    return [
        LogEntry(
            id=uuid4(),
            date=entry_date,
            minutes=random.randint(5, max_step_count) * MINUTE_STEP,
            return_visits=random.randint(0, 2),
            note=random.choice(NOTES),
            updated_at=now,
        )
        for entry_date in dates
        if entry_date.weekday() in WEEKDAYS[role]
    ]


def derive_figures(
    entries: Sequence[LogEntry],
    contacts: Sequence[Contact],
    visits: Sequence[Visit],
    months: Sequence[str],
) -> dict[str, ReportFigures]:
    """Return the figures that the app would prefill from the records, by month."""
    entries_by_month = defaultdict(list)
    for entry in entries:
        entries_by_month[get_month(entry.date)].append(entry)
    visited_ids_by_month = defaultdict(set)
    for visit in visits:
        visited_ids_by_month[get_month(visit.date)].add(visit.contact_id)
    study_ids = {contact.id for contact in contacts if contact.status is ContactStatus.STUDY}

    figures = {}
    carried_minutes = 0
    for month in months:
        total_minutes = carried_minutes + sum(entry.minutes for entry in entries_by_month[month])
        hours, carried_minutes = divmod(total_minutes, 60)
        figures[month] = ReportFigures(
            participated=True,
            hours=hours,
            return_visits=sum(entry.return_visits for entry in entries_by_month[month]),
            studies=len(study_ids & visited_ids_by_month[month]),
        )
    return figures


def generate_figures(random: Random, role: ReportingRole) -> ReportFigures:
    is_publisher = role is ReportingRole.PUBLISHER
    if is_publisher and random.random() < 0.05:
        return ReportFigures(participated=False, hours=0, return_visits=0, studies=0)
    return ReportFigures(
        participated=True,
        hours=random.randint(*MONTHLY_HOUR_RANGES[role]),
        return_visits=random.randint(0, 5) if is_publisher else random.randint(8, 26),
        studies=random.choice((0, 0, 1)) if is_publisher else random.randint(1, 3),
        comments=random.choice(COMMENTS) if random.random() < 0.06 else None,
    )
