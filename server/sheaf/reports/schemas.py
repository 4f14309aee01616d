from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from sheaf.domain.enums import ReportingRole, ReportStatus
from sheaf.schemas import Count, Hours, Instant, LongText, Month, Schema
from sheaf.sync.conflicts import Outcome


class ReportFigures(Schema):
    """What a member or their secretary fills in."""

    participated: bool
    hours: Hours
    credit_hours: Hours = 0
    return_visits: Count
    studies: Count
    comments: LongText | None = None

    @model_validator(mode="after")
    def validate_participation(self) -> Self:
        figures = (self.hours, self.credit_hours, self.return_visits, self.studies)
        if not self.participated and any(figures):
            raise ValueError("every figure must be 0 if participated is false")
        return self


class ReportRequest(ReportFigures):
    """`draft` is Unsubmit. The server derives the stored status and `reportingRole` itself."""

    month: Month
    status: Literal["submitted", "draft"]
    prefilled_hours: Count | None = None
    reporting_role: ReportingRole | None = None
    submitted_at: Instant | None = None
    updated_at: Instant


class Report(Schema):
    id: UUID
    month: Month
    status: ReportStatus
    participated: bool
    hours: int
    prefilled_hours: int | None
    credit_hours: int
    return_visits: int
    studies: int
    comments: str | None
    reporting_role: ReportingRole
    submitted_at: Instant | None
    received_at: Instant | None
    entered_by_name: str | None
    counted_month: Month | None
    updated_at: Instant


class ReportResponse(Schema):
    outcome: Outcome
    report: Report
