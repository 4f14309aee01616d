from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sheaf.dependencies import Database
from sheaf.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: Database) -> HealthResponse:
    """Answer 200 if the database is reachable."""
    await database.execute(select(1))
    return HealthResponse(status="ok")
