from datetime import date, datetime

import pytest

from sheaf.domain.deadlines import get_deadline_date, get_next_due_month, is_after_deadline
from sheaf.domain.months import add_months, get_last_day


@pytest.mark.parametrize(
    ("month_count", "expected"), [(-1, "2025-12"), (11, "2026-12"), (12, "2027-01")]
)
def test_adding_months_crosses_year_ends(month_count, expected):
    assert add_months("2026-01", month_count) == expected


def test_february_of_a_leap_year_ends_on_day_29():
    assert get_last_day("2028-02") == date(2028, 2, 29)


def test_december_is_due_in_the_next_year():
    assert get_deadline_date("2026-12", 20) == date(2027, 1, 20)


@pytest.mark.parametrize(
    ("timezone", "instant", "expected"),
    [
        # Daylight saving time starts on 8 March.
        ("America/New_York", "2026-03-11T03:59:59Z", False),
        ("America/New_York", "2026-03-11T04:00:00Z", True),
        ("Pacific/Auckland", "2026-03-10T10:59:59Z", False),
        ("Pacific/Auckland", "2026-03-10T11:00:00Z", True),
    ],
)
def test_deadline_ends_at_local_midnight(timezone, instant, expected):
    assert is_after_deadline("2026-02", datetime.fromisoformat(instant), 10, timezone) is expected


@pytest.mark.parametrize(
    ("now", "expected"), [("2026-04-21T03:59:00Z", "2026-03"), ("2026-04-21T04:00:00Z", "2026-04")]
)
def test_next_due_month_advances_after_the_deadline(now, expected):
    assert get_next_due_month(datetime.fromisoformat(now), 20, "America/New_York") == expected
