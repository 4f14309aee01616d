from uuid import UUID

from sqlalchemy import Select, exists, select

from sheaf import models
from sheaf.domain.enums import ReportStatus


def select_missing_members(
    congregation_id: UUID, month: str, group_name: str | None = None
) -> Select[models.Member]:
    """Select the active members who are expected to report for `month` and have not."""
    has_report = exists().where(
        models.Report.congregation_id == congregation_id,
        models.Report.member_id == models.Member.id,
        models.Report.month == month,
        models.Report.status != ReportStatus.DRAFT,
    )
    statement = select(models.Member).where(
        models.Member.congregation_id == congregation_id,
        models.Member.active,
        models.Member.first_report_month <= month,
        ~has_report,
    )
    return statement if group_name is None else statement.filter_by(group_name=group_name)
