from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.dependencies import Database, Now
from sheaf.schemas import Instant
from sheaf.talks import service
from sheaf.talks.schemas import TalkRequest, TalkResponse

router = APIRouter(prefix="/talks", tags=["talks"], responses=AUTH_ERROR_RESPONSES)


@router.put("/{id}")
async def save_talk(
    id: UUID, request: TalkRequest, secretary: CurrentSecretary, database: Database, now: Now
) -> TalkResponse:
    """Create or replace a talk. The latest `updatedAt` wins."""
    return await service.save_talk(database, secretary, id, request, request.updated_at, now)


@router.delete("/{id}")
async def delete_talk(
    id: UUID,
    secretary: CurrentSecretary,
    database: Database,
    now: Now,
    updated_at: Annotated[Instant, Query(alias="updatedAt")],
) -> TalkResponse:
    """Delete a talk, unless it was edited after `updatedAt`."""
    return await service.save_talk(database, secretary, id, None, updated_at, now)
