from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, UploadFile

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.dependencies import Context, Database
from sheaf.errors import BadRequestError, ConflictError, describe_errors
from sheaf.limits import MAX_BATCH_BODY_BYTES
from sheaf.mail.delivery import finish_deliveries
from sheaf.member_import import service
from sheaf.member_import.parser import MemberFile, parse_member_file
from sheaf.member_import.schemas import ImportPreview, ImportResponse
from sheaf.members.invitations import can_invite_member, start_invitations

router = APIRouter(
    prefix="/admin/member-imports",
    tags=["member import"],
    max_body_size=MAX_BATCH_BODY_BYTES,
    responses=AUTH_ERROR_RESPONSES | describe_errors(BadRequestError, ConflictError),
)


def parse_upload(file: UploadFile) -> MemberFile:
    """Synchronous, so that FastAPI runs the parser outside the event loop."""
    return parse_member_file(file.file.read())


UploadedMemberFile = Annotated[MemberFile, Depends(parse_upload)]


@router.post("/preview")
async def preview_member_import(
    secretary: CurrentSecretary, member_file: UploadedMemberFile, database: Database
) -> ImportPreview:
    """Sort a CSV file's rows into new, existing and faulty ones. Nothing is saved or mailed."""
    return await service.preview_import(database, secretary.congregation_id, member_file)


@router.post("")
async def import_members(
    secretary: CurrentSecretary,
    member_file: UploadedMemberFile,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> ImportResponse:
    """Add the file's new rows as members, and invite those who have an e-mail address."""
    members = await service.import_members(
        database, secretary, member_file, context.clock.get_now()
    )
    await database.commit()
    member_ids = [member.id for member in members if can_invite_member(member)]
    background_tasks.add_task(finish_deliveries, start_invitations(context, member_ids))
    return ImportResponse(member_count=len(members), invitation_count=len(member_ids))
