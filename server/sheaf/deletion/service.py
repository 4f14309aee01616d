from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.links import revoke_links
from sheaf.auth.sessions import revoke_sessions
from sheaf.members.schemas import MemberUpdateRequest
from sheaf.members.service import update_member


async def create_deletion_request(
    database: AsyncSession, member: models.Member, now: datetime
) -> models.DeletionRequest:
    """End the access of `member`, which must come from `get_member_for_update`."""
    await update_member(database, member, MemberUpdateRequest(active=False), now)
    await revoke_sessions(database, models.MemberSession.member_id == member.id)
    await revoke_links(database, member.id)
    request = models.DeletionRequest(member_id=member.id, requested_at=now)
    database.add(request)
    await database.flush()
    return request
