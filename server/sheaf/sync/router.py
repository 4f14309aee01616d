from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentMember
from sheaf.dependencies import Database, Now
from sheaf.limits import MAX_BATCH_BODY_BYTES
from sheaf.sync.pull import load_page
from sheaf.sync.push import apply_push
from sheaf.sync.schemas import PullResponse, PushRequest, PushResponse

MAX_SAFE_INTEGER = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], responses=AUTH_ERROR_RESPONSES)


@router.post("/push", max_body_size=MAX_BATCH_BODY_BYTES)
async def push_records(
    request: PushRequest, member: CurrentMember, database: Database, now: Now
) -> PushResponse:
    """Store the caller's edits. For each record the latest `updatedAt` wins."""
    return await apply_push(database, member, request, now)


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    member: CurrentMember,
    database: Database,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
    check_photos: Annotated[bool, Query(alias="checkPhotos")] = False,
) -> Response:
    """Return up to 1,000 changes. `since` is 0 at first, then the previous `nextSince`.

    `missingPhotoIds` lists the photos that the caller's contacts reference and the server lacks.
    It is filled only with `checkPhotos` or on a page that holds a contact.
    """
    page = await load_page(database, member, since, check_photos=check_photos)
    return Response(to_json(page, by_alias=True), media_type="application/json")
