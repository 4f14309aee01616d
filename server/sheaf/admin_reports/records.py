"""A member's service year, with each report in its own month wherever it was counted."""

from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.admin_reports.queries import (
    list_received_reports,
    match_received_reports,
)
from sheaf.admin_reports.schemas import MemberRecord, RecordMonth, RecordTotals
from sheaf.domain.enums import ReportingRole
from sheaf.domain.months import list_months
from sheaf.domain.roles import get_report_role
from sheaf.members.service import list_members
from sheaf.reports.service import load_assistant_months

# Bounds the memory of an export, and the time for which it blocks the event loop.
MEMBER_BATCH_SIZE = 100


async def get_member_record(
    database: AsyncSession, member: models.Member, service_year: int
) -> MemberRecord:
    [record] = await build_records(database, member.congregation_id, [member], service_year)
    return record


async def iterate_member_records(
    database: AsyncSession, congregation_id: UUID, service_year: int
) -> AsyncIterator[MemberRecord]:
    """Yield the records of active members, and of removed ones who reported in `service_year`."""
    all_members = await list_members(database, congregation_id)
    for offset in range(0, len(all_members), MEMBER_BATCH_SIZE):
        members = all_members[offset : offset + MEMBER_BATCH_SIZE]
        records = await build_records(database, congregation_id, members, service_year)
        for member, record in zip(members, records, strict=True):
            if member.active or any(row.report for row in record.months):
                yield record


async def build_records(
    database: AsyncSession,
    congregation_id: UUID,
    members: Sequence[models.Member],
    service_year: int,
) -> list[MemberRecord]:
    months = list_months(f"{service_year}-09", 12)
    member_ids = [member.id for member in members]
    reports = await list_received_reports(
        database,
        match_received_reports(congregation_id),
        models.Report.member_id.in_(member_ids),
        models.Report.month.in_(months),
    )
    reports_by_key = {(report.member_id, report.month): report for report in reports}
    assistant_months = await load_assistant_months(database, member_ids, months)

    def build_month(member: models.Member, month: str) -> RecordMonth:
        if report := reports_by_key.get((member.id, month)):
            return RecordMonth(month=month, reporting_role=report.reporting_role, report=report)
        role = get_report_role(member.role_history, month, (member.id, month) in assistant_months)
        return RecordMonth(month=month, reporting_role=role, report=None)

    return [
        build_record(member, [build_month(member, month) for month in months]) for member in members
    ]


def build_record(member: models.Member, months: list[RecordMonth]) -> MemberRecord:
    reports = [row.report for row in months if row.report]
    return MemberRecord(
        member_id=member.id,
        display_name=member.display_name,
        group_name=member.group_name,
        months=months,
        totals=RecordTotals(
            participated_month_count=sum(report.participated for report in reports),
            assistant_month_count=sum(
                report.reporting_role is ReportingRole.ASSISTANT for report in reports
            ),
            hours=sum(report.hours for report in reports),
            credit_hours=sum(report.credit_hours for report in reports),
            studies=sum(report.studies for report in reports),
        ),
    )
