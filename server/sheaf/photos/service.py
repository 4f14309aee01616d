from typing import BinaryIO, cast
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.errors import ErrorCode, FieldError, InvalidFieldsError, NotFoundError
from sheaf.executor import run_serially
from sheaf.notifications.changes import ChangeScope, publish_change
from sheaf.photos.images import InvalidImageError, reencode_image


async def convert_upload(file: BinaryIO) -> bytes:
    try:
        return await run_serially(lambda: reencode_image(file))
    except InvalidImageError:
        message = "must be a JPEG or PNG of at most 40 megapixels, or 20 if progressive or CMYK"
        error = FieldError(path="file", message=message)
        raise InvalidFieldsError([error], ErrorCode.INVALID_PHOTO) from None


async def save_photo(
    database: AsyncSession, member: models.Member, photo_id: UUID, file: BinaryIO
) -> None:
    # Returns the connection to the pool, which uploads waiting for the executor would exhaust.
    await database.commit()
    content = await convert_upload(file)
    # The row lock makes a concurrent push that drops this photo wait, and then delete it.
    contact_id = await database.scalar(
        select(models.Contact.id)
        .filter_by(member_id=member.id, photo_id=photo_id)
        .with_for_update(read=True)
    )
    if contact_id is None:
        raise NotFoundError(ErrorCode.CONTACT_NOT_FOUND, "No contact has this id as its photoId.")
    await database.execute(
        insert(models.Photo)
        .values(member_id=member.id, id=photo_id, content=content)
        .on_conflict_do_nothing()
    )
    await publish_change(database, member.congregation_id, member.id, ChangeScope.RECORDS)


async def load_photo(database: AsyncSession, member_id: UUID, photo_id: UUID) -> bytes:
    content = await database.scalar(
        select(models.Photo.content).filter_by(member_id=member_id, id=photo_id)
    )
    if content is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "The caller has no photo with this id.")
    return content


async def list_missing_photo_ids(database: AsyncSession, member_id: UUID) -> list[UUID]:
    """List the photos that the member's contacts reference and the server does not hold."""
    photo_id = models.Contact.photo_id
    is_stored = exists().where(models.Photo.member_id == member_id, models.Photo.id == photo_id)
    photo_ids = await database.scalars(
        select(photo_id).filter_by(member_id=member_id).where(photo_id.is_not(None), ~is_stored)
    )
    return cast(list[UUID], photo_ids.all())


async def delete_unreferenced_photos(database: AsyncSession, member_id: UUID) -> None:
    is_referenced = exists().where(
        models.Contact.member_id == member_id, models.Contact.photo_id == models.Photo.id
    )
    await database.execute(
        delete(models.Photo).where(models.Photo.member_id == member_id, ~is_referenced)
    )
