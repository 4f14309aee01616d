from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from sheaf.admin_reports import closing, exports, paper, records, service
from sheaf.admin_reports.schemas import (
    AdminReportsResponse,
    CloseMonthRequest,
    MemberRecord,
    MonthTotals,
    PaperReportRequest,
)
from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.dependencies import Database, Now
from sheaf.errors import ConflictError, describe_errors
from sheaf.members.service import get_member_for_update
from sheaf.schemas import Month, Name

CSV_MEDIA_TYPE = "text/csv"
CSV_CONTENT = {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}

GroupFilter = Annotated[Name | None, Query(alias="groupName")]
ServiceYear = Annotated[
    int, Query(alias="serviceYear", ge=2000, le=2099, description="The year of its September.")
]

router = APIRouter(
    prefix="/admin",
    tags=["admin reports"],
    responses=AUTH_ERROR_RESPONSES | describe_errors(ConflictError),
)


def create_csv_response(content: bytes) -> Response:
    return Response(content, media_type=CSV_MEDIA_TYPE)


@router.get("/reports")
async def get_admin_reports(
    month: Month, secretary: CurrentSecretary, database: Database, group_name: GroupFilter = None
) -> AdminReportsResponse:
    """Return a month's received reports, missing members and totals."""
    return await service.get_month_overview(database, secretary.congregation_id, month, group_name)


@router.get("/reports.csv", response_class=Response, responses={200: CSV_CONTENT})
async def export_reports(
    month: Month, secretary: CurrentSecretary, database: Database, group_name: GroupFilter = None
) -> Response:
    """Export a row for each received report, carried report and missing member."""
    congregation = secretary.congregation
    overview = await service.get_month_overview(database, congregation.id, month, group_name)
    return create_csv_response(
        exports.export_month(overview, secretary.language, congregation.timezone)
    )


@router.get("/reports/trend")
async def get_report_trend(
    month: Month, secretary: CurrentSecretary, database: Database, group_name: GroupFilter = None
) -> list[MonthTotals]:
    """Return the totals of the twelve months that end with `month`."""
    return await service.get_trend(database, secretary.congregation_id, month, group_name)


@router.put("/closed-months/{month}", status_code=status.HTTP_204_NO_CONTENT)
async def close_month(
    month: Month,
    request: CloseMonthRequest,
    secretary: CurrentSecretary,
    database: Database,
    now: Now,
) -> None:
    """Store a month's totals and set `countedMonth` on its reports. A repeat changes nothing."""
    await closing.close_month(database, secretary.congregation, month, request.expected_totals, now)


@router.delete("/closed-months/{month}", status_code=status.HTTP_204_NO_CONTENT)
async def reopen_month(
    month: Month, secretary: CurrentSecretary, database: Database, now: Now
) -> None:
    """Reopen the latest closed month. A repeat changes nothing."""
    await closing.reopen_month(database, secretary.congregation_id, month, now)


@router.put("/members/{id}/reports/{month}", status_code=status.HTTP_204_NO_CONTENT)
async def enter_report(
    id: UUID,
    month: Month,
    request: PaperReportRequest,
    secretary: CurrentSecretary,
    database: Database,
    now: Now,
) -> None:
    """Enter or correct a member's report for a month that has opened."""
    member = await get_member_for_update(database, secretary.congregation_id, id)
    await paper.enter_report(database, secretary, member, month, request, now)


@router.delete("/members/{id}/reports/{month}", status_code=status.HTTP_204_NO_CONTENT)
async def withdraw_report(
    id: UUID, month: Month, secretary: CurrentSecretary, database: Database, now: Now
) -> None:
    """Withdraw a report that was entered by mistake, so that the member is missing again."""
    member = await get_member_for_update(database, secretary.congregation_id, id)
    await paper.withdraw_report(database, member, month, now)


@router.get("/members/{id}/record")
async def get_member_record(
    id: UUID, service_year: ServiceYear, secretary: CurrentSecretary, database: Database
) -> MemberRecord:
    """Return a member's service year in twelve rows."""
    member = await get_member_for_update(database, secretary.congregation_id, id)
    return await records.get_member_record(database, member, service_year)


@router.get("/members/{id}/record.csv", response_class=Response, responses={200: CSV_CONTENT})
async def export_member_record(
    id: UUID, service_year: ServiceYear, secretary: CurrentSecretary, database: Database
) -> Response:
    """Export one member's service year."""
    member = await get_member_for_update(database, secretary.congregation_id, id)
    record = await records.get_member_record(database, member, service_year)
    return create_csv_response(exports.export_record(record, secretary.language))


@router.get("/records.csv", response_class=Response, responses={200: CSV_CONTENT})
async def export_member_records(
    service_year: ServiceYear, secretary: CurrentSecretary, database: Database
) -> Response:
    """Export every member's service year."""
    all_records = records.iterate_member_records(database, secretary.congregation_id, service_year)
    return create_csv_response(await exports.export_records(all_records, secretary.language))
