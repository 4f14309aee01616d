from functools import partial
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.context import AppContext
from sheaf.domain.deadlines import is_report_open
from sheaf.domain.enums import PushKind
from sheaf.domain.months import get_local_date
from sheaf.domain.names import get_sort_key
from sheaf.errors import ConflictError, ErrorCode
from sheaf.mail.delivery import start_deliveries, wait_for_failures
from sheaf.notifications.pushes import create_pushes, mail_push
from sheaf.notifications.schemas import (
    RemindedMember,
    ReminderRequest,
    ReminderResponse,
    UnreachableMember,
    UnreachableReason,
)
from sheaf.reports.missing import select_missing_members


async def remind_missing_members(
    database: AsyncSession,
    context: AppContext,
    background_tasks: BackgroundTasks,
    congregation: models.Congregation,
    request: ReminderRequest,
) -> ReminderResponse:
    now = context.clock.get_now()
    if not is_report_open(request.month, now, congregation.timezone):
        raise ConflictError(ErrorCode.REPORT_NOT_OPEN, "month cannot be reported yet.")

    statement = select_missing_members(congregation.id, request.month, request.group_name)
    members = list(await database.scalars(statement))
    await create_pushes(database, congregation, members, PushKind.REMINDER, request.month, now)
    # These are the new reminders, and any from earlier today whose mail failed.
    result = await database.scalars(
        select(models.PushMessage)
        .filter_by(kind=PushKind.REMINDER, local_date=get_local_date(now, congregation.timezone))
        .filter_by(mailed_at=None)
        .where(models.PushMessage.member_id.in_(member.id for member in members))
    )
    pushes = result.all()
    # The deliveries read the rows in transactions of their own.
    await database.commit()

    deliveries = start_deliveries(partial(mail_push, context), (push.id for push in pushes))
    failed_push_ids = await wait_for_failures(deliveries, background_tasks)
    is_mailed_by_member_id = {push.member_id: push.id not in failed_push_ids for push in pushes}
    return build_response(members, is_mailed_by_member_id)


def build_response(
    members: list[models.Member], is_mailed_by_member_id: dict[UUID, bool]
) -> ReminderResponse:
    response = ReminderResponse(
        reminded_members=[], already_reminded_members=[], unreachable_members=[]
    )
    for member in sorted(members, key=lambda member: get_sort_key(member.display_name)):
        if is_mailed_by_member_id.get(member.id):
            response.reminded_members.append(RemindedMember.model_validate(member))
        elif member.account_id and member.id not in is_mailed_by_member_id:
            response.already_reminded_members.append(RemindedMember.model_validate(member))
        else:
            response.unreachable_members.append(build_unreachable_member(member))
    return response


def build_unreachable_member(member: models.Member) -> UnreachableMember:
    reason = UnreachableReason.MAIL_FAILED if member.account_id else UnreachableReason.NO_EMAIL
    return UnreachableMember(id=member.id, display_name=member.display_name, reason=reason)
