from fastapi import APIRouter

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.congregations import service
from sheaf.congregations.schemas import CongregationUpdateRequest
from sheaf.dependencies import Database
from sheaf.members.schemas import Congregation

router = APIRouter(tags=["congregation"], responses=AUTH_ERROR_RESPONSES)


@router.patch("/admin/congregation")
async def update_congregation(
    request: CongregationUpdateRequest, secretary: CurrentSecretary, database: Database
) -> Congregation:
    """Edit the caller's congregation. The status of stored reports does not change."""
    await service.update_congregation(database, secretary.congregation, request)
    return Congregation.model_validate(secretary.congregation)
