"""Queries that the secretary's views share. None returns a draft, which is its member's alone."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf import models
from sheaf.admin_reports.schemas import ReceivedReport
from sheaf.domain.enums import ReportStatus
from sheaf.domain.names import get_sort_key


def match_received_reports(
    congregation_id: UUID, group_name: str | None = None
) -> ColumnElement[bool]:
    condition = (models.Report.congregation_id == congregation_id) & (
        models.Report.status != ReportStatus.DRAFT
    )
    if group_name is None:
        return condition
    return condition & models.Report.member_id.in_(
        select(models.Member.id).filter_by(congregation_id=congregation_id, group_name=group_name)
    )


async def list_received_reports(
    database: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ReceivedReport]:
    """Return the reports in name order, with anonymized ones last."""
    entered_by = aliased(models.Member)
    result = await database.execute(
        select(
            *models.Report.__table__.columns,
            models.Member.display_name,
            models.Member.group_name,
            entered_by.display_name.label("entered_by_name"),
        )
        .outerjoin(models.Member, models.Member.id == models.Report.member_id)
        .outerjoin(entered_by, entered_by.id == models.Report.entered_by_id)
        .where(*conditions)
        .order_by(models.Report.month, models.Report.id)
    )
    return sorted(
        (ReceivedReport.model_validate(dict(row)) for row in result.mappings()),
        key=lambda report: (report.member_id is None, get_sort_key(report.display_name or "")),
    )


async def load_closed_months(
    database: AsyncSession, congregation_id: UUID
) -> dict[str, models.ClosedMonth]:
    rows = await database.scalars(
        select(models.ClosedMonth).filter_by(congregation_id=congregation_id)
    )
    return {row.month: row for row in rows}


async def list_group_names(database: AsyncSession, congregation_id: UUID) -> list[str]:
    group_names = await database.scalars(
        select(models.Member.group_name)
        .filter_by(congregation_id=congregation_id, active=True)
        .distinct()
    )
    return sorted((name for name in group_names if name), key=get_sort_key)
