from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile, status

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentMember
from sheaf.dependencies import Database
from sheaf.limits import MAX_PHOTO_BODY_BYTES
from sheaf.photos import service

MEDIA_TYPE = "image/jpeg"

router = APIRouter(prefix="/photos", tags=["photos"], responses=AUTH_ERROR_RESPONSES)


@router.post("", status_code=status.HTTP_204_NO_CONTENT, max_body_size=MAX_PHOTO_BODY_BYTES)
async def upload_photo(
    id: Annotated[UUID, Form()], file: UploadFile, member: CurrentMember, database: Database
) -> None:
    """Store the photo that one of the caller's contacts refers to. A repeat changes nothing."""
    await service.save_photo(database, member, id, file.file)


@router.get("/{id}", response_class=Response, responses={200: {"content": {MEDIA_TYPE: {}}}})
async def download_photo(id: UUID, member: CurrentMember, database: Database) -> Response:
    """Return one of the caller's photos."""
    content = await service.load_photo(database, member.id, id)
    return Response(content, media_type=MEDIA_TYPE)
