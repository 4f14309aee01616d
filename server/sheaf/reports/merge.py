"""The rules that merge a submission or an Unsubmit into a report. They do no I/O."""

from datetime import datetime

from sheaf import models
from sheaf.domain.deadlines import is_after_deadline
from sheaf.domain.enums import ReportingRole, ReportStatus
from sheaf.reports.schemas import ReportFigures, ReportRequest
from sheaf.sync.conflicts import Outcome, get_stale_edit_outcome


def is_late(month: str, instant: datetime, congregation: models.Congregation) -> bool:
    return is_after_deadline(month, instant, congregation.deadline_day, congregation.timezone)


def set_figures(report: models.Report, figures: ReportFigures, role: ReportingRole) -> None:
    for name in ReportFigures.model_fields:
        setattr(report, name, getattr(figures, name))
    report.reporting_role = role


def set_submission_time(
    report: models.Report, submitted_at: datetime, congregation: models.Congregation, now: datetime
) -> None:
    """Derive the status. A deadline that was moved since does not change a stored status."""
    previous_time = report.submitted_at
    if submitted_at == previous_time:
        return
    was_in_time = (
        report.status is ReportStatus.RECEIVED
        and previous_time is not None
        and submitted_at < previous_time
    )
    is_in_time = was_in_time or not is_late(report.month, submitted_at, congregation)
    report.status = ReportStatus.RECEIVED if is_in_time else ReportStatus.LATE
    report.submitted_at = submitted_at
    report.received_at = report.received_at or now


def set_member_figures(report: models.Report, request: ReportRequest, role: ReportingRole) -> None:
    set_figures(report, request, role)
    report.prefilled_hours = request.prefilled_hours
    report.entered_by = None
    report.updated_at = request.updated_at


def is_retry(report: models.Report, request: ReportRequest) -> bool:
    names = (*ReportFigures.model_fields, "prefilled_hours", "updated_at")
    has_same_status = (report.status is ReportStatus.DRAFT) == (request.status == "draft")
    return has_same_status and all(
        getattr(report, name) == getattr(request, name) for name in names
    )


def merge_submission(
    report: models.Report,
    request: ReportRequest,
    role: ReportingRole,
    congregation: models.Congregation,
    now: datetime,
) -> Outcome:
    """Keep the figures with the latest `updated_at`, and the earliest `submitted_at`."""
    if report.unsubmitted_at is not None and request.updated_at <= report.unsubmitted_at:
        return Outcome.SUPERSEDED

    if report.status is ReportStatus.DRAFT or request.updated_at > report.updated_at:
        set_member_figures(report, request, role)
        outcome = Outcome.APPLIED
    else:
        outcome = get_stale_edit_outcome(is_retry(report, request))

    submitted_at = min(request.submitted_at or request.updated_at, now)
    if report.submitted_at is None or submitted_at < report.submitted_at:
        set_submission_time(report, submitted_at, congregation, now)
    return outcome


def merge_unsubmit(
    report: models.Report,
    request: ReportRequest,
    role: ReportingRole,
    congregation: models.Congregation,
    now: datetime,
) -> Outcome:
    """After the deadline an Unsubmit cancels no submission, stored or still to arrive."""
    is_in_time = not is_late(report.month, now, congregation)
    if not is_in_time and report.status is not ReportStatus.DRAFT:
        return Outcome.SUPERSEDED
    if request.updated_at <= report.updated_at:
        return get_stale_edit_outcome(is_retry(report, request))

    set_member_figures(report, request, role)
    report.status = ReportStatus.DRAFT
    report.submitted_at = report.received_at = None
    if is_in_time:
        report.unsubmitted_at = request.updated_at
    return Outcome.APPLIED
