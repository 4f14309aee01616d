"""A member's reporting role and goal over time. A role history is ascending and never empty."""

from collections.abc import Sequence

from sheaf.domain.enums import ReportingRole, Role
from sheaf.domain.months import add_months
from sheaf.schemas import Schema

DEFAULT_GOAL_HOURS = {
    ReportingRole.PUBLISHER: None,
    ReportingRole.ASSISTANT: 30,
    ReportingRole.REGULAR: 50,
}


class RolePeriod(Schema):
    """Applies until the next period. Months before the first period use the first."""

    from_month: str
    reporting_role: ReportingRole
    monthly_goal_hours: int | None


def resolve_reporting_role(role: Role, chosen_role: ReportingRole | None = None) -> ReportingRole:
    """Only a secretary's reporting role is chosen; any other equals `role`."""
    if role is Role.SECRETARY:
        return chosen_role or ReportingRole.PUBLISHER
    return ReportingRole(role)


def get_role_period(history: Sequence[RolePeriod], month: str) -> RolePeriod:
    return next((period for period in reversed(history) if period.from_month <= month), history[0])


def get_report_role(
    history: Sequence[RolePeriod], month: str, is_assistant_month: bool
) -> ReportingRole:
    """`is_assistant_month` is the member's month setting, which applies to publishers only."""
    role = get_role_period(history, month).reporting_role
    if role is ReportingRole.PUBLISHER and is_assistant_month:
        return ReportingRole.ASSISTANT
    return role


def apply_role_change(history: Sequence[RolePeriod], change: RolePeriod) -> list[RolePeriod]:
    """Return a history in which `change` applies from its month on and no earlier month differs."""
    previous_month = add_months(change.from_month, -1)
    previous_period = get_role_period(history, previous_month)
    earlier_periods = [period for period in history if period.from_month < change.from_month]
    if (
        previous_period.reporting_role is change.reporting_role
        and previous_period.monthly_goal_hours == change.monthly_goal_hours
    ):
        return earlier_periods or [change]
    if not earlier_periods:
        # The first period also covers all months before it, so `change` must not become the first.
        earlier_periods = [previous_period.model_copy(update={"from_month": previous_month})]
    return [*earlier_periods, change]
