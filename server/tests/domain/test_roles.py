import pytest

from sheaf.domain.enums import ReportingRole, Role
from sheaf.domain.roles import (
    RolePeriod,
    apply_role_change,
    get_report_role,
    get_role_period,
    resolve_reporting_role,
)


def build_period(from_month, role, goal_hours=None):
    return RolePeriod(from_month=from_month, reporting_role=role, monthly_goal_hours=goal_hours)


HISTORY = [build_period("2026-01", "publisher"), build_period("2026-04", "regular", 50)]


@pytest.mark.parametrize(
    ("role", "chosen_role", "expected"),
    [
        (Role.SECRETARY, None, "publisher"),
        (Role.SECRETARY, ReportingRole.REGULAR, "regular"),
        (Role.ASSISTANT, ReportingRole.REGULAR, "assistant"),
    ],
)
def test_only_a_secretary_chooses_a_reporting_role(role, chosen_role, expected):
    assert resolve_reporting_role(role, chosen_role) == expected


@pytest.mark.parametrize(("month", "index"), [("2025-06", 0), ("2026-03", 0), ("2026-04", 1)])
def test_month_uses_the_period_that_covers_it(month, index):
    assert get_role_period(HISTORY, month) == HISTORY[index]


def test_assistant_month_does_not_apply_to_a_regular():
    assert get_report_role(HISTORY, "2026-04", is_assistant_month=True) == "regular"


def test_goal_change_adds_a_period():
    change = build_period("2026-06", "regular", 40)

    assert apply_role_change(HISTORY, change) == [*HISTORY, change]


def test_change_replaces_later_periods():
    change = build_period("2026-03", "assistant", 30)

    assert apply_role_change(HISTORY, change) == [HISTORY[0], change]


def test_change_to_the_same_values_adds_no_period():
    assert apply_role_change(HISTORY, build_period("2026-06", "regular", 50)) == HISTORY


def test_replacing_the_first_period_keeps_the_role_of_earlier_months():
    history = apply_role_change(HISTORY, build_period("2026-01", "assistant", 30))

    assert get_role_period(history, "2025-06").reporting_role == "publisher"
