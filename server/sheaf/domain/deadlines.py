"""When a month's report opens and is due, in the congregation's time zone."""

from datetime import date, datetime

from sheaf.domain.months import (
    add_months,
    get_first_day,
    get_last_day,
    get_local_date,
    get_local_month,
)


def is_report_open(month: str, now: datetime, timezone: str) -> bool:
    return get_local_date(now, timezone) >= get_last_day(month)


def get_deadline_date(month: str, deadline_day: int) -> date:
    return get_first_day(add_months(month, 1)).replace(day=deadline_day)


def is_after_deadline(month: str, instant: datetime, deadline_day: int, timezone: str) -> bool:
    """Compare local dates, so that the deadline includes the whole minute 23:59."""
    return get_local_date(instant, timezone) > get_deadline_date(month, deadline_day)


def get_next_due_month(now: datetime, deadline_day: int, timezone: str) -> str:
    """Return the month whose deadline comes next: a new member's default first report month."""
    current_month = get_local_month(now, timezone)
    previous_month = add_months(current_month, -1)
    if is_after_deadline(previous_month, now, deadline_day, timezone):
        return current_month
    return previous_month
