"""The secretary's view of a month, and of the twelve months up to it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.admin_reports.queries import (
    list_group_names,
    list_received_reports,
    load_closed_months,
    match_received_reports,
)
from sheaf.admin_reports.schemas import (
    AdminReportsResponse,
    MissingMember,
    MonthClosure,
    MonthTotals,
    Totals,
)
from sheaf.admin_reports.totals import (
    compute_totals,
    find_open_month,
    match_counted_reports,
    resolve_totals,
)
from sheaf.domain.months import add_months, list_months
from sheaf.domain.names import get_sort_key
from sheaf.domain.roles import get_report_role
from sheaf.reports.missing import select_missing_members
from sheaf.reports.service import load_assistant_months

TREND_MONTH_COUNT = 12


async def get_month_overview(
    database: AsyncSession, congregation_id: UUID, month: str, group_name: str | None
) -> AdminReportsResponse:
    scope = match_received_reports(congregation_id, group_name)
    closed_months = await load_closed_months(database, congregation_id)
    reports = await list_received_reports(
        database,
        scope,
        (models.Report.month == month) | match_counted_reports([month], closed_months),
    )
    current_totals = (await compute_totals(database, scope, [month], closed_months))[month]
    totals = resolve_totals(month, current_totals, closed_months, group_name)
    closure = None
    if month in closed_months:
        closure = MonthClosure(
            closed_at=closed_months[month].closed_at,
            can_reopen=month == max(closed_months),
            has_later_changes=not have_equal_figures(totals, current_totals),
        )
    return AdminReportsResponse(
        month=month,
        received_reports=[report for report in reports if report.month == month],
        missing_members=await describe_missing_members(
            database, congregation_id, month, group_name
        ),
        carried_reports=[report for report in reports if report.month != month],
        totals=totals,
        closure=closure,
        next_open_month=find_open_month(month, closed_months),
        group_names=await list_group_names(database, congregation_id),
    )


def have_equal_figures(first: Totals, second: Totals) -> bool:
    """Ignore the active member count, which an uncounted late report also changes."""
    excluded_fields = {"active_member_count"}
    return first.model_dump(exclude=excluded_fields) == second.model_dump(exclude=excluded_fields)


async def describe_missing_members(
    database: AsyncSession, congregation_id: UUID, month: str, group_name: str | None
) -> list[MissingMember]:
    members = sorted(
        await database.scalars(select_missing_members(congregation_id, month, group_name)),
        key=lambda member: get_sort_key(member.display_name),
    )
    member_ids = [member.id for member in members]
    assistant_months = await load_assistant_months(database, member_ids, [month])
    return [
        MissingMember(
            id=member.id,
            display_name=member.display_name,
            group_name=member.group_name,
            reporting_role=get_report_role(
                member.role_history, month, (member.id, month) in assistant_months
            ),
            access_status=member.access_status,
        )
        for member in members
    ]


async def get_trend(
    database: AsyncSession, congregation_id: UUID, last_month: str, group_name: str | None
) -> list[MonthTotals]:
    months = list_months(add_months(last_month, 1 - TREND_MONTH_COUNT), TREND_MONTH_COUNT)
    scope = match_received_reports(congregation_id, group_name)
    closed_months = await load_closed_months(database, congregation_id)
    totals_by_month = await compute_totals(database, scope, months, closed_months)
    return [
        MonthTotals(month=month, totals=resolve_totals(month, totals, closed_months, group_name))
        for month, totals in totals_by_month.items()
    ]
