from fastapi import APIRouter

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentMember
from sheaf.dependencies import Database, Now
from sheaf.errors import ConflictError, describe_errors
from sheaf.reports import service
from sheaf.reports.schemas import ReportRequest, ReportResponse

router = APIRouter(prefix="/reports", tags=["reports"], responses=AUTH_ERROR_RESPONSES)


@router.post("", responses=describe_errors(ConflictError))
async def submit_report(
    request: ReportRequest, member: CurrentMember, database: Database, now: Now
) -> ReportResponse:
    """Submit or unsubmit the caller's report, and return what is stored afterwards."""
    return await service.receive_report(database, member, request, now)
