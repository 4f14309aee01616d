import secrets
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.congregations.schemas import CongregationUpdateRequest, NewCongregation, NewSecretary
from sheaf.domain.enums import Role
from sheaf.members.guards import HAS_DELETION_REQUEST
from sheaf.members.schemas import MemberCreateRequest, MemberUpdateRequest
from sheaf.members.service import create_members, get_member_for_update, update_member
from sheaf.notifications.changes import Audience, ChangeScope, publish_change

# Without the look-alikes 0 O, 1 I L, 2 Z, 5 S and 8 B.
CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUVWXY"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def create_congregation(
    database: AsyncSession, fields: NewCongregation
) -> models.Congregation:
    congregation = None
    while congregation is None:
        congregation = await database.scalar(
            insert(models.Congregation)
            .values(code=generate_code(), **fields.model_dump())
            .on_conflict_do_nothing(index_elements=[models.Congregation.code])
            .returning(models.Congregation)
        )
    return congregation


async def update_congregation(
    database: AsyncSession, congregation: models.Congregation, request: CongregationUpdateRequest
) -> None:
    congregation.name = request.name or congregation.name
    congregation.deadline_day = request.deadline_day or congregation.deadline_day
    congregation.timezone = request.timezone or congregation.timezone
    await publish_change(database, congregation.id, Audience.CONGREGATION, ChangeScope.RECORDS)
    await publish_change(database, congregation.id, Audience.SECRETARIES, ChangeScope.ADMIN)


async def appoint_secretary(
    database: AsyncSession, congregation: models.Congregation, fields: NewSecretary, now: datetime
) -> models.Member:
    """Promote and restore the member with `fields.secretary_email`, or add one."""
    member_id = await database.scalar(
        select(models.Member.id).where(
            models.Member.congregation_id == congregation.id,
            models.Member.account.has(email=fields.secretary_email),
            ~HAS_DELETION_REQUEST,
        )
    )
    if member_id is None:
        request = MemberCreateRequest(
            display_name=fields.secretary_name, email=fields.secretary_email, role=Role.SECRETARY
        )
        [member] = await create_members(database, congregation, [request], fields.language, now)
        return member

    member = await get_member_for_update(database, congregation.id, member_id)
    promotion = MemberUpdateRequest(role=Role.SECRETARY, active=True)
    await update_member(database, member, promotion, now)
    return member
