from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, status

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.dependencies import Context, Database, Now
from sheaf.errors import ConflictError, ErrorCode, RateLimitedError, describe_errors
from sheaf.members import service
from sheaf.members.invitations import can_invite_member, invite_member
from sheaf.members.schemas import AdminMember, MemberCreateRequest, MemberUpdateRequest

router = APIRouter(
    prefix="/admin/members",
    tags=["members"],
    responses=AUTH_ERROR_RESPONSES | describe_errors(ConflictError, RateLimitedError),
)


@router.get("")
async def list_members(secretary: CurrentSecretary, database: Database) -> list[AdminMember]:
    """List active and removed members in name order."""
    members = await service.list_members(database, secretary.congregation_id)
    return [AdminMember.model_validate(member) for member in members]


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_member(
    request: MemberCreateRequest,
    secretary: CurrentSecretary,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> AdminMember:
    """Add a member, and invite them if they have an address. `accessStatus` gives the outcome."""
    [member] = await service.create_members(
        database, secretary.congregation, [request], secretary.language, context.clock.get_now()
    )
    if can_invite_member(member):
        await invite_member(database, context, background_tasks, member, secretary.language)
    return AdminMember.model_validate(member)


@router.patch("/{id}")
async def update_member(
    id: UUID,
    request: MemberUpdateRequest,
    secretary: CurrentSecretary,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> AdminMember:
    """Edit or restore a member. A new address is invited, and earlier invitations are revoked."""
    member = await service.get_member_for_update(database, secretary.congregation_id, id)
    previous_email = member.email
    await service.update_member(database, member, request, context.clock.get_now())
    if member.email != previous_email and can_invite_member(member):
        await invite_member(database, context, background_tasks, member, secretary.language)
    return AdminMember.model_validate(member)


@router.delete("/{id}")
async def remove_member(
    id: UUID, secretary: CurrentSecretary, database: Database, now: Now
) -> AdminMember:
    """Deactivate a member. Nothing is deleted, and `active: true` restores them."""
    member = await service.get_member_for_update(database, secretary.congregation_id, id)
    await service.update_member(database, member, MemberUpdateRequest(active=False), now)
    return AdminMember.model_validate(member)


@router.post("/{id}/invitation")
async def resend_invitation(
    id: UUID,
    secretary: CurrentSecretary,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> AdminMember:
    """Mail another invitation. `accessStatus` gives the outcome."""
    member = await service.get_member_for_update(database, secretary.congregation_id, id)
    if not can_invite_member(member):
        raise ConflictError(
            ErrorCode.MEMBER_NOT_INVITABLE, "The member is removed, has joined or has no email."
        )
    await invite_member(database, context, background_tasks, member, secretary.language)
    return AdminMember.model_validate(member)
