from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.domain.enums import Role
from sheaf.member_import.matching import build_preview
from sheaf.member_import.parser import MemberFile
from sheaf.member_import.schemas import ImportPreview
from sheaf.members.guards import check_member_limit
from sheaf.members.locks import lock_congregation
from sheaf.members.schemas import MemberCreateRequest
from sheaf.members.service import create_members


async def preview_import(
    database: AsyncSession, congregation_id: UUID, file: MemberFile
) -> ImportPreview:
    # Removed members match too, so that an old file does not bring them back.
    members = await database.scalars(
        select(models.Member)
        .filter_by(congregation_id=congregation_id)
        .options(joinedload(models.Member.account))
    )
    preview = build_preview(file, members.all())
    await check_member_limit(database, congregation_id, len(preview.new_rows))
    return preview


async def import_members(
    database: AsyncSession, secretary: models.Member, file: MemberFile, now: datetime
) -> list[models.Member]:
    # The lock makes the second of two simultaneous imports see the members of the first.
    await lock_congregation(database, secretary.congregation_id)
    preview = await preview_import(database, secretary.congregation_id, file)
    requests = [
        MemberCreateRequest(
            display_name=row.display_name,
            email=row.email,
            role=Role(row.role),
            group_name=row.group_name,
        )
        for row in preview.new_rows
    ]
    return await create_members(database, secretary.congregation, requests, secretary.language, now)
