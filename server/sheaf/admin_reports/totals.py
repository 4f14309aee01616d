"""Adds reports up, so that each counts in exactly one month.

A report counts in its `counted_month`. Until closing sets that, it counts in the first open month
from its own month on.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.admin_reports.schemas import RoleTotals, Totals
from sheaf.domain.enums import ReportingRole
from sheaf.domain.months import add_months, list_months

ACTIVITY_MONTH_COUNT = 6


def find_open_month(first_month: str, closed_months: Collection[str]) -> str:
    month = first_month
    while month in closed_months:
        month = add_months(month, 1)
    return month


def list_source_months(month: str, closed_months: Collection[str]) -> list[str]:
    """Return every month for which `find_open_month` gives `month`."""
    if month in closed_months:
        return []
    source_months = [month]
    while (previous_month := add_months(source_months[-1], -1)) in closed_months:
        source_months.append(previous_month)
    return source_months


def match_counted_reports(
    months: Sequence[str], closed_months: Collection[str]
) -> ColumnElement[bool]:
    """Match the reports that count in one of `months`."""
    source_months = [
        source for month in months for source in list_source_months(month, closed_months)
    ]
    return models.Report.counted_month.in_(months) | (
        models.Report.counted_month.is_(None) & models.Report.month.in_(source_months)
    )


async def compute_totals(
    database: AsyncSession,
    scope: ColumnElement[bool],
    months: Sequence[str],
    closed_months: Collection[str],
) -> dict[str, Totals]:
    """Total the current figures of the reports in `scope`, for each of the ascending `months`."""
    role_totals = await sum_figures(database, scope, months, closed_months)
    active_member_counts = await count_active_members(database, scope, months)
    return {
        month: Totals(
            publisher=role_totals[month, ReportingRole.PUBLISHER],
            assistant=role_totals[month, ReportingRole.ASSISTANT],
            regular=role_totals[month, ReportingRole.REGULAR],
            active_member_count=active_member_counts[month],
        )
        for month in months
    }


def resolve_totals(
    month: str,
    current_totals: Totals,
    closed_months: Mapping[str, models.ClosedMonth],
    group_name: str | None,
) -> Totals:
    """Prefer the totals that were sent, which are stored for the whole congregation only."""
    if month in closed_months and group_name is None:
        return Totals.model_validate(closed_months[month].totals)
    return current_totals


async def sum_figures(
    database: AsyncSession,
    scope: ColumnElement[bool],
    months: Sequence[str],
    closed_months: Collection[str],
) -> defaultdict[tuple[str, ReportingRole], RoleTotals]:
    keys = (models.Report.month, models.Report.counted_month, models.Report.reporting_role)
    rows = await database.execute(
        select(
            *keys,
            func.count().filter(models.Report.participated).label("participant_count"),
            func.sum(models.Report.hours).label("hours"),
            func.sum(models.Report.return_visits).label("return_visits"),
            func.sum(models.Report.studies).label("studies"),
        )
        .where(scope, match_counted_reports(months, closed_months))
        .group_by(*keys)
    )
    role_totals: defaultdict[tuple[str, ReportingRole], RoleTotals] = defaultdict(
        lambda: RoleTotals(participant_count=0, hours=0, return_visits=0, studies=0)
    )
    for row in rows:
        month = row.counted_month or find_open_month(row.month, closed_months)
        totals = role_totals[month, row.reporting_role]
        totals.participant_count += row.participant_count
        totals.return_visits += row.return_visits
        totals.studies += row.studies
        if row.reporting_role is not ReportingRole.PUBLISHER:
            totals.hours += row.hours
    return role_totals


def list_activity_months(last_month: str) -> list[str]:
    return list_months(add_months(last_month, 1 - ACTIVITY_MONTH_COUNT), ACTIVITY_MONTH_COUNT)


async def count_active_members(
    database: AsyncSession, scope: ColumnElement[bool], months: Sequence[str]
) -> dict[str, int]:
    participant_id = func.coalesce(models.Report.member_id, models.Report.anonymous_id)
    rows = await database.execute(
        select(models.Report.month, func.array_agg(participant_id))
        .where(
            scope,
            models.Report.participated,
            models.Report.month.between(list_activity_months(months[0])[0], months[-1]),
        )
        .group_by(models.Report.month)
    )
    ids_by_month: dict[str, set[UUID]] = {month: set(ids) for month, ids in rows}

    def count_participants(last_month: str) -> int:
        id_sets = (ids_by_month.get(month, set()) for month in list_activity_months(last_month))
        return len(set.union(*id_sets))

    return {month: count_participants(month) for month in months}
