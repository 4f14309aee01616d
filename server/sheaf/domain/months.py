"""Arithmetic on `YYYY-MM` months, which sort and compare as text."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_month(calendar_date: date) -> str:
    return f"{calendar_date:%Y-%m}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_last_day(month: str) -> date:
    return get_first_day(add_months(month, 1)) - timedelta(days=1)


def add_months(month: str, month_count: int) -> str:
    first_day = get_first_day(month)
    year, month_index = divmod(first_day.year * 12 + first_day.month - 1 + month_count, 12)
    return get_month(date(year, month_index + 1, 1))


def list_months(first_month: str, month_count: int) -> list[str]:
    return [add_months(first_month, offset) for offset in range(month_count)]


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_local_month(instant: datetime, timezone: str) -> str:
    return get_month(get_local_date(instant, timezone))
